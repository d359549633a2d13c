import { FIELD_SEPARATOR } from './runner-events';

const createSeed = () => Math.floor(Math.random() * 2 ** 31);

/** The console lines entered in one project, which each later run reads again. */
export class RecordedInput {
  lines: string[] = [];

  private projectId: string | undefined;
  private seed = 0;

  /** Returns the seed of a new run. It stays the same while lines are recorded, since they answered its numbers. */
  beginRun(projectId: string): number {
    if (projectId !== this.projectId) this.clear();
    this.projectId = projectId;
    if (this.lines.length === 0) this.seed = createSeed();
    return this.seed;
  }

  /** Returns the lines in `text`, which has several when it was pasted. */
  add(text: string): string[] {
    const added = text
      .replaceAll(FIELD_SEPARATOR, '')
      .replace(/\r?\n$/, '')
      .split(/\r?\n/);
    this.lines = [...this.lines, ...added];
    return added;
  }

  clear(): void {
    this.lines = [];
  }
}
