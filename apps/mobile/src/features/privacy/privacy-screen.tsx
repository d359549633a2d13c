import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Group } from '@/components/group';
import { Header, navigateBack, Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { IconTile } from '@/components/tile';
import { DocsMarkdown } from '@/features/docs/docs-markdown';
import { metrics } from '@/theme';

import policy from './generated/privacy-policy.json';

/** Shows `docs/privacy.md`. Settings and Health Connect's privacy policy link lead here. */
export function PrivacyScreen() {
  const paddingBottom = useSafeAreaInsets().bottom + 24;
  return (
    <Screen testID="privacy-screen">
      <Header title="Privacy policy" onBack={navigateBack} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <View style={styles.summary}>
          <IconTile icon="shield-checkmark-outline" size={48} color="successForeground" />
          <Text role="heading" variant="cardTitle" style={styles.summaryText}>
            Your data stays on this device
          </Text>
          <Text color="secondaryForeground" style={styles.summaryText}>
            {policy.summary}
          </Text>
        </View>
        {policy.sections.map(({ title, markdown }) => (
          <Group key={title} heading={title}>
            <View style={styles.section}>
              <DocsMarkdown markdown={markdown} />
            </View>
          </Group>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: metrics.contentMaxWidth,
    alignSelf: 'center',
    gap: 24,
    padding: metrics.pageMargin,
  },
  summary: { alignItems: 'center', gap: 10, paddingHorizontal: 8 },
  summaryText: { maxWidth: metrics.sheetWidth, textAlign: 'center' },
  // The last paragraph brings its own bottom margin.
  section: { padding: metrics.pageMargin, paddingBottom: 4 },
});
