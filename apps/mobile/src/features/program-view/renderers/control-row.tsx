import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { metrics } from '@/theme';

export function ControlText({ children }: { children: string }) {
  return children === '' ? null : (
    <Text numberOfLines={2} style={styles.text}>
      {children}
    </Text>
  );
}

/** A control with its text before it. */
export function ControlRow({ text, children }: { text: string; children: ReactNode }) {
  return (
    <View style={controlRowStyle}>
      <ControlText>{text}</ControlText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: metrics.touchTarget,
    minWidth: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  text: { flexGrow: 1, flexShrink: 1, fontSize: 17 },
});

export const controlRowStyle = styles.row;
