import { Banner, type BannerProps } from '@/components/banner';
import { useNotificationHaptic } from '@/components/haptics';
import { Presence } from '@/components/presence';

import type { ActionFailure } from './use-action';

interface FailureBannerProps extends Pick<BannerProps, 'action' | 'onDismiss' | 'style'> {
  failure: ActionFailure | null;
}

/** Shows the failure of `useAction`, while there is one. */
export function FailureBanner({ failure, ...props }: FailureBannerProps) {
  useNotificationHaptic(failure && 'error');
  return <Presence>{failure && <Banner tone="error" {...failure} {...props} />}</Presence>;
}
