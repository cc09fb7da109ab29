import { completeDive } from '@/models/completeDive';
import type { Dive, DiveSource, RecordedDive } from '@/models/dive';
import { packProfile, toProfile, unpackProfile } from '@/models/profile';
import type { LogJob } from '@/services/formats/logJob';
import { writeUddf } from '@/services/uddf/writeUddf';
import { samples } from '../../support/samples';
import { readUddf } from '../../support/uddf';

export type Draft = Partial<RecordedDive> & { source?: Partial<DiveSource>; fingerprint?: string };

export function jobFor(drafts: Draft[]) {
  const packed = new Map<Dive, string>();
  const dives = drafts.map(({ source, fingerprint, ...draft }, at) => {
    const recorded: RecordedDive = {
      startTime: '2025-03-14T09:30:00',
      mode: 'oc',
      rawDurationSec: 600,
      samples: samples({}),
      ...draft,
    };
    const dive: Dive = {
      ...completeDive(recorded),
      id: `${at}`,
      deviceId: null,
      fingerprint: fingerprint ?? `0${at}`,
      source: {
        key: 'shearwater:11:A1',
        name: 'Main',
        brand: 'Shearwater',
        model: 'Perdix 2',
        serial: 'A1',
        firmware: '98',
        ...source,
      },
      parserVersion: 1,
      downloadedAt: '2025-03-20T16:00:00Z',
    };
    packed.set(dive, packProfile(toProfile(recorded.samples)));
    return dive;
  });
  const writes: { text: string; divesWritten: number }[] = [];
  const job: LogJob = {
    generator: { name: 'Exporter', version: '1.2.3', createdAt: '2025-03-20T18:00:00+02:00' },
    async *pages() {
      for (let at = 0; at < dives.length; at += 2) yield dives.slice(at, at + 2);
    },
    profileOf: async (dive) => unpackProfile(packed.get(dive)!),
    write: async (text, divesWritten) => void writes.push({ text, divesWritten }),
  };
  return { job, writes };
}

export async function textOf(drafts: Draft[], write = writeUddf) {
  const { job, writes } = jobFor(drafts);
  await write(job);
  return writes.map(({ text }) => text).join('');
}

export async function exported(...drafts: Draft[]) {
  return readUddf(await textOf(drafts));
}

/** For each waypoint, what its elements of that name say: attributes, then text. */
export async function column(name: string, draft: Draft) {
  return (await exported(draft)).all('waypoint').map((waypoint) =>
    waypoint
      .all(name)
      .map(({ attributes, text }) => [...Object.values(attributes), text].join(' ').trim())
      .join(', '),
  );
}
