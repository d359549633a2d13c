import type { Completion, CompletionContext, CompletionResult } from '@codemirror/autocomplete';
import type { CompletionItem, SymbolKind } from '@twosharp/protocol';

import { getFileContext } from '../app-connection';
import { isInProse } from '../languages/syntax';
import { toCursor } from '../positions';

export interface CompilerCompletion extends Completion {
  item: CompletionItem;
  queryId: number;
  itemIndex: number;
}

const WORD_BEFORE_CURSOR = /[\p{L}\p{N}\p{M}_]*$/u;
const WORD = /^[\p{L}\p{N}\p{M}_]*$/u;

/** Among equally good matches, the user's own variables come first and namespaces last. */
const KIND_BOOSTS: Partial<Record<SymbolKind, number>> = { local: 20, parameter: 20, namespace: -10 };

export function isCompilerCompletion(completion: Completion): completion is CompilerCompletion {
  return 'item' in completion;
}

function getBoost({ isPreferred, kind, documentationId }: CompletionItem): number {
  if (isPreferred) return 50;
  const isObjectMember = documentationId?.startsWith('M:System.Object.');
  return isObjectMember ? -20 : (KIND_BOOSTS[kind] ?? 0);
}

/** Asks the compiler once for each word. CodeMirror filters that list while the word grows. */
export async function getCompletions(context: CompletionContext): Promise<CompletionResult | null> {
  const { state, pos, explicit } = context;
  const textBefore = state.sliceDoc(Math.max(state.doc.lineAt(pos).from, pos - 200), pos);
  const word = WORD_BEFORE_CURSOR.exec(textBefore)?.[0] ?? '';
  const textBeforeWord = textBefore.slice(0, textBefore.length - word.length);
  const isMember = /[^.]\.$/.test(textBeforeWord);
  // After `1.` a digit is far more likely than a member of the number.
  const isNumber = /^\d/.test(word) || (!word && /\b\d+\.$/.test(textBeforeWord));
  if (isNumber || isInProse(state, pos) || !(word || isMember || explicit)) return null;

  const { app, fileId } = getFileContext(state);
  const { queryId, result } = app.sendQuery(fileId, { type: 'getCompletions', ...toCursor(state.doc, pos) });
  const items = (await result)?.items ?? [];
  const options = items.map((item, itemIndex): CompilerCompletion => ({
    label: item.label,
    apply: item.insertText,
    type: item.kind,
    boost: getBoost(item),
    item,
    queryId,
    itemIndex,
  }));
  // The compiler offers nothing where a new name is declared, and a snippet would be as wrong there.
  const hasSnippets = !isMember && (items.length > 0 || textBeforeWord.trim() === '');
  const snippets = hasSnippets ? state.languageDataAt<Completion[]>('snippets', pos).flat() : [];
  return { from: pos - word.length, options: [...options, ...snippets], validFor: WORD };
}
