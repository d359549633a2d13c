import type { EngineMessage } from '@twosharp/protocol';

import { defineStore } from '@/state/define-store';

import {
  appendOutput,
  type ConsoleCursor,
  type ConsoleLine,
  type ConsoleSpan,
  isLineOpen,
} from './console-lines';

export interface ConsoleAction {
  label: string;
  onPress: () => void;
}

export interface ConsoleState {
  lines: readonly ConsoleLine[];
  /** What the program waits for. */
  inputKind: 'line' | 'key' | null;
  /** True when the run has read input, which later runs reuse. */
  hasRecordedInput: boolean;
  /** The action of the run's latest notice. */
  action: ConsoleAction | null;
  /** `automatic` until the user or the first output opens the drawer. */
  drawerState: 'automatic' | 'open' | 'closed';
  setDrawerOpen: (isOpen: boolean) => void;
  /** Adds a line from the app to the program's output. */
  appendNotice: (text: string, action?: ConsoleAction) => void;
  /** Null ends the input. */
  submitInput: (text: string | null) => void;
  clear: () => void;
  /** Includes the output that `lines` does not show yet, and none from an earlier run. */
  getLatestLines: () => ConsoleLine[];
  /** Starts over for another project. */
  restore: (lines: ConsoleLine[]) => void;
}

/** Output is published in batches, which bounds rendering and hides the empty moment between two runs. */
const PUBLISH_DELAY_MS = 30;

/** The input field stays this long after a line, so that the keyboard does not close between two reads. */
const INPUT_LINGER_MS = 3000;

export const [useConsoleStore, getConsoleStore] = defineStore<ConsoleState>(({ engine }) => (set, get) => {
  let lines: ConsoleLine[] = [];
  let cursor: ConsoleCursor | null = null;
  let publishTimer: ReturnType<typeof setTimeout> | undefined;
  let inputTimer: ReturnType<typeof setTimeout> | undefined;

  function publishLines(): void {
    clearTimeout(publishTimer);
    publishTimer = undefined;
    const shouldOpen = get().drawerState === 'automatic' && lines.length > 0;
    set({ lines: [...lines], ...(shouldOpen && { drawerState: 'open' }) });
  }

  function schedulePublish(): void {
    publishTimer ??= setTimeout(publishLines, PUBLISH_DELAY_MS);
  }

  function replaceLines(newLines: ConsoleLine[]): void {
    lines = newLines;
    cursor = null;
  }

  function append(span: ConsoleSpan): void {
    cursor = appendOutput(lines, span, cursor);
    schedulePublish();
  }

  function appendOwnLine(text: string, source: ConsoleSpan['source']): void {
    cursor = null;
    append({ text: `${isLineOpen(lines.at(-1)) ? '\n' : ''}${text}\n`, source });
  }

  function handleMessage(message: EngineMessage): void {
    switch (message.type) {
      case 'console':
        return append({
          text: message.text,
          source: message.stream,
          foreground: message.foreground,
          background: message.background,
        });
      case 'consoleCleared':
        replaceLines([]);
        return schedulePublish();
      case 'inputRequested':
        clearTimeout(inputTimer);
        return set({
          inputKind: message.kind ?? 'line',
          ...(get().drawerState === 'automatic' && { drawerState: 'open' }),
        });
      case 'inputConsumed':
        set({ hasRecordedInput: true });
        if (message.text === null) return appendOwnLine('End of input', 'notice');
        return append({ text: `${message.text}\n`, source: 'input' });
      case 'entryPointReturned':
        if (message.exitCode !== 0) appendOwnLine(`Exit code ${message.exitCode}`, 'notice');
        return set({ inputKind: null });
      case 'engineRestarted':
        return set({ inputKind: null });
      case 'runState':
        if (message.state !== 'running') return set({ inputKind: null });
        replaceLines([]);
        schedulePublish();
        return set({ inputKind: null, hasRecordedInput: false, action: null });
    }
  }

  engine.subscribe(handleMessage);

  return {
    lines: [],
    inputKind: null,
    hasRecordedInput: false,
    action: null,
    drawerState: 'automatic',
    setDrawerOpen: (isOpen) => set({ drawerState: isOpen ? 'open' : 'closed' }),
    appendNotice(text, action) {
      appendOwnLine(text, 'notice');
      set({ action: action ?? null });
    },
    submitInput(text) {
      engine.send({ type: 'consoleInput', text });
      clearTimeout(inputTimer);
      inputTimer = setTimeout(() => set({ inputKind: null }), INPUT_LINGER_MS);
    },
    clear() {
      replaceLines([]);
      set({ lines: [], action: null });
    },
    getLatestLines: () => [...lines],
    restore(restoredLines) {
      replaceLines([...restoredLines]);
      set({ inputKind: null, hasRecordedInput: false, action: null, drawerState: 'automatic' });
      publishLines();
    },
  };
});
