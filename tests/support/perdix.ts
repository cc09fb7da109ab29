import { jest } from '@jest/globals';

import { shearwater } from '@/computers/shearwater';
import { SimulatedShearwater } from '@/standin/shearwater/computer';

import { createRig } from './rig';

export const SHORT = { durationSec: 60 };

export const perdix = (count = 0, options = {}) =>
  new SimulatedShearwater(options).logDives(count, SHORT);

export const rigWith = (count = 0, options = {}) => createRig(perdix(count), options);

/** Paired, but with no link open. */
export async function pairedRig(count = 0, options = {}) {
  const rig = await rigWith(count, options);
  await rig.pair();
  await rig.restart();
  return rig;
}

/** Oldest first. */
export async function storedDives({ store }) {
  return store.dives.get((await store.dives.list()).map(({ id }) => id));
}

/** Gives the Shearwater driver what only other families' drivers have. */
export function changeDriver(change) {
  const { open } = shearwater;
  jest.spyOn(shearwater, 'open').mockImplementation(async (context) => {
    const driver = await open(context);
    return { ...driver, ...change(driver, context) };
  });
}

export function changeParser(change) {
  const { parse } = shearwater;
  return jest
    .spyOn(shearwater, 'parse')
    .mockImplementation((record, context) => change(parse(record, context), context));
}

/** A `wrapSql` for the rig. `hook.before` runs ahead of each statement, and may throw. */
export function hookedSql(hook) {
  return (sql) => {
    const hooked = (method) => async (statement, values) => {
      await hook.before?.(statement);
      return sql[method](statement, values);
    };
    return { ...sql, exec: hooked('exec'), run: hooked('run') };
  };
}
