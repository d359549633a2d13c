import { z } from 'zod';

import { getErrorMessage } from '@/features/projects/error-message';
import { defineAppDocument } from '@/features/projects/storage/documents';
import { defineStore } from '@/state/define-store';

export const FONT_SIZE_RANGE = { minimum: 10, maximum: 28, step: 1 };
export const DEBOUNCE_RANGE = { minimum: 200, maximum: 2000, step: 100 };

/** A field that is missing or invalid takes its default, and leaves the others as they are. */
export const settingsSchema = z.object({
  fontSize: z.int().min(FONT_SIZE_RANGE.minimum).max(FONT_SIZE_RANGE.maximum).catch(14),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  debounceMs: z.int().min(DEBOUNCE_RANGE.minimum).max(DEBOUNCE_RANGE.maximum).catch(400),
  autoRun: z.boolean().catch(true),
  crashReportingOptIn: z.boolean().catch(false),
  wrapLines: z.boolean().catch(true),
});
export type Settings = z.infer<typeof settingsSchema>;

const settingsDocument = defineAppDocument({
  name: 'settings',
  label: 'settings',
  version: 1,
  schema: settingsSchema,
});

export interface SettingsState extends Settings {
  /** The fields hold defaults until this is true. */
  isLoaded: boolean;
  saveError: string | null;
  /** Applies the changes at once. Never rejects: see `saveError`. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export const [useSettingsStore, getSettingsStore] = defineStore<SettingsState>((services) => (set, get) => {
  const changesSinceLaunch: Partial<Settings> = {};
  const loading = settingsDocument
    .read(services)
    .then((settings) => set({ ...settings, ...changesSinceLaunch, isLoaded: true }));

  return {
    ...settingsSchema.parse({}),
    isLoaded: false,
    saveError: null,
    async updateSettings(changes) {
      Object.assign(changesSinceLaunch, changes);
      set(changes);
      await loading;
      const saveError = await settingsDocument
        .write(services, settingsSchema.parse(get()))
        .then(() => null, getErrorMessage);
      set({ saveError });
    },
  };
});
