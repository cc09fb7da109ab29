import { expect, test } from '@playwright/test';

import {
  addDives,
  button,
  diveCount,
  exportUddf,
  fillList,
  longPress,
  press,
  rows,
  sharedBy,
  tab,
  text,
} from './diver';

/** No test can work the system's picker, so it answers with a folder of the browser's own. */
const answerPicker = (page) =>
  page.addInitScript(() => {
    self.showDirectoryPicker = async () => {
      if (self.isPickerClosed) throw new DOMException('Closed', 'AbortError');
      return (await navigator.storage.getDirectory()).getDirectoryHandle('Logs', { create: true });
    };
  });

const savedFiles = (page) =>
  page.evaluate(async () => {
    const files = {};
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('Logs');
    for await (const [name, file] of folder) files[name] = await (await file.getFile()).text();
    return files;
  });

test("a trip's new dives are in the share sheet in five taps", async ({ page }) => {
  await fillList(page);
  await addDives(page, 2);
  const file = await sharedBy(page, async () => {
    await tab(page, 'Devices');
    await press(page, /^Main/, 'Smart Download', 'Export 2 new dives', 'Export UDDF');
  });
  expect(file.xml.match(/(?<=<divenumber>)\d+/g)).toEqual(['6', '7']);
  await press(page, 'View dives');
  await expect(rows(page)).toHaveCount(7);
});

test("Export for Subsurface shares Subsurface's own format", async ({ page }) => {
  await fillList(page);
  await press(page, 'Select', 'Select All', 'Export');
  const file = await sharedBy(page, () => press(page, 'Export for Subsurface'));
  expect(file.name).toMatch(/^dives-[\d-]+\.ssrf$/);
  expect(file.xml).toContain('<divelog');
  expect(diveCount(file)).toBe(5);
});

test('Save to folder never overwrites, and counts as an export', async ({ page }) => {
  await answerPicker(page);
  await fillList(page);
  const name = 'dive-2025-03-14-0930';
  for (const [format, savedAs] of [
    ['Save UDDF', `${name}.uddf`],
    ['Save UDDF', `${name} (2).uddf`],
    ['Save for Subsurface', `${name}.ssrf`],
  ]) {
    await longPress(rows(page).last());
    await press(page, 'Save to folder', format);
    await expect(page.getByRole('alert')).toHaveText(`1 dive saved${savedAs}`);
  }
  expect(await savedFiles(page)).toEqual({
    [`${name}.uddf`]: expect.stringMatching(/<\/uddf>\n$/),
    [`${name} (2).uddf`]: expect.stringMatching(/<\/uddf>\n$/),
    [`${name}.ssrf`]: expect.stringMatching(/<\/divelog>\n$/),
  });
  await press(page, 'Select', 'Select All', 'Delete');
  await expect(text(page, '4 of them were never put in an export.')).toBeVisible();
});

test('closing the folder picker is no error, and no export', async ({ page }) => {
  await answerPicker(page);
  await fillList(page);
  await page.evaluate(() => (self.isPickerClosed = true));
  await press(page, 'Select', 'Select All', 'Export', 'Save to folder', 'Save UDDF', 'Delete');
  await expect(text(page, 'These 5 dives were never put in an export.')).toBeVisible();
  await button(page.getByRole('alertdialog'), 'Cancel').click();
  await expect(text(page, '5 selected')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test("a file can be named by its dives' range", async ({ page }) => {
  await fillList(page);
  await tab(page, 'Settings');
  await press(page, 'File names');
  await page.getByRole('radio', { name: 'Date range and computer' }).click();
  await tab(page, 'Dives');
  await press(page, 'Select', 'Select All', 'Export');
  expect((await exportUddf(page)).name).toBe('dives-2025-03-14-to-2025-03-16-Main.uddf');
});
