import { newSample, type Sample } from '@/models/sample';

/** One sample for each second that yields something, though many such seconds have no depth. */
export class Timeline {
  private readonly samples: Sample[] = [];
  private last: Sample | null = null;

  /** Ask in the order of time. */
  at(tSec: number): Sample {
    const { last } = this;
    if (last?.tSec === tSec) return last;
    this.last = newSample(tSec, last ? last.depthM : NaN);
    this.samples.push(this.last);
    return this.last;
  }

  /** The samples before the first depth take that one. Without any depth there is no profile. */
  finish(): Sample[] {
    const { samples } = this;
    const first = samples.findIndex(({ depthM }) => !Number.isNaN(depthM));
    if (first < 0) return [];
    for (let at = 0; at < first; at++) samples[at].depthM = samples[first].depthM;
    return samples;
  }
}
