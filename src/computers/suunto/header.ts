import type { RecordedGas, RecordedTank } from '@/models/dive';
import type { DiveMode } from '@/models/sample';

import type { Listeners } from './declarations';

export const PASCALS_PER_BAR = 100_000;

const HIGHEST_TANK_BAR = 400;

/** The dive's settings and summary. They can come before or after the samples. */
export class Header {
  mode: DiveMode = 'unknown';
  durationSec: number | null = null;
  maxDepthM: number | null = null;
  avgDepthM: number | null = null;
  surfacePressureBar: number | null = null;
  lowSetpointBar: number | null = null;
  highSetpointBar: number | null = null;
  /** Those that are off too, since samples name a gas by its place. Each has one tank. */
  readonly gases: RecordedGas[] = [];
  readonly tanks: RecordedTank[] = [];
  private algorithm = '';
  private conservatism = 0;

  constructor({ numbers, texts }: Listeners) {
    numbers
      .set('Header.Duration', (seconds) => (this.durationSec = seconds))
      .set('Header.Depth.Max', (metres) => (this.maxDepthM = metres))
      .set('Header.Depth.Avg', (metres) => (this.avgDepthM = metres || null))
      .set(
        'Header.Diving.SurfacePressure',
        (pa) => (this.surfacePressureBar = pa / PASCALS_PER_BAR),
      )
      .set(
        'Header.Diving.LowSetPoint',
        (pa) => (this.lowSetpointBar = pa / PASCALS_PER_BAR || null),
      )
      .set(
        'Header.Diving.HighSetPoint',
        (pa) => (this.highSetpointBar = pa / PASCALS_PER_BAR || null),
      )
      .set('Header.Diving.Conservatism', (steps) => (this.conservatism = steps));
    texts
      .set('Header.Diving.DiveMode', (name) => (this.mode = modeNamed(name)))
      .set('Header.Diving.Algorithm', (name) => (this.algorithm = name))
      .set('Header.Diving.Gases.Gas.State', (state) => this.addGas(state));

    const onGas = (
      name: string,
      keep: (value: number, gas: RecordedGas, tank: RecordedTank) => void,
    ): void =>
      void numbers.set(`Header.Diving.Gases.Gas.${name}`, (value) => {
        const last = this.gases.length - 1;
        if (last >= 0) keep(value, this.gases[last], this.tanks[last]);
      });
    onGas('Oxygen', (pct, gas) => (gas.o2Pct = pct));
    onGas('Helium', (pct, gas) => (gas.hePct = pct));
    onGas('TankSize', (litres, _gas, tank) => (tank.volumeL = litres || null));
    onGas('TankFillPressure', (bar, _gas, tank) => (tank.workingBar = tankBar(bar)));
    onGas('StartPressure', (bar, _gas, tank) => (tank.startBar = tankBar(bar)));
    onGas('EndPressure', (bar, _gas, tank) => (tank.endBar = tankBar(bar)));
  }

  get decoModel(): string | null {
    const { algorithm, conservatism } = this;
    if (conservatism === 0 || !algorithm.includes('RGBM')) return algorithm || null;
    return `${algorithm} ${conservatism > 0 ? '+' : ''}${conservatism}`;
  }

  private addGas(state: string): void {
    const index = this.gases.length;
    this.gases.push({ o2Pct: 0, hePct: 0, isDiluent: state === 'diluent' });
    const role = state === 'diluent' || state === 'oxygen' ? state : null;
    this.tanks.push({ index, gasIndex: index, role });
  }
}

/** Any other name, such as "Air" or "Nitrox", is open circuit. */
function modeNamed(name: string): DiveMode {
  if (/^ccr/i.test(name)) return 'ccr';
  if (/^gauge/i.test(name)) return 'gauge';
  if (/^free/i.test(name)) return 'freedive';
  return name ? 'oc' : 'unknown';
}

/** The unit is not confirmed, so a figure that cannot be bar is left out. */
function tankBar(value: number): number | null {
  return value > 0 && value <= HIGHEST_TANK_BAR ? value : null;
}
