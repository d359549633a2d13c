import { useEffect } from 'react';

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

  useEffect(
    () => services.subscribeToMemoryWarnings(() => services.engine.send({ type: 'releaseMemory' })),
    [services],
  );
}
