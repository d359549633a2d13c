import type { Settings } from '@/features/settings/settings-store';
import type { Services } from '@/services/services';

import type { FakeEngineMode } from '../fake-engine';
import type { LostRequest } from './failing-services';
import type { DemoStorageOptions } from './file-store';
import type { DemoStep } from './steps';

/** One state of a screen. Its fields are plain data and DOM steps, so that Playwright can import the list. */
export interface DemoState extends DemoStorageOptions {
  route: string;
  /** Defaults to `canned`. */
  engine?: FakeEngineMode | 'real';
  /** The engine never gets requests of this type. They fail with `error`, or else stay unanswered. */
  lostRequest?: LostRequest;
  settings?: Partial<Settings>;
  /** Marks the script as having been open when the app last died. */
  isGuarded?: boolean;
  isWatchOpen?: boolean;
  /** The script's stored Watch entries. */
  watchExpressions?: string[];
  /** What the document picker returns, by name; by default, the first shared file. Reading null never ends. */
  pickedFiles?: Record<string, string | Uint8Array | null>;
  textScale?: number;
  services?: Partial<Services>;
  /** Has the screenshots taken at the height that a keyboard leaves. */
  hasKeyboard?: boolean;
  /** The only layout that has this state. */
  layout?: 'narrow' | 'wide';
  /** Lead from the route to the state. The last one waits for something that only this state shows. */
  steps: DemoStep[];
}

export type DemoStates = Record<string, DemoState>;
