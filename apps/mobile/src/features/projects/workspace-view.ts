import type { Diagnostic } from '@twosharp/protocol/build';
import type { FrameworkName, LangVersion } from '@twosharp/protocol/program';

import { getProjectSettings } from './model/program';
import type { OpenTab, ProjectContents, ProjectRecord, SourceFile } from './model/project';

export interface OpenProject extends Pick<
  ProjectRecord,
  'id' | 'name' | 'language' | 'kind' | 'projectFileName'
> {
  langVersion: LangVersion;
  /** From the project file. A script has none here: it names its frameworks in `#r` directives. */
  references: FrameworkName[];
  entryFileId: string | null;
}

/** The open project as screens read it. Each field keeps its identity until its value changes. */
export interface WorkspaceView {
  project: OpenProject | null;
  /** An image has the encoding `base64`. */
  files: SourceFile[];
  tabs: OpenTab[];
  activeFileId: string | null;
  /** The files that are compiled, in order. */
  compilePaths: string[];
  /** Warnings about what the project file asks for and the app cannot honour. Their path is the project file's. */
  projectDiagnostics: Diagnostic[];
}

export const EMPTY_VIEW: WorkspaceView = {
  project: null,
  files: [],
  tabs: [],
  activeFileId: null,
  compilePaths: [],
  projectDiagnostics: [],
};

function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return previous === next || JSON.stringify(previous) === JSON.stringify(next) ? previous : next;
}

export function createWorkspaceView(
  record: ProjectRecord,
  contents: ProjectContents,
  previous: WorkspaceView,
): WorkspaceView {
  const { id, name, language, kind, projectFileName } = record;
  const { files, tabs, activeFileId, entryFileId } = contents;
  const { langVersion, references, compilePaths, problems } = getProjectSettings(record, contents);
  const project = { id, name, language, kind, projectFileName, langVersion, references, entryFileId };
  const diagnostics = problems.map((problem): Diagnostic => ({
    ...problem,
    path: projectFileName ?? '',
    column: 1,
    severity: 'warning',
  }));
  return {
    project: reuseIfEqual(previous.project, project),
    files,
    tabs,
    activeFileId,
    compilePaths: reuseIfEqual(previous.compilePaths, compilePaths),
    projectDiagnostics: reuseIfEqual(previous.projectDiagnostics, diagnostics),
  };
}
