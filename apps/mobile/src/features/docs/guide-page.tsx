import type { Language } from '@twosharp/protocol';
import { router } from 'expo-router';
import { useState } from 'react';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { PanelScrollView } from '@/components/panel-scroll-view';
import { Text } from '@/components/text';
import { useProjectsStore } from '@/features/projects/projects-store';

import { DocsMarkdown } from './docs-markdown';
import { useDocsStore } from './docs-store';
import guides from './generated/guides.json';

const SCRIPT_PATHS: Record<Language, string> = { csharp: 'Main.csx', fsharp: 'Main.fsx' };

export function GuidePage({ language, chapterIndex }: { language: Language; chapterIndex: number }) {
  const createProjectFromFiles = useProjectsStore((state) => state.createProjectFromFiles);
  const pushPage = useDocsStore((state) => state.pushPage);
  const close = useDocsStore((state) => state.close);
  const [failure, setFailure] = useState<{ code: string; message: string }>();
  const chapter = guides[language][chapterIndex];
  const nextChapter = guides[language][chapterIndex + 1];
  if (!chapter) return null;

  const openAsScript = (code: string) =>
    createProjectFromFiles(chapter.title, [{ path: SCRIPT_PATHS[language], content: code }]).then(
      ({ id }) => {
        close();
        router.replace(`/editor/${id}`);
      },
      ({ message }: Error) => setFailure({ code, message }),
    );

  return (
    <>
      {failure && (
        <Banner
          tone="error"
          title="The script couldn’t be saved"
          message={failure.message}
          action={{ label: 'Try again', onPress: () => void openAsScript(failure.code) }}
        />
      )}
      <PanelScrollView>
        <Text role="heading" variant="cardTitle">
          {chapter.title}
        </Text>
        <DocsMarkdown
          markdown={chapter.markdown}
          renderSampleAction={(code) => (
            <Button size="small" icon="play" label="Open as script" onPress={() => void openAsScript(code)} />
          )}
        />
        {nextChapter && (
          <Button
            size="medium"
            label={`Next: ${nextChapter.title}`}
            onPress={() => pushPage({ kind: 'guide', chapterIndex: chapterIndex + 1 })}
          />
        )}
      </PanelScrollView>
    </>
  );
}
