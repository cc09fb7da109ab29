import { fromByteArray } from 'base64-js';

import { Fault, toStorageFault } from '@/models/fault';
import type { FileType, OutgoingFile } from '@/models/outbox';

import type { RecordRef } from '../store/recordTables';
import type { ExportContext } from './exportDives';

const JSON_FILE: FileType = { mimeType: 'application/json', uti: 'public.json' };

/** One dive of the list, or all the records of one computer that did not parse. */
export type RawRecordChoice = { diveId: string } | { unreadableOf: string };

/** All that parsing a record takes. It names neither the computer's serial nor its owner. */
export interface ReportedRecord {
  family: string;
  modelNumber: number;
  brand: string;
  model: string;
  firmware: string | null;
  /** The phone's offset, where the log is in bare UTC. */
  assumedOffsetMin: number | null;
  /** Why it did not parse. Null for a dive of the list. */
  fault: string | null;
  /** The record as the computer sent it. */
  base64: string;
}

/** What `probe` reads. */
export interface RawRecordReport {
  app: string;
  parserVersion: number;
  records: ReportedRecord[];
}

/** Writes a report for the diver to share, record by record. */
export async function writeRawRecords(
  { store, outbox, generator, parserVersion }: Omit<ExportContext, 'timer'>,
  choice: RawRecordChoice,
): Promise<OutgoingFile> {
  const refs: RecordRef[] =
    'diveId' in choice
      ? [{ kind: 'dive', id: choice.diveId }]
      : await store.records.unreadableOf(choice.unreadableOf);
  const app = JSON.stringify(`${generator.name} ${generator.version}`);
  let file: OutgoingFile | undefined;
  try {
    for (const ref of refs) {
      const record = await store.records.get(ref);
      if (!record?.computer) continue;
      const { family, modelNumber, brand, model } = record.computer;
      const reported: ReportedRecord = {
        family,
        modelNumber,
        brand,
        model,
        firmware: record.origin.firmware,
        assumedOffsetMin: record.assumedOffsetMin,
        fault: record.fault,
        base64: fromByteArray(record.bytes),
      };
      const lead = file ? ',' : `{"app":${app},"parserVersion":${parserVersion},"records":[`;
      file ??= outbox.create(`raw-record-${family}.json`, JSON_FILE);
      file.append(`${lead}\n${JSON.stringify(reported)}`);
    }
    if (!file) throw new Fault('export-failed', 'There is no raw record to share');
    file.append('\n]}\n');
    return file;
  } catch (error) {
    file?.discard();
    throw toStorageFault(error, 'export-failed');
  }
}
