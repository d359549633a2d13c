import { setProjectGuarded } from '@/features/run/launch-guard';
import { getSettingsStore } from '@/features/settings/settings-store';
import { entriesDocument, getWatchStore } from '@/features/watch/watch-store';
import { registerApp } from '@/register-app';
import type { Services } from '@/services/services';

import { setTextScale } from '../text-scale';
import { createLossyEngine } from './failing-services';
import { createDemoFileServices } from './file-services';
import { createDemoFileStore } from './file-store';
import type { DemoState } from './state';

/** Starts the app in `state`. Resolves when the state is on screen. */
export async function launchDemoState(state: DemoState, baseServices: Services): Promise<void> {
  const services = {
    ...baseServices,
    fileStore: await createDemoFileStore(state),
    ...createDemoFileServices(state),
    ...state.services,
  };
  if (state.lostRequest) services.engine = createLossyEngine(services.engine, state.lostRequest);
  if (state.textScale) setTextScale(state.textScale);
  if (state.settings) await getSettingsStore(services).getState().updateSettings(state.settings);
  if (state.isGuarded) await setProjectGuarded(services, 'script', true);
  if (state.watchExpressions) {
    const entries = state.watchExpressions.map(
      (expression) => ({ entryId: expression, kind: 'expression', expression }) as const,
    );
    await entriesDocument.write(services, 'script', entries);
  }
  if (state.isWatchOpen) getWatchStore(services).getState().setOpen(true);
  registerApp(services);
  for (const runStep of state.steps) await runStep();
}
