import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { newId } from './ids';

const ignore = (): void => undefined;

/** A screen that cannot be kept on is no reason to fail the work. */
export async function keepAwake<Result>(work: () => Promise<Result>): Promise<Result> {
  const tag = newId();
  await activateKeepAwakeAsync(tag).catch(ignore);
  try {
    return await work();
  } finally {
    await deactivateKeepAwake(tag).catch(ignore);
  }
}
