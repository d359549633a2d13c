import { LoadedFile } from './loaded-file';

const insertAtStart = (file, text) => file.applyChanges([{ from: 0, to: 0, text }]);

test('several changes all refer to the text before them', () => {
  const file = new LoadedFile(1, 'a b c');
  file.applyChanges([
    { from: 0, to: 1, text: 'one\n' },
    { from: 2, to: 3, text: '' },
  ]);
  expect(file.text).toBe('one\n  c');
});

test('finds the revision that a build was made from', () => {
  const file = new LoadedFile(1, '');
  insertAtStart(file, 'a');
  insertAtStart(file, 'b');
  expect(['', 'a', 'ba', 'other'].map((text) => file.findRevision(text))).toEqual([0, 1, 2, null]);
});

test('a large file keeps only its latest texts', () => {
  const text = 'x'.repeat(2_000_000);
  const file = new LoadedFile(1, text);
  for (const character of 'abc') insertAtStart(file, character);
  expect([file.findRevision(text), file.findRevision(`ba${text}`)]).toEqual([null, 2]);
});
