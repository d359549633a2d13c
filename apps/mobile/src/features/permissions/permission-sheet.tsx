import { useState } from 'react';

import { Sheet } from '@/components/sheet';
import { useRunStore } from '@/features/run/run-store';

import { PermissionSettings } from './permission-settings';
import { usePermissionsStore } from './permissions-store';

/** The running project's permissions, opened from the console. Closing it after a change runs the program again. */
export function PermissionSheet({ projectId }: { projectId: string }) {
  const decisions = usePermissionsStore((state) => state.decisions);
  const setSheetProject = usePermissionsStore((state) => state.setSheetProject);
  const rerun = useRunStore((state) => state.rerun);
  const [initialDecisions] = useState(decisions);

  function close(): void {
    setSheetProject(null);
    if (decisions !== initialDecisions) rerun();
  }

  return (
    <Sheet title="Permissions" testID="permission-sheet" onClose={close}>
      <PermissionSettings projectId={projectId} />
    </Sheet>
  );
}
