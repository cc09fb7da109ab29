import { NO_COUNTS, type DownloadMode, type DownloadSession } from '@/models/download';
import { Fault, toFault } from '@/models/fault';

import type { Context } from '../context';
import { readDives } from './readDives';
import { saveDives } from './saveDives';

const REPORT_EVERY_MS = 200;

export interface DownloadRequest {
  deviceId: string;
  mode: DownloadMode;
  signal?: AbortSignal;
  /** Told of each stage at once, and of progress a few times a second. */
  onChange?(session: DownloadSession): void;
}

/** Runs one download at a time. */
export class Downloader {
  private readonly context: Context;
  private isBusy = false;

  constructor(context: Context) {
    this.context = context;
  }

  /** Gives the session as it ended: done, failed or cancelled. Only a second download rejects. */
  async download(request: DownloadRequest): Promise<DownloadSession> {
    if (this.isBusy) throw new Fault('busy', 'A download is running');
    this.isBusy = true;
    try {
      return await this.context.keepAwake(() => runSession(this.context, request));
    } finally {
      this.isBusy = false;
    }
  }
}

export function newSession(deviceId: string, mode: DownloadMode): DownloadSession {
  return {
    ...NO_COUNTS,
    deviceId,
    mode,
    state: 'connecting',
    progressPct: 0,
    deletedCount: 0,
    isUnfinished: false,
    error: null,
  };
}

async function runSession(context: Context, request: DownloadRequest): Promise<DownloadSession> {
  const { link, store, timer } = context;
  const { deviceId, mode, signal } = request;
  let session = newSession(deviceId, mode);
  let reportedAt = -Infinity;

  function update(changes: Partial<DownloadSession>): DownloadSession {
    const isNewStage = changes.state !== session.state;
    session = { ...session, ...changes };
    if (isNewStage || timer.now() - reportedAt >= REPORT_EVERY_MS) {
      reportedAt = timer.now();
      request.onChange?.(session);
    }
    return session;
  }

  const percent = (fraction: number): number => Math.floor(fraction * 100);
  try {
    update({ state: 'connecting' });
    await store.devices.refresh(await link.connect(await store.devices.get(deviceId), signal));
    const reading = await readDives(context, {
      device: await store.devices.get(deviceId),
      mode,
      signal,
      onProgress: (done, counts) =>
        update({ ...counts, state: 'reading', progressPct: percent(done) }),
    });
    update({ ...reading.counts, state: 'parsing', progressPct: 0 });
    const saved = await saveDives(context, {
      // The walk may have brought the firmware up to date.
      device: await store.devices.get(deviceId),
      mode,
      reading,
      signal,
      onProgress: (done) => update({ state: 'parsing', progressPct: percent(done) }),
      onCommit: () => update({ state: 'saving', progressPct: 100 }),
    });
    return update({ ...saved, state: 'done', isUnfinished: reading.isUnfinished });
  } catch (error) {
    const fault = toFault(error);
    if (fault.kind === 'cancelled') return update({ state: 'cancelled' });
    return update({ state: 'failed', error: fault });
  }
}
