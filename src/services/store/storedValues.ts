import { readComputerKey } from '@/models/computerKey';
import type { Identity } from '@/models/device';
import type { DiveSummary } from '@/models/dive';
import type { Profile } from '@/models/profile';

// A damaged row must cost that row alone, so each reader gives null in place of an error.

/** Undefined for text that is not JSON. */
export function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function hasFields<Shape>(
  value: unknown,
  types: { [Field in keyof Shape]?: 'string' | 'number' | 'object' },
): value is Shape {
  const fields = Object(value) as Record<string, unknown>;
  return Object.entries(types).every(
    ([name, type]) => typeof fields[name] === type && fields[name] !== null,
  );
}

function isListOf(value: unknown, isItem: (item: unknown) => boolean): boolean {
  return Array.isArray(value) && value.every(isItem);
}

export function readIdentity(text: string): Identity | null {
  const identity = readJson(text);
  const texts = { key: 'string', family: 'string', brand: 'string', model: 'string' } as const;
  const isWhole = hasFields<Identity>(identity, {
    ...texts,
    serial: 'string',
    modelNumber: 'number',
  });
  return isWhole ? identity : null;
}

/**
 * For showing a computer and reaching it, never for parsing its records. A damaged identity gives
 * what the key says, until the next connection writes it again.
 */
export function identityToShow(key: string, text: string): Identity {
  const stored = readIdentity(text);
  if (stored?.key === key) return stored;
  const { family, kind, serial } = readComputerKey(key);
  const unknown = { modelNumber: Number(kind) || 0, firmware: null, supportsClockSet: false };
  return { key, family, brand: family, model: kind, serial, ...unknown };
}

export function readSummary(text: string): DiveSummary | null {
  const summary = readJson(text);
  const figures = { durationSec: 'number', maxDepthM: 'number', cellCount: 'number' } as const;
  const isWhole =
    hasFields<DiveSummary>(summary, { ...figures, startTime: 'string', mode: 'string' }) &&
    isListOf(summary.gases, (gas) => hasFields(gas, { o2Pct: 'number', hePct: 'number' })) &&
    isListOf(summary.tanks, (tank) => hasFields(tank, { index: 'number' })) &&
    summary.tanks.every(({ gasIndex }) => gasIndex === null || gasIndex in summary.gases);
  if (!isWhole) return null;
  // A dive keeps an older parser's summary, which lacks these, until a reparse can replace it.
  summary.isStartTimeGuessed ??= false;
  summary.hasUnknownGas ??= false;
  for (const tank of summary.tanks) tank.workingBar ??= null;
  return summary;
}

export function readProfile(packed: string): Profile | null {
  const profile = readJson(packed);
  const columns = {
    tSec: 'object',
    depthM: 'object',
    tankBar: 'object',
    cellBar: 'object',
  } as const;
  const changes = { gasSwitches: 'object', modeChanges: 'object', events: 'object' } as const;
  if (!hasFields<Profile>(profile, { ...columns, ...changes })) return null;
  const { tankBar, cellBar, gasSwitches, modeChanges, events, ...measures } = profile;
  const isWhole =
    Array.isArray(cellBar) &&
    isListOf(Object.values(events), Array.isArray) &&
    isListOf(
      [...Object.values(measures), ...Object.values(tankBar), ...cellBar],
      (series) => Array.isArray(series) && series.length === profile.tSec.length,
    );
  return isWhole ? profile : null;
}
