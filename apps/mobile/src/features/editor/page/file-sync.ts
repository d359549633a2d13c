import { getPathLanguage, type Language, type TextEdit } from '@twosharp/protocol';
import type { EditorCommand, EditorEventOf } from '@twosharp/protocol/editor-page';
import type { StoreApi } from 'zustand';

import { getFileType } from '@/features/projects/model/paths';
import type { SourceFile } from '@/features/projects/model/project';
import type { WorkspaceState } from '@/features/projects/workspace-store';

import { LoadedFile } from './loaded-file';

/** Keeps the page's files equal to the workspace's. Typing flows from the page, and any other change to it. */
export class FileSync {
  /** A file stays loaded when its tab closes, and so keeps its undo history. */
  private readonly entries = new Map<string, { copy: LoadedFile; language: Language | null }>();
  private shownFileId: string | null = null;
  private lastLoadId = 0;

  constructor(
    private readonly workspace: StoreApi<WorkspaceState>,
    private readonly send: (command: EditorCommand) => void,
  ) {}

  /** Forgets what an earlier page had loaded. */
  reset(): void {
    this.entries.clear();
    this.shownFileId = null;
  }

  getLoadedFile(fileId: string): LoadedFile | undefined {
    return this.entries.get(fileId)?.copy;
  }

  /** Sends the page whatever has changed in the workspace. */
  synchronize(): void {
    const { files, activeFileId } = this.workspace.getState();
    for (const [fileId, { copy, language }] of this.entries) {
      const file = files.find(({ id }) => id === fileId);
      if (!file || getPathLanguage(file.path) !== language) this.unload(fileId);
      else if (file.content !== copy.text) this.load(file);
    }

    const activeFile = files.find(({ id, encoding }) => id === activeFileId && encoding !== 'base64');
    if (!activeFile || activeFile.id === this.shownFileId) return;
    if (!this.entries.has(activeFile.id)) this.load(activeFile);
    this.shownFileId = activeFile.id;
    this.send({ type: 'showFile', fileId: activeFile.id });
  }

  receiveChanges({ fileId, loadId, changes }: EditorEventOf<'changed'>): void {
    const copy = this.getLoadedFile(fileId);
    if (copy?.loadId !== loadId) return;
    copy.applyChanges(changes);
    this.workspace.getState().setFileContent(fileId, copy.text);
  }

  /** Applies `edits` to the current texts, as one undo step in each file. Returns the ids of those files. */
  applyEdits(edits: readonly TextEdit[]): string[] {
    const paths = new Set(edits.map(({ path }) => path));
    const files = this.workspace.getState().files.filter(({ path }) => paths.has(path));
    for (const file of files) {
      const { revision } = this.getLoadedFile(file.id) ?? this.load(file);
      const fileEdits = edits.filter(({ path }) => path === file.path);
      this.send({ type: 'applyEdits', fileId: file.id, revision, edits: fileEdits });
    }
    return files.map(({ id }) => id);
  }

  private load({ id: fileId, path, content }: SourceFile): LoadedFile {
    const copy = new LoadedFile(++this.lastLoadId, content);
    const language = getPathLanguage(path);
    const tab = this.workspace.getState().tabs.find((candidate) => candidate.fileId === fileId);
    const cursor = { line: tab?.cursorLine ?? 1, column: tab?.cursorColumn ?? 1 };
    this.entries.set(fileId, { copy, language });
    this.send({
      type: 'loadFile',
      fileId,
      loadId: copy.loadId,
      language,
      isScript: getFileType(path) === 'script',
      text: content,
      cursor,
    });
    return copy;
  }

  private unload(fileId: string): void {
    this.entries.delete(fileId);
    if (this.shownFileId === fileId) this.shownFileId = null;
    this.send({ type: 'unloadFile', fileId });
  }
}
