import type { Language } from '@twosharp/protocol';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { PanelScrollView } from '@/components/panel-scroll-view';
import { Text } from '@/components/text';
import { getErrorMessage } from '@/features/projects/error-message';
import { useProjectsStore } from '@/features/projects/projects-store';
import { metrics } from '@/theme';

import { DocsMarkdown } from './docs-markdown';
import { getChapters } from './guide-chapters';

const SCRIPT_PATHS: Record<Language, string> = { csharp: 'Main.csx', fsharp: 'Main.fsx' };

interface GuidePageProps {
  language: Language;
  chapterIndex: number;
  onChapterSelect: (chapterIndex: number) => void;
  /** Called with the new project that holds a sample. */
  onScriptCreate: (projectId: string) => void;
}

export function GuidePage({ language, chapterIndex, onChapterSelect, onScriptCreate }: GuidePageProps) {
  const createProjectFromFiles = useProjectsStore((state) => state.createProjectFromFiles);
  const [failure, setFailure] = useState<{ code: string; message: string }>();
  const [isCreating, setIsCreating] = useState(false);
  const [chapter, nextChapter] = getChapters(language).slice(chapterIndex);
  if (!chapter) return null;

  const openAsScript = (code: string) => {
    setFailure(undefined);
    setIsCreating(true);
    void createProjectFromFiles(chapter.title, [{ path: SCRIPT_PATHS[language], content: code }])
      .then(
        ({ id }) => onScriptCreate(id),
        (error: unknown) => setFailure({ code, message: getErrorMessage(error) }),
      )
      .finally(() => setIsCreating(false));
  };

  return (
    <>
      {failure && (
        <Banner
          tone="error"
          title="The script couldn’t be saved"
          message={failure.message}
          action={{ label: 'Try again', onPress: () => openAsScript(failure.code) }}
          style={styles.banner}
        />
      )}
      <PanelScrollView>
        <Text role="heading" variant="cardTitle">
          {chapter.title}
        </Text>
        <DocsMarkdown
          markdown={chapter.markdown}
          renderSampleAction={(code) => (
            <Button
              size="small"
              icon="play"
              label="Open as script"
              disabled={isCreating}
              onPress={() => openAsScript(code)}
            />
          )}
        />
        {nextChapter && (
          <Button
            size="medium"
            label={`Next: ${nextChapter.title}`}
            onPress={() => onChapterSelect(nextChapter.chapterIndex)}
          />
        )}
      </PanelScrollView>
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: metrics.floatingInset, marginVertical: 4 } });
