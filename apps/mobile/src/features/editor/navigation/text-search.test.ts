import { createExcerpts, MAX_SEARCH_RESULT_COUNT, searchFiles } from './text-search';

const files = [
  { path: 'A.cs', content: 'var total = 1;\n\n    Print(Total, total);' },
  { path: 'B.cs', content: 'f(total)' },
];

const getPositions = (query) => searchFiles(files, query).map((r) => `${r.path}:${r.line}:${r.column}`);

test('a lower-case query ignores case', () => {
  expect(getPositions('total')).toEqual(['A.cs:1:5', 'A.cs:3:11', 'A.cs:3:18', 'B.cs:1:3']);
});

test('a query with a capital letter matches case', () => {
  expect(getPositions('Total')).toEqual(['A.cs:3:11']);
});

test('punctuation is literal', () => {
  expect(getPositions('f(')).toEqual(['B.cs:1:1']);
});

test('the search stops at its limit', () => {
  expect(searchFiles([{ path: 'A.cs', content: 'a'.repeat(10_000) }], 'a')).toHaveLength(
    MAX_SEARCH_RESULT_COUNT,
  );
});

test('an excerpt drops the indentation', () => {
  expect(createExcerpts(files, searchFiles(files, 'Total'))).toMatchObject([
    { before: 'Print(', match: 'Total', after: ', total);' },
  ]);
});
