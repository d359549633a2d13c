import type { SymbolDescription } from '@twosharp/protocol';

import { defineStore } from '@/state/define-store';

export type DocsSymbol = SymbolDescription & { name: string };

export type DocsPage =
  { kind: 'search' } | { kind: 'symbol'; symbol: DocsSymbol } | { kind: 'guide'; chapterIndex: number };

export interface DocsState {
  isOpen: boolean;
  isFull: boolean;
  /** The last one is shown. */
  pages: DocsPage[];
  query: string;
  openSymbol: (symbol: DocsSymbol) => void;
  openSearch: () => void;
  pushPage: (page: DocsPage) => void;
  popPage: () => void;
  setFull: (isFull: boolean) => void;
  setQuery: (query: string) => void;
  close: () => void;
}

export const [useDocsStore, getDocsStore] = defineStore<DocsState>(() => (set, get) => ({
  isOpen: false,
  isFull: false,
  pages: [],
  query: '',
  openSymbol: (symbol) => set({ isOpen: true, isFull: false, pages: [{ kind: 'symbol', symbol }] }),
  openSearch: () => set({ isOpen: true, isFull: true, pages: [{ kind: 'search' }] }),
  pushPage: (page) => set({ pages: [...get().pages, page] }),
  popPage: () => set({ pages: get().pages.slice(0, -1) }),
  setFull: (isFull) => set({ isFull }),
  setQuery: (query) => set({ query }),
  close: () => set({ isOpen: false, pages: [], query: '' }),
}));
