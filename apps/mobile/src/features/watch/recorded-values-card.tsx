import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { Separator } from '@/components/group';
import { Text } from '@/components/text';
import { useRunStore } from '@/features/run/run-store';

import { useWatchStore } from './watch-store';

/** The values of the tapped line in full, for a local that no expression can reach. */
export function RecordedValuesCard({ path, line }: { path: string; line: number }) {
  const value = useRunStore((state) =>
    state.inlineValues.find((other) => other.path === path && other.line === line),
  );
  const update = useWatchStore((state) => state.update);
  return (
    <Card testID="recorded-values">
      <View style={styles.header}>
        <Text
          role="heading"
          variant="labelStrong"
          color="secondaryForeground"
          numberOfLines={1}
          style={styles.title}
        >
          {`Values at line ${line} of ${path}`}
        </Text>
        <IconButton
          label="Hide these values"
          icon="close"
          iconSize={18}
          onPress={() => update({ inspectedLine: null })}
        />
      </View>
      <Separator />
      <Text
        variant={value ? 'code' : 'label'}
        color={value ? 'syntaxLocal' : 'tertiaryForeground'}
        selectable
        style={styles.values}
      >
        {value?.detail ?? value?.text ?? 'This line has no values in the latest run.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14 },
  title: { flex: 1 },
  values: { paddingHorizontal: 14, paddingVertical: 10 },
});
