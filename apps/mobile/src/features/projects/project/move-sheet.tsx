import { useState } from 'react';

import { Banner } from '@/components/banner';
import { Group } from '@/components/group';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';

import { getBaseName, getDirectory, isInDirectory, joinPath } from '../model/paths';
import { NameSheet } from '../name-sheet';
import { getDirectories } from './file-tree';

interface MoveSheetProps {
  path: string;
  paths: string[];
  getError: (newPath: string) => string | null;
  onMove: (newPath: string) => void;
  onClose: () => void;
}

export function MoveSheet({ path, paths, getError, onMove, onClose }: MoveSheetProps) {
  const [isNamingDirectory, setIsNamingDirectory] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const name = getBaseName(path);
  const destinations = ['', ...getDirectories(paths)].filter(
    (directory) => directory !== getDirectory(path) && !isInDirectory(`${directory}/`, path),
  );

  function moveTo(directory: string): void {
    const moveError = getError(joinPath(directory, name));
    if (moveError !== null) return setError(moveError);
    onClose();
    onMove(joinPath(directory, name));
  }

  if (isNamingDirectory) {
    return (
      <NameSheet
        title="New folder"
        testID="new-folder-sheet"
        submitLabel="Move"
        isPath
        getError={(directory) => getError(directory && joinPath(directory, name))}
        onSubmit={(directory) => onMove(joinPath(directory, name))}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={`Move ${name}`}
      testID="move-sheet"
      onClose={onClose}
      footer={error && <Banner tone="error" title="It can’t go there" message={error} />}
    >
      <Group>
        <Row title="New folder" icon="add" onPress={() => setIsNamingDirectory(true)} />
        {destinations.map((directory) => (
          <Row
            key={directory}
            title={directory || 'Top level'}
            icon={directory ? 'folder-outline' : 'home-outline'}
            onPress={() => moveTo(directory)}
          />
        ))}
      </Group>
    </Sheet>
  );
}
