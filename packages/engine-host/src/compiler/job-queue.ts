import type { ServiceReply } from '../worker/boot-runtime';
import type { CompilerCall } from '../worker/compiler-worker';

/** From the most urgent to the least. */
const PRIORITIES = ['build', 'interactive', 'background'] as const;

export interface CompilerJob extends CompilerCall {
  priority: (typeof PRIORITIES)[number];
  /** A waiting job is dropped when another with the same key arrives. */
  supersedeKey?: string;
  /** True for a build that Watch expressions compile against once it has succeeded. */
  isWatchedBuild?: boolean;
  /** The request of the build that the compiler must hold for Watch before it serves this job. */
  requiredBuildJson?: string;
  onEvent?: (json: string) => void;
}

export interface QueuedJob extends CompilerJob {
  resolve: (reply: ServiceReply) => void;
  reject: (error: unknown) => void;
}

/** The jobs that wait for a compiler: by priority, and then in order of arrival. */
export class JobQueue {
  private jobs: QueuedJob[] = [];

  get isEmpty(): boolean {
    return this.jobs.length === 0;
  }

  enqueue(job: CompilerJob): Promise<ServiceReply> {
    if (job.supersedeKey) this.supersede(job.supersedeKey);
    return new Promise((resolve, reject) => {
      this.jobs.push({ ...job, resolve, reject });
      this.jobs.sort((left, right) => PRIORITIES.indexOf(left.priority) - PRIORITIES.indexOf(right.priority));
    });
  }

  dequeue(): QueuedJob | undefined {
    return this.jobs.shift();
  }

  supersede(supersedeKey: string): void {
    const index = this.jobs.findIndex((job) => job.supersedeKey === supersedeKey);
    if (index >= 0) this.jobs.splice(index, 1)[0]?.reject(new Error('A newer request superseded this one.'));
  }

  rejectAll(error: unknown): void {
    for (const job of this.jobs.splice(0)) job.reject(error);
  }
}
