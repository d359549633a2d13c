import { createImportApp, createZip, PNG_BYTES } from '../../../test/create-import-app';

const storedZip = createZip({ 'A.cs': 'class Original {}' }, { level: 0 });
const corruptedZip = storedZip.slice();
corruptedZip[Buffer.from(storedZip).indexOf('Original')] = 88;
const tooManyFiles = Object.fromEntries(Array.from({ length: 2001 }, (_, index) => [`${index}.cs`, '']));

test.each([
  ['an unsupported type', { 'Tool.exe': 'MZ' }, /Unsupported file type.*Tool\.exe/],
  ['a file over 2 MB', { 'Big.cs': new Uint8Array(2 * 1024 * 1024 + 1) }, /Big\.cs is larger than 2 MB/],
  ['binary data named as source', { 'Fake.cs': PNG_BYTES }, /Not text/],
  ['malformed XML', { 'App.csproj': '<Project>\n<A>' }, /valid project file.*App\.csproj: line/],
  [
    'a zip entry that leaves the project',
    { 'a.zip': createZip({ '../A.cs': '' }) },
    /\.\.\/A\.cs points outside/,
  ],
  ['a zip entry with an absolute path', { 'a.zip': createZip({ 'C:\\A.cs': '' }) }, /points outside/],
  ['a truncated zip', { 'a.zip': storedZip.slice(0, 50) }, /damaged/],
  ['a zip with a corrupted byte', { 'a.zip': corruptedZip }, /damaged/],
  ['an empty zip', { 'a.zip': createZip({}) }, /Nothing to import/],
  ['a zip over 100 MB', { 'a.zip': { length: 100 * 1024 * 1024 + 1 } }, /larger than 100 MB/],
  ['too many files', tooManyFiles, /2000 files/],
  [
    'a backup with a missing index',
    { 'a.zip': createZip({ 'twosharp-backup.json': '{', 'A/A.cs': '' }) },
    /backup can’t/,
  ],
])('%s is refused with its cause', async (_, files, cause) => {
  const app = createImportApp();

  const { type, title, message } = await app.pickFiles(files);

  expect(type).toBe('failure');
  expect(`${title} ${message}`).toMatch(cause);
  expect(await app.readStoredProjects()).toEqual({});
});
