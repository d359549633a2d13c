import type { Language } from '@twosharp/protocol';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { PanelScrollView } from '@/components/panel-scroll-view';
import { Header, navigateBack, Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { LANGUAGE_NAMES, LANGUAGE_OPTIONS } from '@/components/tile';
import { showEditor } from '@/features/projects/navigation';
import { metrics, useIsWideWindow } from '@/theme';

import { ChapterList, getChapters } from './guide-chapters';
import { GuidePage } from './guide-page';

interface GuideScreenProps {
  language: Language;
  /** Without it, a narrow window shows the contents, and a wide one the first chapter beside them. */
  chapterIndex?: number;
}

/** The language guide on its own, for a reader who has no project open. */
export function GuideScreen({ language, chapterIndex }: GuideScreenProps) {
  const isWide = useIsWideWindow();
  const chapters = getChapters(language);
  const chapter = chapters[chapterIndex ?? -1] ?? (isWide ? chapters[0] : undefined);

  function showChapter(index: number): void {
    if (chapter) router.setParams({ chapter: index });
    else router.push({ pathname: '/guide', params: { language, chapter: index } });
  }

  return (
    <Screen testID="guide-screen" edges={['top', 'bottom', 'left', 'right']}>
      <Header
        title={`${LANGUAGE_NAMES[language]} guide`}
        subtitle={chapter && `Chapter ${chapter.chapterIndex + 1} of ${chapters.length}`}
        onBack={navigateBack}
      />
      <View style={styles.row}>
        {(isWide || !chapter) && (
          <View style={isWide ? styles.sidebar : styles.column}>
            <PanelScrollView>
              <SegmentedControl
                label="Language"
                options={LANGUAGE_OPTIONS}
                value={language}
                onChange={(value) => router.setParams({ language: value })}
              />
              <ChapterList chapters={chapters} selectedIndex={chapter?.chapterIndex} onSelect={showChapter} />
            </PanelScrollView>
          </View>
        )}
        {chapter && (
          <View style={styles.column}>
            <GuidePage
              key={`${language} ${chapter.chapterIndex}`}
              language={language}
              chapterIndex={chapter.chapterIndex}
              onChapterSelect={showChapter}
              onScriptCreate={showEditor}
            />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  sidebar: { width: metrics.sidebarWidth },
  column: { flex: 1, minWidth: 0, maxWidth: metrics.contentMaxWidth },
});
