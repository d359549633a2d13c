import { useStore } from 'zustand';

import { Sheet } from '@/components/sheet';
import { FileHistorySheet } from '@/features/projects/file-history-sheet';
import { NewFileSheet } from '@/features/projects/new-file-sheet';

import type { EditorController } from './editor-controller';
import { EditorMenu } from './editor-menu';
import { FilesSheet } from './navigation/file-browser';
import { GoToLineSheet } from './navigation/go-to-line-sheet';
import { LocationList } from './navigation/location-list';
import { RenameSheet } from './navigation/rename-sheet';
import { SearchSheet } from './navigation/search-sheet';
import { ProblemsSheet } from './problems/problems-sheet';
import { ValuesSheet } from './values-sheet';

/** The page clamps a line number to the file's length. */
const LAST_LINE = Number.MAX_SAFE_INTEGER;

export function EditorSheets({ editor }: { editor: EditorController }) {
  const sheet = useStore(editor.store, (state) => state.sheet);
  switch (sheet?.type) {
    case undefined:
      return null;
    case 'menu':
      return <EditorMenu editor={editor} />;
    case 'files':
      return <FilesSheet editor={editor} />;
    case 'newFile':
      return (
        <NewFileSheet
          onAdd={(path) => editor.revealRange({ path, line: LAST_LINE, column: 1 })}
          onClose={editor.closeSheet}
        />
      );
    case 'history':
      return <FileHistorySheet fileId={sheet.fileId} onClose={editor.closeSheet} />;
    case 'values':
      return <ValuesSheet path={sheet.path} onClose={editor.closeSheet} />;
    case 'problems':
      return <ProblemsSheet editor={editor} />;
    case 'goToLine':
      return <GoToLineSheet editor={editor} />;
    case 'search':
      return <SearchSheet editor={editor} initialQuery={sheet.initialQuery} />;
    case 'rename':
      return <RenameSheet editor={editor} name={sheet.name} position={sheet.position} />;
    case 'references':
      return (
        <Sheet
          title={`References to ${sheet.name}`}
          testID="references-sheet"
          isScrollable={false}
          onClose={editor.closeSheet}
        >
          <LocationList ranges={sheet.references} onSelect={editor.revealRange} />
        </Sheet>
      );
  }
}
