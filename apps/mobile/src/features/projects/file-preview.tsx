import { getPathLanguage } from '@twosharp/protocol';
import { Image, ScrollView, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { HighlightedCode } from '@/components/highlighted-code';
import { Text } from '@/components/text';
import { createStyles, radius } from '@/theme';

import { getChangedRange } from './model/changed-range';
import { getMimeType, isUnusedFile } from './model/paths';
import type { FileDraft } from './model/project';

const MAX_LINE_COUNT = 400;
const MAX_LINE_LENGTH = 300;

interface FilePreviewProps {
  file: FileDraft;
  /** Lines that this text lacks are marked. */
  currentText?: string;
}

export function FilePreview({ file, currentText }: FilePreviewProps) {
  const styles = useStyles();
  if (file.encoding === 'base64' && isUnusedFile(file.path)) {
    return (
      <EmptyState
        icon="document-outline"
        title="No preview"
        message="Twosharp doesn’t use this file. It stays in the project, and is part of an export."
      />
    );
  }
  if (file.encoding === 'base64') {
    const uri = `data:${getMimeType(file.path)};base64,${file.content}`;
    return (
      <Image
        aria-label={file.path}
        source={{ uri }}
        resizeMode="contain"
        style={[styles.box, styles.image]}
      />
    );
  }

  const lines = file.content.split('\n');
  const currentLines = (currentText ?? file.content).split('\n');
  const [changeStart, changeEnd] = getChangedRange(lines, currentLines);
  const currentLineSet = new Set(currentLines);
  const start = changeEnd <= MAX_LINE_COUNT ? 0 : Math.max(0, changeStart - 10);
  const shownLines = lines.slice(start, start + MAX_LINE_COUNT).map((line) => line.slice(0, MAX_LINE_LENGTH));
  const isSource = !!getPathLanguage(file.path);
  return (
    <View testID="file-preview" style={styles.box}>
      <ScrollView horizontal contentContainerStyle={styles.lines}>
        {shownLines.map((line, index) => (
          <View key={index} style={[styles.line, !currentLineSet.has(line) && styles.changedLine]}>
            <Text variant="codeSmall" color="tertiaryForeground" style={styles.lineNumber}>
              {start + index + 1}
            </Text>
            {isSource ? (
              <HighlightedCode code={line} variant="codeSmall" selectable />
            ) : (
              <Text variant="codeSmall" selectable>
                {line}
              </Text>
            )}
          </View>
        ))}
      </ScrollView>
      {shownLines.length < lines.length && (
        <Text variant="caption" color="tertiaryForeground" style={styles.note}>
          {`Showing ${shownLines.length} of ${lines.length} lines.`}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: { borderRadius: radius.code, backgroundColor: colors.editorBackground, overflow: 'hidden' },
  image: { width: '100%', height: 320 },
  lines: { flexGrow: 1, flexDirection: 'column', paddingVertical: 10 },
  line: {
    flexDirection: 'row',
    gap: 10,
    paddingRight: 12,
    borderLeftWidth: 3,
    borderLeftColor: 'transparent',
  },
  changedLine: { backgroundColor: colors.warningBackground, borderLeftColor: colors.warningForeground },
  lineNumber: { minWidth: 29, textAlign: 'right' },
  note: { padding: 12, paddingTop: 0 },
}));
