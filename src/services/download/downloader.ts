import type { DownloadMode, DownloadSession } from '@/models/download';
import { Fault, toFault } from '@/models/fault';

import type { Context } from '../context';
import { readBacklog } from './backlog';
import { readDives, type Findings } from './readDives';
import { saveDives } from './saveDives';

const REPORT_EVERY_MS = 200;

export interface DownloadRequest {
  deviceId: string;
  mode: DownloadMode;
  signal?: AbortSignal;
  /** Told of each stage at once, and of progress a few times a second. */
  onChange?(session: DownloadSession): void;
}

type Update = (changes: Partial<DownloadSession>) => DownloadSession;

/** Runs one job at a time. Each gives the session as it ended; only a second job rejects. */
export class Downloader {
  private readonly context: Context;
  private isBusy = false;

  constructor(context: Context) {
    this.context = context;
  }

  download(request: DownloadRequest): Promise<DownloadSession> {
    return this.run(request, (update) => read(this.context, request, update));
  }

  /** Saves what a failed or cancelled download has read. The rest stays owed. */
  saveWhatWasRead(request: DownloadRequest): Promise<DownloadSession> {
    return this.run(request, async () => null);
  }

  private async run(
    request: DownloadRequest,
    find: (update: Update) => Promise<Findings | null>,
  ): Promise<DownloadSession> {
    if (this.isBusy) throw new Fault('busy', 'A download is running');
    this.isBusy = true;
    const { context } = this;
    const update = reporter(context, request);
    try {
      return await context.keepAwake(() =>
        find(update)
          .then((findings) => save(context, request, findings, update))
          .catch((error: unknown) => endEarly(context, request, toFault(error)))
          .then(update),
      );
    } finally {
      this.isBusy = false;
    }
  }
}

export function newSession(deviceId: string, mode: DownloadMode): DownloadSession {
  return {
    deviceId,
    mode,
    state: 'connecting',
    progressPct: 0,
    readCount: 0,
    totalCount: null,
    secondsLeft: null,
    newCount: 0,
    skippedCount: 0,
    unreadableCount: 0,
    goneCount: 0,
    owedCount: 0,
    deletedCount: 0,
    unsavedCount: 0,
    newDiveIds: [],
    failedStartTimes: [],
    isUnfinished: false,
    error: null,
  };
}

function reporter({ timer }: Context, { deviceId, mode, onChange }: DownloadRequest): Update {
  let session = newSession(deviceId, mode);
  let reportedAt = -Infinity;
  return (changes) => {
    const isNewStage = changes.state !== session.state;
    session = { ...session, ...changes };
    if (isNewStage || timer.now() - reportedAt >= REPORT_EVERY_MS) {
      reportedAt = timer.now();
      onChange?.(session);
    }
    return session;
  };
}

function percent(fraction: number): number {
  return Math.floor(fraction * 100);
}

async function read(context: Context, request: DownloadRequest, update: Update): Promise<Findings> {
  const { link, store } = context;
  const { deviceId, mode, signal } = request;
  update({ state: 'connecting' });
  await store.devices.refresh(await link.connect(await store.devices.get(deviceId), signal));
  return readDives(context, {
    device: await store.devices.get(deviceId),
    mode,
    signal,
    onProgress: (done, report) =>
      update({ ...report, state: 'reading', progressPct: percent(done) }),
  });
}

async function save(
  context: Context,
  { deviceId, mode, signal }: DownloadRequest,
  findings: Findings | null,
  update: Update,
): Promise<Partial<DownloadSession>> {
  update({ state: 'parsing', progressPct: 0, secondsLeft: null });
  const saved = await saveDives(context, {
    // The walk may have brought the firmware up to date.
    device: await context.store.devices.get(deviceId),
    mode,
    findings,
    signal,
    onProgress: (done) => update({ state: 'parsing', progressPct: percent(done) }),
    onCommit: () => update({ state: 'saving', progressPct: 100 }),
  });
  return {
    ...findings?.counts,
    ...saved,
    newCount: saved.newDiveIds.length,
    unreadableCount: saved.unreadableCount + (findings?.counts.unreadableCount ?? 0),
    state: 'done',
  };
}

async function endEarly(
  { store }: Context,
  { deviceId, mode }: DownloadRequest,
  fault: Fault,
): Promise<Partial<DownloadSession>> {
  // The fault is what matters: it is reported even if the store can no longer be read.
  const backlog = await store.devices
    .get(deviceId)
    .then(({ key }) => readBacklog(store, key, mode))
    .catch(() => null);
  if (fault.kind === 'cancelled') return { ...backlog, state: 'cancelled' };
  return { ...backlog, state: 'failed', error: fault };
}
