import { describe, expect, it } from '@jest/globals';

import { DEFAULT_SETTINGS } from '@/models/settings';
import { cubicFeetHeld, inUnit, unitFor } from '@/models/units';

import { decodeDive, fixture } from '../support/parserSuite';

function unitsWith(changes) {
  return ['depth', 'temperature', 'pressure', 'volume'].map((quantity) =>
    unitFor(quantity, { ...DEFAULT_SETTINGS, ...changes }),
  );
}

describe('units', () => {
  it.each([
    [30, 'm', '30.0'],
    [30, 'ft', '98.4'],
    [-1.5, 'C', '-1.5'],
    [-0.04, 'C', '0.0'],
    [20, 'F', '68.0'],
    [199.6, 'bar', '200'],
    [200, 'psi', '2901'],
    [12, 'L', '12.0'],
  ])('show the metric value %d in %s as %s', (value, unit, text) => {
    expect(inUnit(value, unit)).toBe(text);
  });

  it("give a tank's cubic feet as the gas that it holds", () => {
    expect(cubicFeetHeld(11.1, 206.8)).toBeCloseTo(80, 1);
    const [tank] = decodeDive('mares', fixture('mares', 'smart-air-imperial')).tanks;
    expect(cubicFeetHeld(tank.volumeL, tank.workingBar)).toBeCloseTo(80, 1);
  });

  it('follow the unit system, which starts as metric', () => {
    expect(unitsWith({})).toEqual(['m', 'C', 'bar', 'L']);
    expect(unitsWith({ unitSystem: 'imperial' })).toEqual(['ft', 'F', 'psi', 'cuft']);
  });

  it.each([
    [{ depthUnit: 'ft' }, ['ft', 'C', 'bar', 'L']],
    [{ tempUnit: 'F' }, ['m', 'F', 'bar', 'L']],
    [{ unitSystem: 'imperial', pressureUnit: 'bar' }, ['ft', 'F', 'bar', 'cuft']],
    [{ unitSystem: 'imperial', volumeUnit: 'L' }, ['ft', 'F', 'psi', 'L']],
  ])('let an override change only its own quantity: %j', (changes, units) => {
    expect(unitsWith(changes)).toEqual(units);
  });
});
