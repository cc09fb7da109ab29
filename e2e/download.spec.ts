import { expect, test } from '@playwright/test';

import { addDives, button, control, pair, rows, tab, text } from './diver';

const dropAt = (page, percent) =>
  control(page, (sheet) => sheet.getByRole('radio', { name: percent }));

test('a cancelled download can be saved as far as it got, and the rest stays owed', async ({
  page,
}) => {
  await pair(page);
  await addDives(page, 250);
  await button(page, 'Smart Download').click();
  await expect(page.getByRole('progressbar', { name: /^([3-9]|\d\d) of 255$/ })).toBeVisible();
  await expect(text(page, /min left|a minute left/)).toBeVisible();
  await expect(text(page, 'Keep the app open')).toBeVisible();
  await button(page, 'Cancel').click();

  const save = button(page, /^Save the \d+ read so far$/);
  const count = Number(/\d+/.exec(await save.innerText())[0]);
  await save.click();
  const result = page.getByRole('dialog', { name: `${count} new dives` });
  await expect(result).toContainText(`${255 - count} dives still to be fetched`);
  await button(result, 'Close').click();
  await expect(result).toHaveCount(0);
  await expect(text(page, `${255 - count} dives still to be fetched`)).toBeVisible();
  await page.goBack();
  await tab(page, 'Dives');
  await expect(text(page, `${count} dives on this phone`)).toBeVisible();
});

test('the Device screen tells of an interrupted download until it is finished', async ({
  page,
}) => {
  await pair(page);
  await dropAt(page, '50%');
  await button(page, 'Smart Download').click();
  const failure = page.getByRole('dialog', { name: 'Download failed' });
  await expect(failure).toContainText('The 2 new dives read so far are kept');
  await button(failure, 'Close').click();
  await expect(text(page, '2 dives are read but not yet in your list')).toBeVisible();
  await expect(text(page, '3 dives still to be fetched')).toBeVisible();
  await expect(text(page, 'Could not be transferred: 2025-03-15 09:44')).toBeVisible();

  await button(page, 'Smart Download').click();
  await expect(page.getByRole('dialog', { name: '5 new dives' })).toBeVisible();
  await expect(page.getByText('still to be fetched')).toHaveCount(0);
  await button(page, 'View dives').click();
  await expect(rows(page)).toHaveCount(5);
});

test('a download that has read nothing does not say that it kept anything', async ({ page }) => {
  await pair(page);
  await control(page, (sheet) => sheet.getByRole('checkbox', { name: 'Bluetooth off' }));
  await button(page, 'Smart Download').click();
  const failure = page.getByRole('dialog', { name: 'Download failed' });
  await expect(failure).toContainText('Your list is unchanged.');
  await expect(failure).not.toContainText('so far');
});
