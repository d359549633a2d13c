import { strToU8, zipSync } from 'fflate';

import { DESKTOP_PROJECT_XML } from '../programs';
import type { DemoState, DemoStates } from '../state';
import { type DemoStep, press, waitFor } from '../steps';

const SOURCE_FILES = { 'Program.cs': '', 'prices.csv': '' };
const PROJECT_FILE = { 'Inventory.csproj': DESKTOP_PROJECT_XML };
const ARCHIVE_PATHS = [
  'App/App.csproj',
  'App/Program.cs',
  'App/obj/Cache.cs',
  'App/App.config',
  'Tests/Tests.fsproj',
];
const ARCHIVE = {
  'shop-main.zip': zipSync(
    Object.fromEntries(ARCHIVE_PATHS.map((path) => [`shop-main/${path}`, strToU8(DESKTOP_PROJECT_XML)])),
  ),
};

const chooseShop = [waitFor('Add to'), press(/Shop/), press('Import')];
const startRestore = [press(/Back up all/), press(/Restore a backup/)];

function createImportState(pickedFiles: DemoState['pickedFiles'], ...steps: DemoStep[]): DemoState {
  return { route: '/', pickedFiles, steps: [waitFor('Shop'), press('Import'), ...steps] };
}

export const IMPORT_STATES = {
  'import-reading': createImportState({ 'Program.cs': null }, waitFor('Reading files')),
  'import-destination': createImportState(SOURCE_FILES, waitFor('Add to')),
  'import-clash': createImportState(SOURCE_FILES, ...chooseShop, waitFor('Keep both')),
  'import-several-clashes': {
    ...createImportState(SOURCE_FILES, ...chooseShop, waitFor(/^Do the same/)),
    shopFiles: { 'prices.csv': 'tea,2' },
  },
  'import-added': createImportState(SOURCE_FILES, ...chooseShop, press('Keep both'), waitFor('Imported')),
  'import-saving': {
    ...createImportState(ARCHIVE, press(/App\.csproj/), waitFor('Saving')),
    fault: 'pendingWrite',
  },
  'import-disk-full': {
    ...createImportState(ARCHIVE, press(/App\.csproj/), waitFor('The import failed')),
    fault: 'diskFull',
  },
  'import-damaged-zip': createImportState({ 'shop.zip': 'Not a zip' }, waitFor('Choose another file')),
  'import-unsupported': createImportState({ 'Report.pdf': '' }, waitFor('Unsupported file type')),
  'import-too-large': createImportState({ 'Tables.cs': new Uint8Array(3_000_000) }, waitFor(/2 MB/)),
  'import-folder': createImportState(PROJECT_FILE, waitFor('Choose folder')),
  'import-wrong-folder': createImportState(
    PROJECT_FILE,
    press('Choose folder'),
    waitFor('That’s another folder'),
  ),
  'import-projects': createImportState(ARCHIVE, waitFor('App.csproj')),
  'import-result': createImportState(ARCHIVE, press(/App\.csproj/), waitFor('Skipped')),
  'import-restore': {
    route: '/settings',
    steps: [...startRestore, waitFor('Restore')],
  },
  'import-restored': {
    route: '/settings',
    steps: [...startRestore, press('Restore'), waitFor('Backup restored')],
  },
} satisfies DemoStates;
