import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { useProjectsStore } from '@/features/projects/projects-store';

import type { Example } from './example';

/** Copies an example into a new project and opens it. A second tap meanwhile makes no second copy. */
export function useOpenExample() {
  const createProjectFromFiles = useProjectsStore((state) => state.createProjectFromFiles);
  const [openingExample, setOpeningExample] = useState<Example | null>(null);
  const [failedExample, setFailedExample] = useState<Example | null>(null);
  // State would still be stale for a second tap in the same frame.
  const isBusy = useRef(false);

  function openExample(example: Example): void {
    if (isBusy.current) return;
    isBusy.current = true;
    setOpeningExample(example);
    setFailedExample(null);
    void createProjectFromFiles(example.title, example.files, { entryPath: example.entryPath })
      .then(
        ({ id }) => router.push(`/editor/${id}`),
        () => setFailedExample(example),
      )
      .finally(() => {
        isBusy.current = false;
        setOpeningExample(null);
      });
  }

  return { openExample, openingExample, failedExample, dismissFailure: () => setFailedExample(null) };
}
