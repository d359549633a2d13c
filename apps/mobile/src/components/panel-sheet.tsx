import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { createContext, type ReactNode, use, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { createStyles, metrics, motion, radius, useIsWideWindow } from '@/theme';

import { useIsExiting } from './presence';
import { TransitionView } from './transition-view';
import { useBackButton } from './use-back-button';

const HANDLE_HEIGHT = 56;
const HALF_HEIGHT_RATIO = 0.55;

export const getHalfSheetHeight = (containerHeight: number) =>
  Math.round(containerHeight * HALF_HEIGHT_RATIO);

interface PanelSheetProps {
  label: string;
  isFull: boolean;
  onFullChange: (isFull: boolean) => void;
  onClose: () => void;
  onContainerHeightChange?: (height: number) => void;
  /** Drawn in the area that drags the sheet. */
  header: ReactNode;
  /** Narrows the area that the sheet covers, which is its whole parent by default. */
  style?: StyleProp<ViewStyle>;
  testID: string;
  children: ReactNode;
}

/** A half or full bottom sheet that leaves the screen behind it usable. It is open while it is mounted. */
export function PanelSheet({ label, testID, onContainerHeightChange, style, ...props }: PanelSheetProps) {
  const [containerHeight, setContainerHeight] = useState(0);
  const isExiting = useIsExiting();
  // The sheet stays mounted under a pushed screen, whose back button it must not take.
  useBackButton(props.onClose, useIsFocused() && !isExiting);
  return (
    <TransitionView
      effect="slide"
      pointerEvents="box-none"
      role="region"
      aria-label={label}
      testID={testID}
      style={[useStyles().container, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        setContainerHeight(layout.height);
        onContainerHeightChange?.(layout.height);
      }}
    >
      {containerHeight > 0 && <MeasuredSheet containerHeight={containerHeight} {...props} />}
    </TransitionView>
  );
}

// The library takes a component for the handle. A context lets it stay the same one from render to render.
const HeaderContext = createContext<ReactNode>(null);

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grabber} />
      {use(HeaderContext)}
    </View>
  );
}

/** The library's own background announces itself as a slider. */
function Background({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background, useIsWideWindow() && styles.wideBackground]} />;
}

function MeasuredSheet({
  containerHeight,
  isFull,
  onFullChange,
  onClose,
  header,
  children,
}: Omit<PanelSheetProps, 'label' | 'testID'> & { containerHeight: number }) {
  const position = useSharedValue(containerHeight);
  const halfHeight = getHalfSheetHeight(containerHeight);
  // The library lays content out at the full height. Fitting it to the visible part keeps footers on screen.
  const contentStyle = useAnimatedStyle(() => ({
    height: Math.max(halfHeight, containerHeight - position.get()) - HANDLE_HEIGHT,
  }));
  return (
    <HeaderContext value={header}>
      <BottomSheet
        index={isFull ? 1 : 0}
        snapPoints={[halfHeight, containerHeight]}
        animatedPosition={position}
        animationConfigs={motion.spring}
        // The library ignores a change of `index` during its own entry animation.
        animateOnMount={false}
        enableDynamicSizing={false}
        enablePanDownToClose
        enableOverDrag={false}
        overDragResistanceFactor={0}
        // A drag in the content belongs to its lists and to the running program.
        enableContentPanningGesture={false}
        handleComponent={Handle}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={Background}
        onChange={(index) => index >= 0 && onFullChange(index === 1)}
        onClose={onClose}
      >
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </BottomSheet>
    </HeaderContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  background: {
    borderTopLeftRadius: radius.pane,
    borderTopRightRadius: radius.pane,
    borderTopWidth: metrics.hairline,
    borderColor: colors.outlineColor,
    backgroundColor: colors.panelBackground,
  },
  wideBackground: { borderLeftWidth: metrics.hairline },
  handle: { height: HANDLE_HEIGHT, justifyContent: 'space-between' },
  grabber: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    marginTop: 6,
    borderRadius: 2,
    backgroundColor: colors.checkboxBorderColor,
  },
}));
