import { getPathLanguage, type Diagnostic, type Language, type RequestOf } from '@twosharp/protocol';

import type { BuildReporter } from './build-reporter';
import type { CompilerClient } from './compiler/compiler-client';
import { CompilerExitError } from './compiler/compiler-process';
import { getDataFiles, getProgramLanguage, serializeForCompiler } from './compiler/program-files';
import { getErrorMessage } from './error-message';
import type { RunController } from './run-controller';

type BuildRequest = RequestOf<'compile'> & { buildId: string };

interface BuildResult {
  diagnostics: Diagnostic[];
  strategy?: string;
  assembly: Uint8Array | null;
}

const SUPERSEDE_KEY = 'compile';

/** Describes a failure of the compiler itself, so that every build ends in a `built`. */
function createFailureDiagnostic(request: BuildRequest, error: unknown): Diagnostic {
  const cause = getErrorMessage(error).split('\n')[0];
  const advice =
    error instanceof CompilerExitError
      ? 'The compiler stopped on this code, which may be too large or nested too deeply. Try splitting it up.'
      : 'The compiler could not finish this build. Edit the code to try again.';
  const path = request.entryPath ?? request.files.find((file) => getPathLanguage(file.path))?.path ?? '';
  return { path, line: 1, column: 1, severity: 'error', code: 'TWO900', message: `${advice} (${cause})` };
}

interface BuildSchedulerOptions {
  compilers: Record<Language, CompilerClient>;
  runController: RunController;
  reporter: BuildReporter;
}

/** Builds and runs the newest `compile` request. A superseded build is neither reported nor run. */
export class BuildScheduler {
  /** The build that was last handed to the run controller. */
  runningBuild: { language: Language; json: string } | undefined;

  private latestRequest: BuildRequest | undefined;
  private buildCount = 0;

  constructor(private readonly options: BuildSchedulerOptions) {}

  async build(compileRequest: RequestOf<'compile'>): Promise<void> {
    const { compilers, runController, reporter } = this.options;
    const request = { ...compileRequest, buildId: compileRequest.buildId ?? `build-${++this.buildCount}` };
    const { buildId, projectId } = request;
    this.cancel();
    this.latestRequest = request;

    const language = getProgramLanguage(request);
    if (!language) {
      const built = { buildId, diagnostics: [], inlineValues: [], assemblyRef: null };
      return reporter.reportMessage({ type: 'built', ...built });
    }

    compilers[language === 'csharp' ? 'fsharp' : 'csharp'].scheduleRelease();
    const json = serializeForCompiler(request, language);
    const pendingResult = this.compile(request, language, json);
    if (request.run !== false) runController.warmUp(language);
    const { diagnostics, strategy, assembly } = await pendingResult;
    if (this.latestRequest !== request) return;

    const assemblyRef = diagnostics.some(({ severity }) => severity === 'error') ? null : buildId;
    const built = { type: 'built' as const, buildId, diagnostics, inlineValues: [], assemblyRef, strategy };
    if (!assembly || request.run === false) return reporter.reportMessage(built);

    const sent = reporter.holdBuild(built);
    this.runningBuild = { language, json };
    runController.start({ buildId, projectId, language, assembly, dataFiles: getDataFiles(request) });
    return sent;
  }

  /** Drops the waiting build, and the result of the one in progress. */
  cancel(): void {
    this.latestRequest = undefined;
    for (const compiler of Object.values(this.options.compilers)) compiler.supersede(SUPERSEDE_KEY);
  }

  private async compile(request: BuildRequest, language: Language, json: string): Promise<BuildResult> {
    try {
      const reply = await this.options.compilers[language].enqueue({
        method: 'compile',
        json,
        priority: 'build',
        supersedeKey: SUPERSEDE_KEY,
        isWatchedBuild: request.run !== false && !request.fullBuild,
        onEvent: (eventJson) => {
          if (this.latestRequest !== request) return;
          const { diagnostics } = JSON.parse(eventJson) as BuildResult;
          this.options.reporter.reportMessage({ type: 'diagnostics', buildId: request.buildId, diagnostics });
        },
      });
      return { ...(JSON.parse(reply.json) as BuildResult), assembly: reply.payload };
    } catch (error) {
      return { diagnostics: [createFailureDiagnostic(request, error)], assembly: null };
    }
  }
}
