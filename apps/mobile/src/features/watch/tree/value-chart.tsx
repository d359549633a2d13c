import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/text';
import { useTheme } from '@/theme';

const CHART_HEIGHT = 64;

/** Longer collections are drawn as a line. */
const MAX_BAR_COUNT = 40;

const formatBound = (value: number) => String(Number(value.toPrecision(4)));

export function ValueChart({ values }: { values: number[] }) {
  const color = useTheme().colors.syntaxType;
  const hasBars = values.length <= MAX_BAR_COUNT;
  const boundedValues = hasBars ? [0, ...values] : values;
  const minimum = Math.min(...boundedValues);
  const maximum = Math.max(...boundedValues);
  const getY = (value: number) => 1 + ((maximum - value) / (maximum - minimum || 1)) * (CHART_HEIGHT - 2);
  const path = hasBars
    ? values
        .map(
          (value, index) => `M${index + 0.12} ${getY(0) + 0.5}V${getY(value) - 0.5}h0.76V${getY(0) + 0.5}z`,
        )
        .join('')
    : `M${values.map((value, index) => `${index + 0.5} ${getY(value)}`).join('L')}`;
  return (
    <View accessible role="img" aria-label={`Chart of ${values.length} numbers`} style={styles.chart}>
      <View style={styles.axis}>
        {[maximum, minimum].map((bound, index) => (
          <Text key={index} variant="codeSmall" color="tertiaryForeground" allowFontScaling={false}>
            {formatBound(bound)}
          </Text>
        ))}
      </View>
      <View style={styles.plot}>
        <Svg
          width="100%"
          height={CHART_HEIGHT}
          viewBox={`0 0 ${values.length} ${CHART_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Path
            d={path}
            fill={hasBars ? color : 'none'}
            stroke={hasBars ? 'none' : color}
            strokeWidth={1.5}
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 8, padding: 10 },
  axis: { alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1 },
});
