import type { Program, ProgramFile } from '@twosharp/protocol';

/** A program in brief. `files` maps paths to contents, in compile order. */
export type ProgramInput = Partial<Omit<Program, 'files'>> & {
  files: Record<string, string> | ProgramFile[];
  fullBuild?: boolean;
};

/** Marks the position of a language request in a file's content. */
export const CURSOR = '$$';

export const createCSharpScript = (content: string, rest: Partial<ProgramInput> = {}): ProgramInput => ({
  files: { 'Main.csx': content },
  ...rest,
});

export const createFSharpScript = (content: string, rest: Partial<ProgramInput> = {}): ProgramInput => ({
  files: { 'Main.fsx': content },
  ...rest,
});

export function createProgram({ files, ...rest }: ProgramInput): Program {
  return {
    projectId: 'test',
    langVersion: 'latest',
    references: [],
    ...rest,
    files: Array.isArray(files) ? files : Object.entries(files).map(([path, content]) => ({ path, content })),
  };
}

/** Removes the first `CURSOR` from `program` and adds its position. */
export function extractCursor(program: Program) {
  const file = program.files.find(({ content }) => content.includes(CURSOR));
  if (!file) return program;
  const precedingLines = file.content.slice(0, file.content.indexOf(CURSOR)).split('\n');
  const content = file.content.replace(CURSOR, '');
  return {
    ...program,
    files: program.files.map((other) => (other === file ? { ...file, content } : other)),
    path: file.path,
    line: precedingLines.length,
    column: precedingLines.at(-1)!.length + 1,
  };
}
