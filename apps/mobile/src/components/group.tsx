import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, metrics, radius } from '@/theme';

import { Text } from './text';

export function Separator({ inset = 0 }: { inset?: number }) {
  return <View style={[useStyles().separator, { marginLeft: inset }]} />;
}

interface GroupProps {
  heading?: string;
  footer?: string;
  /** 56 suits rows with a tile, and 16 rows without. */
  separatorInset?: number;
  children: ReactNode;
}

/** A rounded card of rows, with a separator between each two. */
export function Group({ heading, footer, separatorInset = 56, children }: GroupProps) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {heading && (
        <Text role="heading" variant="labelStrong" color="tertiaryForeground" style={styles.caption}>
          {heading}
        </Text>
      )}
      <View style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && <Separator inset={separatorInset} />}
            {child}
          </Fragment>
        ))}
      </View>
      {footer && (
        <Text variant="label" color="tertiaryForeground" style={styles.caption}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { gap: 8 },
  caption: { paddingHorizontal: metrics.pageMargin },
  card: {
    borderRadius: radius.group,
    borderWidth: metrics.hairline,
    borderColor: colors.outlineColor,
    backgroundColor: colors.groupBackground,
    overflow: 'hidden',
  },
  separator: { height: metrics.hairline, backgroundColor: colors.dividerColor },
}));
