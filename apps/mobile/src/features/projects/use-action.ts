import { useRef, useState } from 'react';

import { getErrorMessage } from './error-message';

export interface ActionFailure {
  title: string;
  message: string;
}

/** Runs one asynchronous action at a time, and holds its failure for an inline banner. */
export function useAction() {
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<ActionFailure | null>(null);
  const isBusyRef = useRef(false);

  function runAction(failureTitle: string, action: () => Promise<unknown>): void {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setIsBusy(true);
    setFailure(null);
    void action()
      .catch((error: unknown) => setFailure({ title: failureTitle, message: getErrorMessage(error) }))
      .finally(() => {
        isBusyRef.current = false;
        setIsBusy(false);
      });
  }

  return { isBusy, failure, runAction, dismissFailure: () => setFailure(null) };
}
