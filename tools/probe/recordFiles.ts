import { readFileSync } from 'node:fs';

import type { RawRecord } from '@/services/decode';
import type { RawRecordReport } from '@/services/export/rawRecords';

export interface NamedRecord extends RawRecord {
  names: { brand: string; model: string; firmware: string | null };
}

/** The record of `FAMILY:MODEL:FILE`, or those in a report that the app shared. */
export function readRecords(argument: string): NamedRecord[] {
  const parts = /^([a-z]+):(\d+):(.+)$/.exec(argument);
  if (!parts) return readReport(argument);
  const [, family, model, file] = parts;
  const computer = { family, modelNumber: Number(model) };
  // A bare record says nothing of its computer but what the argument does.
  return [{ bytes: readFileSync(file), computer, names: { brand: family, model, firmware: null } }];
}

function readReport(file: string): NamedRecord[] {
  try {
    const { records } = JSON.parse(readFileSync(file, 'utf8')) as RawRecordReport;
    return records.map(({ family, modelNumber, brand, model, firmware, ...record }) => ({
      bytes: Buffer.from(record.base64, 'base64'),
      assumedOffsetMin: record.assumedOffsetMin,
      computer: { family, modelNumber },
      names: { brand, model, firmware },
    }));
  } catch (error) {
    throw new Error(`"${file}" is neither FAMILY:MODEL:FILE nor a raw record report: ${error}`);
  }
}
