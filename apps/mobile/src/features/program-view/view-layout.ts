import type { ViewNode, ViewType } from '@twosharp/protocol/views';
import type { ViewStyle } from 'react-native';

import type { Placement } from './view-context';

/** The height of a view that takes the spare room, when there is none. */
export const MIN_FILLER_HEIGHT = 160;

const containerTypes = new Set<ViewType>(['window', 'page', 'content', 'stack', 'grid', 'canvas']);

/** Views without a natural height. */
const fillerTypes = new Set<ViewType>(['list', 'scroll', 'image', 'scene']);

/** Views without a natural width. */
const wideTypes = new Set<ViewType>([
  ...fillerTypes,
  'grid',
  'canvas',
  'entry',
  'slider',
  'progressBar',
  'nativeSlider',
  'nativePicker',
  'segmentedControl',
]);

/** Returns the flexbox style that places `node` in its parent. */
export function getLayoutStyle(node: ViewNode, placement: Placement): ViewStyle {
  const { width, height, grow, margin, isHidden } = node.style;
  const isSidewaysScroll = node.type === 'scroll' && node.properties.isHorizontal;
  const needsHeight = !height && fillerTypes.has(node.type) && !isSidewaysScroll;
  const needsWidth = !width && wideTypes.has(node.type);
  const style: ViewStyle = { justifyContent: 'center' };

  if (placement === 'row') {
    const flexGrow = grow || Number(needsWidth);
    Object.assign(
      style,
      { flexGrow, flexShrink: width ? 0 : 1, minWidth: 0 },
      flexGrow > 0 && { flexBasis: 0 },
    );
    if (needsHeight) style.alignSelf = 'stretch';
  } else {
    const isOnlyContent = placement === 'content' || placement === 'page';
    const fillsParent = placement === 'cell' || (isOnlyContent && containerTypes.has(node.type));
    style.flexGrow = grow || Number(needsHeight || (fillsParent && !height));
    if (needsWidth) style.alignSelf = 'stretch';
  }

  if (width) style.width = width;
  if (height) style.height = height;
  if (needsHeight) style.minHeight = MIN_FILLER_HEIGHT;
  if (margin) [style.marginLeft, style.marginTop, style.marginRight, style.marginBottom] = margin;
  if (isHidden) style.display = 'none';
  return style;
}
