import { getAssemblyPath, MANIFEST_PATH, REFERENCES_PATH, type EngineManifest } from '../engine-manifest';
import { readJsonFile, type EngineFiles, type WorkerRole } from '../platform';
import {
  createDotnetRuntime,
  reportRuntimeExit,
  WORKER_ASSEMBLY_NAME,
  type DotnetRuntime,
} from './dotnet-runtime';
import { REFERENCES_DIRECTORY, ROLE_SETTINGS } from './role-settings';
import { captureSnapshot, probeHeapLayout, readSnapshot, restoreSnapshot, type Snapshot } from './snapshot';

export interface ServiceReply {
  json: string;
  payload: Uint8Array<ArrayBuffer> | null;
}

/** A .NET runtime that hosts one `IWorkerService`. */
interface ServiceRuntime {
  /** Enters .NET synchronously. Rejects with the text of an exception that the service did not catch. */
  call(method: string, json: string, payload?: Uint8Array): Promise<ServiceReply>;
  /** The size of the WebAssembly memory in bytes. It never shrinks. */
  getHeapSize(): number;
  /** True when the service was restored from a snapshot, and so needs no warm-up. */
  isRestored: boolean;
  /** Saves the heap, once the work that earlier calls left in .NET's queues is done. */
  takeSnapshot(): Promise<Snapshot>;
}

interface BootOptions {
  /** Receives each `WorkerEvents.Emit` synchronously. */
  onEvent: (json: string) => void;
  environmentVariables?: Record<string, string>;
}

interface PendingCall {
  resolve(reply: ServiceReply): void;
  reject(error: Error): void;
}

const EMPTY_PAYLOAD = new Uint8Array();

/** .NET schedules finalizers and thread-pool work through JavaScript timers with no delay. */
const QUEUE_DRAIN_MS = 200;

async function tryReadSnapshot(files: EngineFiles, manifest: EngineManifest, role: WorkerRole) {
  const index = manifest.snapshots[role];
  try {
    return index && (await readSnapshot(files, role, index));
  } catch (error) {
    console.warn(`Starting ${role} without its snapshot: ${String(error)}`);
    return undefined;
  }
}

function writeReferences(runtime: DotnetRuntime, manifest: EngineManifest, archive: Uint8Array): void {
  runtime.Module.FS_createPath('/', REFERENCES_DIRECTORY, true, true);
  let offset = 0;
  for (const { fileName, byteLength } of manifest.references) {
    const content = archive.subarray(offset, offset + byteLength);
    runtime.Module.FS_createDataFile(REFERENCES_DIRECTORY, fileName, content, true, false, true);
    offset += byteLength;
  }
}

/** Starts .NET in the current worker and creates the service of `role`. */
export async function bootRuntime(
  { files }: { files: EngineFiles },
  role: WorkerRole,
  options: BootOptions,
): Promise<ServiceRuntime> {
  const settings = ROLE_SETTINGS[role];
  const manifest = await readJsonFile<EngineManifest>(files, MANIFEST_PATH);
  const [runtime, referenceArchive, snapshot] = await Promise.all([
    createDotnetRuntime(files, manifest, {
      ...settings,
      environmentVariables: { ...settings.environmentVariables, ...options.environmentVariables },
    }),
    role === 'runner' ? null : files.read(REFERENCES_PATH),
    tryReadSnapshot(files, manifest, role),
  ]);
  if (referenceArchive) writeReferences(runtime, manifest, referenceArchive);

  const pendingCalls = new Map<number, PendingCall>();
  const takeCall = (callId: number) => {
    const call = pendingCalls.get(callId);
    pendingCalls.delete(callId);
    return call;
  };
  runtime.setModuleImports('bridge', {
    readAssembly: (name) =>
      manifest.assemblyNames.includes(name) ? files.readSync(getAssemblyPath(name)) : null,
    emitEvent: (json) => {
      if (json) options.onEvent(json);
    },
    completeCall: (callId, json, payload) => takeCall(callId)?.resolve({ json, payload }),
    failCall: (callId, error) => takeCall(callId)?.reject(new Error(error)),
  });
  const bridge = (await runtime.getAssemblyExports(WORKER_ASSEMBLY_NAME)).Twosharp.Worker.Bridge;
  bridge.BindImports();

  const heapLayout = probeHeapLayout(runtime);
  const isRestored = snapshot?.index.heapLayout === heapLayout;
  if (isRestored) restoreSnapshot(runtime, snapshot);
  else bridge.CreateService(settings.serviceTypeName);

  let lastCallId = 0;
  return {
    call: (method, json, payload = EMPTY_PAYLOAD) =>
      new Promise((resolve, reject) => {
        pendingCalls.set(++lastCallId, { resolve, reject });
        try {
          bridge.BeginCall(lastCallId, method, json, payload);
        } catch (error) {
          // The bridge catches every .NET exception, so this is a trap or a native stack overflow.
          reportRuntimeExit(error);
        }
      }),
    getHeapSize: () => runtime.localHeapViewU8().byteLength,
    isRestored,
    async takeSnapshot() {
      bridge.CollectGarbage();
      await new Promise((resolve) => setTimeout(resolve, QUEUE_DRAIN_MS));
      return captureSnapshot(runtime, heapLayout);
    },
  };
}
