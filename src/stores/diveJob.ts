import { create } from 'zustand';

import { i18n } from '@/lib/i18n';

import { showToast } from './toast';

export interface DiveJob {
  kind: 'export' | 'delete';
  count: number;
  /** Left out, the job cannot be cancelled. */
  cancel?(): void;
}

export const useDiveJob = create<{ job: DiveJob | null; percent: number }>(() => ({
  job: null,
  percent: 0,
}));

/**
 * Exports and deletes run one at a time, whichever screen starts them, so that no dive goes while
 * it is being written. Gives null, and tells the diver, if another is running.
 */
export async function runAlone<Result>(
  job: DiveJob,
  work: () => Promise<Result>,
): Promise<Result | null> {
  const running = useDiveJob.getState().job;
  if (running) {
    showToast({
      tone: 'warn',
      title: i18n.t(`jobs.${job.kind}.refused`),
      message: i18n.t(`jobs.${running.kind}.inTheWay`),
    });
    return null;
  }
  useDiveJob.setState({ job, percent: 0 });
  try {
    return await work();
  } finally {
    useDiveJob.setState({ job: null });
  }
}

export function showProgress(done: number, total: number): void {
  const percent = Math.floor((100 * done) / total);
  if (percent !== useDiveJob.getState().percent) useDiveJob.setState({ percent });
}
