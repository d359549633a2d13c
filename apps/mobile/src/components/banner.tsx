import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, type Tone, toneColors, useTheme } from '@/theme';

import { Button, IconButton } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TransitionView } from './transition-view';
import { useAnnouncement } from './use-announcement';

const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

export interface BannerProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** An inline message with at most one action, which wraps under the text when the banner is narrow. */
export function Banner({
  tone,
  title,
  message,
  icon = toneIcons[tone],
  action,
  onDismiss,
  style,
  testID,
}: BannerProps) {
  const { foreground, background } = toneColors[tone];
  useAnnouncement(title);
  return (
    <TransitionView
      effect="fade"
      role="alert"
      testID={testID}
      style={[styles.banner, { backgroundColor: useTheme().colors[background] }, style]}
    >
      <View style={styles.body}>
        <View style={[styles.message, !message && styles.titleOnly]}>
          <Icon name={icon} color={foreground} />
          <View style={styles.texts}>
            <Text variant="labelStrong" color={foreground}>
              {title}
            </Text>
            {!!message && (
              <Text variant="label" color="secondaryForeground">
                {message}
              </Text>
            )}
          </View>
        </View>
        {action && <Button size="small" variant="primary" label={action.label} onPress={action.onPress} />}
      </View>
      {onDismiss && <IconButton label="Dismiss" icon="close" onPress={onDismiss} style={styles.dismiss} />}
    </TransitionView>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: radius.card,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 200, flexDirection: 'row', gap: 10, paddingVertical: 7 },
  titleOnly: { flexBasis: 150, paddingVertical: 12 },
  texts: { flex: 1, justifyContent: 'center' },
  dismiss: { alignSelf: 'flex-start', marginHorizontal: -8 },
});
