import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Logo } from './logo';
import { ProgressRing } from './progress-ring';
import { Text } from './text';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Defaults to the logo. */
  icon?: IconName;
  /** Stacked buttons. */
  children?: ReactNode;
  footer?: ReactNode;
}

export function EmptyState({ title, message, icon, children, footer }: EmptyStateProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      {icon ? (
        <Icon name={icon} size={40} color="checkboxBorderColor" />
      ) : (
        <Logo size={48} color="checkboxBorderColor" />
      )}
      <Text role="heading" variant="cardTitle" style={[styles.text, styles.title]}>
        {title}
      </Text>
      <Text variant="detail" color="tertiaryForeground" style={styles.text}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
      {footer}
    </ScrollView>
  );
}

export function LoadingState({ label }: { label: string }) {
  return (
    <View role="progressbar" aria-label={label} style={styles.container}>
      <ProgressRing size={24} />
      <Text variant="detail" color="tertiaryForeground" style={styles.text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 24 },
  title: { marginTop: 8 },
  text: { maxWidth: 300, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 260, gap: 8, marginTop: 12 },
});
