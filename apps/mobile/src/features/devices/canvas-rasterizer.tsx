import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';

import { CanvasDrawing } from '@/features/program-view/renderers/canvas';
import { createSnapshotSource, ViewSourceContext } from '@/features/program-view/view-context';
import { useTheme } from '@/theme';

import type { RasterJob } from './picture-store';

/** The longer side of the picture, in points. The screen's density multiplies it. */
const PICTURE_SIZE = 600;

/** The time that the native view gets to mount, and its images to decode. */
const DRAW_DELAY_MS = 150;

/** Draws a canvas out of sight, and converts it to a PNG file. */
export function CanvasRasterizer({ job }: { job: RasterJob }) {
  const { colors } = useTheme();
  const svgRef = useRef<Svg>(null);
  const source = useMemo(() => createSnapshotSource(job.tree), [job]);
  const { width, height } = job.canvas.properties;
  const scale = PICTURE_SIZE / Math.max(width, height);

  useEffect(() => {
    const timer = setTimeout(() => svgRef.current?.toDataURL(job.finish), DRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [job]);

  return (
    <View aria-hidden style={styles.clip}>
      <View style={{ width: width * scale, height: height * scale }}>
        <ViewSourceContext value={source}>
          {/* The default colours follow the theme, so they need the theme's background to be legible. */}
          <CanvasDrawing ref={svgRef} node={job.canvas} scale={scale} baseColor={colors.windowBackground} />
        </ViewSourceContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Android exports an SVG view only after it has drawn it, which it skips for an invisible view.
  clip: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0.01,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
