import { identityOf } from '@/computers/identity';
import { digest } from '@/models/digest';
import type { Dive } from '@/models/dive';
import { toFault } from '@/models/fault';
import { toProfile } from '@/models/profile';
import { wallClockAtOffset } from '@/models/wallClock';
import { decode } from '@/services/decode';
import { EXPORT_FORMATS, type ExportFormat } from '@/services/export/formats';
import { bytesToHex } from '@/wire/bytes';
import { phoneTime, systemTimer } from '@/wire/timer';

import { name, version } from '../../package.json';
import { readRecords } from './recordFiles';

function printOrError(print: () => void): void {
  try {
    print();
  } catch (error) {
    console.log(JSON.stringify({ error: toFault(error).message }));
  }
}

export function printDecoded(files: string[]): number {
  for (const file of files) {
    printOrError(() => {
      for (const record of readRecords(file)) {
        printOrError(() => {
          const { summary, samples } = decode(record, systemTimer);
          console.log(JSON.stringify({ ...summary, samples }));
        });
      }
    });
  }
  return 0;
}

export async function printLog(files: string[], format: ExportFormat): Promise<number> {
  const { utcSec, offsetMin } = phoneTime(systemTimer);
  const createdAt = wallClockAtOffset(utcSec, offsetMin);
  const decoded = files.flatMap(readRecords).map((record, position) => {
    const { summary, samples } = decode(record, systemTimer);
    const { computer, names } = record;
    const { key } = identityOf({ ...computer, ...names, serial: '', supportsClockSet: false });
    const dive: Dive = {
      ...summary,
      id: String(position),
      deviceId: null,
      // Only a driver knows a dive's own.
      fingerprint: digest(`${position}\n${bytesToHex(record.bytes)}`),
      source: { key, name: names.model, serial: '', ...names },
      parserVersion: 0,
      downloadedAt: createdAt,
    };
    return { dive, samples };
  });
  const dives = decoded
    .map(({ dive }) => dive)
    .sort((a, b) => a.startTime.localeCompare(b.startTime));
  await EXPORT_FORMATS[format].write({
    generator: { name, version, createdAt },
    async *pages() {
      yield dives;
    },
    profileOf: async ({ id }) => toProfile(decoded[Number(id)].samples),
    write: async (text) => void process.stdout.write(text),
  });
  return 0;
}
