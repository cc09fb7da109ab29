import { textOf } from '@/wire/bytes';

/** The list and a dive are the same text, but the list has no samples. */
export function linesOf(bytes: Uint8Array): string[] {
  return textOf(bytes)
    .split(/[\r\n]+/)
    .map((line) => line.trim());
}

export interface Opening {
  number: number;
  modeCode: number;
  o2Pct: number;
  /** The wall time, counted as if it were UTC. */
  startSec: number;
}

export function isOpening(line: string): boolean {
  return line.startsWith('dive') && !line.startsWith('divelog');
}

/** Null if it is garbled. */
export function readOpening(line: string | undefined): Opening | null {
  const fields = /^dive (\d+),(\d+),(\d+),(\d+)/.exec(line ?? '');
  if (!fields) return null;
  const [number, modeCode, o2Pct, startSec] = fields.slice(1).map(Number);
  return { number, modeCode, o2Pct, startSec };
}

/** The greatest depth in cm and the duration in s, as text. Null for any other line. */
export function readClosing(line: string): string[] | null {
  return line.startsWith('enddive') ? line.slice('enddive'.length).trim().split(',') : null;
}
