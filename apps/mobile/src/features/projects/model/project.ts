import { langVersionSchema, languageSchema } from '@twosharp/protocol/program';
import type { LangVersion, Language } from '@twosharp/protocol/program';
import { z } from 'zod';

import { fileContentSchema } from './file-content';
import type { FileContent } from './file-content';

const projectKindSchema = z.enum(['script', 'project']);
export type ProjectKind = z.infer<typeof projectKindSchema>;

/** What Home shows of a project. Times are milliseconds since the Unix epoch. */
export const projectRecordSchema = z.object({
  id: z.string(),
  name: z.string().min(1),
  language: languageSchema,
  kind: projectKindSchema,
  /** A copy of the entry file's path, so that Home need not read the manifest. */
  entryPath: z.string(),
  /** The name of the `.csproj` or `.fsproj` file. Null for a script. */
  projectFileName: z.string().nullable(),
  createdAt: z.number(),
  updatedAt: z.number(),
  lastOpenedAt: z.number(),
});
export type ProjectRecord = z.infer<typeof projectRecordSchema>;

export const sourceFileSchema = fileContentSchema.extend({
  id: z.string(),
  path: z.string(),
  /** Increases when the content is replaced from outside the editor, by an import or a restore. */
  revision: z.int(),
});
export type SourceFile = z.infer<typeof sourceFileSchema>;

export const manifestSchema = z.object({
  files: z.array(sourceFileSchema.pick({ id: true, path: true, revision: true })),
  entryFileId: z.string().nullable(),
  /** Applies to a script. A project's language version is in its project file. */
  scriptLangVersion: langVersionSchema,
  projectFile: fileContentSchema.nullable(),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const tabStateSchema = z.object({
  tabs: z.array(z.object({ fileId: z.string(), cursorLine: z.int(), cursorColumn: z.int() })),
  activeFileId: z.string().nullable(),
});
export type TabState = z.infer<typeof tabStateSchema>;
export type OpenTab = TabState['tabs'][number];

export interface ProjectContents extends Omit<Manifest, 'files'>, TabState {
  files: SourceFile[];
}

export interface FileDraft extends FileContent {
  path: string;
}

/** A project that is not stored yet. */
export interface ProjectDraft {
  name: string;
  language: Language;
  kind: ProjectKind;
  files: FileDraft[];
  projectFile: FileDraft | null;
  entryPath?: string;
  scriptLangVersion?: LangVersion;
  /** For a project restored from a backup. */
  times?: Pick<ProjectRecord, 'createdAt' | 'updatedAt' | 'lastOpenedAt'>;
}

/** Returns an identifier that is unique on this device and safe as a file name. */
export function createId(): string {
  return Date.now().toString(36) + Math.random().toString(36).slice(2, 12);
}

export function createTab(fileId: string): OpenTab {
  return { fileId, cursorLine: 1, cursorColumn: 1 };
}
