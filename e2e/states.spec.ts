import { expect, test } from '@playwright/test';

import parser from '../src/config/parserVersion.json';
import { SKIP_LATENCY } from '../tools/preview/browser';
import { button, control, exportUddf, fillList, rows, tab, text } from './diver';

test('a scan that finds nothing times out, and Retry searches again', async ({ page }) => {
  const toggle = () =>
    control(page, (sheet) => sheet.getByRole('checkbox', { name: 'out of range' }));
  await page.goto('/');
  await toggle();
  await tab(page, 'Devices');
  await button(page, 'Add device').click();
  await expect(text(page, 'No computer found; put it in Bluetooth mode')).toBeVisible({
    timeout: 40_000,
  });
  await toggle();
  await button(page, 'Retry').click();
  await expect(button(page, /Perdix 2/)).toBeVisible();
});

test('a database that cannot be opened is reported and left whole', async ({ page, context }) => {
  await fillList(page);
  // The first tab holds the database.
  const second = await context.newPage();
  await second.goto('/');
  await expect(text(second, 'Your dives cannot be opened')).toBeVisible();
  await expect(button(second, 'Retry')).toBeVisible();
  await page.close();
  await second.reload();
  await expect(rows(second)).toHaveCount(5);
});

test('a removed device leaves its dives, and a filter counts no hidden dive', async ({ page }) => {
  await fillList(page);
  await tab(page, 'Devices');
  await button(page, /Main.*5 dives/).click();
  await button(page, 'Remove device').click();
  await button(page.getByRole('alertdialog'), 'Remove').click();
  await button(page, 'Add device').click();
  await button(page, /Cressi/).click();
  await button(page, 'Save').click();
  await button(page, 'Smart Download').click();
  await button(page, 'View dives').click({ timeout: 60_000 });
  await button(page, 'Select').click();
  await button(page, 'Select All').click();
  await expect(text(page, '5 selected')).toBeVisible();
  await page.getByRole('radio', { name: 'Removed devices' }).click();
  await expect(text(page, '0 selected')).toBeVisible();
  await expect(rows(page).filter({ visible: true }).first()).toContainText('Main (removed)');
});

test('Supported Devices can be searched', async ({ page }) => {
  await page.goto('/');
  await tab(page, 'Settings');
  await button(page, 'Supported Devices').click();
  await page.getByLabel('Search').fill('divesystem atom');
  await expect(page.getByText('Sets clock')).toHaveCount(1);
  await expect(text(page, 'Ratio (DiveSystem)')).toBeVisible();
});

test('an export of over 200 dives shows progress, and Cancel shares nothing', async ({
  page,
  context,
}) => {
  test.slow();
  const shared = [];
  page.on('download', (file) => shared.push(file));
  await page.addInitScript(SKIP_LATENCY);
  await fillList(page, 250);
  await button(page, 'Select').click();
  await button(page, 'Select All').click();
  await button(page, 'Export').click();
  // Or the file would be written before Cancel could be pressed.
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 12 });
  await button(page, 'Export UDDF').click();
  await expect(page.getByRole('progressbar', { name: 'Writing the file' })).toBeVisible();
  await button(page.getByRole('dialog'), 'Cancel').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 1 });

  await button(page, 'Export').click();
  expect((await exportUddf(page)).xml.match(/<dive /g)).toHaveLength(255);
  expect(shared).toHaveLength(1);
});

test("a dive's page gives its longest time to surface", async ({ page }) => {
  await fillList(page);
  await rows(page).last().click();
  // 18.2 m with no stop, at the stand-in's 9 m a minute.
  await expect(text(page, 'Longest time to surface').locator('..')).toContainText(/surface3 min$/);
});

test('the build carries the current parser version', async ({ page }) => {
  const script = page.waitForResponse(/entry-.*\.js$/);
  await page.goto('/');
  const [, built] = /parserVersion\\":(\d+)/.exec(await (await script).text());
  expect(Number(built)).toBe(parser.parserVersion);
});
