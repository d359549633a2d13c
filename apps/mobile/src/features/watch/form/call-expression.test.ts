import { findMissingNames, formatCall, getInstanceNameError, suggestInstanceName } from './call-expression';

function createCall({
  kind = 'methodCall',
  target = {},
  callable = {},
  argumentTexts = {},
  typeArgumentTexts = {},
}) {
  const parameters = [
    { name: 'x', typeName: 'int' },
    { name: 'y', typeName: 'int' },
  ];
  return {
    kind,
    target: { name: 'Point', typeParameters: [], ...target },
    callable: { name: '', syntax: 'call', typeParameters: [], parameters, ...callable },
    argumentTexts,
    typeArgumentTexts,
  };
}

const optionalParameters = ['a', 'b', 'c'].map((name) => ({ name, typeName: 'int', defaultText: '0' }));

it.each([
  ['csharp', 'new Point(1, 2)'],
  ['fsharp', 'Point(1, 2)'],
])('writes a %s constructor call', (language, expected) => {
  expect(formatCall(createCall({ kind: 'instance', argumentTexts: { x: '1', y: ' 2 ' } }), language)).toBe(
    expected,
  );
});

it.each([
  ['csharp', 'Point.Move(1, c: 3)'],
  ['fsharp', 'Point.Move(1, c = 3)'],
])('names the %s arguments after an omitted one', (language, expected) => {
  const call = createCall({
    callable: { name: 'Move', parameters: optionalParameters },
    argumentTexts: { a: '1', c: '3' },
  });
  expect(formatCall(call, language)).toBe(expected);
});

it('writes type arguments', () => {
  const call = createCall({
    kind: 'instance',
    target: { name: 'Box', typeParameters: ['T'] },
    callable: { parameters: [] },
    typeArgumentTexts: { T: 'int' },
  });
  expect(formatCall(call, 'csharp')).toBe('new Box<int>()');
});

it('parenthesises the compound arguments of a curried function', () => {
  const call = createCall({
    target: { name: '' },
    callable: { name: 'add', syntax: 'curried', argumentCounts: [1, 1] },
    argumentTexts: { x: '1', y: '-2' },
  });
  expect(formatCall(call, 'fsharp')).toBe('add 1 (-2)');
});

it('writes a record with its type', () => {
  const call = createCall({
    kind: 'instance',
    callable: { syntax: 'record' },
    argumentTexts: { x: '1', y: '2' },
  });
  expect(formatCall(call, 'fsharp')).toBe('({ x = 1; y = 2 } : Point)');
});

it('lists the required arguments that are empty', () => {
  expect(
    findMissingNames(createCall({ target: { typeParameters: ['T'] }, argumentTexts: { x: '1' } })),
  ).toEqual(['T', 'y']);
});

it('suggests the first free instance name', () => {
  expect(suggestInstanceName('Geometry.Point', ['point1', undefined])).toBe('point2');
});

it.each(['', '1st', 'a b', 'point1'])('refuses the instance name "%s"', (name) => {
  expect(getInstanceNameError(name, ['point1'])).not.toBeNull();
});
