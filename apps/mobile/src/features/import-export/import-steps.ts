import type { ProjectDraft, ProjectRecord } from '@/features/projects/model/project';

import type { SkippedFile } from './import-source';
import type { Clash, ClashChoice } from './merge-files';

/** A step that waits for the user. The import continues when `answer` is called. */
export type Question =
  | { type: 'chooseDirectory'; fileName: string; error?: string; answer: () => void }
  | { type: 'chooseProject'; paths: string[]; answer: (path: string) => void }
  | {
      type: 'chooseDestination';
      paths: string[];
      projects: ProjectRecord[];
      /** The new project that the answer null creates. */
      draft: ProjectDraft;
      answer: (project: ProjectRecord | null) => void;
    }
  | {
      type: 'resolveClash';
      clash: Clash;
      projectName: string;
      remainingCount: number;
      answer: (resolution: { choice: ClashChoice; isForAll: boolean }) => void;
    }
  | { type: 'confirmRestore'; projectCount: number; answer: () => void };

export interface ResultStep {
  type: 'result';
  title: string;
  message: string;
  /** The project to offer to open. */
  project?: ProjectRecord;
  skipped: SkippedFile[];
  warnings: string[];
}

export type ImportStep =
  | Question
  | ResultStep
  | { type: 'reading' | 'storing'; progress: number }
  | {
      type: 'failure';
      title: string;
      message: string;
      /** The files were at fault, and not the device. */
      isRejection: boolean;
      destinationId?: string;
    };

export type StepOf<Type extends ImportStep['type']> = Extract<ImportStep, { type: Type }>;
