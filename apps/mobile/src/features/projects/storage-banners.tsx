import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/banner';
import { Presence } from '@/components/presence';

import { useStorageStore } from './storage/storage-store';
import { useWorkspaceStore } from './workspace-store';

const MAX_NOTICE_COUNT = 3;

/** Shows a failed save and any damaged data that was set aside. Renders nothing when there is neither. */
export function StorageBanners({ style }: { style?: StyleProp<ViewStyle> }) {
  const saveError = useWorkspaceStore((state) => state.saveError);
  const save = useWorkspaceStore((state) => state.save);
  const notices = useStorageStore((state) => state.damageNotices);
  const dismissNotices = useStorageStore((state) => state.dismissDamageNotices);
  const hiddenCount = notices.length - MAX_NOTICE_COUNT;
  const lines = [
    ...notices.slice(0, MAX_NOTICE_COUNT),
    ...(hiddenCount > 0 ? [`And ${hiddenCount} more.`] : []),
  ];
  return (
    <>
      <Presence>
        {saveError !== null && (
          <Banner
            testID="save-error"
            tone="error"
            title="Your changes aren’t saved"
            message={`${saveError} They’re kept while Twosharp stays open.`}
            action={{ label: 'Try again', onPress: () => void save() }}
            style={style}
          />
        )}
      </Presence>
      <Presence>
        {notices.length > 0 && (
          <Banner
            testID="damage-notice"
            tone="warning"
            title="Damaged data was set aside"
            message={lines.join('\n')}
            onDismiss={dismissNotices}
            style={style}
          />
        )}
      </Presence>
    </>
  );
}
