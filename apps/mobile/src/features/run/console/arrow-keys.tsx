import { IconButton } from '@/components/button';

/** `Console.ReadKey` reads these characters as the arrow keys. */
const ARROW_KEYS = [
  { character: '←', label: 'Left arrow key', icon: 'caret-back' },
  { character: '↑', label: 'Up arrow key', icon: 'caret-up' },
  { character: '↓', label: 'Down arrow key', icon: 'caret-down' },
  { character: '→', label: 'Right arrow key', icon: 'caret-forward' },
] as const;

/** The keys that console games and menus use, and that a phone's keyboard lacks. */
export function ArrowKeys({ onPress }: { onPress: (character: string) => void }) {
  return ARROW_KEYS.map(({ character, label, icon }) => (
    <IconButton key={character} label={label} icon={icon} onPress={() => onPress(character)} />
  ));
}
