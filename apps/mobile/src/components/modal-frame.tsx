import type { ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, metrics } from '@/theme';

import { useIsExiting } from './presence';
import { TransitionView } from './transition-view';
import { useBackButton } from './use-back-button';

interface ModalFrameProps {
  label: string;
  alignment: 'bottom' | 'center';
  onClose: () => void;
  /** The card's shape. */
  style: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** A backdrop and a card that stays above the keyboard. Render it inside an `Overlay`. */
export function ModalFrame({ label, alignment, onClose, style, testID, children }: ModalFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isExiting = useIsExiting();
  useBackButton(onClose, !isExiting);
  return (
    <View
      collapsable={false}
      style={[StyleSheet.absoluteFill, isExiting && styles.exiting]}
      accessibilityViewIsModal={!isExiting}
      onAccessibilityEscape={onClose}
    >
      <TransitionView effect="fade" style={styles.backdrop}>
        <Pressable
          aria-hidden
          accessible={false}
          focusable={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </TransitionView>
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardFrame}>
        <View style={[styles.frame, styles[alignment], { paddingTop: insets.top + 12 }]}>
          <TransitionView
            effect="slide"
            role="dialog"
            aria-label={label}
            testID={testID}
            style={[styles.card, style]}
          >
            {children}
          </TransitionView>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  exiting: { pointerEvents: 'none' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdropColor },
  keyboardFrame: { flex: 1, pointerEvents: 'box-none' },
  frame: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', paddingHorizontal: 24, paddingBottom: 24 },
  card: {
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: metrics.hairline,
    borderColor: colors.outlineColor,
    backgroundColor: colors.panelBackground,
  },
}));
