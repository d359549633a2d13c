import { router, Stack } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import type { Edge } from 'react-native-safe-area-context';

import { Icon } from '@/components/icon';
import { Screen } from '@/components/screen';
import { Touchable } from '@/components/touchable';
import {
  UnopenedProject,
  useOpenProjectOnFocus,
  useProjectStatus,
} from '@/features/projects/unopened-project';
import { useRunSession } from '@/features/run/use-run-session';
import { createStyles, metrics, radius } from '@/theme';

import { PlayContent } from './play-content';

const ALL_EDGES: Edge[] = ['top', 'left', 'right', 'bottom'];

/** Dragging in a program must not close the screen, so the swipe-back gesture is off. */
const SCREEN_OPTIONS = { animation: 'fade', gestureEnabled: false } as const;

/** The running program, full screen. It shares the editor's run, so opening it restarts nothing. */
export function PlayScreen({ projectId }: { projectId: string }) {
  const styles = useStyles();
  const status = useProjectStatus(projectId);
  useOpenProjectOnFocus(projectId);
  useRunSession(projectId);
  useEffect(() => void KeyboardController.dismiss(), []);

  function close(): void {
    if (router.canGoBack()) router.back();
    else router.replace(status === 'ready' ? `/editor/${projectId}` : '/');
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <Screen testID="run-screen" edges={ALL_EDGES}>
        <View style={styles.fill}>
          {status === 'ready' ? <PlayContent onClose={close} /> : <UnopenedProject projectId={projectId} />}
          <Touchable aria-label="Close" testID="run-close" style={styles.closeButton} onPress={close}>
            <Icon name="close" size={22} />
          </Touchable>
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  closeButton: {
    position: 'absolute',
    top: 6,
    right: metrics.floatingInset,
    width: metrics.touchTarget,
    height: metrics.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.capsule,
    borderWidth: metrics.hairline,
    borderColor: colors.outlineColor,
    backgroundColor: `${colors.controlBackground}B8`,
  },
}));
