import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button';
import { useNotificationHaptic } from '@/components/haptics';
import { Icon } from '@/components/icon';
import { ModalFrame } from '@/components/modal-frame';
import { Overlay } from '@/components/overlay';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/components/use-announcement';
import { useProjectsStore } from '@/features/projects/projects-store';
import { metrics, radius } from '@/theme';

import { permissionTexts } from './permissions';
import { type PermissionRequest, usePermissionsStore } from './permissions-store';

/** The card can appear under a finger that is typing, so it takes no answer at first. */
export const ANSWER_DELAY_MS = 400;

/** Shows the oldest unanswered request. */
export function PermissionPrompt() {
  const request = usePermissionsStore((state) => state.requests[0]);
  return (
    request && (
      <Overlay>
        <PermissionCard key={`${request.projectId} ${request.permission}`} {...request} />
      </Overlay>
    )
  );
}

function PermissionCard({ projectId, permission }: PermissionRequest) {
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - 2 * metrics.floatingInset;
  const decide = usePermissionsStore((state) => state.decide);
  const projectName = useProjectsStore((state) => state.projects.find(({ id }) => id === projectId)?.name);
  const { name, icon, action, reason } = permissionTexts[permission];
  const [acceptsAnswer, setAcceptsAnswer] = useState(false);
  const question = `“${projectName ?? 'This program'}” wants to ${action}`;
  useAnnouncement(question);
  useNotificationHaptic('warning');

  useEffect(() => {
    void KeyboardController.dismiss();
    const timer = setTimeout(() => setAcceptsAnswer(true), ANSWER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  function answer(isAllowed: boolean): void {
    if (acceptsAnswer) void decide({ projectId, permission, isAllowed });
  }

  return (
    <ModalFrame
      label={name}
      alignment="bottom"
      onClose={() => answer(false)}
      testID="permission-card"
      style={[styles.card, { width, marginBottom: Math.max(insets.bottom, metrics.floatingInset) }]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <Icon name={icon} color="warningForeground" />
          <Text role="heading" variant="detailStrong" color="warningForeground">
            {name}
          </Text>
        </View>
        <Text variant="headline">{question}</Text>
        <Text variant="detail" color="secondaryForeground" style={styles.reason}>
          {reason}
        </Text>
        <Button
          label="Allow"
          size="medium"
          variant="primary"
          disabled={!acceptsAnswer}
          onPress={() => answer(true)}
        />
        <Button label="Don’t allow" size="medium" disabled={!acceptsAnswer} onPress={() => answer(false)} />
      </ScrollView>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  card: { maxWidth: metrics.sheetWidth, borderRadius: radius.prompt },
  content: { gap: 8, padding: 18 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  reason: { marginBottom: 8 },
});
