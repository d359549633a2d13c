import type { ViewTree } from '@twosharp/protocol/view-tree';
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

/** Yoga gives a growing child no width in a parent that is sized by its content, so such a parent must fill too. */
export function isFillingWidth(node: ViewNode, tree: ViewTree | null): boolean {
  if (node.style.width) return false;
  if (node.type !== 'stack' && node.type !== 'content') return wideTypes.has(node.type);
  const isRow = node.type === 'stack' && node.properties.isHorizontal;
  return node.childIds.some((id) => {
    const child = tree?.nodes.get(id);
    return child && ((isRow && child.style.grow) || isFillingWidth(child, tree));
  });
}

/** Returns the flexbox style that places `node` in its parent. */
export function getLayoutStyle(node: ViewNode, placement: Placement, needsWidth: boolean): ViewStyle {
  const { width, height, grow, margin, isHidden } = node.style;
  const isSidewaysScroll = node.type === 'scroll' && node.properties.isHorizontal;
  const needsHeight = !height && fillerTypes.has(node.type) && !isSidewaysScroll;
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
