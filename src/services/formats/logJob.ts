import type { Dive } from '@/models/dive';
import { Fault } from '@/models/fault';
import type { Profile } from '@/models/profile';
import type { WallClock } from '@/models/wallClock';

export interface LogGenerator {
  name: string;
  version: string;
  createdAt: WallClock;
}

/** What a writer of any format is handed. It streams, so memory does not grow with the log. */
export interface LogJob {
  generator: LogGenerator;
  /** The dives, oldest first, in pages. Called once per pass; must give the same dives each time. */
  pages(): AsyncIterable<readonly Dive[]>;
  /** Null leaves the dive out. */
  profileOf(dive: Dive): Promise<Profile | null>;
  /**
   * Called with the head, then once a dive, then the tail (in parts if large). The caller yields to
   * the UI, reports progress and may throw to cancel in here.
   */
  write(text: string, divesWritten: number): Promise<void>;
}

/** Gives the ids of the dives written. */
export type LogWriter = (job: LogJob) => Promise<Set<string>>;

/** A pass without the samples, for what the head of a file says of all its dives. */
export async function surveyDives(job: LogJob, note: (dive: Dive) => void): Promise<void> {
  for await (const page of job.pages()) page.forEach(note);
}

/** Writes the head and each dive, and gives the ids of those written. */
export async function writeHeadAndDives(
  job: LogJob,
  head: string,
  textOf: (dive: Dive, profile: Profile) => string,
): Promise<Set<string>> {
  await job.write(`<?xml version="1.0" encoding="UTF-8"?>\n${head}`, 0);
  const written = new Set<string>();
  for await (const page of job.pages()) {
    for (const dive of page) {
      const profile = await job.profileOf(dive);
      if (profile) await job.write(textOf(dive, profile), written.add(dive.id).size);
    }
  }
  if (written.size === 0) throw new Fault('export-failed', 'None of the dives can be read');
  return written;
}
