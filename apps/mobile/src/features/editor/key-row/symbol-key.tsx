import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { metrics, radius } from '@/theme';

import type { KeyDefinition, KeyFace } from './keys';

const SWIPE_DISTANCE = 12;
const LONG_PRESS_MS = 300;

function Glyph({ face: { glyph }, isAlternate }: { face: KeyFace; isAlternate?: boolean }) {
  const color = isAlternate ? 'tertiaryForeground' : 'defaultForeground';
  const style = isAlternate ? styles.alternate : styles.primary;
  return (
    <View style={[styles.glyph, { height: style.lineHeight }]}>
      {'icon' in glyph ? (
        <Icon name={glyph.icon} size={style.fontSize} color={color} />
      ) : (
        <Text variant="code" color={color} allowFontScaling={false} selectable={false} style={style}>
          {glyph.text}
        </Text>
      )}
    </View>
  );
}

interface SymbolKeyProps {
  definition: KeyDefinition;
  onPress: (face: KeyFace) => void;
}

export function SymbolKey({ definition: { primary, alternate }, onPress }: SymbolKeyProps) {
  // A swipe can end on the key, or start after a long press. Either way its touch types one symbol.
  const [hasTypedAlternate, setHasTypedAlternate] = useState(false);
  function typeAlternate() {
    if (!hasTypedAlternate) onPress(alternate);
    setHasTypedAlternate(true);
  }
  const swipe = Gesture.Pan()
    .activeOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .runOnJS(true)
    .onStart(typeAlternate);
  return (
    <GestureDetector gesture={swipe} touchAction="pan-x">
      <View collapsable={false}>
        <Touchable
          aria-label={primary.label}
          accessibilityActions={[{ name: 'alternate', label: alternate.label }]}
          onAccessibilityAction={() => onPress(alternate)}
          feedback="fill"
          delayLongPress={LONG_PRESS_MS}
          onPressIn={() => setHasTypedAlternate(false)}
          onPress={() => hasTypedAlternate || onPress(primary)}
          onLongPress={typeAlternate}
          style={styles.key}
        >
          <Glyph face={alternate} isAlternate />
          <Glyph face={primary} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  key: {
    width: metrics.touchTarget,
    height: metrics.touchTarget,
    justifyContent: 'center',
    borderRadius: radius.code,
  },
  glyph: { alignItems: 'center', justifyContent: 'center' },
  primary: { fontSize: 17, lineHeight: 24 },
  alternate: { fontSize: 11, lineHeight: 14 },
});
