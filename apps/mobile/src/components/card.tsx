import { View, type ViewProps } from 'react-native';

import { createStyles, metrics, radius } from '@/theme';

export function Card({ style, ...props }: ViewProps) {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: metrics.hairline,
    borderColor: colors.outlineColor,
    backgroundColor: colors.groupBackground,
    overflow: 'hidden',
  },
}));
