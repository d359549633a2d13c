import {
  type DocumentationEntry,
  getOverloadKey,
  isTypeId,
} from '../../packages/engine-host/src/documentation/documentation-files';

type ExportedSymbol = Omit<DocumentationEntry, 'summary' | 'markdown'>;

/** By documentation id. */
export type ExportedSymbols = Record<string, ExportedSymbol>;

/** Captures the id of the containing namespace or type, and the name without its generic arity. */
const FSHARP_TYPE_ID_PATTERN =
  /^(T:Microsoft\.FSharp\.(?:Core|Collections|Control)(?:\.[\w`]+)?)\.(\w+)(?:`\d+)?$/;

/** Union cases and type abbreviations are in FSharp.Core's documentation, and are no types in its metadata. */
function createFSharpTypeSymbol(
  documentationId: string,
  symbols: ExportedSymbols,
): ExportedSymbol | undefined {
  const [, containerId = '', name] = FSHARP_TYPE_ID_PATTERN.exec(documentationId) ?? [];
  if (!name) return undefined;
  const container = symbols[containerId];
  return container
    ? { name: `${container.name}.${name}`, namespace: container.namespace, signature: name }
    : { name, namespace: containerId.replace('T:Microsoft.', ''), signature: `type ${name}` };
}

/**
 * F# writes other parameter lists than Roslyn for an inline function with member constraints, such as `sqrt`, and for
 * a multidimensional array. Such a member is the only symbol of its name whose id the documentation lacks.
 */
function findFSharpMemberSymbol(
  documentationId: string,
  unmatchedSymbols: [overloadKey: string, symbol: ExportedSymbol][],
): ExportedSymbol | undefined {
  const overloadKey = getOverloadKey(documentationId);
  const candidates = unmatchedSymbols.filter(([key]) => key === overloadKey);
  return candidates.length === 1 ? candidates[0]?.[1] : undefined;
}

/** Returns `symbols` and those that the F# compiler documents under an id of its own. */
export function addFSharpSymbols(symbols: ExportedSymbols, documentationIds: string[]): ExportedSymbols {
  const documentedIds = new Set(documentationIds);
  const unmatchedSymbols = Object.entries(symbols)
    .filter(([id]) => !documentedIds.has(id))
    .map(([id, symbol]): [string, ExportedSymbol] => [getOverloadKey(id), symbol]);
  const allSymbols = { ...symbols };
  for (const id of documentationIds.filter((documentationId) => !symbols[documentationId])) {
    const symbol = isTypeId(id)
      ? createFSharpTypeSymbol(id, symbols)
      : findFSharpMemberSymbol(id, unmatchedSymbols);
    if (symbol) allSymbols[id] = symbol;
  }
  return allSymbols;
}
