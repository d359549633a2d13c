import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { metrics, radius, useIsWideWindow } from '@/theme';

import { IconButton } from './button';
import { ModalFrame } from './modal-frame';
import { Overlay } from './overlay';
import { Text } from './text';

interface SheetHeaderProps {
  title: string;
  onClose: () => void;
  /** Shows a back button, for a page inside the sheet. */
  onBack?: () => void;
  /** The trailing button. */
  children?: ReactNode;
}

export function SheetHeader({ title, onClose, onBack, children }: SheetHeaderProps) {
  return (
    <View style={styles.header}>
      <IconButton
        label={onBack ? 'Previous page' : `Close ${title}`}
        icon={onBack ? 'chevron-back' : 'close'}
        variant="secondary"
        onPress={onBack ?? onClose}
      />
      <Text
        role="heading"
        variant="headline"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

interface SheetProps extends Omit<SheetHeaderProps, 'children'> {
  /** A full sheet fills a narrow window; otherwise the sheet is as high as its content. */
  isFullHeight?: boolean;
  /** Turn this off when `children` is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  headerAction?: ReactNode;
  /** Buttons that stay above the keyboard. */
  footer?: ReactNode;
  testID?: string;
  children: ReactNode;
}

/** A modal sheet, open while it is mounted: at the bottom of a narrow window, and centred in a wide one. */
export function Sheet({
  title,
  onClose,
  onBack,
  isFullHeight,
  isScrollable = true,
  headerAction,
  footer,
  testID,
  children,
}: SheetProps) {
  const isWide = useIsWideWindow();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <Overlay>
      <ModalFrame
        label={title}
        alignment={isWide ? 'center' : 'bottom'}
        onClose={onClose}
        testID={testID}
        style={[
          isWide
            ? styles.wideCard
            : [styles.narrowCard, { paddingBottom: isKeyboardVisible ? 0 : insets.bottom }],
          isFullHeight && (!isWide || !isScrollable) && styles.fullHeight,
        ]}
      >
        <View style={styles.headerInset}>
          <SheetHeader title={title} onClose={onClose} onBack={onBack}>
            {headerAction}
          </SheetHeader>
        </View>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </ModalFrame>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  narrowCard: {
    borderTopLeftRadius: radius.pane,
    borderTopRightRadius: radius.pane,
    borderLeftWidth: 0,
    borderRightWidth: 0,
    borderBottomWidth: 0,
  },
  wideCard: { maxWidth: metrics.sheetWidth, maxHeight: 720, borderRadius: radius.pane },
  fullHeight: { flexGrow: 1, flexBasis: 0 },
  headerInset: { paddingTop: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 11 },
  title: { flex: 1, textAlign: 'center' },
  trailing: { minWidth: metrics.touchTarget, flexDirection: 'row', justifyContent: 'flex-end' },
  content: { gap: 20, padding: metrics.pageMargin, paddingTop: 12 },
  footer: { gap: 8, padding: metrics.pageMargin, paddingTop: 8 },
});
