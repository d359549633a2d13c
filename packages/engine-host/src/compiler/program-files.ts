import { getPathLanguage, type Language, type Program, type ProgramFile } from '@twosharp/protocol';

/** Returns the language of the entry script or else of the first source file, or null without any. */
export function getProgramLanguage({ entryPath, files }: Program): Language | null {
  const paths = [entryPath ?? '', ...files.map((file) => file.path)];
  return paths.map(getPathLanguage).find((language) => language !== null) ?? null;
}

export const getDataFiles = (program: Program): ProgramFile[] =>
  program.files.filter((file) => getPathLanguage(file.path) === null);

/** Serializes `request` for the compiler of `language`, which needs its own source files only. */
export function serializeForCompiler(request: Program, language: Language): string {
  const files = request.files.filter((file) => getPathLanguage(file.path) === language);
  return JSON.stringify({ ...request, files });
}
