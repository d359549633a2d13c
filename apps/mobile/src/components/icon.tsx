import Ionicons from '@expo/vector-icons/Ionicons';

import { type ColorName, useTheme } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The control around it carries the label. */
export function Icon({ name, size = 20, color = 'defaultForeground' }: IconProps) {
  return <Ionicons name={name} size={size} color={useTheme().colors[color]} aria-hidden />;
}
