import { StyleSheet, View } from 'react-native';

import { Group } from '@/components/group';
import { FailureBanner } from '@/features/projects/failure-banner';

import { EXAMPLES } from './bundled-examples';
import { ExampleRow } from './example-row';
import { useOpenExample } from './use-open-example';

const FEATURED_NAMES = ['calculator', 'brick-breaker', 'island'];

export function FeaturedExamples() {
  const { openExample, lastExample, isBusy, failure, dismissFailure } = useOpenExample();
  return (
    <View style={styles.section}>
      <FailureBanner failure={failure} onDismiss={dismissFailure} />
      <Group heading="Start from an example" separatorInset={72}>
        {EXAMPLES.filter(({ name }) => FEATURED_NAMES.includes(name)).map((example) => (
          <ExampleRow
            key={example.name}
            example={example}
            isOpening={isBusy && example === lastExample}
            onPress={() => openExample(example)}
          />
        ))}
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({ section: { width: '100%', maxWidth: 420, gap: 12, marginTop: 24 } });
