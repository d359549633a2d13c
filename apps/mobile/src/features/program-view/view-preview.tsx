import { applyViewPatch, ViewPatchError, type ViewTree } from '@twosharp/protocol/view-tree';
import { useMemo } from 'react';
import { View } from 'react-native';

import { createStyles, radius } from '@/theme';

import { StrictLayout } from './strict-layout';
import { createSnapshotSource, ViewSourceContext } from './view-context';
import { ViewError, ViewErrorBoundary } from './view-error';
import { renderViewNode } from './view-node';

const MAX_HEIGHT = 260;

function parseSnapshot(payload: string): ViewTree | ViewPatchError {
  try {
    return applyViewPatch(null, payload);
  } catch (error) {
    if (error instanceof ViewPatchError) return error;
    throw error;
  }
}

/** Draws the result of `IPreviewable.CreatePreview()` for a view or an image, as a picture that takes no input. */
export function ViewPreview({ payload }: { payload: string }) {
  const styles = useStyles();
  const tree = useMemo(() => parseSnapshot(payload), [payload]);
  const source = useMemo(() => createSnapshotSource(tree instanceof Error ? null : tree), [tree]);
  if (tree instanceof Error) return <ViewError reason={tree.message} />;
  const isScreen = ['window', 'page'].includes(tree.nodes.get(tree.rootId)?.type ?? '');
  return (
    <ViewErrorBoundary resetKey={payload}>
      <View accessible role="img" aria-label="Preview" style={[styles.frame, isScreen && styles.screenFrame]}>
        <ViewSourceContext value={source}>
          <StrictLayout>{renderViewNode(tree.rootId, 'page')}</StrictLayout>
        </ViewSourceContext>
      </View>
    </ViewErrorBoundary>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    maxHeight: MAX_HEIGHT,
    padding: 10,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: radius.code,
    backgroundColor: colors.windowBackground,
  },
  screenFrame: { height: MAX_HEIGHT, padding: 0 },
}));
