import { useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { LoadingState } from '@/components/empty-state';
import { PanelScrollView } from '@/components/panel-scroll-view';
import { Presence } from '@/components/presence';
import { Text } from '@/components/text';
import { requestEngine } from '@/features/run/request-engine';
import { useServices } from '@/services/services';
import { useAsyncResult } from '@/state/use-async-result';

import { SignatureBox } from './code-box';
import { DocsMarkdown } from './docs-markdown';
import type { DocsSymbol } from './docs-store';
import { SymbolList } from './symbol-list';

const RELATED_PAGE_SIZE = 40;

export function SymbolPage({ symbol }: { symbol: DocsSymbol }) {
  const services = useServices();
  const [relatedCount, setRelatedCount] = useState(RELATED_PAGE_SIZE);
  const { documentationId, documentationXml } = symbol;
  const { value, error, isLoading, retry } = useAsyncResult(documentationId ?? '', async () =>
    documentationId || documentationXml
      ? requestEngine(services, 'getDocumentation', { documentationId, documentationXml })
      : undefined,
  );
  const page = value?.page;
  const signature = symbol.signature || page?.symbol?.signature;
  return (
    <PanelScrollView>
      <View>
        <Text role="heading" variant="cardTitle" selectable>
          {page?.symbol?.name ?? symbol.name}
        </Text>
        {page?.symbol && (
          <Text variant="codeSmall" color="tertiaryForeground">
            {page.symbol.namespace}
          </Text>
        )}
      </View>
      {!!signature && <SignatureBox signature={signature} />}
      {isLoading && <LoadingState label="Loading the documentation" />}
      <Presence>
        {error && (
          <Banner
            tone="error"
            title="The documentation didn’t load"
            message={error.message}
            action={{ label: 'Try again', onPress: retry }}
          />
        )}
      </Presence>
      {!isLoading && !error && !page?.markdown && (
        <Text color="secondaryForeground">
          {symbol.summary ||
            'There is no documentation for this. To describe your own code, write a /// comment above it.'}
        </Text>
      )}
      {!!page?.markdown && <DocsMarkdown markdown={page.markdown} />}
      {page && page.related.length > 0 && (
        <SymbolList
          heading={page.containingType ? 'Other overloads' : 'Members'}
          links={page.related.slice(0, relatedCount)}
          titleField="signature"
        />
      )}
      {page && page.related.length > relatedCount && (
        <Button
          size="medium"
          label={`Show more (${page.related.length - relatedCount})`}
          onPress={() => setRelatedCount(relatedCount + RELATED_PAGE_SIZE)}
        />
      )}
      {page?.containingType && (
        <SymbolList heading="Belongs to" links={[page.containingType]} titleField="name" />
      )}
    </PanelScrollView>
  );
}
