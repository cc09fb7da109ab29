import { expect, test } from '@playwright/test';

import { button, control, fillList, rows, tab, text } from './diver';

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

test('a removed device leaves its dives, and a filter leaves no hidden dive ticked', async ({
  page,
}) => {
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
