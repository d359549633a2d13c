import Svg, { Path } from 'react-native-svg';

import { type ColorName, useTheme } from '@/theme';

/** A musical sharp sign: two stems and two rising bars. */
const SHARP_SIGN_PATH = 'M33 10h7v88h-7zM60 2h7v88h-7zM18 33l64-17v15l-64 17zM18 69l64-17v15l-64 17z';

export function Logo({ size, color = 'defaultForeground' }: { size: number; color?: ColorName }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path d={SHARP_SIGN_PATH} fill={useTheme().colors[color]} />
    </Svg>
  );
}
