import fc from 'fast-check';

export type Files = Record<string, string>;

export interface EditableProgram {
  name: string;
  files: Files;
  /** The file that an edit may remove and add again. */
  optionalPath: string;
  /** Pairs of texts. An edit replaces whichever of the two is present with the other. */
  alternatives: [string, string][];
}

const LITERAL_PATTERN = /"[^"\n{%]*"|'\w'|(?<![\w.{:])\d+(\.\d+)?(?![\w.])|\b(true|false)\b/g;

const INTEGERS = ['0', '1', '2', '3', '8', '9', '42', '127', '128', '300'];
const FLOATS = ['0.0', '0.5', '1.0', '2.75', '1000.125'];
const STRINGS = ['""', '"a"', '"red"', '"a longer text"', '"é\\n"'];

const pick = <Item>(items: Item[], choice: number) => items[choice % items.length];

function createLiteral(previous: string, choice: number): string {
  if (previous.startsWith('"')) return pick(STRINGS, choice);
  if (previous.startsWith("'")) return pick(["'a'", "'b'", "'Z'"], choice);
  if (/^[tf]/.test(previous)) return previous === 'true' ? 'false' : 'true';
  return pick(previous.includes('.') ? FLOATS : INTEGERS, choice);
}

export const editArbitrary = fc.record({
  kind: fc.oneof(
    { weight: 8, arbitrary: fc.constant('changeLiteral' as const) },
    { weight: 7, arbitrary: fc.constant('swapAlternative' as const) },
    { weight: 2, arbitrary: fc.constantFrom('insertComment' as const, 'insertSpacing' as const) },
    { weight: 2, arbitrary: fc.constantFrom('deleteLine' as const, 'deleteCharacter' as const) },
    { weight: 1, arbitrary: fc.constant('toggleFile' as const) },
  ),
  target: fc.nat(),
  choice: fc.nat(),
});

export type Edit = typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Changes every other literal twice in a row, as dragging a number does. */
export const repeatLiteralEdit = (edit: Edit): Edit[] =>
  edit.kind === 'changeLiteral' && edit.choice % 2 === 0
    ? [edit, { ...edit, choice: edit.choice + 1 }]
    : [edit];

function editContent(content: string, { kind, target, choice }: Edit): string {
  const replaceRange = (start: number, length: number, text: string) =>
    content.slice(0, start) + text + content.slice(start + length);
  const line = pick([...content.matchAll(/^.+$/gm)], target);
  switch (kind) {
    case 'changeLiteral': {
      const literal = pick([...content.matchAll(LITERAL_PATTERN)], target);
      return literal
        ? replaceRange(literal.index, literal[0].length, createLiteral(literal[0], choice))
        : content;
    }
    case 'insertComment':
      return replaceRange(line.index, 0, '// note\n');
    case 'insertSpacing':
      return content.replace(line[0], () => line[0].replace(' = ', ' =  ') + pick([' ', '\n'], choice));
    case 'deleteLine':
      return replaceRange(line.index, line[0].length, '');
    default:
      return replaceRange(line.index + line[0].length - 1, 1, '');
  }
}

export function applyEdit(program: EditableProgram, files: Files, edit: Edit): Files {
  const entries = Object.entries(files);
  if (edit.kind === 'toggleFile') {
    const paths = Object.keys(program.files).filter(
      (path) => path in files !== (path === program.optionalPath),
    );
    return Object.fromEntries(paths.map((path) => [path, files[path] ?? program.files[path]]));
  }
  if (edit.kind === 'swapAlternative') {
    const [first, second] = pick(program.alternatives, edit.target);
    const swap = (content: string) =>
      content.includes(second) ? content.replace(second, () => first) : content.replace(first, () => second);
    return Object.fromEntries(entries.map(([path, content]) => [path, swap(content)]));
  }
  // Choosing by line count makes every line equally likely.
  const pathByLine = entries.flatMap(([path, content]) => content.split('\n').map(() => path));
  const path = pick(pathByLine, edit.choice >> 8);
  return { ...files, [path]: editContent(files[path], edit) };
}
