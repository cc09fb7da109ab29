import { expect, test } from '@playwright/test';

import { readUddf, schemaErrors } from '../tests/support/uddf';
import {
  addDives,
  button,
  choose,
  control,
  download,
  exportUddf,
  fillList,
  guardPassed,
  longPress,
  pair,
  rows,
  tab,
  text,
} from './diver';

test('check 1: a fresh install is empty', async ({ page }) => {
  await page.goto('/');
  await expect(text(page, 'No dives yet')).toBeVisible();
  await button(page, 'Go to Devices').click();
  await expect(button(page, 'Add device')).toBeVisible();
});

test('check 2: with Bluetooth off, no scan starts', async ({ page }) => {
  const toggle = () =>
    control(page, (sheet) => sheet.getByRole('checkbox', { name: 'Bluetooth off' }));
  await page.goto('/');
  await toggle();
  await tab(page, 'Devices');
  await button(page, 'Add device').click();
  await expect(text(page, 'Turn on Bluetooth')).toBeVisible();
  await expect(page.getByText(/Searching|Perdix/)).toHaveCount(0);
  await toggle();
  await expect(button(page, /Predator.*Not supported/)).toBeDisabled();
});

test('check 3: a Full Download lists five dives, with no request beyond the app', async ({
  page,
  baseURL,
}) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await fillList(page);
  await expect(rows(page)).toHaveCount(5);
  await expect(rows(page).first()).toContainText('2025-03-16');
  await expect(rows(page).last()).toContainText(/2025-03-14.*Main/);
  await longPress(rows(page).last());
  const { name, xml } = await exportUddf(page);
  expect(name).toBe('dive-2025-03-14-0930.uddf');
  expect(readUddf(xml).all('dive')).toHaveLength(1);
  expect([...origins]).toEqual([baseURL]);
});

test('check 4: a Smart Download fetches the two new dives', async ({ page }) => {
  await pair(page);
  await download(page, 'Full', '5 new dives');
  await button(page, 'Close').click();
  await addDives(page, 2);
  await download(page, 'Smart', '2 new dives');
  await button(page, 'View dives').click();
  await expect(rows(page)).toHaveCount(7);
  expect(new Set(await rows(page).allTextContents()).size).toBe(7);
});

test('check 5: a second Full Download skips all seven', async ({ page }) => {
  await fillList(page, 2);
  await tab(page, 'Devices');
  await button(page, /Main.*7 dives/).click();
  await download(page, 'Full', '0 new dives');
  await expect(text(page, '7 skipped')).toBeVisible();
});

test('check 6: the chart offers NDL and ppO2, and scrubs', async ({ page }) => {
  await fillList(page);
  await rows(page).nth(3).click();
  await page.getByRole('checkbox', { name: 'NDL' }).click();
  await page.getByRole('checkbox', { name: 'ppO₂' }).click();
  await expect(page.getByTestId(/trace-(ndl|ppo2)/)).toHaveCount(2);
  const chart = page.getByRole('slider');
  await chart.scrollIntoViewIfNeeded();
  await guardPassed(page);
  const { x, y, width } = await chart.boundingBox();
  await page.mouse.move(x + 200, y + 100);
  await page.mouse.down();
  await page.mouse.move(x + 30 + (width - 34) * (200 / 2520), y + 100, { steps: 8 });
  await expect(page.getByTestId('readings')).toContainText(
    /Time3:20Depth30\.0 m.*NDL\d+ min.*1\.28 bar/,
  );
});

test('check 7: a depth override leaves the temperature metric, also after a restart', async ({
  page,
}) => {
  await fillList(page);
  await tab(page, 'Settings');
  await button(page, /^Depth/).click();
  await page.getByRole('radio', { name: 'ft', exact: true }).click();
  await expect(text(page, 'Your choice')).toBeVisible();
  await page.goto('/');
  await rows(page).nth(3).click();
  await expect(text(page, 'Max depth').locator('..')).toContainText('98.4 ft');
  await expect(text(page, 'Min temperature').locator('..')).toContainText('°C');
});

test('check 8: Select from a long press ticks that dive', async ({ page }) => {
  await fillList(page);
  await longPress(rows(page).nth(1));
  await button(page.getByRole('dialog'), /^Select/).click();
  await expect(text(page, '1 selected')).toBeVisible();
  await expect(rows(page).nth(1)).toBeChecked();
});

test('check 9: three dives export as one valid file', async ({ page }) => {
  await fillList(page);
  await button(page, 'Select').click();
  await expect(button(page, 'Export')).toBeDisabled();
  for (const row of [0, 1, 3]) await rows(page).nth(row).click();
  await button(page, 'Export').click();
  const { name, xml } = await exportUddf(page);
  expect(name).toMatch(/^dives-\d{4}-\d\d-\d\d\.uddf$/);
  expect(readUddf(xml).all('dive')).toHaveLength(3);
  test.skip(!process.env.UDDF_SCHEMA, 'Set UDDF_SCHEMA to validate the file');
  expect(await schemaErrors([xml])).toEqual([]);
});

test('check 10: deleting all seven empties the list', async ({ page }) => {
  await fillList(page, 2);
  await button(page, 'Select').click();
  await button(page, 'Select All').click();
  await button(page, 'Delete').click();
  await button(page.getByRole('alertdialog', { name: 'Delete 7 dives?' }), 'Delete').click();
  await expect(text(page, 'No dives yet')).toBeVisible();
  await tab(page, 'Devices');
  await expect(button(page, /Main.*0 dives/)).toBeVisible();
});

test('check 11: Set Time brings the clock in step, and reports a refusal', async ({ page }) => {
  const refuse = () =>
    control(page, (sheet) => sheet.getByRole('checkbox', { name: 'Refuse the clock' }));
  const setTime = async () => {
    await button(page, 'Set Time').click();
    await button(page.getByRole('alertdialog'), 'Set Time').click();
  };
  await pair(page);
  await button(page, 'Device Info').click();
  await expect(text(page, /3 min 3\d s behind/)).toBeVisible();
  await setTime();
  await expect(text(page, 'The clock is set')).toBeVisible();
  await expect(text(page, /^(In step|2 s (ahead|behind))$/)).toBeVisible();
  await text(page, 'The clock is set').waitFor({ state: 'hidden' });
  await refuse();
  await setTime();
  await expect(text(page, 'The computer rejected the time change')).toBeVisible();
});

test('check 11: a model with no clock command has no Clock section', async ({ page }) => {
  await pair(page, /Cressi/);
  await button(page, 'Device Info').click();
  await expect(text(page, 'Computer clock').locator('..')).toContainText('Not reported');
  await expect(page.getByText(/^(Set Time|Clock|Drift)$/)).toHaveCount(0);
});

test('check 12: a link lost at 50% changes nothing, and Retry finishes', async ({ page }) => {
  await pair(page);
  await control(page, (sheet) => sheet.getByRole('radio', { name: '50%' }));
  await download(page, 'Full', 'Download failed');
  await expect(text(page, /^0 dives/)).toBeVisible();
  const log = page.waitForEvent('download');
  await button(page, 'Share connection log').click();
  expect((await log).suggestedFilename()).toBe('connection-log.txt');
  await button(page, 'Retry').click();
  await expect(page.getByRole('dialog', { name: '5 new dives' })).toBeVisible();
});

test('pairs by PIN, with a wrong code first', async ({ page }) => {
  const enter = async (pin) => {
    await page.getByRole('textbox', { name: /six digits/ }).fill(pin);
    await button(page, 'Pair').click();
  };
  const shown = async () => (await text(page, /shows PIN/).textContent()).slice(-6);
  await choose(page, /i330R/);
  await enter((await shown()) === '111111' ? '222222' : '111111');
  await expect(text(page, 'That PIN was wrong')).toBeVisible();
  await enter(await shown());
  await button(page, 'Save').click();
  await download(page, 'Full', '5 new dives');
});
