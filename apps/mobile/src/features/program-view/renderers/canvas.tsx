import type { ViewNodeOf } from '@twosharp/protocol/views';
import { memo, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useColorResolver } from '../view-colors';
import { type RendererProps, useViewSource } from '../view-context';
import { MIN_FILLER_HEIGHT } from '../view-layout';
import { CanvasShape } from './canvas-shape';

/** The height of a canvas that takes no spare room, on a screen too wide for its proportions. */
const MAX_NATURAL_HEIGHT = 420;

/** Centres the drawing at the largest size that fits. `Canvas.ConvertGesturePosition` assumes the same. */
export function CanvasRenderer({ node, placement }: RendererProps<'canvas'>) {
  const { width, height } = node.properties;
  const [box, setBox] = useState({ width: 0, height: 0 });
  const scale = Math.min(box.width / width, box.height / height);
  const naturalHeight = Math.min(MAX_NATURAL_HEIGHT, (box.width * height) / width);
  const isFlexible = !!node.style.grow || placement === 'page';
  const minHeight = node.style.height
    ? 0
    : isFlexible
      ? Math.min(naturalHeight, MIN_FILLER_HEIGHT)
      : naturalHeight;
  return (
    <View style={{ flexGrow: 1, minHeight }} onLayout={(event) => setBox(event.nativeEvent.layout)}>
      <View style={styles.frame}>
        <View style={{ overflow: 'hidden', borderRadius: node.style.cornerRadius }}>
          {scale > 0 && <CanvasDrawing node={node} scale={scale} />}
        </View>
      </View>
    </View>
  );
}

interface CanvasDrawingProps {
  node: ViewNodeOf<'canvas'>;
  /** Points per canvas unit. */
  scale: number;
  /** Painted under the canvas's own background. */
  baseColor?: string;
  ref?: Ref<Svg>;
}

export function CanvasDrawing({ node, scale, baseColor, ref }: CanvasDrawingProps) {
  const resolveColor = useColorResolver();
  const { width, height } = node.properties;
  const { backgroundColor } = node.style;
  return (
    <Svg ref={ref} width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
      {baseColor && <Rect width={width} height={height} fill={baseColor} />}
      {backgroundColor && <Rect width={width} height={height} fill={resolveColor(backgroundColor)} />}
      {/* Keys are positions, so that clearing and redrawing updates the shapes instead of remounting them. */}
      {node.childIds.map((id, index) => (
        <CanvasLayer key={index} id={id} />
      ))}
    </Svg>
  );
}

const CanvasLayer = memo(function CanvasLayer({ id }: { id: number }) {
  const node = useViewSource((source) => source.tree?.nodes.get(id));
  if (node?.type !== 'canvasLayer') return null;
  return node.properties.shapes.map((shape, index) => <CanvasShape key={index} shape={shape} />);
});

const styles = StyleSheet.create({
  frame: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
