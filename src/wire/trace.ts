import type { Timer } from './timer';

const OPENING_LINES = 200;
const LATEST_LINES = 1800;

/**
 * The connection log, in memory only. It keeps how a job began and how it ended. It is given
 * labels and sizes, never a packet's bytes, so it cannot leak a code, a name or a dive.
 */
export class Trace {
  private readonly timer: Timer;
  private startedAt: number;
  private lines: string[] = [];
  private count = 0;

  constructor(timer: Timer) {
    this.timer = timer;
    this.startedAt = timer.now();
  }

  restart(): void {
    this.startedAt = this.timer.now();
    this.lines = [];
    this.count = 0;
  }

  note(text: string): void {
    const place =
      this.count < OPENING_LINES
        ? this.count
        : OPENING_LINES + ((this.count - OPENING_LINES) % LATEST_LINES);
    this.lines[place] = `${this.timer.now() - this.startedAt} ms  ${text}`;
    this.count++;
  }

  text(): string {
    const dropped = this.count - this.lines.length;
    if (dropped === 0) return this.lines.join('\n');
    const oldest = OPENING_LINES + (dropped % LATEST_LINES);
    return [
      ...this.lines.slice(0, OPENING_LINES),
      `(${dropped} lines left out)`,
      ...this.lines.slice(oldest),
      ...this.lines.slice(OPENING_LINES, oldest),
    ].join('\n');
  }
}
