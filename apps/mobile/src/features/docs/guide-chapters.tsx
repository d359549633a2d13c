import type { Language } from '@twosharp/protocol';

import { Group } from '@/components/group';
import { Row } from '@/components/row';
import { createStyles } from '@/theme';

import guides from './generated/guides.json';

export function getChapters(language: Language) {
  return guides[language].map((chapter, chapterIndex) => ({ ...chapter, chapterIndex }));
}

interface ChapterListProps {
  heading?: string;
  chapters: ReturnType<typeof getChapters>;
  /** The chapter that is shown beside the list. */
  selectedIndex?: number;
  onSelect: (chapterIndex: number) => void;
}

export function ChapterList({ heading, chapters, selectedIndex, onSelect }: ChapterListProps) {
  const styles = useStyles();
  return (
    <Group heading={heading} separatorInset={14}>
      {chapters.map(({ title, description, chapterIndex }) => (
        <Row
          key={title}
          title={title}
          subtitle={description}
          hasChevron={selectedIndex === undefined}
          aria-selected={chapterIndex === selectedIndex}
          style={chapterIndex === selectedIndex && styles.selectedRow}
          onPress={() => onSelect(chapterIndex)}
        />
      ))}
    </Group>
  );
}

const useStyles = createStyles(({ colors }) => ({
  selectedRow: { backgroundColor: colors.selectionBackground },
}));
