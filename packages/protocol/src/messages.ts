import { z } from 'zod';

import { buildMessageSchemas, buildRequestSchemas } from './build';
import { documentationMessageSchemas, documentationRequestSchemas } from './documentation';
import { languageMessageSchemas, languageRequestSchemas } from './language';
import { runMessageSchemas, runRequestSchemas } from './run';
import { watchMessageSchemas, watchRequestSchemas } from './watch';

export const engineRequestSchema = z.discriminatedUnion('type', [
  ...buildRequestSchemas,
  ...runRequestSchemas,
  ...languageRequestSchemas,
  ...documentationRequestSchemas,
  ...watchRequestSchemas,
]);
export type EngineRequest = z.infer<typeof engineRequestSchema>;
export type RequestOf<Type extends EngineRequest['type']> = Extract<EngineRequest, { type: Type }>;

export const engineMessageSchema = z.discriminatedUnion('type', [
  ...buildMessageSchemas,
  ...runMessageSchemas,
  ...languageMessageSchemas,
  ...documentationMessageSchemas,
  ...watchMessageSchemas,
]);
export type EngineMessage = z.infer<typeof engineMessageSchema>;
export type MessageOf<Type extends EngineMessage['type']> = Extract<EngineMessage, { type: Type }>;

/** The type of the reply to each language request. */
export interface LanguageReplyTypes {
  getCompletions: 'completions';
  getSignatureHelp: 'signatureHelp';
  getSymbol: 'symbol';
  getReferences: 'references';
  getRenameEdits: 'renameEdits';
  getQuickFixes: 'quickFixes';
  getSemanticTokens: 'semanticTokens';
}

/** The type of the reply to each request that has a `requestId`. */
export interface ReplyTypes extends LanguageReplyTypes {
  getDocumentation: 'documentation';
  searchDocumentation: 'documentationResults';
  refreshWatch: 'watchRefreshed';
  getCallTargets: 'callTargets';
  getWatchCompletions: 'completions';
}
