import type { Dive, GasMix } from '@/models/dive';
import type { Profile } from '@/models/profile';
import type { DiveMode } from '@/models/sample';

import { impliedGas } from '../formats/cylinders';

/** Subsurface's kinds of dive. Null is open circuit, which a gauge dive counts as. */
export type DiveType = 'CCR' | 'PSCR' | 'Freedive' | null;

/** What is breathed from some second on. */
export interface Breathing {
  sec: number;
  /** Null where it is not known. */
  gas: GasMix | null;
  isOnLoop: boolean;
}

const LOOP_MODES: Partial<Record<string, DiveMode>> = { CCR: 'ccr', PSCR: 'scr' };

export function diveTypeOf({ mode }: Dive, { modeChanges }: Profile): DiveType {
  const modes = [mode, ...Object.values(modeChanges)];
  if (modes.includes('ccr')) return 'CCR';
  if (modes.includes('scr')) return 'PSCR';
  return mode === 'freedive' ? 'Freedive' : null;
}

/** The first gas, then each switch, bailout and return. Of two in one second, the last counts. */
export function breathingOf(dive: Dive, profile: Profile, type: DiveType): Breathing[] {
  const { tSec, modeChanges } = profile;
  if (type === 'Freedive' || tSec.length === 0) return [];
  const implied = impliedGas(dive);
  const switches = implied ? { 0: implied.index, ...profile.gasSwitches } : profile.gasSwitches;
  const loopMode = type && LOOP_MODES[type];
  const changes: Breathing[] = [];
  let gas: GasMix | null = null;
  let { mode } = dive;
  // Whole-number keys come in rising order.
  for (const at of Object.keys({ ...switches, ...(loopMode && modeChanges) }).map(Number)) {
    if (at in switches) gas = dive.gases[switches[at]] ?? null;
    mode = modeChanges[at] ?? mode;
    const sec = Math.floor(tSec[at]);
    if (changes.at(-1)?.sec === sec) changes.pop();
    changes.push({ sec, gas, isOnLoop: mode === loopMode });
  }
  return changes;
}
