import {
  type EngineRequest,
  getPathLanguage,
  type LanguageReplyTypes,
  type MessageOf,
  type Program,
  type ReplyTypes,
  type RequestOf,
} from '@twosharp/protocol';

import { getWorkspaceStore } from '@/features/projects/workspace-store';
import type { Services } from '@/services/services';

type RequestFields<Type extends keyof ReplyTypes> = Omit<RequestOf<Type>, 'type' | 'requestId'>;

let requestCount = 0;

/** Resolves with the engine's reply. Rejects when the request failed, was superseded or was lost in a restart. */
export function requestEngine<Type extends keyof ReplyTypes>(
  { engine }: Services,
  type: Type,
  fields: RequestFields<Type>,
): Promise<MessageOf<ReplyTypes[Type]>> {
  const requestId = `request-${++requestCount}`;
  return new Promise((resolve, reject) => {
    const unsubscribe = engine.subscribe((message) => {
      const isLost = message.type === 'engineRestarted' || message.type === 'engineUnavailable';
      if (!isLost && !('requestId' in message && message.requestId === requestId)) return;
      unsubscribe();
      if (isLost) reject(new Error('The engine is not running.'));
      else if (message.type === 'requestFailed') reject(new Error(message.error));
      else resolve(message as MessageOf<ReplyTypes[Type]>);
    });
    engine.send({ type, requestId, ...fields } as unknown as EngineRequest);
  });
}

/** As `requestEngine`, about the open project as it is now. */
export async function requestLanguageService<Type extends keyof LanguageReplyTypes>(
  services: Services,
  type: Type,
  fields: Omit<RequestFields<Type>, keyof Program>,
): Promise<MessageOf<ReplyTypes[Type]>> {
  const program = getWorkspaceStore(services).getState().getProgram();
  if (!program) throw new Error(`${type} requires an open project.`);
  const files = program.files.filter((file) => getPathLanguage(file.path));
  return requestEngine(services, type, { ...program, files, ...fields } as unknown as RequestFields<Type>);
}
