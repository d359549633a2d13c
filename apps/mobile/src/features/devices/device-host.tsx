import { useEffect } from 'react';

import { PermissionPrompt } from '@/features/permissions/permission-card';
import { PermissionSheet } from '@/features/permissions/permission-sheet';
import { usePermissionsStore } from '@/features/permissions/permissions-store';
import { getProgramViewStore } from '@/features/program-view/program-view-store';
import { useServices } from '@/services/services';

import { CanvasRasterizer } from './canvas-rasterizer';
import { connectDevices } from './connect-devices';
import { usePictureStore } from './picture-store';

/** Connects running programs to their views and to the device, on every screen. Mount it once. */
export function DeviceHost() {
  const services = useServices();
  const sheetProjectId = usePermissionsStore((state) => state.sheetProjectId);
  const rasterJob = usePictureStore((state) => state.job);

  useEffect(() => {
    // The store must receive a run's first patch even while no screen shows the view.
    getProgramViewStore(services);
    return connectDevices(services);
  }, [services]);

  return (
    <>
      <PermissionPrompt />
      {sheetProjectId !== null && <PermissionSheet projectId={sheetProjectId} />}
      {rasterJob && <CanvasRasterizer job={rasterJob} />}
    </>
  );
}
