import type { WorkerRole } from '../platform';
import type { RuntimeSettings } from './dotnet-runtime';

export const REFERENCES_DIRECTORY = '/references';

interface RoleSettings extends RuntimeSettings {
  /** The assembly-qualified name of the role's `IWorkerService`. */
  serviceTypeName: string;
}

// The interpreter's basic-block optimization miscompiles hot code of the F# compiler into an infinite loop
// (.NET 10.0.12), and a user's program could meet the same defect. The other two passes depend on that one.
const SAFE_INTERPRETER = { MONO_INTERPRETER_OPTIONS: '-bblocks,-ssa,-super' };

// A snapshot is taken on one machine and restored on another, so a compiler's boot must depend on neither.
const COMPILER_ENVIRONMENT = { TWOSHARP_REFERENCES: REFERENCES_DIRECTORY, TZ: 'UTC', LANG: 'C' };

// The jiterpreter keeps generated code outside the heap, where a snapshot cannot hold it.
const WITHOUT_JITERPRETER = ['traces', 'interp-entry', 'jit-call'].map(
  (feature) => `--no-jiterpreter-${feature}-enabled`,
);

export const ROLE_SETTINGS: Record<WorkerRole, RoleSettings> = {
  csharp: {
    serviceTypeName: 'Twosharp.Compiler.CSharp.CSharpWorkerService, Twosharp.Compiler.CSharp',
    // Optimizes each method at its first call, which the snapshot has already made for most of them.
    environmentVariables: { ...COMPILER_ENVIRONMENT, MONO_INTERPRETER_OPTIONS: '-tiering' },
    runtimeOptions: WITHOUT_JITERPRETER,
    hasCultures: false,
  },
  fsharp: {
    serviceTypeName: 'Twosharp.Compiler.FSharp.FSharpWorkerService, Twosharp.Compiler.FSharp',
    environmentVariables: {
      ...COMPILER_ENVIRONMENT,
      // Without tiers, as for C#.
      MONO_INTERPRETER_OPTIONS: `${SAFE_INTERPRETER.MONO_INTERPRETER_OPTIONS},-tiering`,
      FCS_ParallelReferenceResolution: 'false',
      // Admits --langversion:4.7.
      SKIP_VERSION_SUPPORTED_CHECK: '1',
    },
    runtimeOptions: WITHOUT_JITERPRETER,
    hasCultures: false,
  },
  runner: {
    serviceTypeName: 'Twosharp.Runner.RunnerWorkerService, Twosharp.Runner',
    environmentVariables: SAFE_INTERPRETER,
    runtimeOptions: [],
    hasCultures: true,
  },
};
