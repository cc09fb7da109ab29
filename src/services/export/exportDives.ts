import type { Dive } from '@/models/dive';
import { Fault, stopIfCancelled, toStorageFault } from '@/models/fault';
import type { Outbox, OutgoingFile } from '@/models/outbox';
import { wallClockAtOffset } from '@/models/wallClock';
import { phoneTime } from '@/wire/timer';

import type { Context } from '../context';
import { createPacer } from '../pacer';
import type { DiveLabel } from '../store/diveTable';
import { readDives, readProfileOf } from '../storedDives';
import { nameExport } from './fileName';
import { EXPORT_FORMATS, type ExportFormat } from './formats';

const DIVES_PER_PAGE = 50;

export interface ExportContext extends Pick<Context, 'store' | 'timer' | 'parserVersion'> {
  outbox: Outbox;
  generator: { name: string; version: string };
}

export interface ExportRequest {
  diveIds: readonly string[];
  format: ExportFormat;
  signal?: AbortSignal;
  onProgress?(divesWritten: number, total: number): void;
}

export interface ExportResult {
  file: OutgoingFile;
  writtenIds: string[];
  /** The dives that are damaged beyond repair, oldest first. */
  leftOut: DiveLabel[];
}

/** Writes one file, ready to share. If it fails or is cancelled, no part of the file is left. */
export async function exportDives(
  context: ExportContext,
  { diveIds, format, signal, onProgress }: ExportRequest,
): Promise<ExportResult> {
  const { store, timer, outbox, generator } = context;
  const labels = await store.dives.labels(diveIds);
  if (labels.length === 0) throw new Fault('export-failed', 'There are no dives to export');
  const { extension, type, write } = EXPORT_FORMATS[format];
  const { utcSec, offsetMin } = phoneTime(timer);
  const createdAt = wallClockAtOffset(utcSec, offsetMin);
  const { fileNaming } = await store.settings.get();
  const name = nameExport(contentsOf(labels), fileNaming, createdAt, extension);

  const pace = createPacer();
  async function breathe(): Promise<void> {
    await pace();
    stopIfCancelled(signal);
  }

  async function* pages(): AsyncIterable<Dive[]> {
    for (let at = 0; at < labels.length; at += DIVES_PER_PAGE) {
      const ids = labels.slice(at, at + DIVES_PER_PAGE).map(({ id }) => id);
      yield await readDives(context, ids);
      await breathe();
    }
  }

  let file: OutgoingFile | undefined;
  try {
    const { append } = (file = outbox.create(name, type));
    const written = await write({
      generator: { ...generator, createdAt },
      pages,
      profileOf: (dive) => readProfileOf(context, dive),
      async write(text, divesWritten) {
        append(text);
        onProgress?.(divesWritten, labels.length);
        await breathe();
      },
    });
    return { file, writtenIds: [...written], leftOut: labels.filter(({ id }) => !written.has(id)) };
  } catch (error) {
    file?.discard();
    throw toStorageFault(error, 'export-failed');
  }
}

function contentsOf(labels: DiveLabel[]): Parameters<typeof nameExport>[0] {
  const [first] = labels;
  const isOneComputer = labels.every(({ computerKey }) => computerKey === first.computerKey);
  const computerName = isOneComputer ? first.deviceName : null;
  return { count: labels.length, first, last: labels[labels.length - 1], computerName };
}
