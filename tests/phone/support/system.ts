import { systemTimer } from '@/wire/timer';

/**
 * What the operating system does around the app, as far as React Native's source and the platforms'
 * documents say. Call `start` once the timers are fake.
 */
export class System {
  readonly isAndroid: boolean;
  /** For all that goes on outside the app's JavaScript, and so is never stopped with it. */
  readonly timer;
  /** Each request for Android's run-time permissions. */
  readonly requests: string[][] = [];
  readonly granted = new Set<string>();
  /** What the diver answers to the next permission prompt. */
  allows = true;
  hasLeftApp = false;
  private readonly emit;
  private schedule;
  private heldTimers: Map<unknown, () => void> | null = null;

  constructor(platform, emit) {
    this.isAndroid = platform === 'android';
    this.emit = emit;
    const after = (ms, action) => {
      const handle = this.schedule(action, ms);
      return () => clearTimeout(handle);
    };
    const pause = (ms) => new Promise((resume) => after(ms, resume));
    this.timer = { ...systemTimer, after, whenIdle: after, pause, advance: pause };
  }

  start() {
    const { setTimeout: schedule, clearTimeout: cancel } = globalThis;
    this.schedule = schedule;
    const holdable = (action, ms, ...args) => {
      const run = () => action(...args);
      const handle = schedule(
        () => (this.heldTimers ? this.heldTimers.set(handle, run) : run()),
        ms,
      );
      return handle;
    };
    globalThis.setTimeout = Object.assign(holdable, schedule);
    globalThis.clearTimeout = Object.assign((handle) => {
      this.heldTimers?.delete(handle);
      cancel(handle);
    }, cancel);
  }

  /** The phone is locked, or another app comes up. Android then stops the app's timers. */
  leave() {
    if (this.isAndroid) this.heldTimers ??= new Map();
    this.emit('appStateDidChange', { app_state: 'background' });
  }

  comeBack() {
    const due = [...(this.heldTimers?.values() ?? [])];
    this.heldTimers = null;
    due.forEach((run) => run());
    this.emit('appStateDidChange', { app_state: 'active' });
  }

  nativeModules() {
    return {
      AppState: {
        getConstants: () => ({ initialAppState: 'active' }),
        getCurrentAppState() {},
        addListener() {},
        removeListeners() {},
      },
      DeviceEventManager: { invokeDefaultBackPressHandler: () => (this.hasLeftApp = true) },
      PermissionsAndroid: {
        checkPermission: async (name) => this.granted.has(name),
        requestMultiplePermissions: (names) => this.request(names),
      },
    };
  }

  /** Even a request that is refused without a prompt pauses and resumes the activity. */
  private async request(names) {
    this.requests.push(names);
    this.leave();
    await this.timer.pause(100);
    if (this.allows) names.forEach((name) => this.granted.add(name));
    this.timer.after(1, () => this.comeBack());
    const answer = this.allows ? 'granted' : 'never_ask_again';
    return Object.fromEntries(names.map((name) => [name, answer]));
  }
}
