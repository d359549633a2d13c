import type { ViewNodeStyle } from '@twosharp/protocol/views';

import { type Theme, useTheme } from '@/theme';

const HEX_COLOR_LENGTH = '#RRGGBBAA'.length;

/** `Twosharp.UI.Colors.Accent`. The app has no accent hue of its own, but programs do. */
export const ACCENT_COLOR = '#1F62D6FF#7AB0FFFF';

/** A translucent grey, so that a control stands out on a page, on a card and on a program's own colours. */
export const CONTROL_COLOR = '#54667C24#959CA938';

function resolveColor(color: string, scheme: Theme['scheme']): string {
  return scheme === 'dark' ? color.slice(-HEX_COLOR_LENGTH) : color.slice(0, HEX_COLOR_LENGTH);
}

/** Returns a function that picks the current theme's variant of a program's colour. */
export function useColorResolver(): (color: string) => string {
  const { scheme } = useTheme();
  return (color) => resolveColor(color, scheme);
}

/** Returns black or white, whichever contrasts more with `background`, or null if that is mostly transparent. */
export function getContrastingColor(background: string): string | null {
  const [red = 0, green = 0, blue = 0, alpha = 0] = [1, 3, 5, 7].map(
    (index) => parseInt(background.slice(index, index + 2), 16) / 255,
  );
  if (alpha < 0.6) return null;
  const luminance = 0.2126 * red ** 2.2 + 0.7152 * green ** 2.2 + 0.0722 * blue ** 2.2;
  return luminance > 0.18 ? '#000000' : '#FFFFFF';
}

/** Returns the background, corners and padding that the program set. */
export function useSurfaceStyle({ backgroundColor, cornerRadius, padding }: ViewNodeStyle) {
  const { scheme } = useTheme();
  return {
    ...(backgroundColor && { backgroundColor: resolveColor(backgroundColor, scheme) }),
    ...(cornerRadius !== undefined && { borderRadius: cornerRadius, overflow: 'hidden' as const }),
    ...(padding && {
      paddingLeft: padding[0],
      paddingTop: padding[1],
      paddingRight: padding[2],
      paddingBottom: padding[3],
    }),
  };
}
