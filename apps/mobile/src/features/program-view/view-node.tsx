import type { ViewNode, ViewType } from '@twosharp/protocol/views';
import { type ComponentType, memo, type ReactNode, use } from 'react';
import { View } from 'react-native';

import { GestureBox } from './gesture-box';
import { ButtonRenderer } from './renderers/button';
import { CanvasRenderer } from './renderers/canvas';
import { EntryRenderer } from './renderers/entry';
import { ImageRenderer, LabelRenderer, ProgressBarRenderer, SceneRenderer } from './renderers/display';
import { ContentRenderer, GridRenderer, ScrollRenderer, StackRenderer } from './renderers/layouts';
import { ListRenderer } from './renderers/list';
import { DateTimePickerRenderer, MenuRenderer } from './renderers/native-controls';
import { PageRenderer, WindowRenderer } from './renderers/navigation';
import { NativeSelectionRenderer, PickerRenderer } from './renderers/picker';
import { SliderRenderer, StepperRenderer } from './renderers/range';
import { CheckBoxRenderer, NativeSwitchRenderer, SwitchRenderer } from './renderers/toggles';
import { useTransformStyle } from './use-transform-style';
import { useSurfaceStyle } from './view-colors';
import { IsDisabledContext, type Placement, type RendererProps, useViewSource } from './view-context';
import { getLayoutStyle, isFillingWidth } from './view-layout';

const renderers: { [Type in ViewType]: ComponentType<RendererProps<Type>> } = {
  window: WindowRenderer,
  page: PageRenderer,
  content: ContentRenderer,
  scroll: ScrollRenderer,
  stack: StackRenderer,
  grid: GridRenderer,
  list: ListRenderer,
  label: LabelRenderer,
  button: ButtonRenderer,
  entry: EntryRenderer,
  switch: SwitchRenderer,
  checkBox: CheckBoxRenderer,
  slider: SliderRenderer,
  stepper: StepperRenderer,
  picker: PickerRenderer,
  progressBar: ProgressBarRenderer,
  image: ImageRenderer,
  nativeSwitch: NativeSwitchRenderer,
  nativeSlider: SliderRenderer,
  nativePicker: NativeSelectionRenderer,
  segmentedControl: NativeSelectionRenderer,
  datePicker: DateTimePickerRenderer,
  timePicker: DateTimePickerRenderer,
  menu: MenuRenderer,
  canvas: CanvasRenderer,
  scene: SceneRenderer,
  // A canvas draws its own layers, and a window its own dialogs. Anywhere else they have nothing to draw on.
  canvasLayer: () => null,
  dialog: () => null,
  actionSheet: () => null,
};

/** The renderers that apply the background, corners and padding themselves. */
const ownSurfaceTypes = new Set<ViewType>(['page', 'button', 'entry', 'picker', 'canvas']);

/** The renderers whose box is read as one element when the program labels it. Controls label themselves. */
const labelledBoxTypes = new Set<ViewType>(['content', 'stack', 'grid', 'label', 'image', 'canvas']);

export function renderViewNode(id: number, placement: Placement): ReactNode {
  return <ConnectedViewNode key={id} id={id} placement={placement} />;
}

/** Subscribes to one node, so that a patch renders only the views that it names. */
const ConnectedViewNode = memo(function ConnectedViewNode({
  id,
  placement,
}: {
  id: number;
  placement: Placement;
}) {
  const node = useViewSource((source) => source.tree?.nodes.get(id));
  const isParentDisabled = use(IsDisabledContext);
  if (!node) return null;
  const Renderer = renderers[node.type] as ComponentType<RendererProps<ViewType>>;
  return (
    <IsDisabledContext value={isParentDisabled || !!node.style.isDisabled}>
      <ViewBox key={node.type} node={node} placement={placement}>
        <Renderer node={node} placement={placement} renderChild={renderViewNode} />
      </ViewBox>
    </IsDisabledContext>
  );
});

/** Applies the properties that every view has. */
function ViewBox({
  node,
  placement,
  children,
}: {
  node: ViewNode;
  placement: Placement;
  children: ReactNode;
}) {
  const { handlesTap, handlesLongPress, handlesDrag, accessibilityLabel } = node.style;
  const surfaceStyle = useSurfaceStyle(node.style);
  const transformStyle = useTransformStyle(node.style);
  const needsWidth = useViewSource((source) => isFillingWidth(node, source.tree));
  const style = [
    getLayoutStyle(node, placement, needsWidth),
    !ownSurfaceTypes.has(node.type) && surfaceStyle,
    transformStyle,
  ];
  if (handlesTap || handlesLongPress || handlesDrag) {
    return (
      <GestureBox node={node} style={style}>
        {children}
      </GestureBox>
    );
  }
  const label = labelledBoxTypes.has(node.type) ? accessibilityLabel : undefined;
  return (
    <View accessible={!!label} aria-label={label} style={style}>
      {children}
    </View>
  );
}
