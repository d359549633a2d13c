import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useProjectsStore } from '@/features/projects/projects-store';
import { getRunStore } from '@/features/run/run-store';
import { useServices } from '@/services/services';

/** Starts the compiler of the most recently opened project at launch, and passes on memory warnings. */
export function useEngineLifecycle(): void {
  const services = useServices();
  const likelyLanguage = useProjectsStore((state) =>
    state.status === 'loading' ? null : (state.projects[0]?.language ?? 'csharp'),
  );

  useEffect(() => {
    // The run store has to hear that the compiler is ready, even before a project opens.
    getRunStore(services);
    if (likelyLanguage) services.engine.send({ type: 'warmUp', language: likelyLanguage });
  }, [services, likelyLanguage]);

  useEffect(() => {
    const subscription = AppState.addEventListener('memoryWarning', () =>
      services.engine.send({ type: 'releaseMemory' }),
    );
    // react-native-web has no memory warning, and returns no subscription for it.
    return () => subscription?.remove();
  }, [services]);
}
