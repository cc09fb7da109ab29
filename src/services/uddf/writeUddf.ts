import type { Dive } from '@/models/dive';
import { Fault } from '@/models/fault';
import type { Profile } from '@/models/profile';

import { NumberColumns } from './columns';
import { decoSettingsLine, hasDecoSettings } from './decoSettings';
import { diveText } from './diveText';
import { headText, type UddfGenerator } from './head';
import { Inventory } from './inventory';
import { indented } from './xml';

export type UddfVariant = 'standard' | 'subsurface';

export interface UddfJob {
  variant: UddfVariant;
  generator: UddfGenerator;
  /** The dives, oldest first, in pages. Called once per pass; must give the same dives each time. */
  pages(): AsyncIterable<readonly Dive[]>;
  profileOf(dive: Dive): Promise<Profile>;
  /**
   * Called with the head, then once a dive, then the tail (in parts if large). The caller yields to
   * the UI, reports progress and may throw to cancel in here.
   */
  write(text: string, divesWritten: number): Promise<void>;
}

// Subsurface follows gas switches only in a file without the namespace that the schema demands,
// and puts an alarm at 0:00 unless it comes after its waypoint's time.
const VARIANTS: Record<UddfVariant, { root: string; alarmsLast: boolean }> = {
  standard: {
    root: '<uddf xmlns="http://www.streit.cc/uddf/3.2/" version="3.2.3">',
    alarmsLast: false,
  },
  subsurface: { root: '<uddf version="3.2.3">', alarmsLast: true },
};

/** Writes a UDDF 3.2.3 file dive by dive, so that memory does not grow with the log. */
export async function writeUddf(job: UddfJob): Promise<void> {
  const inventory = new Inventory();
  for await (const page of job.pages()) page.forEach((dive) => inventory.add(dive));
  if (inventory.computers.size === 0) throw new Fault('export-failed', 'No dives to export');

  const { root, alarmsLast } = VARIANTS[job.variant];
  const head = headText(job.generator, inventory);
  await job.write(`<?xml version="1.0" encoding="UTF-8"?>\n${root}\n${head}  <profiledata>\n`, 0);

  const style = { numbers: new NumberColumns(), alarmsLast };
  let written = 0;
  for await (const page of job.pages()) {
    for (const dive of page) {
      const profile = await job.profileOf(dive);
      const text = diveText(dive, profile, inventory.computerKey(dive.source), style);
      await job.write(text, ++written);
    }
  }

  if (inventory.hasDecoSettings) await writeTailWithDecoSettings(job, written);
  else await job.write('  </profiledata>\n</uddf>\n', written);
}

async function writeTailWithDecoSettings(job: UddfJob, written: number): Promise<void> {
  await job.write('  </profiledata>\n  <tablegeneration>\n    <calculateprofile>\n', written);
  for await (const page of job.pages()) {
    await job.write(indented(3, page.filter(hasDecoSettings).map(decoSettingsLine)), written);
  }
  await job.write('    </calculateprofile>\n  </tablegeneration>\n</uddf>\n', written);
}
