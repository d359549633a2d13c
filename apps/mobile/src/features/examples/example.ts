import type { Language, ProgramFile } from '@twosharp/protocol/program';

/** Each id is a directory of `examples/`. */
export const EXAMPLE_CATEGORIES = [
  { id: 'ui', title: 'UI' },
  { id: 'games', title: 'Games' },
  { id: 'sensors', title: 'Sensors' },
  { id: 'basics', title: 'Language basics' },
] as const;
export type ExampleCategory = (typeof EXAMPLE_CATEGORIES)[number]['id'];

export interface Example {
  /** The file's name without its number and extension. It is unique. */
  name: string;
  category: ExampleCategory;
  title: string;
  description: string;
  language: Language;
  entryPath: string;
  files: ProgramFile[];
  thumbnailUri: string | null;
}
