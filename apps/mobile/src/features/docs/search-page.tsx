import type { Language } from '@twosharp/protocol';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/banner';
import { EmptyState, LoadingState } from '@/components/empty-state';
import { Group } from '@/components/group';
import { PanelScrollView } from '@/components/panel-scroll-view';
import { Row } from '@/components/row';
import { TextField } from '@/components/text-field';
import { LANGUAGE_NAMES } from '@/components/tile';
import { requestEngine } from '@/features/run/request-engine';
import { useServices } from '@/services/services';
import { useAsyncResult } from '@/state/use-async-result';
import { metrics } from '@/theme';

import { useDocsStore } from './docs-store';
import guides from './generated/guides.json';
import { SymbolList } from './symbol-list';

export function SearchPage({ language }: { language: Language }) {
  const { query, setQuery, setFull, pushPage } = useDocsStore((state) => state);
  const words = query.trim().toLowerCase();
  const chapters = guides[language]
    .map((chapter, chapterIndex) => ({ ...chapter, chapterIndex }))
    .filter(({ title, description }) => `${title} ${description}`.toLowerCase().includes(words));
  return (
    <>
      <TextField
        label="Search the docs"
        isLabelHidden
        isCode
        icon="search"
        placeholder={language === 'csharp' ? 'Search, such as Math.Max' : 'Search, such as List.map'}
        value={query}
        onChangeText={setQuery}
        onFocus={() => setFull(true)}
        enterKeyHint="search"
        style={styles.field}
      />
      <PanelScrollView keyboardDismissMode="on-drag">
        {chapters.length > 0 && (
          <Group heading={`${LANGUAGE_NAMES[language]} guide`} separatorInset={14}>
            {chapters.map(({ title, description, chapterIndex }) => (
              <Row
                key={title}
                title={title}
                subtitle={description}
                hasChevron
                onPress={() => pushPage({ kind: 'guide', chapterIndex })}
              />
            ))}
          </Group>
        )}
        {words !== '' && (
          <LibraryResults query={words} language={language} hasOtherResults={chapters.length > 0} />
        )}
      </PanelScrollView>
    </>
  );
}

function LibraryResults({
  query,
  language,
  hasOtherResults,
}: {
  query: string;
  language: Language;
  hasOtherResults: boolean;
}) {
  const services = useServices();
  const { value, error, retry } = useAsyncResult(query, () =>
    requestEngine(services, 'searchDocumentation', { query, language }),
  );
  if (error)
    return (
      <Banner
        tone="error"
        title="The search didn’t finish"
        message={error.message}
        action={{ label: 'Try again', onPress: retry }}
      />
    );
  if (!value) return <LoadingState label="Searching" />;
  if (value.results.length > 0)
    return <SymbolList heading="Library" links={value.results} titleField="name" />;
  return hasOtherResults ? null : (
    <EmptyState icon="search" title="No results" message="Try part of a type’s or a method’s name." />
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: metrics.pageMargin, paddingVertical: 6 } });
