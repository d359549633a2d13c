import { ActionSheet, type SheetAction } from '@/components/action-sheet';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { Sheet } from '@/components/sheet';
import { shareSourceFile } from '@/features/import-export/share';
import { useServices } from '@/services/services';

import { FileHistorySheet } from '../file-history-sheet';
import { FilePreview } from '../file-preview';
import { formatCount } from '../format';
import { deleteFiles, moveFiles, setCompilePaths } from '../model/edit-contents';
import { getBaseName, getDirectory, isInDirectory, isCompilableIn, joinPath } from '../model/paths';
import type { SourceFile } from '../model/project';
import { NameSheet } from '../name-sheet';
import { NewFileSheet } from '../new-file-sheet';
import { useWorkspaceStore } from '../workspace-store';
import type { OpenProject } from '../workspace-view';
import { getMovedPaths, getMoveError } from './file-moves';
import { MoveSheet } from './move-sheet';

export interface FileDialog {
  type: 'menu' | 'new' | 'rename' | 'move' | 'delete' | 'history' | 'image';
  /** A file or a directory. */
  path: string;
}

interface FileDialogsProps {
  project: OpenProject;
  dialog: FileDialog;
  onShowDialog: (dialog: FileDialog | null) => void;
  runAction: (failureTitle: string, action: () => Promise<unknown>) => void;
}

export function FileDialogs({ project, dialog: { type, path }, onShowDialog, runAction }: FileDialogsProps) {
  const services = useServices();
  const { files, compilePaths, applyEdit } = useWorkspaceStore((state) => state);
  const paths = files.map((other) => other.path);
  const file = files.find((other) => other.path === path);
  const name = getBaseName(path);
  const close = () => onShowDialog(null);
  const show = (nextType: FileDialog['type']) => () => onShowDialog({ type: nextType, path });
  const getError = (newPath: string) => getMoveError(project, paths, path, newPath);
  const move = (newPath: string) =>
    applyEdit((contents) => moveFiles(project, contents, getMovedPaths(paths, path, newPath)));

  function getBuildActions({ id }: SourceFile): SheetAction[] {
    if (id === project.entryFileId || !isCompilableIn(path, project)) return [];
    if (!compilePaths.includes(path)) {
      const newPaths = [...compilePaths.slice(0, -1), path, ...compilePaths.slice(-1)];
      const onPress = () => applyEdit((contents) => setCompilePaths(project, contents, newPaths));
      return [{ label: 'Include in build', icon: 'add-circle-outline', onPress }];
    }
    // An F# program starts in its last file.
    const newPaths = [...compilePaths.filter((other) => other !== path), path];
    const onPress = () =>
      applyEdit((contents) => setCompilePaths(project, { ...contents, entryFileId: id }, newPaths));
    return [{ label: 'Set as entry file', icon: 'flag-outline', onPress }];
  }

  function getFileActions(sourceFile: SourceFile): SheetAction[] {
    const exportFile = () => runAction('The export failed', () => shareSourceFile(services, sourceFile));
    return [
      ...getBuildActions(sourceFile),
      { label: 'History', icon: 'time-outline', onPress: show('history') },
      { label: 'Export file', icon: 'share-outline', onPress: exportFile },
    ];
  }

  switch (type) {
    case 'menu':
      return (
        <ActionSheet
          title={name}
          onClose={close}
          actions={[
            { label: 'Rename', icon: 'pencil-outline', onPress: show('rename') },
            { label: 'Move', icon: 'folder-outline', onPress: show('move') },
            ...(file
              ? getFileActions(file)
              : [{ label: 'Add file here', icon: 'add', onPress: show('new') } as const]),
            { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: show('delete') },
          ]}
        />
      );
    case 'new':
      return <NewFileSheet directory={path} onClose={close} />;
    case 'rename':
      return (
        <NameSheet
          title={file ? 'Rename file' : 'Rename folder'}
          testID="rename-file-sheet"
          submitLabel="Rename"
          isPath
          initialName={name}
          getError={(newName) => getError(newName && joinPath(getDirectory(path), newName))}
          onSubmit={(newName) => move(joinPath(getDirectory(path), newName))}
          onClose={close}
        />
      );
    case 'move':
      return <MoveSheet path={path} paths={paths} getError={getError} onMove={move} onClose={close} />;
    case 'delete': {
      const fileIds = (file ? [file] : files.filter((other) => isInDirectory(other.path, path))).map(
        ({ id }) => id,
      );
      const subject = file
        ? 'The file and its history'
        : `The folder and ${formatCount(fileIds.length, 'file')} in it`;
      return (
        <ConfirmDialog
          title={`Delete “${name}”?`}
          message={`${subject} will be removed. This can’t be undone.`}
          confirmLabel="Delete"
          isDestructive
          onCancel={close}
          onConfirm={() => {
            close();
            applyEdit((contents) => deleteFiles(project, contents, fileIds));
          }}
        />
      );
    }
    case 'history':
      return file && <FileHistorySheet fileId={file.id} onClose={close} />;
    case 'image':
      return (
        <Sheet title={name} testID="image-sheet" onClose={close}>
          {file && <FilePreview file={file} />}
        </Sheet>
      );
  }
}
