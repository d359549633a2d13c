import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { engineMessageSchema } from '@twosharp/protocol';
import { expect, it } from 'vitest';

import { createCSharpScript, createProgram, RunResult } from './support';

const createCompileRequest = (content: string) => ({
  type: 'compile',
  ...createProgram(createCSharpScript(content)),
});

/** Pipes all of `lines` in at once, and parses every line of the output. */
async function pipeLines(lines: (object | string)[]): Promise<RunResult> {
  const command = promisify(execFile)('npm', ['run', '--silent', 'engine:stdio']);
  command.child.stdin!.end(
    lines.map((line) => (typeof line === 'string' ? line : JSON.stringify(line))).join('\r\n'),
  );
  const outputLines = (await command).stdout.trimEnd().split('\n');
  return new RunResult(outputLines.map((line) => engineMessageSchema.parse(JSON.parse(line))));
}

it('runs the newest program with the input that follows it, and exits when it returns', async () => {
  const result = await pipeLines([
    createCompileRequest('Console.WriteLine("superseded");'),
    createCompileRequest(
      'var sum = Console.ReadLine() + Console.ReadLine();\nThread.Sleep(300);\nConsole.WriteLine(sum);',
    ),
    { type: 'consoleInput', text: 'a' },
    { type: 'consoleInput', text: 'b' },
  ]);
  expect(result.getMessages('built')).toHaveLength(1);
  expect(result.output).toBe('ab\n');
  expect(result.exitCode).toBe(0);
});

it('answers every language request, and continues after a malformed line', async () => {
  const request = {
    ...createCompileRequest('Math.'),
    type: 'getCompletions',
    path: 'Main.csx',
    line: 1,
    column: 6,
  };
  const result = await pipeLines([
    '{not JSON',
    '',
    { ...request, requestId: 'a' },
    { ...request, requestId: 'b' },
  ]);
  expect(result.getMessages('requestFailed')).toEqual([
    { type: 'requestFailed', error: expect.stringContaining('not JSON') },
  ]);
  expect(result.getMessages('completions').map(({ requestId }) => requestId)).toEqual(['a', 'b']);
});
