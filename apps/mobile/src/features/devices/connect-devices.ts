import type { EngineMessage, MessageOf } from '@twosharp/protocol';
import { deviceRequestSchema, DEVICES_CHANNEL, type DeviceRequest } from '@twosharp/protocol/devices';
import { VIEW_TREE_LIMITS } from '@twosharp/protocol/view-tree';

import { getPermissionsStore, isSameRequest } from '@/features/permissions/permissions-store';
import { getErrorMessage } from '@/features/projects/error-message';
import { getRunStore } from '@/features/run/run-store';
import type { Services } from '@/services/services';

import { DeviceError } from './device-error';
import { DeviceSession } from './device-session';

const MAX_PENDING_CALL_COUNT = 400;

function parseRequest(payload: string): DeviceRequest {
  if (payload.length > VIEW_TREE_LIMITS.characterCount) throw new Error('The request is too large.');
  const result = deviceRequestSchema.safeParse(JSON.parse(payload));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Error(`Invalid ${issue?.path.join('.')}: ${issue?.message}.`);
}

/** Serves `Twosharp.Devices` for each run. Returns a function that disconnects. */
export function connectDevices(services: Services): () => void {
  const { engine } = services;
  const runStore = getRunStore(services);
  const permissionsStore = getPermissionsStore(services);
  let session: DeviceSession | undefined;

  function endSession(): void {
    session?.end();
    session = undefined;
  }

  async function createReply(owner: DeviceSession, payload: string): Promise<string> {
    if (owner.pendingCallCount >= MAX_PENDING_CALL_COUNT)
      return `failed More than ${MAX_PENDING_CALL_COUNT} device calls are waiting. Await each call.`;
    owner.pendingCallCount++;
    try {
      return `ok ${(await owner.handleRequest(parseRequest(payload))) ?? ''}`;
    } catch (error) {
      return `${error instanceof DeviceError ? error.status : 'failed'} ${getErrorMessage(error)}`;
    } finally {
      owner.pendingCallCount--;
    }
  }

  async function answerRequest(
    owner: DeviceSession,
    { payload, callId }: MessageOf<'programMessage'>,
  ): Promise<void> {
    const reply = await createReply(owner, payload);
    if (callId !== undefined && !owner.hasEnded)
      engine.send({ type: 'programEvent', channel: DEVICES_CHANNEL, payload: reply, callId });
  }

  function handleMessage(message: EngineMessage): void {
    if (message.type === 'runState' || message.type === 'engineRestarted') {
      endSession();
      const { projectId } = runStore.getState();
      if (message.type === 'runState' && message.state === 'running' && projectId !== null)
        session = new DeviceSession(services, projectId);
    } else if (message.type === 'programMessage' && session) {
      if (message.channel === DEVICES_CHANNEL) void answerRequest(session, message);
      else session.sensorStreams.acknowledgeReading(message.channel);
    }
  }

  const unsubscribers = [
    engine.subscribe(handleMessage),
    runStore.subscribe(({ projectId }, previous) => {
      if (projectId === previous.projectId) return;
      endSession();
      permissionsStore.getState().cancelRequests();
    }),
    permissionsStore.subscribe(({ decisions }) => {
      const request = { projectId: session?.projectId ?? '', permission: 'motion' } as const;
      if (decisions.some((decision) => isSameRequest(decision, request) && !decision.isAllowed))
        session?.sensorStreams.stopAll();
    }),
  ];
  return () => {
    endSession();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
