import { type Language, languageSchema } from '@twosharp/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, useTheme } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

export const LANGUAGE_NAMES: Record<Language, string> = { csharp: 'C#', fsharp: 'F#' };
export const LANGUAGE_OPTIONS = languageSchema.options.map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

function Tile({ size, children }: { size: number; children: ReactNode }) {
  const backgroundColor = useTheme().colors.controlBackground;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.28,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {children}
    </View>
  );
}

export function IconTile({
  icon,
  size = 30,
  color = 'secondaryForeground',
}: {
  icon: IconName;
  size?: number;
  color?: ColorName;
}) {
  return (
    <Tile size={size}>
      <Icon name={icon} size={size * 0.57} color={color} />
    </Tile>
  );
}

export function LanguageTile({ language, size = 32 }: { language: Language; size?: number }) {
  return (
    <Tile size={size}>
      <Text
        variant="labelStrong"
        color={language === 'csharp' ? 'syntaxKeyword' : 'syntaxType'}
        allowFontScaling={false}
      >
        {LANGUAGE_NAMES[language]}
      </Text>
    </Tile>
  );
}
