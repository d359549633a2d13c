import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

const COMPACT_HEIGHT = 620;
const LOW_HEIGHT = 430;
const MINIMAL_HEIGHT = 340;

/** Describes the height that the on-screen keyboard leaves. */
export function useKeyboardSpace() {
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const availableHeight = useWindowDimensions().height - keyboardHeight;
  const hasKeyboard = keyboardHeight > 0;
  return {
    availableHeight,
    hasKeyboard,
    /** There is no room for both the code and the open console. */
    isCompact: availableHeight < COMPACT_HEIGHT,
    /** As on a small phone: there is no room for the collapsed console either. */
    isLow: availableHeight < LOW_HEIGHT,
    /** As on a phone held sideways: there is room only for the code and its keys. */
    isMinimal: availableHeight < MINIMAL_HEIGHT,
  };
}
