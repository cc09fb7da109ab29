import { newSample, type Sample } from '@/models/sample';

/** The samples of a freedive session. Each dip leaves from the surface and returns to it. */
export class DipLog {
  readonly samples: Sample[] = [];
  /** When the last dip ended. */
  private tSec = 0;

  /** A dip of which only the greatest depth is kept. That is put halfway, and given back. */
  addOutline(restSec: number, wetSec: number, maxDepthDm: number): Sample {
    this.leaveSurface(restSec);
    const bottom = newSample(this.tSec + wetSec / 2, maxDepthDm / 10);
    this.tSec += wetSec;
    this.samples.push(bottom, newSample(this.tSec, 0));
    return bottom;
  }

  /** The dip ends with its last depth, so the return to the surface is part of the next rest. */
  addProfile(restSec: number, intervalSec: number, depthsDm: readonly number[]): void {
    this.leaveSurface(restSec);
    for (const depthDm of depthsDm) {
      this.samples.push(newSample((this.tSec += intervalSec), depthDm / 10));
    }
    this.samples.push(newSample(this.tSec + intervalSec, 0));
  }

  private leaveSurface(restSec: number): void {
    this.tSec += restSec;
    const lastReturn = this.samples.at(-1);
    if (lastReturn && lastReturn.tSec >= this.tSec) this.samples.pop();
    if (this.samples.at(-1)?.tSec !== this.tSec) this.samples.push(newSample(this.tSec, 0));
  }
}
