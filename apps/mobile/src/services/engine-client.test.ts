import type { EngineMessage } from '@twosharp/protocol';

import {
  createEngineClient,
  MAX_START_ATTEMPTS,
  START_TIMEOUT_MS,
  type EnginePageListener,
} from './engine-client';

function createClient() {
  const listeners: EnginePageListener[] = [];
  const requests: unknown[] = [];
  const messages: EngineMessage[] = [];
  const engine = createEngineClient({
    start: async (listener) => void listeners.push(listener),
    postMessage: (json) => requests.push(JSON.parse(json)),
  });
  const unsubscribe = engine.subscribe((message) => messages.push(message));
  const sendFromPage = (message: object) => listeners.at(-1)!.onMessage(JSON.stringify(message));
  return { engine, listeners, requests, messages, unsubscribe, sendFromPage };
}

function createReadyClient() {
  const client = createClient();
  client.engine.send({ type: 'warmUp', language: 'csharp' });
  client.sendFromPage({ type: 'pageReady' });
  client.requests.length = 0;
  return client;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('queues requests in order until the page is ready', () => {
  const { engine, requests, sendFromPage } = createClient();
  engine.send({ type: 'warmUp', language: 'fsharp' });
  engine.send({ type: 'stop' });
  expect(requests).toEqual([]);
  sendFromPage({ type: 'pageReady' });
  expect(requests).toEqual([{ type: 'warmUp', language: 'fsharp' }, { type: 'stop' }]);
});

it('does not start the page for a memory warning', () => {
  const { engine, listeners } = createClient();
  engine.send({ type: 'releaseMemory' });
  expect(listeners).toEqual([]);
});

it('delivers messages until the listener unsubscribes', () => {
  const { messages, sendFromPage, unsubscribe } = createReadyClient();
  sendFromPage({ type: 'console', text: 'first' });
  unsubscribe();
  sendFromPage({ type: 'console', text: 'second' });
  expect(messages).toEqual([{ type: 'console', text: 'first' }]);
});

it('replaces a malformed message with an error that names the field', () => {
  const { messages, sendFromPage } = createReadyClient();
  sendFromPage({ type: 'console', text: 5 });
  expect(messages).toEqual([{ type: 'requestFailed', error: expect.stringContaining('text') }]);
});

it('recreates a page that died, and sends it the requests that follow', () => {
  const { engine, listeners, messages, requests, sendFromPage } = createReadyClient();
  listeners[0]!.onTerminated();
  engine.send({ type: 'stop' });
  expect(requests).toEqual([]);
  sendFromPage({ type: 'pageReady' });
  expect(messages).toEqual([{ type: 'engineRestarted', reason: 'crashed' }]);
  expect(requests).toEqual([{ type: 'stop' }]);
});

it('sends whole files again to a recreated page', () => {
  const { engine, listeners, requests, sendFromPage } = createReadyClient();
  const files = [{ path: 'Main.csx', content: '1' }];
  const compile = () =>
    engine.compile({ projectId: 'project', langVersion: 'latest', references: [], files });
  compile();
  listeners[0]!.onTerminated();
  compile();
  sendFromPage({ type: 'pageReady' });
  expect(requests).toMatchObject([{ files }, { files }]);
});

it("recreates the page once on request, and ignores the old page's last messages", () => {
  const { listeners, messages, sendFromPage } = createReadyClient();
  sendFromPage({ type: 'restartRequested' });
  sendFromPage({ type: 'console', text: 'late' });
  sendFromPage({ type: 'restartRequested' });
  expect(listeners).toHaveLength(2);
  expect(messages).toEqual([{ type: 'engineRestarted', reason: 'busyWorker' }]);
});

it('reports a page that never becomes ready, and tries again at the next request', () => {
  const { engine, listeners, messages } = createClient();
  engine.send({ type: 'stop' });
  jest.advanceTimersByTime(START_TIMEOUT_MS * (MAX_START_ATTEMPTS + 1));
  expect(messages).toMatchObject([{ type: 'engineUnavailable', reason: 'startFailed' }]);
  engine.send({ type: 'stop' });
  expect(listeners).toHaveLength(MAX_START_ATTEMPTS + 1);
});

it('does not retry on a device without WebAssembly', () => {
  const { engine, listeners, messages, sendFromPage } = createClient();
  engine.send({ type: 'stop' });
  sendFromPage({ type: 'engineUnavailable', reason: 'noWebAssembly', detail: '' });
  jest.advanceTimersByTime(START_TIMEOUT_MS * MAX_START_ATTEMPTS);
  expect(listeners).toHaveLength(1);
  expect(messages).toMatchObject([{ reason: 'noWebAssembly' }]);
});
