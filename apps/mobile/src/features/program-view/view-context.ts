import type { ViewEvent, ViewNode, ViewNodeOf, ViewType } from '@twosharp/protocol/views';
import { createContext, type ReactNode, use, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { ProgramViewState } from './program-view-store';

/** What the renderers need of a tree: the running program's store has it, and so has a snapshot. */
export type ViewSource = Pick<
  ProgramViewState,
  'tree' | 'treeVersion' | 'isLive' | 'sendEvent' | 'recordUserActivation' | 'consumeUserActivation'
> & { isSnapshot?: true };
type ViewSourceStore = Pick<StoreApi<ViewSource>, 'getState' | 'getInitialState' | 'subscribe'>;

export function createSnapshotSource(tree: ViewSource['tree']): ViewSourceStore {
  return createStore<ViewSource>(() => ({
    tree,
    isSnapshot: true,
    treeVersion: 0,
    isLive: false,
    sendEvent: () => undefined,
    recordUserActivation: () => undefined,
    consumeUserActivation: () => false,
  }));
}

export const ViewSourceContext = createContext(createSnapshotSource(null));

/** Whether the view or one of its ancestors is disabled. */
export const IsDisabledContext = createContext(false);

/** The height of the host's own controls, which a page's content stays clear of. */
export interface ContentInsets {
  top: number;
  bottom: number;
}
export const NO_INSETS: ContentInsets = { top: 0, bottom: 0 };
export const ContentInsetsContext = createContext(NO_INSETS);

/** How a parent lays a view out: along an axis, as a view's or a page's only content, or over a grid cell. */
export type Placement = 'column' | 'row' | 'content' | 'page' | 'cell';

export type RendererProps<Type extends ViewType> = NodeProps<ViewNodeOf<Type>>;

interface NodeProps<Node> {
  node: Node;
  placement: Placement;
  renderChild: (id: number, placement: Placement) => ReactNode;
}

export function useViewSource<Selection>(selector: (source: ViewSource) => Selection): Selection {
  return useStore(use(ViewSourceContext), selector);
}

/** Returns a function that sends an event which the user caused by a tap. */
export function useTapEvent(viewId: number): (name: string, value?: ViewEvent['value']) => void {
  const source = use(ViewSourceContext);
  return (name, value) => {
    source.getState().recordUserActivation();
    source.getState().sendEvent({ viewId, name, value });
  };
}

let lastSequence = 0;

function createSequence(): number {
  return ++lastSequence;
}

/**
 * Returns the value that an input shows, and a function that sends a change of it as the event `eventName`.
 * The user's change shows until the program acknowledges it, so a late patch never undoes newer input.
 */
export function useInputValue<Value extends string | number | boolean>(
  node: ViewNode,
  eventName: string,
  programValue: Value,
): [Value, (value: Value) => void] {
  const source = use(ViewSourceContext);
  const treeVersion = useViewSource((state) => state.treeVersion);
  const [input, setInput] = useState<{ value: Value; sequence: number; treeVersion: number }>();
  const isPending = input?.treeVersion === treeVersion && input.sequence > node.sequence;

  function sendValue(value: Value): void {
    const { isLive, sendEvent } = source.getState();
    if (!isLive) return;
    const sequence = createSequence();
    setInput({ value, sequence, treeVersion });
    sendEvent({ viewId: node.id, name: eventName, value, sequence });
  }

  return [isPending ? input.value : programValue, sendValue];
}
