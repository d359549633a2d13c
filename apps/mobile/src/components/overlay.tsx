import { createContext, type ReactNode, use, useId, useLayoutEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Presence } from './presence';

type SetLayer = (id: string, content: ReactNode) => void;

const SetLayerContext = createContext<SetLayer>(() => {
  throw new Error('Overlay requires an OverlayHost ancestor.');
});

/**
 * Draws each `Overlay` above the navigator. React Native's `Modal` is not used, because iOS presents only
 * one controller at a time, and our sheets open dialogs, document pickers and share sheets.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  // A closed layer holds null until its exit animation ends.
  const [layers, setLayers] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const [setLayer] = useState<SetLayer>(() => (id: string, content: ReactNode) => {
    setLayers((previousLayers) => new Map(previousLayers).set(id, content));
  });
  const removeLayer = (id: string) =>
    setLayers((previousLayers) => new Map([...previousLayers].filter(([otherId]) => otherId !== id)));
  return (
    <SetLayerContext value={setLayer}>
      <View aria-hidden={[...layers.values()].some(Boolean)} collapsable={false} style={styles.content}>
        {children}
      </View>
      {[...layers].map(([id, content]) => (
        <Presence key={id} onExited={() => removeLayer(id)}>
          {content}
        </Presence>
      ))}
    </SetLayerContext>
  );
}

/**
 * Renders `children` in the host, where they see the root's contexts and not the route's. They arrive one commit
 * late, so give a text field `defaultValue`: a late `value` resets a native field's text and cursor on every key.
 */
export function Overlay({ children }: { children: ReactNode }) {
  const id = useId();
  const setLayer = use(SetLayerContext);
  // A covered field would keep the keyboard, and a scroll view would spend the first tap on dismissing it.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => setLayer(id, children), [id, setLayer, children]);
  useLayoutEffect(() => () => setLayer(id, null), [id, setLayer]);
  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
