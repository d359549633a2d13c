import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/** The stack that iOS gives a worker. */
const WORKER_STACK_SIZE = 512 * 1024;
const SCRIPT_TIMEOUT_MS = 240_000;
const START_ATTEMPT_COUNT = 300;
const CLOCK_TICKS_PER_SECOND = 100;

/** What the tests and the benchmark need from a browser. */
export interface Browser {
  navigate(url: string): Promise<unknown>;
  /** Evaluates a JavaScript expression in the page, and awaits it. */
  evaluate<Result>(expression: string): Promise<Result>;
  close(): Promise<unknown>;
}

export interface WebKitBrowser extends Browser {
  pressKey(key: string): Promise<unknown>;
  /** The share of one core that the browser's processes use during the next `durationMs`. */
  measureCpuUsage(durationMs: number): Promise<number>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export const isWebKitInstalled = () => !spawnSync('WebKitWebDriver', ['--help']).error;

function findMiniBrowser(): string {
  const matches = execFileSync('dpkg', ['--search', 'MiniBrowser'], { encoding: 'utf8' });
  return matches.match(/\/\S+\/MiniBrowser$/m)![0];
}

/** Returns the CPU time in clock ticks of each process in the session `sessionId`. */
function readCpuTicks(sessionId: number): Map<string, number> {
  const ticksByProcess = new Map<string, number>();
  for (const processId of readdirSync('/proc').filter((name) => /^\d+$/.test(name))) {
    try {
      // The fields after the command's name, from the third on: see proc_pid_stat(5).
      const fields = readFileSync(`/proc/${processId}/stat`, 'utf8')
        .split(') ')
        .at(-1)!
        .split(' ')
        .map(Number);
      if (fields[3] === sessionId) ticksByProcess.set(processId, fields[11]! + fields[12]!);
    } catch {
      // The process has exited.
    }
  }
  return ticksByProcess;
}

/** Starts WebKitGTK's MiniBrowser on a virtual display. */
export async function launchWebKit(): Promise<WebKitBrowser> {
  const port = await findFreePort();
  const driver = spawn(
    'xvfb-run',
    ['--auto-servernum', 'WebKitWebDriver', '--host=127.0.0.1', `--port=${port}`],
    {
      detached: true,
      stdio: 'ignore',
      env: { ...process.env, JSC_maxPerThreadStackUsage: String(WORKER_STACK_SIZE) },
    },
  );
  await once(driver, 'spawn');
  const stopDriver = () => process.kill(-driver.pid!);

  async function sendCommand<Result>(
    path: string,
    body: object | undefined,
    method = 'POST',
  ): Promise<Result> {
    const response = await fetch(`http://127.0.0.1:${port}/session${path}`, {
      method,
      body: JSON.stringify(body),
    });
    const { value } = (await response.json()) as { value: Result };
    if (!response.ok) throw new Error(`WebDriver ${path} failed: ${JSON.stringify(value)}`);
    return value;
  }

  async function createSession(attemptCount = 1): Promise<string> {
    const alwaysMatch = {
      'webkitgtk:browserOptions': { binary: findMiniBrowser(), args: ['--automation'] },
      timeouts: { script: SCRIPT_TIMEOUT_MS },
    };
    try {
      return (await sendCommand<{ sessionId: string }>('', { capabilities: { alwaysMatch } })).sessionId;
    } catch (error) {
      // `fetch` rejects with a TypeError until the driver listens.
      if (error instanceof TypeError && attemptCount < START_ATTEMPT_COUNT) {
        return sleep(200).then(() => createSession(attemptCount + 1));
      }
      stopDriver();
      throw error;
    }
  }

  const sessionId = await createSession();
  return {
    navigate: (url) => sendCommand(`/${sessionId}/url`, { url }),
    evaluate: (expression) =>
      sendCommand(`/${sessionId}/execute/sync`, { script: `return ${expression}`, args: [] }),
    close: () => sendCommand(`/${sessionId}`, undefined, 'DELETE').finally(stopDriver),
    pressKey(key) {
      const actions = ['keyDown', 'keyUp'].map((type) => ({ type, value: key }));
      return sendCommand(`/${sessionId}/actions`, { actions: [{ type: 'key', id: 'keyboard', actions }] });
    },
    async measureCpuUsage(durationMs) {
      const ticksBefore = readCpuTicks(driver.pid!);
      await sleep(durationMs);
      let tickCount = 0;
      for (const [processId, ticks] of readCpuTicks(driver.pid!))
        tickCount += ticks - (ticksBefore.get(processId) ?? 0);
      return tickCount / CLOCK_TICKS_PER_SECOND / (durationMs / 1000);
    },
  };
}
