import { expect, test } from '@playwright/test';

import {
  button,
  control,
  download,
  fillList,
  pair,
  press,
  rows,
  sharedBy,
  tab,
  text,
} from './diver';
import { doubleTap, GAPS, hold, spotOf, tapInTurn } from './finger';

test.use({ hasTouch: true });

const dialog = (page) => page.getByRole('alertdialog');
const sheet = (page, name) => page.getByRole('dialog', { name });

/** Scrolls the page until the target's middle is at that height on the screen. */
async function bringTo(target, y) {
  await target.evaluate((node, wanted) => {
    let scroller = node;
    while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
    // So that it can go far enough either way.
    scroller.firstElementChild.style.paddingBlock = '100vh';
    const { top, height } = node.getBoundingClientRect();
    scroller.scrollTop += top + height / 2 - wanted;
  }, y);
}

test("a double tap on a dive's Delete only asks, with the dialog's Delete under the finger", async ({
  page,
}) => {
  await fillList(page);
  await rows(page).first().click();
  await press(page, 'Delete');
  const confirm = await spotOf(button(dialog(page), 'Delete'));
  await press(page, 'Cancel');
  await bringTo(button(page, 'Delete'), confirm.y);
  for (const gap of GAPS) {
    await spotOf(button(page, 'Delete'));
    await tapInTurn(page, [confirm, confirm], gap);
    await button(dialog(page), 'Cancel').click();
  }
  await press(page, 'Back');
  await expect(rows(page)).toHaveCount(5);
});

test('a double tap on Export chooses nothing in its sheet', async ({ page }) => {
  await fillList(page);
  await press(page, 'Select', 'Select All');
  for (const gap of GAPS) {
    await doubleTap(button(page, 'Export'), gap);
    await button(sheet(page, 'Export 5 dives'), 'Close').click();
  }
});

test('a double tap on Select selects nothing', async ({ page }) => {
  await fillList(page);
  for (const gap of GAPS) {
    await doubleTap(button(page, 'Select'), gap);
    await expect(text(page, '0 selected')).toBeVisible();
    await press(page, 'Cancel');
  }
});

test('a double tap on Export UDDF makes one file, and ticks no row beneath', async ({ page }) => {
  const files = [];
  page.on('download', (file) => files.push(file));
  await fillList(page, 2);
  await press(page, 'Select');
  await rows(page).first().click();
  for (const gap of GAPS) {
    await press(page, 'Export');
    await sharedBy(page, () => doubleTap(button(page, 'Export UDDF'), gap));
    await spotOf(button(page, 'Export'));
    await expect(text(page, '1 selected')).toBeVisible();
  }
  expect(files).toHaveLength(GAPS.length);
});

test("a double tap on the dialog's Delete opens no dive beneath", async ({ page }) => {
  await fillList(page, 2);
  for (const [deleted, gap] of GAPS.entries()) {
    await press(page, 'Select');
    await rows(page).first().click();
    await press(page, 'Delete');
    await doubleTap(button(dialog(page), 'Delete'), gap);
    await expect(text(page, `${6 - deleted} dives on this phone`)).toBeVisible();
    await expect(button(page, 'Select')).toHaveText('Select');
  }
});

test("a double tap on the dialog's Delete opens no second dialog on a dive's screen", async ({
  page,
}) => {
  await fillList(page);
  for (const [deleted, gap] of GAPS.entries()) {
    await rows(page).first().click();
    await press(page, 'Delete');
    const { y } = await spotOf(button(dialog(page), 'Delete'));
    await bringTo(page.getByRole('button', { name: 'Delete', includeHidden: true }).first(), y);
    await doubleTap(button(dialog(page), 'Delete'), gap);
    await expect(text(page, `${4 - deleted} dives on this phone`)).toBeVisible();
    await expect(dialog(page)).toHaveCount(0);
  }
});

for (const gap of GAPS) {
  test(`a double tap on Retry, ${gap} ms apart, does not cancel the download`, async ({ page }) => {
    await pair(page);
    await control(page, (controls) => controls.getByRole('radio', { name: '50%' }));
    await download(page, 'Full', 'Download failed');
    // The second touch goes where Cancel will be: the last button of the sheet.
    const last = await spotOf(page.getByRole('dialog').getByRole('button').last());
    await tapInTurn(page, [await spotOf(button(page, 'Retry')), last], gap);
    await expect(sheet(page, '5 new dives')).toBeVisible();
  });
}

test('a double tap on Rename leaves its sheet open, and its field in focus', async ({ page }) => {
  await pair(page);
  for (const gap of GAPS) {
    await doubleTap(button(page, 'Rename'), gap);
    await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
    await button(page.getByRole('dialog'), 'Cancel').click();
  }
});

test('a double tap on Back, or on a device, goes one screen only', async ({ page }) => {
  await fillList(page);
  await tab(page, 'Devices');
  for (const gap of GAPS) {
    const card = await spotOf(button(page, /^Main/));
    await press(page, /^Main/);
    const smart = await spotOf(button(page, 'Smart Download'));
    await doubleTap(button(page, 'Back'), gap);
    await tapInTurn(page, [card, smart], gap);
    await spotOf(button(page, 'Back'));
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await press(page, 'Back');
  }
});

test('the finger lifted from a long press chooses nothing', async ({ page }) => {
  await fillList(page);
  for (const gap of GAPS) {
    // The menu rises over the last row, and leaves the first under its backdrop.
    for (const row of [rows(page).first(), rows(page).last()]) {
      await hold(row, () => sheet(page, /^2025-03/).waitFor(), gap);
      await button(sheet(page, /^2025-03/), 'Close').click();
    }
  }
  await press(page, 'Select');
  for (const gap of GAPS) {
    await rows(page).first().click();
    await hold(rows(page).nth(2), () => text(page, '3 selected').waitFor(), gap);
    await press(page, 'Select All', 'Deselect All');
    await expect(text(page, '0 selected')).toBeVisible();
  }
});

test('every quick tick counts, from the moment that select mode opens', async ({ page }) => {
  await fillList(page);
  const spots = [];
  for (const row of [0, 1, 2, 3, 1]) spots.push(await spotOf(rows(page).nth(row)));
  for (const gap of GAPS) {
    await tapInTurn(page, [await spotOf(button(page, 'Select')), ...spots], gap);
    await expect(text(page, '3 selected')).toBeVisible();
    await expect(rows(page).nth(1)).not.toBeChecked();
    await press(page, 'Cancel');
  }
});
