import { expect, test } from '@playwright/test';

import {
  button,
  diveCount,
  fillList,
  fillSeason,
  holdDatabase,
  longPress,
  press,
  rows,
  sharedBy,
  text,
} from './diver';
import { GAPS, spotOf, tapInTurn } from './finger';

test.use({ hasTouch: true });

/** A keyboard still reaches what a sheet covers. */
const covered = (page, role, name) => page.getByRole(role, { name, includeHidden: true });
const enter = (within, name) => covered(within, 'button', name).first().press('Enter');

async function beginExportByKeyboard(page) {
  await enter(page, /^Export$/);
  const release = await holdDatabase(page);
  await enter(covered(page, 'dialog', 'Export 5 dives'), 'Export UDDF');
  await expect(page.getByRole('dialog', { name: 'Exporting 5 dives' })).toBeVisible();
  return release;
}

test('taps on Delete and its confirmation during an export delete nothing', async ({ page }) => {
  test.slow();
  await fillSeason(page);
  await press(page, 'Select', 'Select All');
  const remove = await spotOf(button(page, 'Delete'));
  await press(page, 'Delete');
  const confirm = await spotOf(button(page.getByRole('alertdialog'), 'Delete'));
  await press(page, 'Cancel');
  for (const gap of GAPS) {
    await press(page, 'Export');
    const uddf = await spotOf(button(page, 'Export UDDF'));
    const release = await holdDatabase(page);
    await tapInTurn(page, [uddf, remove, confirm], gap);
    await expect(page.getByRole('progressbar', { name: 'Writing the file' })).toBeVisible();
    const file = await sharedBy(page, release);
    expect(diveCount(file)).toBe(255);
    await expect(text(page, '255 dives on this phone')).toBeVisible();
    await expect(page.getByRole('alertdialog')).toHaveCount(0);
  }
});

test('a delete that is confirmed during an export is refused, and says so', async ({ page }) => {
  await fillList(page);
  await press(page, 'Select', 'Select All', 'Delete');
  const file = await sharedBy(page, async () => {
    const release = await beginExportByKeyboard(page);
    await enter(covered(page, 'alertdialog'), 'Delete');
    await expect(covered(page, 'button', 'Delete')).toBeDisabled();
    await release();
  });
  expect(diveCount(file)).toBe(5);
  await expect(page.getByRole('alert')).toContainText('Nothing was deleted');
  await expect(text(page, '5 dives on this phone')).toBeVisible();
});

test("an export from a row's menu during another is refused, and says so", async ({ page }) => {
  await fillList(page);
  await longPress(rows(page).first());
  await enter(page, /^Select$/);
  await enter(page, 'Select All');
  const file = await sharedBy(page, async () => {
    const release = await beginExportByKeyboard(page);
    await enter(covered(page, 'dialog', /^2025/), 'Export UDDF');
    await release();
  });
  expect(diveCount(file)).toBe(5);
  await expect(page.getByRole('alert')).toContainText('This export did not start');
});

test('even a single dive shows its export, which can be cancelled, and its delete', async ({
  page,
}) => {
  const files = [];
  page.on('download', (file) => files.push(file));
  await fillList(page);
  await longPress(rows(page).first());
  const releaseExport = await holdDatabase(page);
  await press(page, 'Export UDDF');
  await button(page.getByRole('dialog', { name: 'Exporting 1 dive' }), 'Cancel').click();
  await releaseExport();

  await longPress(rows(page).first());
  await press(page, 'Delete');
  await expect(text(page, 'This dive was never put in an export.')).toBeVisible();
  const releaseDelete = await holdDatabase(page);
  await press(page, 'Delete');
  await expect(page.getByRole('dialog', { name: 'Deleting 1 dive' })).toBeVisible();
  await releaseDelete();
  await expect(page.getByRole('alert')).toHaveText('1 dive deleted');
  expect(files).toEqual([]);
});

test('an error stays until it is closed, and no toast hides a title', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.addInitScript(() => {
    self.showDirectoryPicker = () => Promise.reject(new Error('The drive is gone'));
  });
  await fillList(page);
  await longPress(rows(page).first());
  await press(page, 'Save to folder', 'Save UDDF');
  await expect(text(page, 'The export failed')).toBeVisible();
  await longPress(rows(page).first().getByText('2025'));
  await press(page, 'Delete', 'Delete');
  await expect(page.getByRole('alert')).toHaveText([/1 dive deleted/, /The export failed/]);
  const toast = await page.getByRole('alert').first().boundingBox();
  const subtitle = await text(page, '4 dives on this phone').boundingBox();
  expect(toast.y).toBeGreaterThan(subtitle.y + subtitle.height);

  await expect(page.getByRole('alert')).toHaveText([/The export failed/]);
  await page.getByRole('alert').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
});
