import type { WatchNode } from '@twosharp/protocol';

/** Lists `node` and its visible descendants in display order, each with its depth. */
export function flattenTree(node: WatchNode, depth = 0): { node: WatchNode; depth: number }[] {
  return [{ node, depth }, ...(node.children ?? []).flatMap((child) => flattenTree(child, depth + 1))];
}

/** Returns the paths of the values that both trees show with different text. */
export function findChangedPaths(previous: WatchNode | null, next: WatchNode | null): Set<string> {
  if (!previous || !next) return new Set();
  const previousNodes = new Map(flattenTree(previous).map(({ node }) => [node.path, node]));
  const isChanged = (node: WatchNode) => {
    const previousNode = previousNodes.get(node.path);
    return node.kind === 'value' && previousNode?.kind === 'value' && previousNode.text !== node.text;
  };
  return new Set(flattenTree(next).flatMap(({ node }) => (isChanged(node) ? [node.path] : [])));
}
