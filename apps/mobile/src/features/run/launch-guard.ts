import { z } from 'zod';

import { ignoreFailure } from '@/features/projects/storage/document-store';
import { defineAppDocument } from '@/features/projects/storage/documents';
import type { Services } from '@/services/services';

// A project is listed while it is open in the foreground. One that is still listed when it opens was open when
// the app died, and its program may be the cause.
const guardDocument = defineAppDocument({
  name: 'launch-guard',
  label: 'notes on open projects',
  version: 1,
  schema: z.object({ projectIds: z.array(z.string()) }),
});

let lastUpdate: Promise<unknown> = Promise.resolve();

/** Resolves to whether the project was guarded before. A failed write must not keep a project from running. */
export function setProjectGuarded(
  services: Services,
  projectId: string,
  isGuarded: boolean,
): Promise<boolean> {
  const update = lastUpdate.then(async () => {
    const storedIds = (await guardDocument.read(services))?.projectIds ?? [];
    const otherIds = storedIds.filter((id) => id !== projectId);
    await ignoreFailure(
      guardDocument.write(services, { projectIds: isGuarded ? [...otherIds, projectId] : otherIds }),
    );
    return storedIds.includes(projectId);
  });
  lastUpdate = update;
  return update;
}
