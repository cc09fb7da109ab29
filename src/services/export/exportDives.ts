import type { Dive } from '@/models/dive';
import { Fault, stopIfCancelled, toStorageFault } from '@/models/fault';
import type { FileType, Outbox, OutgoingFile } from '@/models/outbox';
import { wallClockAtOffset } from '@/models/wallClock';
import { phoneTime } from '@/wire/timer';

import type { Context } from '../context';
import { createPacer } from '../pacer';
import { writeUddf, type UddfVariant } from '../uddf/writeUddf';
import { exportFileName } from './fileName';

// No system knows a type for .uddf, and XML is one that other apps and Files accept.
const UDDF: FileType = { mimeType: 'application/xml', uti: 'public.xml' };
const DIVES_PER_PAGE = 50;

export interface ExportContext extends Pick<Context, 'store' | 'timer'> {
  outbox: Outbox;
  generator: { name: string; version: string };
}

export interface ExportRequest {
  diveIds: readonly string[];
  variant: UddfVariant;
  signal?: AbortSignal;
  onProgress?(divesWritten: number, total: number): void;
}

/** Writes one file, ready to share. If it fails or is cancelled, no part of the file is left. */
export async function exportDives(
  { store, timer, outbox, generator }: ExportContext,
  { diveIds, variant, signal, onProgress }: ExportRequest,
): Promise<OutgoingFile> {
  const ids = await store.dives.idsOldestFirst(diveIds);
  const [first] = await store.dives.get(ids.slice(0, 1));
  if (!first) throw new Fault('export-failed', 'There are no dives to export');
  const { fileNaming } = await store.settings.get();
  const isNamed =
    fileNaming === 'date-and-computer' && (await store.dives.computerCount(ids)) === 1;
  const { utcSec, offsetMin } = phoneTime(timer);
  const createdAt = wallClockAtOffset(utcSec, offsetMin);
  const contents = { count: ids.length, first, computerName: isNamed ? first.source.name : null };

  const pace = createPacer();
  async function breathe(): Promise<void> {
    await pace();
    stopIfCancelled(signal);
  }

  async function* pages(): AsyncIterable<Dive[]> {
    for (let at = 0; at < ids.length; at += DIVES_PER_PAGE) {
      yield await store.dives.get(ids.slice(at, at + DIVES_PER_PAGE));
      await breathe();
    }
  }

  let file: OutgoingFile | undefined;
  try {
    const { append } = (file = outbox.create(exportFileName(contents, createdAt), UDDF));
    await writeUddf({
      variant,
      generator: { ...generator, createdAt },
      pages,
      profileOf: (dive) => store.dives.profile(dive.id),
      async write(text, divesWritten) {
        append(text);
        onProgress?.(divesWritten, ids.length);
        await breathe();
      },
    });
    return file;
  } catch (error) {
    file?.discard();
    throw toStorageFault(error, 'export-failed');
  }
}
