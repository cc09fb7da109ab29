import { Fault, isFault } from '@/models/fault';

/** For a clock write on a channel whose refusals all throw `refused`. */
export async function asClockWrite(write: Promise<unknown>): Promise<'set'> {
  try {
    await write;
    return 'set';
  } catch (error) {
    if (isFault(error, 'refused')) throw new Fault('clock-refused', (error as Fault).message);
    throw error;
  }
}
