import type { TextChange } from '@twosharp/protocol/editor-page';

/** Bounds the memory of the earlier texts. A build of a text that is no longer kept has been superseded. */
const MAX_HISTORY_CHARACTER_COUNT = 4_000_000;
const MAX_HISTORY_LENGTH = 500;

/** The app's copy of a file that the editor page has loaded. */
export class LoadedFile {
  revision = 0;
  /** The texts of the latest revisions, oldest first. */
  private readonly history: string[];

  constructor(
    readonly loadId: number,
    public text: string,
  ) {
    this.history = [text];
  }

  /** Applies the changes of one `changed` event, which are in document order. */
  applyChanges(changes: readonly TextChange[]): void {
    let text = '';
    let offset = 0;
    for (const change of changes) {
      text += this.text.slice(offset, change.from) + change.text;
      offset = change.to;
    }
    this.text = text + this.text.slice(offset);
    this.revision++;
    this.history.push(this.text);
    const maxLength = Math.min(MAX_HISTORY_LENGTH, Math.ceil(MAX_HISTORY_CHARACTER_COUNT / this.text.length));
    this.history.splice(0, this.history.length - Math.max(2, maxLength));
  }

  /** Returns the latest revision at which the file had `text`, or null. */
  findRevision(text: string | undefined): number | null {
    const index = text === undefined ? -1 : this.history.lastIndexOf(text);
    return index < 0 ? null : this.revision - (this.history.length - 1 - index);
  }
}
