import {
  type InlineValue,
  type MessageOf,
  watchKindSchema,
  type WatchNode,
  watchNodeSchema,
} from '@twosharp/protocol';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { getErrorMessage } from '@/features/projects/error-message';
import { defineProjectDocument } from '@/features/projects/storage/documents';
import { getProgramViewStore } from '@/features/program-view/program-view-store';
import { getConsoleStore } from '@/features/run/console/console-store';
import { getRunStore } from '@/features/run/run-store';
import { defineStore } from '@/state/define-store';

import { findChangedPaths } from './tree/changed-paths';

export const MAX_ENTRY_COUNT = 100;

export const watchEntrySchema = z.object({
  entryId: z.string(),
  kind: watchKindSchema,
  expression: z.string(),
  /** The name of an instance. */
  name: z.string().optional(),
});
export type WatchEntry = z.infer<typeof watchEntrySchema>;

// Results are never stored: they are evaluated again, and they may hold health data.
export const entriesDocument = defineProjectDocument({
  name: 'watch',
  label: 'Watch entries',
  version: 1,
  schema: z.array(watchEntrySchema),
});

interface WatchResult {
  node: WatchNode | null;
  error: string | null;
  /** The nodes whose text differs from the previous result's. */
  changedPaths: ReadonlySet<string>;
}

export interface WatchState {
  entries: WatchEntry[];
  /** By entry id. An entry has none until the program has run. */
  results: Readonly<Record<string, WatchResult>>;
  saveError: string | null;
  /** The tapped line whose recorded values are shown in full. */
  inspectedLine: Pick<InlineValue, 'path' | 'line'> | null;
  /** The new entry that the list has yet to scroll to. */
  revealedEntryId: string | null;
  /** The entry whose menu is open. */
  menuEntryId: string | null;
  /** The text of the expression field, and the entry that it will replace. */
  draft: { expression: string; entryId?: string };
  /** Null leaves the choice to the window's size: see `useIsWatchOpen`. */
  isOpen: boolean | null;
  isFull: boolean;
  /** The height of the area that the sheet rises in. */
  containerHeight: number;
  setOpen: (isOpen: boolean) => void;
  /** Adds the entry, or replaces the one with its id, and evaluates it. */
  putEntry: (entry: Omit<WatchEntry, 'entryId'> & { entryId?: string }) => void;
  removeEntry: (entryId: string) => void;
  setExpanded: (entryId: string, path: string, isExpanded: boolean) => void;
  /** Watches a top-level variable, or shows the recorded values of any other line. */
  inspectInlineValue: (value: InlineValue) => void;
  saveEntries: () => void;
  update: (
    changes: Partial<
      Pick<
        WatchState,
        'inspectedLine' | 'revealedEntryId' | 'menuEntryId' | 'draft' | 'isFull' | 'containerHeight'
      >
    >,
  ) => void;
}

const EMPTY_PROJECT_STATE = {
  entries: [],
  results: {},
  saveError: null,
  inspectedLine: null,
  revealedEntryId: null,
  menuEntryId: null,
  draft: { expression: '' },
};

export const [useWatchStore, getWatchStore] = defineStore<WatchState>((services) => (set, get) => {
  const { engine } = services;
  const runStore = getRunStore(services);
  let loading = Promise.resolve();
  let hasShownView = false;
  let hasShownConsoleAction = false;

  const sendEntry = (entry: WatchEntry) => engine.send({ type: 'watch', ...entry });

  async function loadEntries(projectId: string): Promise<void> {
    const storedEntries = (await entriesDocument.read(services, projectId)) ?? [];
    if (projectId !== runStore.getState().projectId) return;
    set({ entries: [...storedEntries, ...get().entries] });
    storedEntries.forEach(sendEntry);
  }

  function switchProject(projectId: string | null): void {
    if (get().entries.length > 0) engine.send({ type: 'removeWatch' });
    set(EMPTY_PROJECT_STATE);
    hasShownView = false;
    hasShownConsoleAction = false;
    if (projectId) loading = loadEntries(projectId);
    else set({ isOpen: null, isFull: false });
  }

  async function saveEntries(): Promise<void> {
    const { projectId } = runStore.getState();
    await loading;
    if (!projectId || projectId !== runStore.getState().projectId) return;
    const saveError = await entriesDocument
      .write(services, projectId, get().entries)
      .then(() => null, getErrorMessage);
    set({ saveError });
  }

  function receiveResult({ entryId, resultJson, error: engineError }: MessageOf<'watch'>): void {
    if (!get().entries.some((entry) => entry.entryId === entryId)) return;
    const parsed = resultJson === null ? null : watchNodeSchema.safeParse(JSON.parse(resultJson));
    const node = parsed?.data ?? null;
    const error = parsed?.error ? 'This value can’t be shown.' : engineError;
    const changedPaths = findChangedPaths(get().results[entryId]?.node ?? null, node);
    set({ results: { ...get().results, [entryId]: { node, error, changedPaths } } });
  }

  engine.subscribe((message) => {
    if (message.type === 'watch') receiveResult(message);
    if (message.type === 'engineRestarted') get().entries.forEach(sendEntry);
  });
  runStore.subscribe(({ projectId }, previous) => {
    if (projectId !== previous.projectId) switchProject(projectId);
  });
  // A program's view is drawn only here, so a session's first view opens the panel.
  getProgramViewStore(services).subscribe(({ tree }) => {
    if (!tree || hasShownView) return;
    hasShownView = true;
    if (!hasShownConsoleAction) set({ isOpen: true });
  });
  // As a sheet, Watch hides the console, so it closes for a session's first notice that has an action.
  getConsoleStore(services).subscribe(({ action }) => {
    if (!action || hasShownConsoleAction) return;
    hasShownConsoleAction = true;
    if (get().isOpen) set({ isOpen: null, isFull: false });
  });
  const { projectId } = runStore.getState();
  if (projectId) loading = loadEntries(projectId);

  return {
    ...EMPTY_PROJECT_STATE,
    isOpen: null,
    isFull: false,
    containerHeight: 0,
    setOpen: (isOpen) => set({ isOpen, isFull: false }),
    putEntry({ entryId = randomUUID(), ...fields }) {
      const entry = { entryId, ...fields };
      const { entries } = get();
      const isNew = entries.every((other) => other.entryId !== entryId);
      if (isNew && entries.length >= MAX_ENTRY_COUNT) return;
      if (isNew) set({ entries: [...entries, entry], revealedEntryId: entryId, isOpen: true });
      else set({ entries: entries.map((other) => (other.entryId === entryId ? entry : other)) });
      sendEntry(entry);
      void saveEntries();
    },
    removeEntry(entryId) {
      set({
        entries: get().entries.filter((entry) => entry.entryId !== entryId),
        results: Object.fromEntries(Object.entries(get().results).filter(([id]) => id !== entryId)),
      });
      engine.send({ type: 'removeWatch', entryId });
      void saveEntries();
    },
    setExpanded: (entryId, path, isExpanded) =>
      engine.send({ type: 'expandWatch', entryId, path, isExpanded }),
    inspectInlineValue({ path, line, watchExpression }) {
      set({ isOpen: true, inspectedLine: watchExpression ? null : { path, line } });
      if (watchExpression && get().entries.every(({ expression }) => expression !== watchExpression)) {
        get().putEntry({ kind: 'expression', expression: watchExpression });
      }
    },
    saveEntries: () => void saveEntries(),
    update: (changes) => set(changes),
  };
});
