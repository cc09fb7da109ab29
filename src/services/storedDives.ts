import type { Dive } from '@/models/dive';
import { Fault } from '@/models/fault';
import { unpackProfile, type Profile } from '@/models/profile';
import { UNKNOWN_GAS } from '@/models/sample';

import type { Context } from './context';
import { parseForStore } from './decode';
import type { ParsedDive } from './store/diveWrites';

type Reading = Pick<Context, 'store' | 'timer' | 'parserVersion'>;

/** Oldest first, but for those whose summary is damaged and cannot be rebuilt. */
export async function readDives(context: Reading, ids: readonly string[]): Promise<Dive[]> {
  const dives: Dive[] = [];
  for (const { summary, origin } of await context.store.dives.stored(ids)) {
    if (summary) dives.push(Object.assign(summary, origin));
    else {
      const parsed = await rebuild(context, origin.id);
      if (parsed) dives.push({ ...parsed.summary, ...origin, parserVersion: parsed.parserVersion });
    }
  }
  return dives;
}

/** Null if it is damaged and cannot be rebuilt. */
export async function readProfileOf(context: Reading, dive: Dive): Promise<Profile | null> {
  const stored = await context.store.dives.profile(dive.id);
  if (stored && belongsTo(dive, stored)) return stored;
  const parsed = await rebuild(context, dive.id);
  const rebuilt = parsed && unpackProfile(parsed.packedSamples);
  return rebuilt && belongsTo(dive, rebuilt) ? rebuilt : null;
}

/** Throws a `bad-record` for a dive that is damaged beyond repair. */
export async function readDive(
  context: Reading,
  id: string,
): Promise<{ dive: Dive; profile: Profile }> {
  const [dive] = await readDives(context, [id]);
  const profile = dive && (await readProfileOf(context, dive));
  if (profile) return { dive, profile };
  throw new Fault('bad-record', 'The stored dive is damaged or has been deleted');
}

function belongsTo({ gases, tanks, cellCount }: Dive, profile: Profile): boolean {
  const isBreathed = (index: number): boolean =>
    index === UNKNOWN_GAS || typeof gases[index]?.firstUsedSec === 'number';
  return (
    profile.cellBar.length === cellCount &&
    Object.values(profile.gasSwitches).every(isBreathed) &&
    tanks.every(
      ({ index, firstReadingSec }) => firstReadingSec === null || index in profile.tankBar,
    )
  );
}

/** Parses the raw record again, and mends the dive's rows with it. */
async function rebuild(context: Reading, id: string): Promise<ParsedDive | null> {
  const { records } = context.store;
  const ref = { kind: 'dive', id } as const;
  const record = await records.get(ref);
  if (!record?.computer) return null;
  const parsed = parseForStore({ ...record, computer: record.computer }, context);
  if (parsed instanceof Fault) return null;
  // On a full disk the dive is still read, and mended another time.
  await records.apply([{ ref, origin: record.origin, parsed }]).catch(() => undefined);
  return parsed;
}
