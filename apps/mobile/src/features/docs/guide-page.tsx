import type { Language } from '@twosharp/protocol';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { PanelScrollView } from '@/components/panel-scroll-view';
import { Text } from '@/components/text';
import { FailureBanner } from '@/features/projects/failure-banner';
import { useProjectsStore } from '@/features/projects/projects-store';
import { useAction } from '@/features/projects/use-action';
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
  const { isBusy, failure, runAction, dismissFailure } = useAction();
  const [chapter, nextChapter] = getChapters(language).slice(chapterIndex);
  if (!chapter) return null;

  const openAsScript = (code: string) =>
    runAction('The script couldn’t be saved', async () => {
      const files = [{ path: SCRIPT_PATHS[language], content: code }];
      onScriptCreate((await createProjectFromFiles(chapter.title, files)).id);
    });

  return (
    <>
      <FailureBanner failure={failure} onDismiss={dismissFailure} style={styles.banner} />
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
              disabled={isBusy}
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
