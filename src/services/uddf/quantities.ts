import { unit } from '../formats/decimal';

// As fine as a profile keeps them, so that times which differ stay different.
export const SECONDS = unit(4);
export const PASCAL_FROM_BAR = unit(0, 100_000);
export const KELVIN_FROM_CELSIUS = unit(2, 1, 273.15);
export const CUBIC_METRES_FROM_LITRES = unit(6, 0.001);
