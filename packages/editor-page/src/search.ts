import {
  closeSearchPanel,
  getSearchQuery,
  openSearchPanel,
  search,
  searchPanelOpen,
  SearchQuery,
  setSearchQuery,
} from '@codemirror/search';
import type { EditorState } from '@codemirror/state';
import { EditorView, ViewPlugin } from '@codemirror/view';
import type { ViewUpdate } from '@codemirror/view';
import type { EditorEventOf, SearchOptions } from '@twosharp/protocol/editor-page';

import { getFileContext } from './app-connection';
import { createElement } from './dom';

const MAX_MATCH_COUNT = 1000;
const COUNT_DELAY_MS = 60;

function countMatches(state: EditorState): EditorEventOf<'searchResult'> {
  const query = getSearchQuery(state);
  const { main } = state.selection;
  let matchCount = 0;
  let matchNumber = 0;
  let isTruncated = false;
  if (query.valid) {
    const cursor = query.getCursor(state);
    for (let match = cursor.next(); !match.done && !isTruncated; match = cursor.next()) {
      isTruncated = ++matchCount === MAX_MATCH_COUNT;
      if (match.value.from === main.from && match.value.to === main.to) matchNumber = matchCount;
    }
  }
  return {
    type: 'searchResult',
    matchCount,
    matchNumber,
    isTruncated,
    isValid: query.valid || !query.search,
  };
}

/** .NET lets any punctuation be escaped, as in `\"`. CodeMirror's Unicode mode accepts it only as a code point. */
function encodeEscapedPunctuation(pattern: string): string {
  return pattern.replace(/\\(\W)/g, (_, character: string) => `\\u{${character.charCodeAt(0).toString(16)}}`);
}

/** Searches as the user types: the match at or after the selection's start becomes the selection. */
export function setSearch(view: EditorView, options: SearchOptions | null): void {
  if (!options) {
    closeSearchPanel(view);
    return;
  }
  openSearchPanel(view);
  const query = new SearchQuery({
    search: options.isRegularExpression ? encodeEscapedPunctuation(options.text) : options.text,
    replace: options.replacement,
    caseSensitive: options.isCaseSensitive,
    wholeWord: options.isWholeWord,
    regexp: options.isRegularExpression,
    literal: !options.isRegularExpression,
  });
  view.dispatch({ effects: setSearchQuery.of(query) });
  if (!query.valid) return;
  const nextMatch = query.getCursor(view.state, view.state.selection.main.from).next();
  const match = nextMatch.done ? query.getCursor(view.state).next() : nextMatch;
  if (match.done) return;
  view.dispatch({ selection: { anchor: match.value.from, head: match.value.to }, scrollIntoView: true });
}

const reportMatches = ViewPlugin.define((view) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    update({ state, startState, docChanged, selectionSet }: ViewUpdate) {
      const hasNewQuery = getSearchQuery(state) !== getSearchQuery(startState);
      if (!searchPanelOpen(state) || !(docChanged || selectionSet || hasNewQuery)) return;
      clearTimeout(timer);
      timer = setTimeout(() => getFileContext(state).app.emit(countMatches(view.state)), COUNT_DELAY_MS);
    },
    destroy: () => clearTimeout(timer),
  };
});

export const searching = [
  // The find bar is the app's. CodeMirror highlights matches only while a panel is open, so it gets an empty one.
  search({
    // A hidden panel at the bottom would count the whole page as covered, and matches would scroll out of view.
    createPanel: () => ({ dom: createElement('div', ''), top: true }),
    scrollToMatch: (range) => EditorView.scrollIntoView(range, { y: 'center' }),
  }),
  reportMatches,
];
