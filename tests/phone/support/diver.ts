import { expect, jest } from '@jest/globals';

const STEP_MS = 250;
const PATIENCE_MS = 60_000;
// A diver reads before tapping, and the app ignores a tap on what has only just appeared.
const REACTION_MS = 750;

/** Looks at the screen and taps it. Time passes only while the diver waits. */
export function createDiver(library, system, emit) {
  const { act, fireEvent } = library;
  const screen = () => library.screen;
  const step = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

  async function wait(ms, stepMs = STEP_MS) {
    for (let left = ms; left > 0; left -= stepMs) await step(Math.min(left, stepMs));
  }

  /** Waits for something truthy, and gives it. */
  async function until(find, what = find) {
    for (let waited = 0; waited < PATIENCE_MS; waited += STEP_MS) {
      const found = find();
      if (found) return found;
      await step(STEP_MS);
    }
    const shown = screen().queryAllByText(/./);
    throw new Error(`Waited in vain for ${what}. On screen: ${shown.map(textOf).join(' | ')}`);
  }

  const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
  const shows = (words) => screen().queryAllByText(words).length > 0;
  const sees = (words) => until(() => shows(words), words);
  const control = (name) =>
    screen().queryAllByLabelText(name).at(-1) ?? screen().queryAllByText(name).at(-1);

  async function touch(find, what, ...event) {
    await until(find, what);
    await wait(REACTION_MS);
    const target = await until(find, what);
    await act(async () => void fireEvent(target, ...event));
    await step(0);
  }

  const tap = (name) => touch(() => control(name), name, 'press');
  const type = (label, text) =>
    touch(() => screen().queryByLabelText(label), label, 'changeText', text);
  const rows = () => screen().queryAllByTestId('dive-row');

  async function openScan() {
    await tap('Devices');
    await tap('Add device');
  }

  async function pair(label = /Perdix 2/, name = null) {
    await openScan();
    await tap(label);
    if (name) await type('Name', name);
    await tap('Save');
    await sees('Full Download');
  }

  async function download(mode, result) {
    await tap(`${mode} Download`);
    await sees(result);
  }

  return {
    screen,
    wait,
    until,
    shows,
    sees,
    tap,
    type,
    rows,
    openScan,
    pair,
    download,
    tapRow: (at, event = 'press', ...data) => touch(() => rows()[at], `row ${at}`, event, ...data),
    async fillList(count) {
      await pair();
      await download('Full', new RegExp(`^${count} new dives?$`));
      await tap('View dives');
      await until(() => rows().length === count);
    },
    async back() {
      await wait(REACTION_MS);
      await act(async () => emit('hardwareBackPress'));
      await wait(STEP_MS);
      expect(system.hasLeftApp).toBe(false);
    },
    leave: () => act(async () => system.leave()),
    comeBack: () => act(async () => system.comeBack()),
  };
}
