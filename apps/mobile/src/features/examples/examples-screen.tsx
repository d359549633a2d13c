import { type Language, languageSchema } from '@twosharp/protocol/program';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/chip';
import { Header, Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { LANGUAGE_NAMES } from '@/components/tile';
import { GuideLink } from '@/features/docs/guide-link';
import { FailureBanner } from '@/features/projects/failure-banner';
import { useHomeBottomInset } from '@/features/projects/home/home-layout-metrics';
import { createStyles, metrics } from '@/theme';

import { EXAMPLES } from './bundled-examples';
import { EXAMPLE_CATEGORIES, type ExampleCategory } from './example';
import { ExampleRow } from './example-row';
import { useOpenExample } from './use-open-example';

export function ExamplesScreen() {
  const styles = useStyles();
  const bottomInset = useHomeBottomInset();
  const [category, setCategory] = useState<ExampleCategory | null>(null);
  const [language, setLanguage] = useState<Language | null>(null);
  const { openExample, lastExample, isBusy, failure, dismissFailure } = useOpenExample();

  const sections = EXAMPLE_CATEGORIES.filter(({ id }) => id === (category ?? id)).map(({ id, title }) => ({
    id,
    title,
    examples: EXAMPLES.filter(
      (example) => example.category === id && example.language === (language ?? example.language),
    ),
  }));

  return (
    <Screen testID="examples-screen">
      <View style={styles.column}>
        <Header title="Examples">
          <View role="group" aria-label="Language" style={styles.languages}>
            {languageSchema.options.map((option) => (
              <Chip
                key={option}
                label={LANGUAGE_NAMES[option]}
                aria-label={`Only ${LANGUAGE_NAMES[option]}`}
                isSelected={language === option}
                onPress={() => setLanguage(language === option ? null : option)}
              />
            ))}
          </View>
        </Header>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.chipStrip}
          contentContainerStyle={styles.chips}
        >
          {[{ id: null, title: 'All' }, ...EXAMPLE_CATEGORIES].map(({ id, title }) => (
            <Chip key={title} label={title} isSelected={category === id} onPress={() => setCategory(id)} />
          ))}
        </ScrollView>
        {lastExample && (
          <FailureBanner
            failure={failure}
            action={{ label: 'Try again', onPress: () => openExample(lastExample) }}
            onDismiss={dismissFailure}
            style={styles.banner}
          />
        )}
        {/* The key scrolls back to the top when a filter changes. */}
        <ScrollView key={`${category} ${language}`} contentContainerStyle={{ paddingBottom: bottomInset }}>
          {(category === null || category === 'basics') && <GuideLink language={language} />}
          {sections.map(({ id, title, examples }) => (
            <View key={id}>
              <View
                accessible
                role="heading"
                aria-label={`${title}, ${examples.length}`}
                style={styles.heading}
              >
                <Text variant="labelStrong" color="secondaryForeground">
                  {title}
                </Text>
                <Text variant="codeSmall" color="tertiaryForeground">
                  {examples.length}
                </Text>
              </View>
              {examples.map((example, index) => (
                <ExampleRow
                  key={example.name}
                  example={example}
                  testID={`example-${example.name}`}
                  isOpening={isBusy && example === lastExample}
                  hasSeparator={index < examples.length - 1}
                  onPress={() => openExample(example)}
                />
              ))}
            </View>
          ))}
          <Text variant="label" color="tertiaryForeground" style={styles.footer}>
            Opening an example makes your own copy, so change anything you like.
          </Text>
        </ScrollView>
      </View>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  column: { flex: 1, width: '100%', maxWidth: metrics.contentMaxWidth, alignSelf: 'center' },
  languages: { flexDirection: 'row', gap: 6, marginRight: 8 },
  chipStrip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: metrics.pageMargin },
  banner: { marginHorizontal: metrics.floatingInset, marginVertical: 4 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: metrics.pageMargin,
    paddingTop: 16,
    paddingBottom: 4,
  },
  footer: { padding: metrics.pageMargin },
}));
