import { pruneRoutes } from './prune-routes';

const createEditor = (id: string) => ({ name: 'editor/[id]', params: { id } });
const createHome = (name: string, id?: string) => ({
  name: '(home)',
  state: { routes: [{ name, params: { id } }] },
});
const HOME = createHome('index');

test.each([
  ['Editors of different projects', [HOME, createEditor('a'), createEditor('b')]],
  ['the Project screen above its Editor', [HOME, createEditor('a'), createHome('project/[id]', 'a')]],
  ['a Home layout that has not rendered', [HOME, createEditor('a'), { name: '(home)' }]],
  ['the Run screen', [HOME, createEditor('a'), { name: 'run/[id]', params: { id: 'a' } }]],
])('keeps %s', (_, routes) => {
  expect(pruneRoutes(routes)).toEqual(routes);
});

test('a second Editor of a project takes the position of the first', () => {
  const top = createEditor('a');
  const routes = pruneRoutes([HOME, createEditor('a'), createHome('project/[id]', 'a'), top]);
  expect(routes).toHaveLength(2);
  expect(routes[1]).toBe(top);
});

test.each([
  ['Projects', createHome('index')],
  ['Settings', createHome('settings')],
  ['another project', createHome('project/[id]', 'b')],
])('nothing stays beneath a Home layout that shows %s', (_, top) => {
  expect(pruneRoutes([HOME, createEditor('a'), top])).toEqual([top]);
});
