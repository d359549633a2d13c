import type { EditableProgram } from './edits';

/** A program is divided into assemblies by its length, which a comment adds to at almost no cost. */
const createComment = (length: number) => `// ${'-'.repeat(length)}`;

const DECLARATIONS = `[<Literal>]
let Limit = 20
type Item = { Name: string; Count: int }
let inline scale value = value * 3
let rate = 1.5 ${createComment(500)}
let mutable used = 2
type Tally(start: int) =
    static let origin = 1
    let mutable sum = start + origin
    member _.Add amount = sum <- sum + amount
    member _.Report() = {| Sum = sum |} ${createComment(500)}
let describe count =
    match count with
    | 0 -> "none"
    | Limit -> "full"
    | _ -> "some" ${createComment(500)}
let add item =
    let weight = scale item.Count + 4
    if weight > 50 then -1 else
    used <- used + weight
    used ${createComment(500)}
let label count = describe (count + 1)
let combine left right = left + right
`;

const STATEMENTS = `let first = add { Name = "nail"; Count = 2 }
let isFull = true && first > 10
let squares = [ for step in 1 .. 4 -> step * step ]
let total = squares |> List.map (fun square -> square / 2) |> List.sum ${createComment(500)}
let joined = combine 5 6
let size = float used * rate + 0.25
printfn "%d %b %d %A %.2f" first isFull total joined size
printfn "%s%c" (describe 20 + "!") 'x' ${createComment(500)}
let tally = Tally 3
tally.Add(System.Threading.Interlocked.Increment &used)
printfn "%A %s" (tally.Report().Sum) (label 4)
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
  ['sum <- sum + amount', '\n        sum <- sum + amount * 2'],
  ['{| Sum = sum |}', '{| Sum = string sum |}'],
  ['let describe count =', 'let spare = {| Sum = 0 |}\n\nlet describe count ='],
  ['let describe count =', 'let string (value: int) = "?"\nlet describe  count ='],
  ['-> "some"', '-> sprintf "%d" count'],
  ['    let weight =', '    printfn "%s" item.Name\n    let weight ='],
  ['let rate = ', 'let rate  = max 1.25 '],
  ['(label 4)', '(label spare.Sum)'],
  ['let tally =', 'printfn "%s" (string 1)\nlet tally ='],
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
      'Shelf.fs': `module Shelf\n${DECLARATIONS}${createComment(4000)}\n`,
      'Audit.fs': '[<AutoOpen>]\nmodule Audit\nlet float value = Operators.float (value + 12)\n',
      'Program.fs': `module Program\nopen Shelf\n${STATEMENTS}`,
    },
    optionalPath: 'Audit.fs',
    alternatives: ALTERNATIVES,
  },
];
