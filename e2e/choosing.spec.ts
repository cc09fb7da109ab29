import { expect, test } from '@playwright/test';

import { readUddf } from '../tests/support/uddf';
import {
  button,
  chip,
  diveCount,
  download,
  downloadTwoMore,
  exportUddf,
  fillList,
  guardPassed,
  longPress,
  press,
  rows,
  tab,
  text,
} from './diver';

async function fillFromTwoDownloads(page) {
  await fillList(page);
  await downloadTwoMore(page);
  await press(page, 'View dives');
  await expect(rows(page)).toHaveCount(7);
}

test('a row gives its number, and speaks all that it shows', async ({ page }) => {
  await fillList(page);
  await expect(rows(page).last()).toContainText('#1');
  await expect(rows(page).last()).toHaveAccessibleName(
    'Dive 1, 2025-03-14 09:30, 18.2 m, 48 min, Main',
  );
  await expect(page.getByRole('heading', { name: 'March 2025, 5 dives' })).toBeVisible();
});

test('a heading ticks its month, and no other', async ({ page }) => {
  await fillList(page);
  await tab(page, 'Devices');
  await press(page, 'Add device', /Cressi/, 'Save');
  await download(page, 'Smart', '5 new dives');
  await press(page, 'View dives');
  await chip(page, 'All').click();
  await press(page, 'Select');
  const march = page.getByRole('checkbox', { name: 'March 2025, 5 dives' });
  await rows(page).first().click();
  await expect(march).toHaveAttribute('aria-checked', 'mixed');
  await march.click();
  await expect(march).toBeChecked();
  await press(page, 'Export');
  const { xml } = await exportUddf(page);
  expect(readUddf(xml).texts('informationbeforedive/datetime')).toEqual(
    Array(5).fill(expect.stringMatching(/^2025-03/)),
  );

  await press(page, 'Select All');
  await march.click();
  await expect(text(page, '5 selected')).toBeVisible();
  await expect(rows(page).first()).not.toBeChecked();
  await expect(rows(page).nth(5)).toBeChecked();
});

test('a long press ticks up to the dive ticked last, in either direction', async ({ page }) => {
  const ticks = () =>
    rows(page).evaluateAll((all) => all.map((row) => row.ariaChecked[0]).join(''));
  await fillList(page, 2);
  await press(page, 'Select');
  await longPress(rows(page).nth(0));
  await expect.poll(ticks).toBe('tffffff');
  await rows(page).nth(4).click();
  await longPress(rows(page).nth(2));
  await expect.poll(ticks).toBe('tftttff');
  await rows(page).nth(3).click();
  await longPress(rows(page).nth(5));
  await expect.poll(ticks).toBe('tfttttf');
});

test('ticks survive a change of chip, and only those shown are acted on', async ({ page }) => {
  await fillFromTwoDownloads(page);
  await press(page, 'Select');
  for (const row of [0, 2, 3]) await rows(page).nth(row).click();
  await chip(page, 'Last download').click();
  await expect(rows(page)).toHaveText([/#7/, /#6/]);
  await expect(text(page, '1 selected')).toBeVisible();
  await expect(text(page, '2 more are filtered out')).toBeVisible();
  await press(page, 'Export');
  expect(diveCount(await exportUddf(page))).toBe(1);

  await press(page, 'Select All', 'Deselect All');
  await expect(button(page, 'Delete')).toBeDisabled();
  await chip(page, 'All').click();
  await expect(text(page, '2 selected')).toBeVisible();

  await chip(page, 'Last download').click();
  await press(page, 'Select All', 'Delete');
  await button(page.getByRole('alertdialog', { name: 'Delete 2 dives?' }), 'Delete').click();
  await expect(rows(page)).toHaveText([/#5/, /#4/, /#3/, /#2/, /#1/]);
  await expect(chip(page, 'All')).toBeChecked();
});

test('View dives starts at the top, with its chip in view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await fillList(page, 2);
  await chip(page, 'All').click();
  await rows(page).first().hover();
  await guardPassed(page);
  await page.mouse.wheel(0, 1500);
  await expect(chip(page, 'Main')).not.toBeInViewport();
  await downloadTwoMore(page);
  await press(page, 'View dives');
  await expect(chip(page, 'Main')).toBeChecked();
  await expect(chip(page, 'Main')).toBeInViewport({ ratio: 1 });
  await expect(rows(page).filter({ hasText: '#9' })).toBeInViewport();
});

test('the delete dialog counts the dives that were never exported', async ({ page }) => {
  const question = page.getByRole('alertdialog');
  await fillList(page);
  await press(page, 'Select', 'Select All', 'Delete');
  await expect(question).toContainText('These 5 dives were never put in an export.');
  await press(page, 'Cancel');
  for (const row of [0, 1]) await rows(page).nth(row).click();
  await press(page, 'Export');
  await exportUddf(page);
  await press(page, 'Delete');
  await expect(question).toContainText('Delete 3 dives?');
  await expect(question).not.toContainText(/export|safe/i);

  await page.reload();
  await press(page, 'Select', 'Select All', 'Delete');
  await expect(question).toContainText('2 of them were never put in an export.');
});
