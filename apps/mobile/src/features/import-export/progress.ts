import type { ReportProgress } from '../projects/storage/project-repository';

const UPDATE_INTERVAL_MS = 50;

/** Returns a reporter that calls `onProgress` a few times a second, and then lets the interface draw. */
export function createProgressReporter(onProgress?: (fraction: number) => void): ReportProgress {
  let lastUpdateTime = Date.now();
  return async (fraction) => {
    if (Date.now() - lastUpdateTime < UPDATE_INTERVAL_MS) return;
    onProgress?.(fraction);
    await new Promise((resolve) => setTimeout(resolve, 0));
    lastUpdateTime = Date.now();
  };
}
