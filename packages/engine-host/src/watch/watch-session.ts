import type { CallTarget, Diagnostic, RequestOf, WatchNode } from '@twosharp/protocol';

import type { HostContext } from '../host-module';

const PENDING_POLL_MS = 100;

interface Entry extends Pick<RequestOf<'watch'>, 'entryId' | 'expression' | 'name'> {
  /** By path. They outlast a run. */
  expansions: Record<string, boolean>;
  /** The run in which the expression was last tried. It is never tried twice in one run. */
  attemptedRunToken?: number;
  /** Present while the runner holds the entry. */
  evaluation?: { typeName: string; hasValue: boolean; resultJson: string };
}

class RunEndedError extends Error {
  constructor() {
    super('No program is running.');
  }
}

/** Holds the Watch entries, and evaluates each once in every run, in order. */
export class WatchSession {
  private readonly entries = new Map<string, Entry>();
  private queue: Promise<unknown> = Promise.resolve();
  private runCount = 0;
  /** Identifies the run to inspect. Undefined while there is none. */
  private runToken: number | undefined;
  /** The run that the runner has been told the token of. Watch costs a run nothing until it is used. */
  private announcedRunToken: number | undefined;

  private isStopped = false;

  constructor(private readonly context: HostContext) {}

  beginRun(): void {
    this.runToken = ++this.runCount;
    this.isStopped = false;
    this.startEvaluation();
  }

  /**
   * The runner keeps the objects of a program that called `Environment.Exit`, and not those of one that the user
   * stopped. Both report `stopped`, so the run is announced again, and a refusal means that it has ended.
   */
  markRunStopped(): void {
    this.isStopped = true;
    this.announcedRunToken = undefined;
    this.startEvaluation();
  }

  endRun(): void {
    this.runToken = undefined;
    for (const entry of this.entries.values()) entry.evaluation = undefined;
  }

  putEntry({ entryId, expression, name }: RequestOf<'watch'>): Promise<void> {
    const previous = this.entries.get(entryId);
    const expansions = previous?.expression === expression ? previous.expansions : {};
    this.entries.set(entryId, { entryId, expression, name, expansions });
    return this.evaluateNewEntries();
  }

  async removeEntries(entryId?: string): Promise<void> {
    if (entryId === undefined) return this.entries.clear();
    const wasEvaluated = this.entries.get(entryId)?.evaluation !== undefined;
    this.entries.delete(entryId);
    if (wasEvaluated)
      await this.enqueueInRun((runToken) => this.callRunner('watchRemove', runToken, { entryId }));
  }

  async setExpanded({ entryId, path, isExpanded }: RequestOf<'expandWatch'>): Promise<void> {
    const entry = this.entries.get(entryId);
    if (!entry) return;
    const isOutsideNode = ([otherPath]: [string, boolean]) => !otherPath.startsWith(`${path}/`);
    // Collapsing forgets the rows below, so that expanding again runs no property that the user did not tap.
    entry.expansions = {
      ...Object.fromEntries(Object.entries(entry.expansions).filter(isOutsideNode)),
      [path]: isExpanded,
    };
    await this.enqueueInRun((runToken) => this.readEntry(entry, runToken));
  }

  refresh(): Promise<void> {
    return this.enqueueInRun(async (runToken) => {
      for (const entry of this.entries.values()) await this.readEntry(entry, runToken);
    });
  }

  getCallTargets(kind: RequestOf<'getCallTargets'>['kind']): Promise<CallTarget[]> {
    const method = kind === 'instance' ? 'watchGetConstructors' : 'watchGetMethods';
    return this.enqueue(
      async (runToken) =>
        JSON.parse(
          await this.callRunner(method, runToken, { instances: this.listInstances() }),
        ) as CallTarget[],
    );
  }

  /** Lists the named values that an entry can use: those before `beforeEntry`, or all. */
  listInstances(beforeEntry?: Entry): { entryId: string; name: string; typeName: string }[] {
    const entries = [...this.entries.values()];
    return entries
      .slice(0, beforeEntry && entries.indexOf(beforeEntry))
      .flatMap(({ entryId, name, evaluation }) =>
        name && evaluation?.hasValue ? [{ entryId, name, typeName: evaluation.typeName }] : [],
      );
  }

  private startEvaluation(): void {
    // The call fails only when the runner has died, which the run's state reports.
    if (this.entries.size > 0) this.evaluateNewEntries().catch(() => undefined);
  }

  private async announceRun(runToken: number): Promise<void> {
    try {
      await this.callRunner('watchBegin', runToken, {});
    } catch (error) {
      throw this.isStopped ? new RunEndedError() : error;
    }
    this.announcedRunToken = runToken;
  }

  private evaluateNewEntries(): Promise<void> {
    return this.enqueueInRun(async (runToken) => {
      for (const entry of this.entries.values()) {
        if (entry.attemptedRunToken === runToken) continue;
        entry.attemptedRunToken = runToken;
        try {
          await this.evaluateEntry(entry, runToken);
        } catch (error) {
          if (error instanceof RunEndedError || runToken !== this.runToken) return;
          this.sendResult(entry, null, error instanceof Error ? error.message : String(error));
        }
      }
    });
  }

  private async evaluateEntry(entry: Entry, runToken: number): Promise<void> {
    const { entryId, expression, expansions } = entry;
    const instances = this.listInstances(entry);
    const { json, payload } = await this.context.callCompiler(
      'compileWatch',
      JSON.stringify({ expression, instances }),
    );
    const { diagnostics, typeName } = JSON.parse(json) as { diagnostics: Diagnostic[]; typeName: string };
    if (this.entries.get(entryId) !== entry) return;
    if (!payload)
      throw new Error(
        diagnostics.find(({ severity }) => severity === 'error')?.message ??
          'The expression does not compile.',
      );
    const resultJson = await this.callRunner(
      'watchEvaluate',
      runToken,
      { entryId, typeName, instances, expansions },
      payload,
    );
    const { kind } = JSON.parse(resultJson) as WatchNode;
    entry.evaluation = { typeName, hasValue: typeName !== 'void' && kind !== 'error', resultJson };
    this.reportTree(entry, resultJson);
    if (kind === 'pending') void this.pollTask(entry);
  }

  private async readEntry(entry: Entry, runToken: number): Promise<void> {
    const { entryId, expansions, evaluation } = entry;
    if (!evaluation) return;
    const resultJson = await this.callRunner('watchRead', runToken, { entryId, expansions });
    if (resultJson === evaluation.resultJson) return;
    evaluation.resultJson = resultJson;
    this.reportTree(entry, resultJson);
  }

  private async pollTask(entry: Entry): Promise<void> {
    const { evaluation } = entry;
    const pendingJson = evaluation?.resultJson;
    const isPending = () =>
      this.entries.get(entry.entryId)?.evaluation === evaluation && evaluation?.resultJson === pendingJson;
    while (isPending()) {
      await new Promise((resolve) => setTimeout(resolve, PENDING_POLL_MS));
      const hasFailed = await this.enqueue((runToken) => this.readEntry(entry, runToken)).then(
        () => false,
        () => true,
      );
      if (hasFailed) return;
    }
  }

  private reportTree(entry: Entry, resultJson: string): void {
    const root = JSON.parse(resultJson) as WatchNode;
    if (root.kind === 'error') this.sendResult(entry, null, root.text);
    else this.sendResult(entry, resultJson, null);
  }

  private sendResult(entry: Entry, resultJson: string | null, error: string | null): void {
    if (this.entries.get(entry.entryId) === entry)
      this.context.emit({ type: 'watch', entryId: entry.entryId, resultJson, previewUri: null, error });
  }

  private async callRunner(
    method: string,
    runToken: number,
    fields: object,
    payload?: Uint8Array,
  ): Promise<string> {
    if (runToken !== this.runToken) throw new RunEndedError();
    const { json } = await this.context.callRunner(method, JSON.stringify({ runToken, ...fields }), payload);
    if (json === 'null' || runToken !== this.runToken) throw new RunEndedError();
    return json;
  }

  /** Runs `task` after the earlier ones, for the run that is current then. Rejects when there is none. */
  private enqueue<Result>(task: (runToken: number) => Promise<Result>): Promise<Result> {
    const result = this.queue.then(async () => {
      const { runToken } = this;
      if (runToken === undefined) throw new RunEndedError();
      if (this.announcedRunToken !== runToken) await this.announceRun(runToken);
      return task(runToken);
    });
    this.queue = result.catch(() => undefined);
    return result;
  }

  /** As `enqueue`, for work that the next run makes up for if this one ends first. */
  private async enqueueInRun(task: (runToken: number) => Promise<unknown>): Promise<void> {
    await this.enqueue(task).catch((error: unknown) => {
      if (!(error instanceof RunEndedError)) throw error;
    });
  }
}
