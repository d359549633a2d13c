const SAMPLE_INTERVAL_MS = 5 * 60 * 1000;
const DAY_MS = 24 * 60 * 60 * 1000;

/** Health Connect gives nothing from more than 30 days before access was first allowed. */
const HISTORY_MS = 30 * DAY_MS;

const STEP_LENGTH_METRES = 0.75;
const STEPS_PER_SAMPLE_BY_WEEKDAY = [39, 24, 32, 26, 36, 21, 44];

export interface HealthSample {
  timeMs: number;
  steps: number;
  distance: number;
  heartRate: number;
}

/** Returns the invented samples from `startMs` until before `endMs`, oldest first. None lies in the future. */
export function listHealthSamples(startMs: number, endMs: number): HealthSample[] {
  const firstIndex = Math.ceil(Math.max(startMs, Date.now() - HISTORY_MS) / SAMPLE_INTERVAL_MS);
  const endIndex = Math.ceil(Math.min(endMs, Date.now()) / SAMPLE_INTERVAL_MS);
  return Array.from({ length: endIndex - firstIndex }, (_, offset) => {
    const index = firstIndex + offset;
    const timeMs = index * SAMPLE_INTERVAL_MS;
    const steps = STEPS_PER_SAMPLE_BY_WEEKDAY[new Date(timeMs).getDay()] ?? 0;
    const heartRate = Math.round(72 + 12 * Math.sin(index / 18));
    return { timeMs, steps, distance: steps * STEP_LENGTH_METRES, heartRate };
  });
}
