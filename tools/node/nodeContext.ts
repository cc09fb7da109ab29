import { nanoid } from 'nanoid';

import type { AskPin } from '@/computers/diveComputerLink';
import { RadioLink } from '@/computers/link/radioLink';
import { parserVersion } from '@/config/parserVersion.json';
import type { SqlConnection } from '@/models/sql';
import type { Context } from '@/services/context';
import { openDiveStore } from '@/services/store/diveStore';
import type { Radio } from '@/wire/gatt';
import type { Timer } from '@/wire/timer';

export interface NodeParts {
  connect(): Promise<SqlConnection>;
  radio: Radio;
  timer: Timer;
  askPin: AskPin;
}

/** The app's own services, put together for Node. */
export async function createNodeContext({ connect, ...parts }: NodeParts): Promise<Context> {
  const store = await openDiveStore(connect, nanoid);
  return {
    store,
    link: new RadioLink({ ...parts, memory: store.devices }),
    timer: parts.timer,
    parserVersion,
    keepAwake: (work) => work(),
  };
}
