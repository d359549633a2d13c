import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { IconButton } from '@/components/button';
import { PanelSheet } from '@/components/panel-sheet';
import { Presence, useIsExiting } from '@/components/presence';
import { SheetHeader } from '@/components/sheet';
import { TransitionView } from '@/components/transition-view';
import { createStyles, metrics, radius, useIsWideWindow } from '@/theme';

import { CallForm } from './form/call-form';
import { FORM_TITLES, useCallFormStore } from './form/call-form-store';
import { useIsWatchOpen } from './use-is-watch-open';
import { WatchEntries } from './watch-entries';
import { useWatchStore } from './watch-store';

const PANE_WIDTH = 320;
const NARROW_PANE_WIDTH = 260;
const NARROW_PANE_BREAKPOINT = 790;

/** Watch: a pane at the end of its parent's row in a wide window, and a sheet over its parent in a narrow one. */
export function WatchPanel() {
  const styles = useStyles();
  const isWide = useIsWideWindow();
  const isOpen = useIsWatchOpen();
  const isFull = useWatchStore((state) => state.isFull);
  const setOpen = useWatchStore((state) => state.setOpen);
  const update = useWatchStore((state) => state.update);
  const formKind = useCallFormStore((state) => state.kind);
  const goBack = useCallFormStore((state) => state.goBack);

  const close = () => setOpen(false);
  const header = (
    <SheetHeader
      title={formKind ? FORM_TITLES[formKind] : 'Watch'}
      onClose={close}
      onBack={formKind ? goBack : undefined}
    >
      {!isWide && (
        <IconButton
          label={isFull ? 'Shrink Watch' : 'Expand Watch'}
          icon={isFull ? 'chevron-down' : 'chevron-up'}
          variant="secondary"
          onPress={() => update({ isFull: !isFull })}
        />
      )}
    </SheetHeader>
  );
  const content = (
    <TransitionView key={formKind} effect="swap" style={styles.content}>
      {formKind ? <CallForm kind={formKind} /> : <WatchEntries />}
    </TransitionView>
  );

  if (isWide) {
    return (
      <Presence>
        {isOpen && (
          <WatchPane>
            {header}
            {content}
          </WatchPane>
        )}
      </Presence>
    );
  }
  return (
    <Presence>
      {isOpen && (
        <PanelSheet
          label="Watch"
          testID="watch-panel"
          isFull={isFull}
          onFullChange={(isSheetFull) => update({ isFull: isSheetFull })}
          onContainerHeightChange={(containerHeight) => update({ containerHeight })}
          onClose={close}
          header={header}
        >
          {content}
        </PanelSheet>
      )}
    </Presence>
  );
}

function WatchPane({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const width = useWindowDimensions().width < NARROW_PANE_BREAKPOINT ? NARROW_PANE_WIDTH : PANE_WIDTH;
  const isExiting = useIsExiting();
  return (
    <TransitionView
      effect="fade"
      role="region"
      aria-label="Watch"
      testID="watch-panel"
      style={[styles.pane, { width }, isExiting && styles.exitingPane]}
    >
      {children}
    </TransitionView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flex: 1 },
  pane: {
    // Fills the column while Docs widens it.
    flexGrow: 1,
    margin: 10,
    paddingVertical: 6,
    borderRadius: radius.pane,
    borderWidth: metrics.hairline,
    borderColor: colors.outlineColor,
    backgroundColor: colors.panelBackground,
    overflow: 'hidden',
  },
  // Leaving the row at once lets the code take its final width in one layout.
  exitingPane: { position: 'absolute', top: 0, right: 0, bottom: 0 },
}));
