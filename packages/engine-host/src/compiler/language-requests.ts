import {
  getPathLanguage,
  type EngineMessage,
  type EngineRequest,
  type Language,
  type languageRequestSchemas,
} from '@twosharp/protocol';
import type { z } from 'zod';

import type { CompilerClient } from './compiler-client';
import type { CompilerJob } from './job-queue';
import { serializeForCompiler } from './program-files';

type LanguageRequest = z.infer<(typeof languageRequestSchemas)[number]>;

interface RequestKind {
  replyType: EngineMessage['type'];
  priority: CompilerJob['priority'];
  /** True when typing or scrolling repeats the request, so that only the newest is of use. */
  isSupersedable: boolean;
}

const REQUEST_KINDS: Record<LanguageRequest['type'], RequestKind> = {
  getCompletions: { replyType: 'completions', priority: 'interactive', isSupersedable: true },
  getSignatureHelp: { replyType: 'signatureHelp', priority: 'interactive', isSupersedable: true },
  getSymbol: { replyType: 'symbol', priority: 'interactive', isSupersedable: false },
  getReferences: { replyType: 'references', priority: 'interactive', isSupersedable: false },
  getRenameEdits: { replyType: 'renameEdits', priority: 'interactive', isSupersedable: false },
  getQuickFixes: { replyType: 'quickFixes', priority: 'interactive', isSupersedable: false },
  getSemanticTokens: { replyType: 'semanticTokens', priority: 'background', isSupersedable: true },
};

export const isLanguageRequest = (request: EngineRequest): request is LanguageRequest =>
  request.type in REQUEST_KINDS;

export async function serveLanguageRequest(
  request: LanguageRequest,
  compilers: Record<Language, CompilerClient>,
): Promise<EngineMessage> {
  const language = getPathLanguage(request.path);
  if (!language) throw new Error(`The path ${request.path} does not name a C# or F# source file.`);

  const { replyType, priority, isSupersedable } = REQUEST_KINDS[request.type];
  const reply = await compilers[language].enqueue({
    method: request.type,
    json: serializeForCompiler(request, language),
    priority,
    supersedeKey: isSupersedable ? `${request.type}:${request.path}` : undefined,
  });
  return { ...JSON.parse(reply.json), type: replyType, requestId: request.requestId } as EngineMessage;
}
