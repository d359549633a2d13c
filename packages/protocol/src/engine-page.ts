import { z } from 'zod';

/**
 * The channel between the engine's page and its embedder, as the page finds it in `parent.engineBridge`. It has
 * the shape of the object that Android's `addWebMessageListener` injects. Each message is one JSON text.
 */
export interface EngineBridge {
  postMessage(json: string): void;
  onmessage: ((event: { data: string }) => void) | null;
}

/** What the page tells its embedder, besides engine messages. */
export const pageMessageSchemas = [
  /** The page accepts requests from now on. */
  z.object({ type: z.literal('pageReady') }),
  /** Only recreating the web view frees the core that a terminated worker still occupies. */
  z.object({ type: z.literal('restartRequested') }),
] as const;
export type PageMessage = z.infer<(typeof pageMessageSchemas)[number]>;
