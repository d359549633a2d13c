import type { Diagnostic, LangVersion, QuickFix } from '@twosharp/protocol';
import type { Bubble, EditorCommand, EditorEventOf } from '@twosharp/protocol/editor-page';

import { getWorkspaceStore } from '@/features/projects/workspace-store';
import { requestLanguageService } from '@/features/run/request-engine';
import type { RunSession } from '@/features/run/run-state';
import { getRunStore } from '@/features/run/run-store';
import type { Services } from '@/services/services';

import { selectActiveFile } from '../active-file';
import { getAdvisedLangVersion } from '../problems/language-version';
import { getCrashDiagnostic } from '../problems/use-problems';
import type { FileSync } from './file-sync';

type Fix = QuickFix | { title: string; langVersion: LangVersion };

interface ShownBubbles {
  fileId: string;
  loadId: number;
  /** The revision that the positions of the bubbles and of their fixes refer to. */
  revision: number;
  bubbles: (Bubble & { path: string })[];
  fixes: Fix[][];
}

/** The diagnostics about an unknown name, which a `using` or an `open` may fix. */
const UNKNOWN_NAME_CODES = new Set(['CS0103', 'CS0246', 'CS0305', 'CS0308', 'CS1061', 'CS1935', 'FS0039']);
const MAX_FIX_REQUEST_COUNT = 5;
const MAX_FIX_COUNT = 3;
/** A half-typed name is unknown too, so fixes are requested only once typing has stopped. */
const FIX_DELAY_MS = 400;

function getVersionFixes(diagnostic: Pick<Diagnostic, 'message'>): Fix[] {
  const langVersion = getAdvisedLangVersion(diagnostic);
  if (!langVersion) return [];
  return [
    { title: langVersion === 'latest' ? 'Use the latest version' : `Use C# ${langVersion}`, langVersion },
  ];
}

function getBubbles(session: RunSession, path: string): ShownBubbles['bubbles'] {
  const isSameText = session.runSources.get(path) === session.diagnosticSources.get(path);
  const crash = isSameText ? getCrashDiagnostic(session) : null;
  const crashBubbles = crash ? [{ ...crash, stackFrames: session.runFault?.stackFrames ?? [] }] : [];
  return [...crashBubbles, ...session.diagnostics].filter((bubble) => bubble.path === path);
}

/** Sends the page the active file's inline values and bubbles, and finds and applies the bubbles' fixes. */
export class AnnotationSync {
  private shown: ShownBubbles | null = null;
  private fixTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly services: Services,
    private readonly files: FileSync,
    private readonly send: (command: EditorCommand) => void,
  ) {}

  /** Sends what differs from `previous`, or everything without it. */
  synchronize(previous?: RunSession): void {
    const session = getRunStore(this.services).getState();
    const hasChanged = (...keys: (keyof RunSession)[]) =>
      keys.some((key) => session[key] !== previous?.[key]);
    if (hasChanged('isStale')) this.send({ type: 'setStale', isStale: session.isStale });

    const file = selectActiveFile(getWorkspaceStore(this.services).getState());
    const copy = file && this.files.getLoadedFile(file.id);
    if (!copy) return;
    const { id: fileId, path } = file;

    if (hasChanged('inlineValues', 'runSources')) {
      const values = session.inlineValues.filter((value) => value.path === path);
      const revision = values.length > 0 ? copy.findRevision(session.runSources.get(path)) : copy.revision;
      if (revision !== null) this.send({ type: 'setValues', fileId, revision, values });
    }
    if (hasChanged('diagnostics', 'runFault') || (session.runFault && hasChanged('isStale'))) {
      const bubbles = getBubbles(session, path);
      const revision = copy.findRevision(session.diagnosticSources.get(path));
      if (revision === null && bubbles.length > 0) return;
      const fixes = bubbles.map(getVersionFixes);
      this.showBubbles({ fileId, loadId: copy.loadId, revision: revision ?? copy.revision, bubbles, fixes });
    }
  }

  applyFix({ fileId, bubbleIndex, fixIndex }: EditorEventOf<'fixPressed'>): void {
    const { shown } = this;
    const fix = shown?.fixes[bubbleIndex]?.[fixIndex];
    if (!fix || shown.fileId !== fileId || shown.loadId !== this.files.getLoadedFile(fileId)?.loadId) return;
    if ('langVersion' in fix) {
      getWorkspaceStore(this.services).getState().setLangVersion(fix.langVersion);
    } else {
      this.send({ type: 'applyEdits', fileId, revision: shown.revision, edits: fix.edits });
    }
    shown.fixes[bubbleIndex] = [];
    this.sendBubbles(shown);
  }

  dispose(): void {
    clearTimeout(this.fixTimer);
    this.shown = null;
  }

  private showBubbles(shown: ShownBubbles): void {
    this.shown = shown;
    this.sendBubbles(shown);
    clearTimeout(this.fixTimer);
    this.fixTimer = setTimeout(() => void this.requestFixes(shown), FIX_DELAY_MS);
  }

  private sendBubbles({ fileId, revision, bubbles, fixes }: ShownBubbles): void {
    const bubblesWithFixes = bubbles.map((bubble, index) => ({
      ...bubble,
      fixes: fixes[index]?.map(({ title }) => title),
    }));
    this.send({ type: 'setBubbles', fileId, revision, bubbles: bubblesWithFixes });
  }

  /** Sends one request at a time, and stops at the next edit, so that a build waits for one reply at most. */
  private async requestFixes(shown: ShownBubbles): Promise<void> {
    const copy = this.files.getLoadedFile(shown.fileId);
    const isCurrent = () => this.shown === shown && copy?.revision === shown.revision;
    const candidates = [...shown.bubbles.entries()].filter(([, { code }]) => UNKNOWN_NAME_CODES.has(code));
    for (const [index, { path, line, column }] of candidates.slice(0, MAX_FIX_REQUEST_COUNT)) {
      if (!isCurrent()) return;
      const reply = await requestLanguageService(this.services, 'getQuickFixes', {
        path,
        line,
        column,
      }).catch(() => null);
      const fixes = reply?.fixes.filter(({ edits }) => edits.every((edit) => edit.path === path)) ?? [];
      if (fixes.length === 0 || this.shown !== shown) continue;
      shown.fixes[index] = fixes.slice(0, MAX_FIX_COUNT);
      this.sendBubbles(shown);
    }
  }
}
