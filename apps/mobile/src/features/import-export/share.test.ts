import { unzipSync } from 'fflate';

import { createImportApp, createZip, PNG_BYTES, toBytes } from '../../../test/create-import-app';
import { shareProject } from './share';

test('an untouched project exports byte for byte', async () => {
  const app = createImportApp();
  const files = {
    'App/App.csproj': Uint8Array.from(
      Buffer.from(`\uFEFF<Project  Sdk='Microsoft.NET.Sdk'>\r\n<X/>\n</Project>`, 'utf16le'),
    ),
    'App/Legacy.cs': Uint8Array.of(0x2f, 0x2f, 0xe9, 13, 10),
    'App/art/logo.PNG': PNG_BYTES,
    'App/App.sln': toBytes('\uFEFF\r\nMicrosoft Visual Studio Solution File\r\n'),
    'App/Properties/Strings.resx': toBytes('<root />'),
    'App/app.ico': PNG_BYTES,
    'App/.gitignore': toBytes('bin/\n'),
  };
  const { project } = await app.pickFiles({ 'App.zip': createZip(files) });

  await shareProject(app.services, project.id);

  expect(unzipSync(app.getSharedBytes())).toEqual(files);
});

test('on a full disk, a script is shared as text', async () => {
  const app = createImportApp();
  const { id } = await app.createProject('Sum', { 'Main.csx': '1 + 1' });
  app.services.shareFile.mockRejectedValue(new Error('ENOSPC'));
  app.services.shareText = jest.fn();

  await shareProject(app.services, id);

  expect(app.services.shareText).toHaveBeenCalledWith('1 + 1');
});
