import type { Position } from '@twosharp/protocol';
import { useState } from 'react';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';

import type { EditorController } from '../editor-controller';
import { renameSymbol } from './symbol-commands';

interface RenameSheetProps {
  editor: EditorController;
  name: string;
  position: Position;
}

export function RenameSheet({ editor, name, position }: RenameSheetProps) {
  const [newName, setNewName] = useState(name);
  const [error, setError] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const canRename = !isBusy && newName.trim() !== '' && newName.trim() !== name;

  async function rename() {
    if (!canRename) return;
    setIsBusy(true);
    setError(await renameSymbol(editor, position, newName.trim()));
    setIsBusy(false);
  }

  return (
    <Sheet
      title={`Rename ${name}`}
      testID="rename-sheet"
      onClose={editor.closeSheet}
      footer={
        <Button
          label="Rename"
          variant="primary"
          isBusy={isBusy}
          disabled={!canRename}
          onPress={() => void rename()}
        />
      }
    >
      <TextField
        label="New name"
        isCode
        autoFocus
        selectTextOnFocus
        defaultValue={name}
        error={error}
        onChangeText={(value) => {
          setNewName(value);
          setError(null);
        }}
        onSubmitEditing={() => void rename()}
      />
    </Sheet>
  );
}
