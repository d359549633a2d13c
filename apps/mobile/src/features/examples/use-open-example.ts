import { router } from 'expo-router';
import { useState } from 'react';

import { useProjectsStore } from '@/features/projects/projects-store';
import { useAction } from '@/features/projects/use-action';

import type { Example } from './example';

/** Copies an example into a new project and opens it. A second tap meanwhile makes no second copy. */
export function useOpenExample() {
  const createProjectFromFiles = useProjectsStore((state) => state.createProjectFromFiles);
  const [lastExample, setLastExample] = useState<Example | null>(null);
  const { runAction, ...actionState } = useAction();

  function openExample(example: Example): void {
    runAction(`Couldn’t copy “${example.title}”`, async () => {
      setLastExample(example);
      const { id } = await createProjectFromFiles(example.title, example.files, {
        entryPath: example.entryPath,
      });
      router.push(`/editor/${id}`);
    });
  }

  return { openExample, lastExample, ...actionState };
}
