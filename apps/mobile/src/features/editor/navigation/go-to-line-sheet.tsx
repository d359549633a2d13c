import { useState } from 'react';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { useWorkspaceStore } from '@/features/projects/workspace-store';

import { selectActiveFile } from '../active-file';
import type { EditorController } from '../editor-controller';

export function GoToLineSheet({ editor }: { editor: EditorController }) {
  const file = useWorkspaceStore(selectActiveFile);
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const lineCount = file?.content.split('\n').length ?? 1;

  function goToLine() {
    const line = Number(text);
    if (file && Number.isInteger(line) && line >= 1 && line <= lineCount) {
      editor.revealRange({ path: file.path, line, column: 1 });
    } else {
      setError(`Enter a number from 1 to ${lineCount}.`);
    }
  }

  return (
    <Sheet
      title="Go to line"
      testID="go-to-line-sheet"
      onClose={editor.closeSheet}
      footer={<Button label="Go" variant="primary" onPress={goToLine} />}
    >
      <TextField
        label="Line number"
        placeholder={`1 to ${lineCount}`}
        inputMode="numeric"
        autoFocus

        error={error}
        onChangeText={(value) => {
          setText(value);
          setError(null);
        }}
        onSubmitEditing={goToLine}
      />
    </Sheet>
  );
}
