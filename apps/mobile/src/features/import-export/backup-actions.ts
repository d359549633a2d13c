import type { ProjectRecord } from '@/features/projects/model/project';
import { getProjectsStore } from '@/features/projects/projects-store';
import { getSettingsStore, settingsSchema } from '@/features/settings/settings-store';
import { entriesDocument, watchEntrySchema } from '@/features/watch/watch-store';
import type { Services } from '@/services/services';

import { type Backup, type BackupProject, createBackup } from './backup';
import { createProgressReporter } from './progress';
import { readStoredProject, shareBytes } from './share';

/** Consent is given on each device, so it is left out. */
const portableSettingsSchema = settingsSchema.omit({ crashReportingOptIn: true });

function getPortableSettings(services: Services) {
  return portableSettingsSchema.parse(getSettingsStore(services).getState());
}

export async function shareBackup(services: Services): Promise<void> {
  const projects: BackupProject[] = [];
  for (const record of getProjectsStore(services).getState().projects) {
    const watchEntries = (await entriesDocument.read(services, record.id)) ?? [];
    projects.push({ ...(await readStoredProject(services, record)), watchEntries });
  }
  const now = new Date();
  const date = [now.getFullYear(), now.getMonth() + 1, now.getDate()].map((part) =>
    String(part).padStart(2, '0'),
  );
  const archive = await createBackup(projects, getPortableSettings(services), createProgressReporter());
  return shareBytes(services, `Twosharp backup ${date.join('-')}.zip`, archive);
}

/** `records` are the stored projects of `backup`, in its order. Resolves to a warning for each that failed. */
export async function restoreWatchEntries(
  services: Services,
  backup: Backup,
  records: ProjectRecord[],
): Promise<string[]> {
  const warnings: string[] = [];
  for (const [index, { id, name }] of records.entries()) {
    try {
      const entries = watchEntrySchema.array().parse(backup.projects[index]?.watchEntries);
      if (entries.length > 0) await entriesDocument.write(services, id, entries);
    } catch {
      warnings.push(`The Watch entries of “${name}” couldn’t be restored.`);
    }
  }
  return warnings;
}

/** Applies the settings of `backup` unless the user has changed any on this device. Returns whether any changed. */
export function restoreSettings(services: Services, backup: Backup): boolean {
  const isDefault = (settings: object) =>
    JSON.stringify(settings) === JSON.stringify(portableSettingsSchema.parse({}));
  const settings = portableSettingsSchema.parse(backup.settings);
  if (isDefault(settings) || !isDefault(getPortableSettings(services))) return false;
  void getSettingsStore(services).getState().updateSettings(settings);
  return true;
}
