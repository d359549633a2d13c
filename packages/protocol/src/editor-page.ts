import { z } from 'zod';

import { type Diagnostic, type InlineValue, inlineValueSchema } from './build';
import type { CompletionItem, SemanticToken, Signature, TextEdit } from './language';
import type { Language } from './program';
import { positionSchema } from './program';
import type { StackFrame } from './run';

/*
 * Messages between the app and the editor page.
 *
 * A file's text crosses the bridge once, in `loadFile`, with line feeds as its line ends. From then on the page
 * sends only changes, and each `changed` event advances the file's revision by one, starting from 0. A command that
 * refers to positions names their revision, and the page maps them through the changes made since.
 */

const cursorSchema = positionSchema.omit({ path: true });
export type Cursor = z.infer<typeof cursorSchema>;

/** Replaces the text between two offsets. The offsets of a list of changes all refer to the text before it. */
const textChangeSchema = z.object({ from: z.int(), to: z.int(), text: z.string() });
export type TextChange = z.infer<typeof textChangeSchema>;

export type FileEdit = Omit<TextEdit, 'path'>;

export type FileRange = Cursor & { endLine?: number; endColumn?: number };

export interface Bubble extends Omit<Diagnostic, 'path'> {
  /** The titles of the fixes on offer. */
  fixes?: string[];
  /** Present for an uncaught exception. */
  stackFrames?: StackFrame[];
}

export interface EditorAppearance {
  /** The theme's colour tokens by name. */
  colors: Record<string, string>;
  colorScheme: 'dark' | 'light';
  fontSize: number;
  isWrapping: boolean;
}

export interface SearchOptions {
  text: string;
  replacement: string;
  isCaseSensitive: boolean;
  isWholeWord: boolean;
  isRegularExpression: boolean;
}

export type EditingAction =
  | 'undo'
  | 'redo'
  | 'indent'
  | 'outdent'
  | 'toggleComment'
  | 'moveLineUp'
  | 'moveLineDown'
  | 'duplicateLine'
  | 'deleteLine'
  | 'cursorLeft'
  | 'cursorRight'
  | 'cursorUp'
  | 'cursorDown'
  | 'startCompletion'
  | 'findNext'
  | 'findPrevious'
  | 'replaceNext'
  | 'replaceAll'
  | 'focus'
  | 'blur';

const languageQuerySchema = z.discriminatedUnion('type', [
  cursorSchema.extend({ type: z.literal('getCompletions') }),
  cursorSchema.extend({ type: z.literal('getSignatureHelp') }),
  z.object({ type: z.literal('getSemanticTokens'), startLine: z.int(), endLine: z.int() }),
]);
export type LanguageQuery = z.infer<typeof languageQuerySchema>;

export interface LanguageResults {
  getCompletions: { items: CompletionItem[] };
  getSignatureHelp: { signatures: Signature[]; activeSignature: number; activeParameter: number };
  getSemanticTokens: { tokens: SemanticToken[] };
}

interface FileRevision {
  fileId: string;
  revision: number;
}

/** From the app to the page. */
export type EditorCommand =
  | { type: 'setAppearance'; appearance: EditorAppearance }
  /** For a file that is already loaded, replaces its text in one undoable step. */
  | {
      type: 'loadFile';
      fileId: string;
      loadId: number;
      language: Language | null;
      /** An empty script suggests a first statement. */
      isScript?: boolean;
      text: string;
      cursor: Cursor;
    }
  | { type: 'unloadFile'; fileId: string }
  | { type: 'showFile'; fileId: string }
  | ({ type: 'setBubbles'; bubbles: Bubble[] } & FileRevision)
  | ({ type: 'setValues'; values: InlineValue[] } & FileRevision)
  | ({ type: 'setSemanticTokens'; tokens: SemanticToken[] } & FileRevision)
  | ({ type: 'applyEdits'; edits: FileEdit[] } & FileRevision)
  | { type: 'setStale'; isStale: boolean }
  | { type: 'undoFile'; fileId: string }
  | { type: 'selectRange'; range: FileRange }
  | { type: 'typeText'; text: string }
  | { type: 'runAction'; action: EditingAction }
  /** Null ends the search. */
  | { type: 'setSearch'; options: SearchOptions | null }
  /** `result` is null when the engine could not answer. */
  | { type: 'queryResult'; queryId: number; result: LanguageResults[LanguageQuery['type']] | null };

const shortcutSchema = z.enum([
  'find',
  'searchProject',
  'goToLine',
  'goToDefinition',
  'findReferences',
  'renameSymbol',
  'showProblems',
  'showDocs',
  'showFiles',
  'run',
  'nextTab',
  'previousTab',
  'closeFind',
]);
export type Shortcut = z.infer<typeof shortcutSchema>;

/** From the page to the app. */
export const editorEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({
    type: z.literal('changed'),
    fileId: z.string(),
    /** Edits to a text that a later `loadFile` has replaced are void. */
    loadId: z.int(),
    changes: z.array(textChangeSchema),
    /** True while a number is dragged: the program should follow without the debounce. */
    isLive: z.boolean(),
  }),
  z.object({
    type: z.literal('status'),
    fileId: z.string(),
    cursor: cursorSchema,
    canUndo: z.boolean(),
    canRedo: z.boolean(),
  }),
  z.object({ type: z.literal('focusChanged'), hasFocus: z.boolean() }),
  z.object({ type: z.literal('query'), queryId: z.int(), fileId: z.string(), query: languageQuerySchema }),
  /** `selectedText` is the selection when it is short, and otherwise empty. */
  z.object({ type: z.literal('shortcut'), shortcut: shortcutSchema, selectedText: z.string() }),
  z.object({
    type: z.literal('searchResult'),
    matchCount: z.int(),
    /** The 1-based number of the selected match, or 0. */
    matchNumber: z.int(),
    /** True when counting stopped at `matchCount`. */
    isTruncated: z.boolean(),
    isValid: z.boolean(),
  }),
  z.object({ type: z.literal('symbolPressed'), fileId: z.string(), position: cursorSchema }),
  /** `itemIndex` is an index into the items of the query's result. */
  z.object({ type: z.literal('completionPressed'), queryId: z.int(), itemIndex: z.int() }),
  /** The indexes refer to the file's last `setBubbles`. */
  z.object({ type: z.literal('fixPressed'), fileId: z.string(), bubbleIndex: z.int(), fixIndex: z.int() }),
  z.object({ type: z.literal('stackFramePressed'), path: z.string(), line: z.int() }),
  /** `value` is as the app sent it: its line is that of its build. */
  z.object({ type: z.literal('valuePressed'), value: inlineValueSchema }),
]);
export type EditorEvent = z.infer<typeof editorEventSchema>;
export type EditorEventOf<Type extends EditorEvent['type']> = Extract<EditorEvent, { type: Type }>;
