import type { Language } from '@twosharp/protocol';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { IconButton } from '@/components/button';
import { PanelSheet } from '@/components/panel-sheet';
import { Presence } from '@/components/presence';
import { SheetHeader } from '@/components/sheet';
import { TransitionView } from '@/components/transition-view';
import { useWorkspaceStore } from '@/features/projects/workspace-store';
import { useIsWideWindow } from '@/theme';

import { type DocsPage, useDocsStore } from './docs-store';
import { GuidePage } from './guide-page';
import { SearchPage } from './search-page';
import { SymbolPage } from './symbol-page';

export const WIDE_DOCS_WIDTH = 360;

/** Offline documentation, over the lower or right part of its parent. */
export function DocsPanel() {
  const { isOpen, isFull, pages, setFull, pushPage, popPage, close } = useDocsStore((state) => state);
  const language = useWorkspaceStore((state) => state.project?.language ?? 'csharp');
  const isWide = useIsWideWindow();
  useEffect(() => close, [close]);
  useEffect(() => {
    if (isOpen) void KeyboardController.dismiss();
  }, [isOpen]);

  const page = pages.at(-1);
  const header = (
    <SheetHeader title="Docs" onClose={close} onBack={pages.length > 1 ? popPage : undefined}>
      {pages.length > 1 ? (
        <IconButton label="Close Docs" icon="close" variant="secondary" onPress={close} />
      ) : (
        page?.kind !== 'search' && (
          <IconButton
            label="Search the docs"
            icon="search"
            variant="secondary"
            onPress={() => pushPage({ kind: 'search' })}
          />
        )
      )}
    </SheetHeader>
  );
  return (
    <Presence>
      {isOpen && page && (
        <PanelSheet
          label="Docs"
          testID="docs-panel"
          isFull={isFull}
          onFullChange={setFull}
          onClose={close}
          header={header}
          style={isWide && styles.wide}
        >
          <TransitionView key={JSON.stringify(page)} effect="swap" style={styles.page}>
            <PageContent page={page} language={language} />
          </TransitionView>
        </PanelSheet>
      )}
    </Presence>
  );
}

function PageContent({ page, language }: { page: DocsPage; language: Language }) {
  const pushPage = useDocsStore((state) => state.pushPage);
  const close = useDocsStore((state) => state.close);
  switch (page.kind) {
    case 'search':
      return <SearchPage language={language} />;
    case 'symbol':
      return <SymbolPage symbol={page.symbol} />;
    case 'guide':
      return (
        <GuidePage
          language={language}
          chapterIndex={page.chapterIndex}
          onChapterSelect={(chapterIndex) => pushPage({ kind: 'guide', chapterIndex })}
          onScriptCreate={(projectId) => {
            close();
            router.push(`/editor/${projectId}`);
          }}
        />
      );
  }
}

const styles = StyleSheet.create({ page: { flex: 1 }, wide: { left: 'auto', width: WIDE_DOCS_WIDTH } });
