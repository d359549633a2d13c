import type { EngineMessage, RunState, StackFrame } from '@twosharp/protocol';

import { composeInlineValues, SITE_KINDS, type SiteValues } from './inline-values';

/** Separates the fields of events and calls. See `RunnerEvents` in `Twosharp.Runtime`. */
export const FIELD_SEPARATOR = '\0';

/** A line of input travels with its line end, and the end of the input as no text. */
export const encodeInputLine = (line: string | null) => (line === null ? '' : `${line}\n`);

type RunnerEvent =
  | EngineMessage
  | { type: 'heartbeat'; remainingMs: number }
  | { type: 'processChanged' }
  | { type: 'sliceEnded'; delayMs: number | undefined };

/** Splits `text` into `count` fields. The last one keeps any further separators. */
function splitFields(text: string, count: number): string[] {
  const fields = text.split(FIELD_SEPARATOR, count - 1);
  const lastFieldStart = fields.reduce((length, field) => length + field.length + 1, 0);
  return [...fields, text.slice(lastFieldStart)];
}

function groupFields(fields: string[], groupSize: number): string[][] {
  return Array.from({ length: Math.floor(fields.length / groupSize) }, (_, index) =>
    fields.slice(index * groupSize, (index + 1) * groupSize),
  );
}

const parseOptionalNumber = (field: string | undefined) => (field ? Number(field) : undefined);

/** Reads the fields that `InlineValueTable` sends for each site. */
function decodeSites(fields: string[]): SiteValues[] {
  const sites: SiteValues[] = [];
  let index = 0;
  const readText = () => fields[index++] ?? '';
  const readNumber = () => Number(readText());
  while (index < fields.length) {
    const site: SiteValues = {
      path: readText(),
      line: readNumber(),
      column: readNumber(),
      kind: SITE_KINDS[readNumber()] ?? 'expression',
      isInLambda: readText() === 'True',
      label: readText(),
      watchExpression: readText(),
      count: readNumber(),
      firstValues: Array.from({ length: readNumber() }, readText),
    };
    if (site.count > site.firstValues.length) site.lastValue = readText();
    sites.push(site);
  }
  return sites;
}

function decodeEnd([state, error, ...frameFields]: string[], buildId: string): EngineMessage {
  const stackFrames = groupFields(frameFields, 3).map(([method = '', path = '', line]): StackFrame => ({
    method,
    path,
    line: Number(line),
  }));
  const [innermost] = stackFrames;
  return {
    type: 'runState',
    state: state as RunState,
    error: error || null,
    buildId,
    ...(innermost && { path: innermost.path, line: innermost.line, stackFrames }),
  };
}

export function decodeRunnerEvent(event: string, buildId: string): RunnerEvent {
  const [type, body = ''] = splitFields(event, 2);
  switch (type) {
    case 'console': {
      const [stream, foreground, background, text = ''] = splitFields(body, 4);
      return {
        type,
        text,
        ...(stream && { stream: 'error' }),
        ...(foreground && { foreground: Number(foreground) }),
        ...(background && { background: Number(background) }),
      };
    }
    case 'programMessage': {
      const [channel = '', callId, payload = ''] = splitFields(body, 3);
      return { type, channel, payload, ...(callId && { callId }) };
    }
    case 'inlineValues': {
      const sites = body ? decodeSites(body.split(FIELD_SEPARATOR)) : [];
      return { type, buildId, inlineValues: composeInlineValues(sites) };
    }
    case 'consoleCleared':
    case 'processChanged':
      return { type };
    case 'inputRequested':
      return { type, kind: body === 'line' ? 'line' : 'key', ...(body === 'poll' && { isPolling: true }) };
    case 'inputConsumed':
      return { type, text: body === '' ? null : body.slice(0, -1) };
    case 'entryPointReturned':
      return { type, buildId, exitCode: Number(body) };
    case 'ended':
      return decodeEnd(body.split(FIELD_SEPARATOR), buildId);
    case 'heartbeat':
      return { type, remainingMs: Number(body) };
    case 'sliceEnded':
      return { type, delayMs: parseOptionalNumber(body) };
    default:
      throw new Error(`The runner sent an event of unknown type ${type}.`);
  }
}
