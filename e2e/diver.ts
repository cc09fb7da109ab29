import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { SKIP_LATENCY } from '../tools/preview/browser';

export const button = (page, name) => page.getByRole('button', { name }).last();
export const rows = (page) => page.getByTestId('dive-row');
export const text = (page, words) => page.getByText(words).filter({ visible: true }).last();
export const tab = (page, name) => page.getByRole('tab', { name }).click();

/**
 * What has just appeared takes no tap for a moment. A locator's `click` and `tap` wait that out by
 * themselves; call this before using `page.mouse` or `page.touchscreen`.
 */
export const guardPassed = (page) =>
  expect(page.getByTestId('tap-guard').filter({ visible: true })).toHaveCount(0);

/** Opens the stand-in's controls, clicks one, and closes them. */
export async function control(page, find) {
  await button(page, 'Stand-in controls').click();
  const sheet = page.getByRole('dialog', { name: 'Stand-in controls' });
  await find(sheet).click();
  await button(sheet, 'Close').click();
}

export const addDives = (page, count) =>
  control(page, (sheet) =>
    button(sheet.getByRole('group', { name: /Perdix/ }), `Add ${count} dives`),
  );

export async function choose(page, computer) {
  await page.goto('/');
  await tab(page, 'Devices');
  await button(page, 'Add device').click();
  await button(page, computer).click();
}

export async function pair(page, computer = /Perdix 2/) {
  await choose(page, computer);
  await page.getByRole('textbox', { name: 'Name' }).fill('Main');
  await button(page, 'Save').click();
  await expect(button(page, 'Full Download')).toBeVisible();
}

export async function download(page, mode, result) {
  await button(page, `${mode} Download`).click();
  // For as long as the test itself may take.
  await page.getByRole('dialog', { name: result }).waitFor({ timeout: 0 });
}

/** Pairs the Perdix, downloads its five dives and any more, and ends on the list. */
export async function fillList(page, more = 0) {
  await pair(page);
  if (more) await addDives(page, more);
  await download(page, 'Full', `${5 + more} new dives`);
  await button(page, 'View dives').click();
  await expect(text(page, `${5 + more} dives on this phone`)).toBeVisible();
}

export const longPress = (row) => row.click({ delay: 900 });

/** Gives the file that reaches the share sheet after the action. */
export async function sharedBy(page, action) {
  const shared = page.waitForEvent('download', { timeout: 70_000 });
  await action();
  const file = await shared;
  return { name: file.suggestedFilename(), xml: readFileSync(await file.path(), 'utf8') };
}

export const exportUddf = (page) => sharedBy(page, () => button(page, 'Export UDDF').click());
export const diveCount = ({ xml }) => xml.match(/<dive /g).length;
export const chip = (page, name) => page.getByRole('radio', { name, exact: true });

/** 255 dives, two a day from 2025-03-14 to 2025-07-19. */
export async function fillSeason(page) {
  await page.addInitScript(SKIP_LATENCY);
  await fillList(page, 250);
}

export async function press(page, ...names) {
  for (const name of names) await button(page, name).click();
}

/** From the list: the Perdix gains two dives, and their result sheet stays open. */
export async function downloadTwoMore(page) {
  await addDives(page, 2);
  await tab(page, 'Devices');
  await button(page, /^Main/).click();
  await download(page, 'Smart', '2 new dives');
}

/** Holds back what the page asks of SQLite's worker, so that a job lasts. Gives the way to go on. */
export async function holdDatabase(page) {
  const release = await page.evaluateHandle(() => {
    const { postMessage } = Worker.prototype;
    const held = [];
    Worker.prototype.postMessage = function (...message) {
      held.push(() => postMessage.apply(this, message));
    };
    return () => {
      Worker.prototype.postMessage = postMessage;
      for (const send of held) send();
    };
  });
  return () => release.evaluate((goOn) => goOn());
}
