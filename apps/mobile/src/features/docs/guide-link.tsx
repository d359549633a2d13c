import type { Language } from '@twosharp/protocol';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { Row } from '@/components/row';
import { LANGUAGE_NAMES } from '@/components/tile';
import { metrics } from '@/theme';

/** Opens the language guide: that of `language`, if the user has chosen one. */
export function GuideLink({ language }: { language: Language | null }) {
  return (
    <Card style={styles.card}>
      <Row
        icon="book-outline"
        title={`Learn ${language ? LANGUAGE_NAMES[language] : 'C# or F#'}`}
        subtitle="A short guide, with samples that run"
        hasChevron
        onPress={() => router.push({ pathname: '/guide', params: { language: language ?? 'csharp' } })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginHorizontal: metrics.pageMargin, marginTop: 8 } });
