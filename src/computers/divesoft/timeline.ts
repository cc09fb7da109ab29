import { newSample, votedPpo2, type Sample } from '@/models/sample';

/** One sample for each second that yields something, though many such seconds have no depth. */
export class Timeline {
  private readonly samples: Sample[] = [];

  /** Ask in the order of time. */
  at(tSec: number): Sample {
    const { samples } = this;
    const last = samples[samples.length - 1] as Sample | undefined;
    if (last?.tSec === tSec) return last;
    const sample = newSample(tSec, last ? last.depthM : NaN);
    samples.push(sample);
    return sample;
  }

  /** The samples before the first depth take that one. Without any depth there is no profile. */
  finish(): Sample[] {
    const { samples } = this;
    const first = samples.findIndex(({ depthM }) => !Number.isNaN(depthM));
    if (first < 0) return [];
    for (let at = 0; at < first; at++) samples[at].depthM = samples[first].depthM;
    for (const sample of samples) {
      if (sample.cellsBar.length > 0) sample.ppo2Bar ??= votedPpo2(sample.cellsBar);
    }
    return samples;
  }
}
