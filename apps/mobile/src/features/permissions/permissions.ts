import { z } from 'zod';

import type { IconName } from '@/components/icon';

export const permissionSchema = z.enum(['motion', 'health', 'sharing']);
export type Permission = z.infer<typeof permissionSchema>;

interface PermissionText {
  name: string;
  icon: IconName;
  /** Completes "… wants to" and "… is not allowed to". */
  action: string;
  reason: string;
}

export const permissionTexts: Record<Permission, PermissionText> = {
  motion: {
    name: 'Motion sensors',
    icon: 'compass-outline',
    action: 'use the motion sensors',
    reason: 'It can tell how you tilt, turn and move this device, only while it runs.',
  },
  health: {
    name: 'Health data',
    icon: 'heart-outline',
    action: 'read your health data',
    reason:
      'It can read your steps, distance and heart rate, but never change them. Twosharp doesn’t save them.',
  },
  sharing: {
    name: 'Sharing',
    icon: 'share-outline',
    action: 'share text and images',
    reason: 'It can open the share sheet when you tap something. You choose where everything goes.',
  },
};
