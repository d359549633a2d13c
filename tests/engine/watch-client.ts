import type { WatchNode } from '@twosharp/protocol';

import type { TestEngine } from './support/test-engine';

/** Drives Watch as the app does. An entry's id is its expression. */
export class WatchClient {
  private readonly results = new Map<string, { node: WatchNode | null; error: string | null }>();

  constructor(private readonly engine: TestEngine) {
    engine.subscribe((message) => {
      if (message.type !== 'watch') return;
      this.results.set(message.entryId, {
        node: JSON.parse(message.resultJson ?? 'null'),
        error: message.error,
      });
    });
  }

  getResult(expression: string) {
    const { node, error } = this.results.get(expression) ?? {};
    const rows = Object.fromEntries(node?.children?.map(({ name, text }) => [name, text]) ?? []);
    return { node, error, text: node?.text, rows };
  }

  async add(expression: string, name?: string) {
    await this.engine.send({
      type: 'watch',
      entryId: expression,
      kind: name ? 'instance' : 'expression',
      expression,
      name,
    });
    return this.getResult(expression);
  }

  /** Expands the root and then the rows with `names`, one inside the other. Returns the last. */
  async expand(expression: string, ...names: string[]): Promise<WatchNode> {
    const findNode = (depth: number) =>
      names
        .slice(0, depth)
        .reduce(
          (node, name) => node.children.find((child) => child.name === name),
          this.getResult(expression).node,
        );
    for (let depth = 0; depth <= names.length; depth++) {
      const { path, children } = findNode(depth);
      if (!children)
        await this.engine.send({ type: 'expandWatch', entryId: expression, path, isExpanded: true });
    }
    return findNode(names.length);
  }

  refresh() {
    return this.engine.send({ type: 'refreshWatch', requestId: 'refresh' });
  }

  clear() {
    this.results.clear();
    return this.engine.send({ type: 'removeWatch' });
  }

  async getTargets(kind: 'instance' | 'methodCall') {
    const reply = this.engine.waitForMessage('callTargets');
    await this.engine.send({ type: 'getCallTargets', requestId: 'targets', kind });
    return (await reply).targets;
  }
}
