import { useState } from 'react';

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
  const name = getBaseName(path);
  const destinations = ['', ...getDirectories(paths)].filter(
    (directory) => directory !== getDirectory(path) && !isInDirectory(`${directory}/`, path),
  );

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
    <Sheet title={`Move ${name}`} testID="move-sheet" onClose={onClose}>
      <Group>
        <Row title="New folder" icon="add" onPress={() => setIsNamingDirectory(true)} />
        {destinations.map((directory) => {
          const error = getError(joinPath(directory, name));
          return (
            <Row
              key={directory}
              title={directory || 'Top level'}
              subtitle={error ?? undefined}
              icon={directory ? 'folder-outline' : 'home-outline'}
              disabled={error !== null}
              onPress={() => {
                onClose();
                onMove(joinPath(directory, name));
              }}
            />
          );
        })}
      </Group>
    </Sheet>
  );
}
