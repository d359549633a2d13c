import type { EditingAction } from '@twosharp/protocol/editor-page';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@/components/icon';
import { createStyles, metrics, radius } from '@/theme';

import { createCursorDrag } from './cursor-drag';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Moves the cursor as the finger moves, like a trackpad. */
export function CursorPad({ onMove }: { onMove: (action: EditingAction) => void }) {
  const styles = useStyles();
  const [isActive, setIsActive] = useState(false);
  const [drag] = useState(createCursorDrag);
  const pan = Gesture.Pan()
    .minDistance(0)
    .runOnJS(true)
    .onBegin(() => {
      drag.reset();
      setIsActive(true);
    })
    .onChange(({ changeX, changeY }) => drag.move(changeX, changeY).forEach((action) => onMove(action)))
    .onFinalize(() => setIsActive(false));
  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="slider"
        aria-label="Move cursor"
        accessibilityHint="Drag in any direction"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'increment' ? 'cursorRight' : 'cursorLeft')
        }
        style={styles.target}
      >
        <View style={[styles.knob, isActive && styles.activeKnob]}>
          <Icon name="move" size={19} color={isActive ? 'primaryButtonForeground' : 'defaultForeground'} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { width: metrics.touchTarget, height: metrics.touchTarget, padding: 4 },
  knob: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.capsule,
    backgroundColor: colors.controlBackground,
  },
  activeKnob: { backgroundColor: colors.primaryButtonBackground },
}));
