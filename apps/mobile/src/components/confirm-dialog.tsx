import { ScrollView, StyleSheet } from 'react-native';

import { radius } from '@/theme';

import { Button } from './button';
import { playImpactHaptic } from './haptics';
import { ModalFrame } from './modal-frame';
import { Overlay } from './overlay';
import { Text } from './text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A question with two answers, open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  return (
    <Overlay>
      <ModalFrame label={title} alignment="center" onClose={onCancel} style={styles.card}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text variant="detail" color="secondaryForeground" style={styles.message}>
            {message}
          </Text>
          <Button
            label={confirmLabel}
            size="medium"
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => {
              playImpactHaptic();
              onConfirm();
            }}
          />
          <Button label="Cancel" size="medium" onPress={onCancel} />
        </ScrollView>
      </ModalFrame>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  card: { maxWidth: 340, borderRadius: radius.prompt },
  content: { gap: 8, padding: 20 },
  message: { marginBottom: 12 },
});
