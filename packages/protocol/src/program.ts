import { z } from 'zod';

export const languageSchema = z.enum(['csharp', 'fsharp']);
export type Language = z.infer<typeof languageSchema>;

export const langVersionSchema = z.enum(['4', '6', '7', 'latest']);
export type LangVersion = z.infer<typeof langVersionSchema>;

export const FRAMEWORK_NAMES = [
  'Twosharp.UI',
  'Twosharp.NativeUI',
  'Twosharp.Drawing',
  'Twosharp.Game2D',
  'Twosharp.Game3D',
  'Twosharp.Devices',
] as const;
export type FrameworkName = (typeof FRAMEWORK_NAMES)[number];

/** Lines and columns start at 1. A column counts UTF-16 code units. */
export const positionSchema = z.object({ path: z.string(), line: z.int(), column: z.int() });
export type Position = z.infer<typeof positionSchema>;

/** The end is exclusive. */
export const rangeSchema = positionSchema.extend({ endLine: z.int(), endColumn: z.int() });
export type Range = z.infer<typeof rangeSchema>;

const programFileSchema = z.object({
  path: z.string(),
  content: z.string(),
  /** Set for binary data files, such as images. */
  encoding: z.literal('base64').optional(),
});
export type ProgramFile = z.infer<typeof programFileSchema>;

/** The project-file properties that affect compilation. An absent one takes the default of `langVersion`. */
const compilerOptionsSchema = z.object({
  assemblyName: z.string().optional(),
  outputKind: z.enum(['executable', 'library']).optional(),
  nullable: z.enum(['enable', 'disable', 'warnings', 'annotations']).optional(),
  implicitUsings: z.boolean().optional(),
  defineConstants: z.array(z.string()).optional(),
  allowUnsafeBlocks: z.boolean().optional(),
});
export type CompilerOptions = z.infer<typeof compilerOptionsSchema>;

/** Everything that determines a build. A file that is not source code is data for the program to read. */
export const programSchema = z.object({
  projectId: z.string(),
  langVersion: langVersionSchema,
  files: z.array(programFileSchema),
  references: z.array(z.string()),
  /** The script to run when there are several. Defaults to the first script. */
  entryPath: z.string().optional(),
  options: compilerOptionsSchema.optional(),
});
export type Program = z.infer<typeof programSchema>;

/** Returns the language of a source file, or null for a data file. */
export function getPathLanguage(path: string): Language | null {
  if (/\.csx?$/i.test(path)) return 'csharp';
  if (/\.fs[xi]?$/i.test(path)) return 'fsharp';
  return null;
}
