import { Image, StyleSheet, Text, View } from 'react-native';

import { Icon } from '@/components/icon';
import { SceneView } from '@/features/scene/scene-view';
import { radius, typography } from '@/theme';

import { CONTROL_COLOR, useColorResolver } from '../view-colors';
import { type RendererProps, useViewSource } from '../view-context';

const textAlignments = ['auto', 'center', 'right', 'justify'] as const;
const resizeModes = ['contain', 'cover', 'stretch'] as const;

export function LabelRenderer({ node }: RendererProps<'label'>) {
  const resolveColor = useColorResolver();
  const {
    text,
    fontSize,
    textColor,
    isBold,
    isItalic,
    isStrikethrough,
    isMonospaced,
    textAlignment,
    maxLines,
  } = node.properties;
  return (
    <Text
      numberOfLines={Math.round(maxLines) || undefined}
      maxFontSizeMultiplier={2}
      style={{
        fontSize,
        color: resolveColor(textColor),
        fontWeight: isBold ? '700' : '400',
        fontStyle: isItalic ? 'italic' : 'normal',
        fontFamily: isMonospaced ? typography.code.fontFamily : undefined,
        textAlign: textAlignments[textAlignment],
        textDecorationLine: isStrikethrough ? 'line-through' : 'none',
      }}
    >
      {text}
    </Text>
  );
}

export function ProgressBarRenderer({ node }: RendererProps<'progressBar'>) {
  const resolveColor = useColorResolver();
  const { progress, color } = node.properties;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={node.style.accessibilityLabel ?? 'Progress'}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.track, { height: node.style.height || 8, backgroundColor: resolveColor(CONTROL_COLOR) }]}
    >
      <View style={[styles.bar, { width: `${progress * 100}%`, backgroundColor: resolveColor(color) }]} />
    </View>
  );
}

export function ImageRenderer({ node }: RendererProps<'image'>) {
  const { uri, aspect } = node.properties;
  return <Image source={{ uri }} resizeMode={resizeModes[aspect]} fadeDuration={0} style={styles.fill} />;
}

export function SceneRenderer({ node }: RendererProps<'scene'>) {
  // A scene draws in one view at a time, so a snapshot of it would take it from the live view.
  if (useViewSource((source) => source.isSnapshot))
    return (
      <View style={styles.centered}>
        <Icon name="game-controller-outline" size={40} color="checkboxBorderColor" />
      </View>
    );
  return <SceneView sceneId={node.properties.sceneId} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { alignItems: 'center' },
  track: { overflow: 'hidden', borderRadius: radius.capsule },
  bar: { height: '100%', borderRadius: radius.capsule },
});
