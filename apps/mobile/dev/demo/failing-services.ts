import type { EngineMessage, ReplyTypes } from '@twosharp/protocol';
import { useEffect } from 'react';

import type { PageViewProps } from '@/services/core-services';
import type { Engine } from '@/services/engine';
import type { Services } from '@/services/services';

export const FAILING_SHARE_SHEET: Partial<Services> = {
  shareFile: () => Promise.reject(new Error('No space left on device')),
};

export const PENDING_SHARE_SHEET: Partial<Services> = { shareFile: () => new Promise(() => undefined) };

export const REFUSING_CLIPBOARD: Partial<Services> = { copyText: () => Promise.resolve(false) };

/** A web view whose page never loads. */
export const PENDING_PAGE_VIEW: Partial<Services> = { PageView: () => null };

/** A web view whose process dies as soon as it starts. */
export const TERMINATING_PAGE_VIEW: Partial<Services> = {
  PageView: function TerminatingPageView({ onTerminated }: PageViewProps) {
    useEffect(() => onTerminated(), [onTerminated]);
    return null;
  },
};

/** A web view whose page sends `message` and nothing else. */
export function createReportingPageView(message: string): Partial<Services> {
  return {
    PageView: function ReportingPageView({ onMessage }: PageViewProps) {
      useEffect(() => onMessage(message), [onMessage]);
      return null;
    },
  };
}

export interface LostRequest {
  type: keyof ReplyTypes;
  error?: string;
}

export function createLossyEngine(engine: Engine, { type, error }: LostRequest): Engine {
  const listeners = new Set<(message: EngineMessage) => void>();
  const emit = (message: EngineMessage) => listeners.forEach((listener) => listener(message));
  engine.subscribe(emit);
  return {
    ...engine,
    send(request) {
      if (request.type !== type) engine.send(request);
      else if (error) emit({ type: 'requestFailed', requestId: request.requestId, error });
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
