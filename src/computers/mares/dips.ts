import { newSample, type Sample } from '@/models/sample';

/** The samples of a freedive session, which is a row of dips with a rest before each. */
export class DipLog {
  readonly samples: Sample[] = [];
  private tSec = 0;

  addRest(seconds: number): void {
    this.addDepth(seconds, 0);
  }

  addDepth(secondsLater: number, depthDm: number): Sample {
    const sample = newSample((this.tSec += secondsLater), depthDm / 10);
    this.samples.push(sample);
    return sample;
  }
}
