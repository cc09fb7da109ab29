import { readFileSync } from 'node:fs';

import type { Dive } from '@/models/dive';
import { toFault } from '@/models/fault';
import { toProfile } from '@/models/profile';
import { wallClockAtOffset } from '@/models/wallClock';
import { decode, type RawRecord } from '@/services/decode';
import { writeUddf, type UddfVariant } from '@/services/uddf/writeUddf';
import { phoneTime, systemTimer } from '@/wire/timer';

import { name, version } from '../../package.json';

function readRecord(argument: string): RawRecord {
  const parts = /^([a-z]+):(\d+):(.+)$/.exec(argument);
  if (!parts) throw new Error(`"${argument}" is not FAMILY:MODEL:FILE`);
  const [, family, model, file] = parts;
  return { bytes: readFileSync(file), computer: { family, modelNumber: Number(model) } };
}

export function printDecoded(records: string[]): number {
  for (const argument of records) {
    try {
      const { summary, samples } = decode(readRecord(argument), systemTimer);
      console.log(JSON.stringify({ ...summary, samples }));
    } catch (error) {
      console.log(JSON.stringify({ error: toFault(error).message }));
    }
  }
  return 0;
}

export async function printUddf(records: string[], variant: UddfVariant): Promise<number> {
  const { utcSec, offsetMin } = phoneTime(systemTimer);
  const createdAt = wallClockAtOffset(utcSec, offsetMin);
  const decoded = records.map((argument, position) => {
    const record = readRecord(argument);
    const { summary, samples } = decode(record, systemTimer);
    // A bare record says nothing of its computer but what the argument does.
    const { family, modelNumber } = record.computer;
    const key = `${family}:${modelNumber}`;
    const dive: Dive = {
      ...summary,
      id: String(position),
      deviceId: null,
      fingerprint: String(position),
      source: {
        key,
        name: key,
        brand: family,
        model: `${modelNumber}`,
        serial: '',
        firmware: null,
      },
      parserVersion: 0,
      downloadedAt: createdAt,
    };
    return { dive, samples };
  });
  const dives = decoded
    .map(({ dive }) => dive)
    .sort((a, b) => a.startTime.localeCompare(b.startTime));
  await writeUddf({
    variant,
    generator: { name, version, createdAt },
    async *pages() {
      yield dives;
    },
    profileOf: async ({ id }) => toProfile(decoded[Number(id)].samples),
    write: async (text) => void process.stdout.write(text),
  });
  return 0;
}
