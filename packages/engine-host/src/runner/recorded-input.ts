import { FIELD_SEPARATOR } from './runner-events';

const createSeed = () => Math.floor(Math.random() * 2 ** 31);

/** The console lines entered in one project, which each later run reads again. */
export class RecordedInput {
  /** Null is the end of the input. */
  lines: (string | null)[] = [];
  /** True while the program takes keys in real time, which mean nothing to a later run. */
  isPaused = false;

  private projectId: string | undefined;
  private seed = 0;

  /** Returns the seed of a new run. It stays the same while lines are recorded, since they answered its numbers. */
  beginRun(projectId: string): number {
    if (projectId !== this.projectId) this.clear();
    this.projectId = projectId;
    this.isPaused = false;
    if (this.lines.length === 0) this.seed = createSeed();
    return this.seed;
  }

  /** Returns the lines in `text`, which has several when it was pasted. */
  add(text: string | null): (string | null)[] {
    const added = text
      ?.replaceAll(FIELD_SEPARATOR, '')
      .replace(/\r?\n$/, '')
      .split(/\r?\n/) ?? [null];
    if (!this.isPaused) this.lines = [...this.lines, ...added];
    return added;
  }

  clear(): void {
    this.lines = [];
  }
}
