import { useEffect } from 'react';
import { AppState } from 'react-native';

import { requestEngine } from '@/features/run/request-engine';
import { useRunStore } from '@/features/run/run-store';
import { useServices } from '@/services/services';

const REFRESH_INTERVAL_MS = 300;

/** Keeps the visible values current while the program runs. Each refresh waits for the previous one. */
export function useWatchRefresh(isEnabled: boolean): void {
  const services = useServices();
  const isRunning = useRunStore((state) => state.runState === 'running');
  useEffect(() => {
    if (!isEnabled || !isRunning) return;
    let isActive = true;
    async function refreshRepeatedly(): Promise<void> {
      while (isActive) {
        // A refresh fails when the program restarts, which evaluates every entry anyway.
        if (AppState.currentState !== 'background')
          await requestEngine(services, 'refreshWatch', {}).catch(() => undefined);
        await new Promise((resolve) => setTimeout(resolve, REFRESH_INTERVAL_MS));
      }
    }
    void refreshRepeatedly();
    return () => {
      isActive = false;
    };
  }, [services, isEnabled, isRunning]);
}
