import type { Language } from '@twosharp/protocol';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/banner';
import { EmptyState, LoadingState } from '@/components/empty-state';
import { PanelScrollView } from '@/components/panel-scroll-view';
import { TextField } from '@/components/text-field';
import { LANGUAGE_NAMES } from '@/components/tile';
import { requestEngine } from '@/features/run/request-engine';
import { useServices } from '@/services/services';
import { useAsyncResult } from '@/state/use-async-result';
import { metrics } from '@/theme';

import { useDocsStore } from './docs-store';
import { ChapterList, getChapters } from './guide-chapters';
import { SymbolList } from './symbol-list';

export function SearchPage({ language }: { language: Language }) {
  const { query, setQuery, setFull, pushPage } = useDocsStore((state) => state);
  const words = query.trim().toLowerCase();
  const chapters = getChapters(language).filter(({ title, description }) =>
    `${title} ${description}`.toLowerCase().includes(words),
  );
  return (
    <>
      <TextField
        label="Search the docs"
        isLabelHidden
        isCode
        icon="search"
        placeholder={language === 'csharp' ? 'Such as Math.Max' : 'Such as List.map'}
        value={query}
        onChangeText={setQuery}
        onFocus={() => setFull(true)}
        enterKeyHint="search"
        style={styles.field}
      />
      <PanelScrollView keyboardDismissMode="on-drag">
        {chapters.length > 0 && (
          <ChapterList
            heading={`${LANGUAGE_NAMES[language]} guide`}
            chapters={chapters}
            onSelect={(chapterIndex) => pushPage({ kind: 'guide', chapterIndex })}
          />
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
