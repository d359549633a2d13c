import { getPathLanguage } from '@twosharp/protocol';

import { addFiles, openTab } from './model/edit-contents';
import { createTextContent } from './model/file-content';
import { MAX_PROJECT_FILE_COUNT } from './model/limits';
import { getFilePathError } from './model/names';
import { getBaseName, getExtension, getSourceExtension, removeExtension } from './model/paths';
import { NameSheet } from './name-sheet';
import { useWorkspaceStore } from './workspace-store';

/** In a project of several files, F# requires each to declare a module or a namespace. */
function getInitialText(path: string): string {
  if (getPathLanguage(path) !== 'fsharp' || /x$/i.test(path)) return '';
  const name = removeExtension(getBaseName(path));
  return `module ${/^[A-Z]\w*$/.test(name) ? name : `\`\`${name.replace(/[.`+$&[\]]/g, '_')}\`\``}\n\n`;
}

interface NewFileSheetProps {
  directory?: string;
  onAdd?: (path: string) => void;
  onClose: () => void;
}

/** Adds a file to the open project, and makes it the active tab. */
export function NewFileSheet({ directory, onAdd, onClose }: NewFileSheetProps) {
  const { project, files, applyEdit } = useWorkspaceStore((state) => state);
  if (!project) return null;
  const extension = getSourceExtension(project);
  const paths = files.map(({ path }) => path);
  const toPath = (name: string) => (getExtension(name) || /(^|\/)$/.test(name) ? name : name + extension);

  function addFile(path: string): void {
    applyEdit((contents, openProject) => {
      const added = addFiles(openProject, contents, [{ path, ...createTextContent(getInitialText(path)) }]);
      return openTab(added, added.files.at(-1)?.id ?? '');
    });
    onAdd?.(path);
  }

  return (
    <NameSheet
      title="New file"
      testID="new-file-sheet"
      submitLabel="Add"
      isPath
      initialName={directory ? `${directory}/` : ''}
      hint={`A name without an extension gets ${extension}. Use / for a folder, as in Models/Player.`}
      getError={(name) =>
        paths.length >= MAX_PROJECT_FILE_COUNT
          ? `A project can hold ${MAX_PROJECT_FILE_COUNT} files.`
          : getFilePathError(toPath(name), project, paths)
      }
      onSubmit={(name) => addFile(toPath(name))}
      onClose={onClose}
    />
  );
}
