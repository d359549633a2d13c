import { getMoveError } from '../project/file-moves';
import { createNameAllocator, getFilePathError, getProjectNameError, toFileName } from './names';

const PROJECT = { language: 'csharp', kind: 'project' } as const;
const PATHS = ['Program.cs', 'Models/Café.cs', 'Old/Café.cs', 'logo.png'];

test.each([
  ['', /Enter a name/],
  ['x'.repeat(61), /60/],
  ['SNAKE', /“Snake”/],
])('the project name %j is refused', (name, message) => {
  expect(getProjectNameError(name, ['Snake'])).toMatch(message);
});

test('allocated names are distinct and within the length limit', () => {
  const allocateName = createNameAllocator(['snake', 'x'.repeat(60)]);

  expect(['Snake', 'Snake', 'x'.repeat(70), ' '].map(allocateName)).toEqual([
    'Snake 2',
    'Snake 3',
    `${'x'.repeat(58)} 2`,
    'Untitled',
  ]);
});

test.each([
  ['../a/b: c?', '_a_b_ c_'],
  ['CON', 'ProjectCON'],
  ['Змейка', 'Змейка'],
])('the project name %j exports as %j', (name, expected) => {
  expect(toFileName(name)).toBe(expected);
});

test.each([
  ['program.CS', /“Program.cs” already exists/],
  ['Models/Cafe\u0301.cs', /already exists/],
  ['models/Other.cs', /folder “Models”/],
  ['Program.cs/Inner.cs', /is a file/],
  ['../Outside.cs', /dot/],
  ['/Root.cs', /both sides/],
  ['What?.cs', /can’t contain/],
  ['obj/Hidden.cs', /reserved/],
  ['aux.cs', /Windows reserves/],
  ['Module.fs', /End the name with \.cs/],
])('the file path %j is refused', (path, message) => {
  expect(getFilePathError(path, PROJECT, PATHS)).toMatch(message);
});

test('a file can be renamed to another letter case of its own name', () => {
  expect(getMoveError(PROJECT, PATHS, 'Program.cs', 'program.cs')).toBeNull();
});

test('a directory cannot be renamed so that two files clash', () => {
  expect(getMoveError(PROJECT, PATHS, 'Old', 'Models')).toMatch(/Models\/Café.cs/);
});

test('an image cannot be renamed to a text file', () => {
  expect(getMoveError(PROJECT, PATHS, 'logo.png', 'logo.txt')).toMatch(/\.png/);
});
