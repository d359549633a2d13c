import { memo, useLayoutEffect, useRef } from 'react';
import { type NativeScrollEvent, Text as NativeText, ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useTheme } from '@/theme';

import { getSpanStyle } from './console-colors';
import type { ConsoleLine } from './console-lines';
import { useConsoleStore } from './console-store';

/** Lines are drawn in blocks, so that new output lays out only the last block. */
const LINES_PER_BLOCK = 50;

/** Within this distance of the end, the view follows new output. */
const FOLLOW_DISTANCE = 40;

function groupIntoBlocks(lines: readonly ConsoleLine[]): [blockIndex: number, lines: ConsoleLine[]][] {
  const blocks = new Map<number, ConsoleLine[]>();
  for (const line of lines) {
    const blockIndex = Math.floor(line.id / LINES_PER_BLOCK);
    const block = blocks.get(blockIndex) ?? [];
    block.push(line);
    blocks.set(blockIndex, block);
  }
  return [...blocks];
}

const LineBlock = memo(
  function LineBlock({ lines }: { lines: ConsoleLine[] }) {
    const { colors } = useTheme();
    return (
      <Text variant="code" selectable>
        {lines.map(({ id, spans }, lineIndex) => [
          lineIndex > 0 && '\n',
          spans.length === 0 && ' ',
          spans.map((span, spanIndex) => (
            <NativeText key={`${id}:${spanIndex}`} style={getSpanStyle(span, colors)}>
              {span.text}
            </NativeText>
          )),
        ])}
      </Text>
    );
  },
  (previous, next) =>
    previous.lines.length === next.lines.length &&
    previous.lines.every((line, index) => line === next.lines[index]),
);

export function ConsoleOutput({ onHeightChange }: { onHeightChange?: (contentHeight: number) => void }) {
  const lines = useConsoleStore((state) => state.lines);
  const action = useConsoleStore((state) => state.action);
  const scrollRef = useRef<ScrollView>(null);
  const scrollState = useRef({ isFollowing: true, offset: 0 });
  const isDraggingRef = useRef(false);
  const previousLinesRef = useRef(lines);

  // Removing lines lowers the offset too, which must not count as a scroll upwards.
  useLayoutEffect(() => {
    const previousLines = previousLinesRef.current;
    if (lines.length < previousLines.length || lines[0]?.id !== previousLines[0]?.id)
      scrollState.current.offset = 0;
    previousLinesRef.current = lines;
  }, [lines]);

  function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const isAtEnd = contentSize.height - contentOffset.y - layoutMeasurement.height < FOLLOW_DISTANCE;
    // Output can grow faster than the view scrolls, so only a drag or a scroll upwards stops the following.
    const { isFollowing, offset } = scrollState.current;
    scrollState.current = {
      isFollowing: isAtEnd || (isFollowing && !isDraggingRef.current && contentOffset.y >= offset),
      offset: contentOffset.y,
    };
  }

  function followOutput(): void {
    if (scrollState.current.isFollowing && !isDraggingRef.current)
      scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      testID="console-output"
      aria-label="Console output"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      scrollEventThrottle={50}
      onScroll={(event) => handleScroll(event.nativeEvent)}
      onScrollBeginDrag={() => (isDraggingRef.current = true)}
      onScrollEndDrag={() => (isDraggingRef.current = false)}
      onContentSizeChange={(_width, height) => {
        onHeightChange?.(height);
        followOutput();
      }}
      onLayout={followOutput}
    >
      {lines.length === 0 && (
        <Text variant="label" color="tertiaryForeground">
          What your program prints appears here.
        </Text>
      )}
      {groupIntoBlocks(lines).map(([blockIndex, blockLines]) => (
        <LineBlock key={blockIndex} lines={blockLines} />
      ))}
      {action && <Button size="small" label={action.label} onPress={action.onPress} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 14, paddingBottom: 10 },
  action: { alignSelf: 'flex-start' },
});
