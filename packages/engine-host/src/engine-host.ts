import {
  engineRequestSchema,
  type EngineMessage,
  type EngineRequest,
  type Language,
} from '@twosharp/protocol';
import { z } from 'zod';

import { BuildReporter } from './build-reporter';
import { BuildScheduler } from './build-scheduler';
import { CompilerClient } from './compiler/compiler-client';
import { isLanguageRequest, serveLanguageRequest } from './compiler/language-requests';
import { getErrorMessage } from './error-message';
import type { HostContext, HostModule } from './host-module';
import { HOST_MODULE_FACTORIES } from './host-modules';
import type { HostPlatform } from './platform';
import type { RunController, RunControllerOptions } from './run-controller';

export interface EngineHostOptions {
  platform: HostPlatform;
  emit: (message: EngineMessage) => void;
  createRunController: (options: RunControllerOptions) => RunController;
  moduleFactories?: ((context: HostContext) => HostModule)[];
  /** Called after a worker was terminated inside a loop. */
  requestRestart?: () => void;
}

const requestIdSchema = z.object({ requestId: z.string() });

/** Validates requests and routes them to the compilers, the run controller and the modules. */
export class EngineHost {
  private readonly compilers: Record<Language, CompilerClient>;
  private readonly runController: RunController;
  private readonly scheduler: BuildScheduler;
  private readonly modules: HostModule[];
  private isDisposed = false;

  constructor(private readonly options: EngineHostOptions) {
    const { platform, requestRestart = () => {}, moduleFactories = HOST_MODULE_FACTORIES } = options;
    const { emit } = this;
    const reporter = new BuildReporter(emit);
    const createCompiler = (language: Language) =>
      new CompilerClient({ platform, language, emit, requestRestart });
    const compilers = { csharp: createCompiler('csharp'), fsharp: createCompiler('fsharp') };
    const runController = options.createRunController({
      platform,
      emit: (message) => reporter.reportRunMessage(message),
      requestRestart,
    });
    this.compilers = compilers;
    this.runController = runController;
    this.scheduler = new BuildScheduler({ compilers, runController, reporter });

    const context: HostContext = {
      files: platform.files,
      emit,
      callCompiler: async (method, json, supersedeKey) => {
        if (this.isDisposed) throw new Error('The engine was disposed.');
        if (!this.scheduler.runningBuild) throw new Error('No program has run yet.');
        const { language, json: requiredBuildJson } = this.scheduler.runningBuild;
        return compilers[language].enqueue({
          method,
          json,
          priority: 'interactive',
          supersedeKey,
          requiredBuildJson,
        });
      },
      callRunner: (method, json, payload) => runController.call(method, json, payload),
    };
    this.modules = moduleFactories.map((createModule) => createModule(context));
  }

  /** Resolves when the request has its reply or was superseded. A failure is sent as `requestFailed`. */
  async handleRequest(input: unknown): Promise<void> {
    try {
      const request = engineRequestSchema.safeParse(input);
      if (!request.success) throw new Error(`The request is malformed.\n${z.prettifyError(request.error)}`);
      await this.routeRequest(request.data);
    } catch (error) {
      const requestId = requestIdSchema.safeParse(input).data?.requestId;
      this.emit({
        type: 'requestFailed',
        requestId,
        error: getErrorMessage(error),
      });
    }
  }

  dispose(): void {
    this.isDisposed = true;
    this.scheduler.cancel();
    this.runController.dispose();
    for (const compiler of Object.values(this.compilers)) compiler.dispose();
  }

  private readonly emit = (message: EngineMessage): void => {
    if (this.isDisposed) return;
    this.options.emit(message);
    for (const module of this.modules) module.observeMessage?.(message);
  };

  private async routeRequest(request: EngineRequest): Promise<void> {
    if (isLanguageRequest(request)) {
      let reply = await serveLanguageRequest(request, this.compilers);
      for (const module of this.modules) reply = (await module.decorateReply?.(reply)) ?? reply;
      return this.emit(reply);
    }
    switch (request.type) {
      case 'compile':
        return this.scheduler.build(request);
      case 'warmUp':
        this.compilers[request.language].warmUp();
        return this.runController.warmUp(request.language);
      case 'releaseMemory':
        for (const compiler of Object.values(this.compilers)) compiler.releaseMemory();
        return this.runController.releaseMemory();
      case 'stop':
        this.scheduler.cancel();
        return this.runController.handleRequest(request);
      case 'consoleInput':
      case 'rerun':
      case 'programEvent':
        return this.runController.handleRequest(request);
      default:
        return this.routeToModule(request);
    }
  }

  private routeToModule(request: EngineRequest): Promise<void> {
    for (const module of this.modules) {
      const completion = module.handleRequest?.(request);
      if (completion) return completion;
    }
    throw new Error(`No module handles requests of type ${request.type}.`);
  }
}
