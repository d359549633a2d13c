import type { RequestOf, SymbolDescription } from '@twosharp/protocol';

import type { HostContext, HostModule } from '../host-module';
import { DocumentationLibrary } from './documentation-library';
import { renderUserComment } from './render-documentation';

/** Serves the Docs panel, and adds summaries to the compilers' replies. */
export function createDocumentationModule({ files, emit }: HostContext): HostModule {
  const library = new DocumentationLibrary(files);

  async function addSummary(description: SymbolDescription): Promise<void> {
    const { documentationXml, documentationId } = description;
    if (documentationXml) description.summary = renderUserComment(documentationXml).summary;
    // A completion list without summaries is still useful, so an unreadable file does not fail the reply.
    else if (documentationId) description.summary = await library.getSummary(documentationId).catch(() => '');
  }

  async function sendPage({
    requestId,
    documentationId,
    documentationXml,
  }: RequestOf<'getDocumentation'>): Promise<void> {
    const page = documentationXml
      ? {
          symbol: null,
          markdown: renderUserComment(documentationXml).markdown,
          containingType: null,
          related: [],
        }
      : await library.getPage(documentationId ?? '');
    emit({ type: 'documentation', requestId, page });
  }

  async function sendResults({
    requestId,
    query,
    language,
  }: RequestOf<'searchDocumentation'>): Promise<void> {
    emit({ type: 'documentationResults', requestId, results: await library.search(query, language) });
  }

  return {
    handleRequest(request) {
      if (request.type === 'getDocumentation') return sendPage(request);
      if (request.type === 'searchDocumentation') return sendResults(request);
      return undefined;
    },
    async decorateReply(reply) {
      if (reply.type === 'completions') await Promise.all(reply.items.map(addSummary));
      if (reply.type === 'signatureHelp') await Promise.all(reply.signatures.map(addSummary));
      if (reply.type === 'symbol' && reply.symbol) await addSummary(reply.symbol);
      return reply;
    },
  };
}
