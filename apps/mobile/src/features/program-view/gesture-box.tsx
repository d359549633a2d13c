import type { ViewNode } from '@twosharp/protocol/views';
import { type ReactNode, use, useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IsDisabledContext, useTapEvent, useViewSource } from './view-context';

/** A drag must pass this distance to cancel a tap or a long press on the same view. */
const TAP_SLOP = 8;

interface GestureBoxProps {
  node: ViewNode;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The box of a view that handles gestures. Each event carries `x y width height`. */
export function GestureBox({ node, style, children }: GestureBoxProps) {
  const { handlesTap, handlesLongPress, handlesDrag, accessibilityLabel } = node.style;
  const isDisabled = use(IsDisabledContext);
  const sendEvent = useViewSource((source) => source.sendEvent);
  const sendTapEvent = useTapEvent(node.id);
  const boxRef = useRef<View>(null);
  const [size, setSize] = useState({ width: 1, height: 1 });
  const [dragTracker] = useState(() => new DragTracker());
  const isPressable = !!(handlesTap || handlesLongPress);

  function formatPosition(x: number, y: number): string {
    return [x, y, size.width, size.height].map((value) => value.toFixed(1)).join(' ');
  }

  function sendPress(name: string, { nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    // `locationX` is relative to the touched descendant. A screen reader's activation has no position.
    boxRef.current?.measure((_x, _y, width, height, left, top) => {
      const hasPosition = pageX > 0 || pageY > 0;
      sendTapEvent(
        name,
        hasPosition ? formatPosition(pageX - left, pageY - top) : formatPosition(width / 2, height / 2),
      );
    });
  }

  function sendDrag(name: string, event: DragEvent): void {
    sendEvent({ viewId: node.id, name, value: formatPosition(...dragTracker.getPosition(event)) });
  }

  const boxProps = {
    ref: boxRef,
    'aria-label': accessibilityLabel,
    collapsable: false,
    onLayout: (event: { nativeEvent: { layout: typeof size } }) => setSize(event.nativeEvent.layout),
  };
  const box = isPressable ? (
    <Pressable
      {...boxProps}
      role="button"
      disabled={isDisabled}
      onPress={handlesTap ? (event) => sendPress('tap', event) : undefined}
      onLongPress={handlesLongPress ? (event) => sendPress('longPress', event) : undefined}
      style={({ pressed }) => [style, pressed && node.type !== 'canvas' && { opacity: 0.7 }]}
    >
      {children}
    </Pressable>
  ) : (
    <View {...boxProps} accessible={!!accessibilityLabel} style={style}>
      {children}
    </View>
  );
  if (!handlesDrag) return box;

  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(!isDisabled)
    .maxPointers(1)
    .minDistance(isPressable ? TAP_SLOP : 0)
    .onBegin((event) => {
      dragTracker.begin(event);
      sendDrag('dragStart', event);
    })
    .onUpdate((event) => sendDrag('dragMove', event))
    .onFinalize((event) => sendDrag('dragEnd', event));
  return <GestureDetector gesture={drag}>{box}</GestureDetector>;
}

interface DragEvent {
  x: number;
  y: number;
  absoluteX: number;
  absoluteY: number;
}

/** Follows a drag in window coordinates, because `x` and `y` shift when the program moves the dragged view. */
class DragTracker {
  private viewLeft = 0;
  private viewTop = 0;

  begin({ x, y, absoluteX, absoluteY }: DragEvent): void {
    this.viewLeft = absoluteX - x;
    this.viewTop = absoluteY - y;
  }

  getPosition({ absoluteX, absoluteY }: DragEvent): [x: number, y: number] {
    return [absoluteX - this.viewLeft, absoluteY - this.viewTop];
  }
}
