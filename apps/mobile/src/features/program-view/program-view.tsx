import { useIsFocused } from 'expo-router';
import { useId, useLayoutEffect } from 'react';
import { View } from 'react-native';

import { useServices } from '@/services/services';
import { createStyles } from '@/theme';

import { getProgramViewStore, useProgramViewStore } from './program-view-store';
import { StrictLayout } from './strict-layout';
import { type ContentInsets, ContentInsetsContext, NO_INSETS, ViewSourceContext } from './view-context';
import { ViewError, ViewErrorBoundary } from './view-error';
import { renderViewNode } from './view-node';

/** The running program's view. It fills its parent. It stays empty while its screen is covered. */
export function ProgramView({ contentInsets = NO_INSETS }: { contentInsets?: ContentInsets }) {
  const styles = useStyles();
  const store = getProgramViewStore(useServices());
  const hostId = useId();
  // A covered screen may mount a view too, as the Editor's Watch does when the device rotates.
  const isFocused = useIsFocused();
  useLayoutEffect(
    () => (isFocused ? store.getState().addHost(hostId) : undefined),
    [isFocused, store, hostId],
  );

  const isNewestHost = useProgramViewStore((state) => state.hostIds.at(-1) === hostId);
  const rootId = useProgramViewStore((state) => state.tree?.rootId);
  const treeVersion = useProgramViewStore((state) => state.treeVersion);
  const error = useProgramViewStore((state) => state.error);
  return (
    <View testID={isNewestHost ? 'program-view' : undefined} style={styles.container}>
      {isNewestHost && error !== null && <ViewError reason={error} />}
      {isNewestHost && rootId !== undefined && (
        <ViewErrorBoundary resetKey={treeVersion}>
          <ViewSourceContext value={store}>
            <ContentInsetsContext value={contentInsets}>
              <StrictLayout>{renderViewNode(rootId, 'content')}</StrictLayout>
            </ContentInsetsContext>
          </ViewSourceContext>
        </ViewErrorBoundary>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.windowBackground,
  },
}));
