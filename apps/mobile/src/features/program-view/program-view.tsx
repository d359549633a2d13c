import { useId, useLayoutEffect } from 'react';
import { View } from 'react-native';

import { useServices } from '@/services/services';
import { createStyles } from '@/theme';

import { getProgramViewStore, useProgramViewStore } from './program-view-store';
import { StrictLayout } from './strict-layout';
import { type ContentInsets, ContentInsetsContext, NO_INSETS, ViewSourceContext } from './view-context';
import { ViewError, ViewErrorBoundary } from './view-error';
import { renderViewNode } from './view-node';

/** The running program's view. It fills its parent. While the Run screen shows one, Watch's stays empty. */
export function ProgramView({ contentInsets = NO_INSETS }: { contentInsets?: ContentInsets }) {
  const styles = useStyles();
  const store = getProgramViewStore(useServices());
  const hostId = useId();
  useLayoutEffect(() => store.getState().addHost(hostId), [store, hostId]);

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
