import { decimal, THOUSANDTHS } from '../formats/decimal';

export function digits(value: number | null): string | null {
  return decimal(value, THOUSANDTHS);
}

/** `unit` brings its own space, as in " bar". */
export function measure(value: number | null | undefined, unit: string): string | null {
  const number = digits(value ?? null);
  return number && number + unit;
}

/** `75:03`, rounded down. */
export function minutesAndSeconds(seconds: number): string {
  const whole = Math.floor(seconds);
  const rest = whole % 60;
  return `${(whole - rest) / 60}${rest < 10 ? ':0' : ':'}${rest}`;
}

export function timeText(seconds: number): string {
  return `${minutesAndSeconds(seconds)} min`;
}
