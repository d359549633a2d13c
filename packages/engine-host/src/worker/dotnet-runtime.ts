import { getAssemblyPath, type EngineManifest } from '../engine-manifest';
import type { EngineFiles } from '../platform';

/** The `[JSImport]` functions of `Twosharp.Worker.Bridge`. */
interface BridgeImports {
  readAssembly(name: string): Uint8Array | null;
  emitEvent(json: string): void;
  completeCall(callId: number, json: string, payload: Uint8Array<ArrayBuffer> | null): void;
  failCall(callId: number, error: string): void;
}

/** The `[JSExport]` functions of `Twosharp.Worker.Bridge`. */
interface BridgeExports {
  BindImports(): void;
  CreateService(typeName: string): void;
  BeginCall(callId: number, method: string, json: string, payload: Uint8Array): void;
  CollectGarbage(): void;
}

/** The parts of `dotnet.js`'s `RuntimeAPI` that the engine uses. */
export interface DotnetRuntime {
  setModuleImports(moduleName: string, imports: BridgeImports): void;
  getAssemblyExports(assemblyName: string): Promise<{ Twosharp: { Worker: { Bridge: BridgeExports } } }>;
  localHeapViewU8(): Uint8Array<ArrayBuffer>;
  Module: {
    _malloc(byteLength: number): number;
    _free(pointer: number): void;
    FS_createPath(parent: string, path: string, canRead: boolean, canWrite: boolean): void;
    FS_createDataFile(
      parent: string,
      name: string,
      data: Uint8Array,
      canRead: boolean,
      canWrite: boolean,
      canOwn: boolean,
    ): void;
  };
}

interface DotnetBuilder {
  withConfig(config: object): DotnetBuilder;
  withModuleConfig(config: object): DotnetBuilder;
  create(): Promise<DotnetRuntime>;
}

export interface RuntimeSettings {
  environmentVariables: Record<string, string>;
  runtimeOptions: string[];
  /** False selects .NET's invariant globalization mode, which needs no ICU data. */
  hasCultures: boolean;
}

export const WORKER_ASSEMBLY_NAME = 'Twosharp.Worker';

/** What the bridge needs before it can load other assemblies on demand. */
const BOOT_ASSEMBLY_NAMES = [
  'System.Private.CoreLib',
  'System.Runtime.InteropServices.JavaScript',
  'System.Runtime',
  'System.Runtime.InteropServices',
  'System.Runtime.Loader',
  'System.Threading',
  'Twosharp.Hosting',
  WORKER_ASSEMBLY_NAME,
];

/** Turns the death of the runtime into an uncaught error, which ends the worker and informs the host. */
export function reportRuntimeExit(reason: unknown): void {
  setTimeout(() => {
    throw new Error(`The .NET runtime exited: ${String(reason)}`);
  });
}

/** Starts .NET. The assets are read beforehand, so that they reach the heap in the same order every time. */
export async function createDotnetRuntime(
  files: EngineFiles,
  manifest: EngineManifest,
  settings: RuntimeSettings,
): Promise<DotnetRuntime> {
  const readAsset = async (name: string, path: string) => ({
    name,
    virtualPath: name,
    buffer: (await files.read(path)).buffer,
  });
  const [{ dotnet }, coreAssembly, icu] = await Promise.all([
    import(files.getUrl('runtime/dotnet.js')) as Promise<{ dotnet: DotnetBuilder }>,
    Promise.all(BOOT_ASSEMBLY_NAMES.map((name) => readAsset(`${name}.dll`, getAssemblyPath(name)))),
    Promise.all(settings.hasCultures ? [readAsset('icudt.dat', 'runtime/icudt.dat')] : []),
  ]);
  // Emscripten copies the user's language and the script's path into the heap, which would shift every later
  // allocation and so invalidate a snapshot.
  if ('navigator' in globalThis) Object.defineProperty(navigator, 'languages', { value: ['C'] });
  return dotnet
    .withModuleConfig({ thisProgram: 'twosharp', onAbort: reportRuntimeExit, onExit: reportRuntimeExit })
    .withConfig({
      mainAssemblyName: WORKER_ASSEMBLY_NAME,
      runtimeConfig: manifest.runtimeConfig,
      environmentVariables: settings.environmentVariables,
      runtimeOptions: settings.runtimeOptions,
      globalizationMode: settings.hasCultures ? 'all' : 'invariant',
      applicationCulture: settings.hasCultures ? 'en-US' : undefined,
      resources: {
        jsModuleNative: [{ name: 'dotnet.native.js' }],
        jsModuleRuntime: [{ name: 'dotnet.runtime.js' }],
        wasmNative: [{ name: 'dotnet.native.wasm' }],
        coreAssembly,
        icu,
      },
    })
    .create();
}
