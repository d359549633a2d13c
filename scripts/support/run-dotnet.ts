import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY } from './root-directory';

interface DotnetOptions {
  cwd?: string;
  /** Added to this process's environment. */
  env?: Record<string, string>;
  /** The command's standard input. */
  input?: string;
}

/** Resolves to the standard output of `dotnet`. Rejects with all its output when its exit code is not 0. */
export async function runDotnet(
  commandArguments: string[],
  { cwd = ROOT_DIRECTORY, env, input }: DotnetOptions = {},
): Promise<string> {
  const execution = promisify(execFile)('dotnet', commandArguments, {
    cwd,
    env: { ...process.env, DOTNET_NOLOGO: '1', DOTNET_CLI_TELEMETRY_OPTOUT: '1', ...env },
  });
  execution.child.stdin?.end(input);
  try {
    return (await execution).stdout;
  } catch (error) {
    const { code, stdout, stderr } = error as { code: unknown; stdout: string; stderr: string };
    throw new Error(
      code === 'ENOENT'
        ? 'The dotnet command was not found. Install the .NET SDK that global.json names.'
        : `dotnet ${commandArguments.join(' ')} failed:\n${stdout}${stderr}`,
    );
  }
}
