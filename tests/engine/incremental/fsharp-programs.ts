import type { EditableProgram } from './edits';

const DECLARATIONS = `[<Literal>]
let Limit = 20
type Item = { Name: string; Count: int }
let inline scale value = value * 3
let rate = 1.5
let mutable used = 2
let describe count =
    match count with
    | 0 -> "none"
    | Limit -> "full"
    | _ -> "some"
let add item =
    let weight = scale item.Count + 4
    if weight > 50 then -1 else
    used <- used + weight
    used
let combine left right = left + right
`;

const STATEMENTS = `let first = add { Name = "nail"; Count = 2 }
let isFull = true && first > 10
let squares = [ for step in 1 .. 4 -> step * step ]
let total = squares |> List.map (fun square -> square / 2) |> List.sum
let joined = combine 5 6
let size = float used * rate + 0.25
printfn "%d %b %d %A %.2f" first isFull total joined size
printfn "%s%c" (describe 20 + "!") 'x'
`;

const ALTERNATIVES: [string, string][] = [
  ['used <- used + weight', 'used <- used - weight'],
  ['scale item.Count', 'scale item.Name.Length'],
  ['scale item.Count', 'scale missing'],
  ['let inline scale', 'let scale'],
  ['let add item', 'let add (item: Item)'],
  ['Count: int }', 'Count: int; Tag: char }'],
  ['    | _ -> ', '    | 7 -> '],
  ['[<Literal>]\n', '[<System.Obsolete>]\n'],
  ['combine 5 6', 'combine "5" "6"'],
  ['|> List.sum', '|> List.max'],
  ['step * step', 'step * step + used'],
  ['let size =', 'let offset = first\nlet size = float offset +'],
  ['let isFull =', 'first + 1\nlet isFull ='],
];

export const FSHARP_PROGRAMS: EditableProgram[] = [
  {
    name: 'F# script',
    files: { 'Main.fsx': DECLARATIONS + STATEMENTS, 'notes.txt': 'note 1' },
    optionalPath: 'notes.txt',
    alternatives: ALTERNATIVES,
  },
  {
    name: 'F# project',
    files: {
      'Shelf.fs': `module Shelf\n${DECLARATIONS}`,
      'Audit.fs': '[<AutoOpen>]\nmodule Audit\nlet float value = Operators.float (value + 12)\n',
      'Program.fs': `module Program\nopen Shelf\n${STATEMENTS}`,
    },
    optionalPath: 'Audit.fs',
    alternatives: ALTERNATIVES,
  },
];
