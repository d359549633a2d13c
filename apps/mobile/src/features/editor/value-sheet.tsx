import type { EditorEventOf } from '@twosharp/protocol/editor-page';

import { CopyButton } from '@/components/copy-button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { createStyles, radius } from '@/theme';

/** Shows the recorded values of a line in full. */
export function ValueSheet({
  value,
  onClose,
}: {
  value: EditorEventOf<'valuePressed'>;
  onClose: () => void;
}) {
  const text = value.detail ?? value.text;
  return (
    <Sheet
      title={`Line ${value.line}`}
      testID="value-sheet"
      onClose={onClose}
      headerAction={<CopyButton label="Copy value" getText={() => text} />}
    >
      <Text variant="code" selectable style={useStyles().value}>
        {text}
      </Text>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  value: { padding: 12, borderRadius: radius.code, backgroundColor: colors.editorBackground },
}));
