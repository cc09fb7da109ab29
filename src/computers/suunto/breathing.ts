import { GasTracker } from '@/models/gasTracker';
import type { Sample } from '@/models/sample';

import type { Listeners } from './declarations';
import { EVENTS } from './events';
import { PASCALS_PER_BAR, type Header } from './header';
import type { Moments } from './moments';

// All of this rests on the header, which can come last. So it is done in the moments' marks.

const ON_THE_LOOP = 'closed circuit mode';
const SURFACE_DEPTH_M = 1;

export function listenForGases(
  { numbers, texts }: Listeners,
  header: Header,
  moments: Moments,
): void {
  let tracker: GasTracker | undefined;
  const gases = (): GasTracker => (tracker ??= new GasTracker(header.gases, header.mode));
  numbers.set(`${EVENTS}.GasSwitch.GasNumber`, (number) =>
    moments.mark((sample) => gases().switchTo(sample, number - 1)),
  );

  let state = '';
  let hasBeenOnLoop = false;
  texts.set(`${EVENTS}.State.Type`, (type) => (state = type));
  numbers.set(`${EVENTS}.State.Active`, (isActive) => {
    if (state !== ON_THE_LOOP) return;
    // No real bailout has been seen, so an end is believed only after a start, and under water.
    hasBeenOnLoop ||= isActive !== 0;
    if (!hasBeenOnLoop) return;
    moments.mark((sample) => {
      if (header.mode !== 'ccr' || (!isActive && sample.depthM < SURFACE_DEPTH_M)) return;
      gases().switchMode(sample, isActive ? 'ccr' : 'oc');
    });
  });
}

export function listenForSetpoints(
  { numbers, texts }: Listeners,
  header: Header,
  moments: Moments,
): void {
  let chosen = '';
  let customBar: number | null = null;
  const choose = (sample: Sample, name: string): void => {
    chosen = name;
    if (name === 'low') sample.setpointBar = header.lowSetpointBar;
    if (name === 'high') sample.setpointBar = header.highSetpointBar;
    if (name === 'custom') sample.setpointBar = customBar;
  };
  const setCustom = (pa: number): void =>
    moments.mark((sample) => {
      customBar = pa / PASCALS_PER_BAR || null;
      if (chosen === 'custom') choose(sample, chosen);
    });
  texts.set(`${EVENTS}.SetPoint.Type`, (name) => moments.mark((sample) => choose(sample, name)));
  numbers.set(`${EVENTS}.SetPoint.PO2`, setCustom).set(`${EVENTS}.Events.SetPoint.PO2`, setCustom);
}
