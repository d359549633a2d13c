// Follows DocumentPickerModule.swift and DocumentPickerModule.kt.
import { randomUUID } from 'node:crypto';

import { cacheDirectory, writeTextFile } from './file-system';
import { createCodedError, defineExpoModule } from './registry';

let resolvePicker: ((result: object) => void) | undefined;

defineExpoModule('ExpoDocumentPicker', {
  async getDocumentAsync() {
    if (resolvePicker)
      throw createCodedError('ERR_PICKING_IN_PROGRESS', 'Different document picking in progress.');
    return new Promise((resolve) => (resolvePicker = resolve));
  },
});

/** Picks files, given as text by name. Null cancels. */
export function answerDocumentPicker(files: Record<string, string> | null): void {
  const assets =
    files &&
    Object.entries(files).map(([name, text]) => ({
      name,
      uri: writeTextFile(`${cacheDirectory}DocumentPicker/${randomUUID()}.${name.split('.').at(-1)}`, text),
    }));
  resolvePicker({ canceled: !assets, assets });
  resolvePicker = undefined;
}
