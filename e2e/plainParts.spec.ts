import { expect, test } from '@playwright/test';

import {
  addDives,
  button,
  choose,
  download,
  fillList,
  guardPassed,
  pair,
  rows,
  tab,
  text,
} from './diver';

const [DECO, REBREATHER, NITROX] = [1, 2, 3];
const overlay = (page, name) => page.getByRole('checkbox', { name });
const readings = (page) => page.getByTestId('readings');

async function openDive(page, row) {
  await fillList(page);
  await rows(page).nth(row).click();
}

async function touchChart(page, share) {
  const { width } = await page.getByRole('slider').boundingBox();
  const x = 30 + (width - 34) * share;
  await page.getByRole('slider').click({ position: { x, y: 100 } });
  return x;
}

/** The words that the page has had to split over two lines. */
const brokenWords = (page) =>
  page.evaluate(() => {
    const broken = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      for (const word of texts.currentNode.textContent.matchAll(/[\w.]+/g)) {
        const range = document.createRange();
        range.setStart(texts.currentNode, word.index);
        range.setEnd(texts.currentNode, word.index + word[0].length);
        const tops = new Set([...range.getClientRects()].map(({ top }) => top));
        if (tops.size > 1) broken.push(word[0]);
      }
    }
    return broken;
  });

test('scrubbing gives the gas breathed, with the cursor under the finger', async ({ page }) => {
  await openDive(page, DECO);
  await touchChart(page, 0.3);
  await expect(readings(page)).toContainText('GasAir');
  const x = await touchChart(page, 0.7);
  await expect(readings(page)).toContainText('GasEAN50');
  const [chart, cursor] = [page.getByRole('slider'), page.getByTestId('cursor')];
  expect((await cursor.boundingBox()).x - (await chart.boundingBox()).x).toBeCloseTo(x, -0.6);
  // A phone that mirrors its layouts swaps these two.
  const { left, right } = await cursor.evaluate((line) => ({
    left: parseFloat(getComputedStyle(line).left),
    right: parseFloat(getComputedStyle(line).right),
  }));
  expect(left).toBeCloseTo(right, 0);
});

test("a rebreather's readings give its setpoint, and its tanks can be told apart", async ({
  page,
}) => {
  await openDive(page, REBREATHER);
  await overlay(page, 'Tank pressure').click();
  await touchChart(page, 0.3);
  await expect(readings(page)).toContainText(
    /DiluentAirSetpoint1\.30 bar.*Tank 1, diluent\d+ barTank 2, oxygen\d+ bar/,
  );
  await expect(page.getByTestId('tank-badge')).toHaveText(['1', '2']);
  await expect(page.getByTestId('trace-tank').last().locator('path')).toHaveAttribute(
    'stroke-dasharray',
    /\d/,
  );
});

test('every overlay shows its range, and stays on for the next dive', async ({ page }) => {
  await openDive(page, NITROX);
  for (const name of ['Temperature', 'NDL', 'CNS']) await overlay(page, name).click();
  await expect(page.getByTestId('ranges')).toHaveText('21.0 – 27.0 °CNDL 17 – 99 minCNS 0 – 9%');
  await button(page, 'Back').click();
  await rows(page).nth(DECO).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([
    'Temperature',
    'NDL',
    'CNS',
    'Ceiling and stops',
  ]);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('scrolling the page from the chart places no cursor', async ({ page, context }) => {
    await openDive(page, DECO);
    const chart = page.getByRole('slider');
    await expect(page.getByTestId('trace-depth')).toBeVisible();
    await guardPassed(page);
    const { x, y } = await chart.boundingBox();
    const devTools = await context.newCDPSession(page);
    const touch = (type, ...touchPoints) =>
      devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', { x: x + 150, y: y + 200 });
    for (let step = 1; step <= 12; step++) {
      await touch('touchMove', { x: x + 150 + 2 * step, y: y + 200 - 10 * step });
    }
    await touch('touchEnd');
    await expect.poll(async () => (await chart.boundingBox()).y).toBeLessThan(y - 50);
    await expect(readings(page)).toHaveCount(0);
    await expect(page.getByTestId('cursor')).toHaveCSS('opacity', '0');
  });
});

// A browser has no large type. A screen of 200 px leaves less room than 320 px at 160 %.
test('no word breaks where there is little room', async ({ page }) => {
  await openDive(page, REBREATHER);
  await touchChart(page, 0.5);
  for (const width of [320, 200]) {
    await page.setViewportSize({ width, height: 800 });
    await expect.poll(() => brokenWords(page)).toEqual([]);
  }
  await page.goto('/');
  await tab(page, 'Settings');
  await expect(text(page, 'Metric default')).toBeVisible();
  expect(await brokenWords(page)).toEqual([]);
});

test('a long name wraps on a narrow screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await choose(page, /Scubapro/);
  await page.getByRole('textbox', { name: 'Name' }).fill('W'.repeat(40));
  await button(page, 'Save').click();
  await download(page, 'Full', '5 new dives');
  await button(page, 'View dives').click();
  await rows(page).first().click();
  const { x, width } = await text(page, /^Device$/)
    .locator('..')
    .getByText(/^W+$/)
    .boundingBox();
  expect(x + width).toBeLessThan(300);
});

test('dives added to a simulated computer are still there after a reload', async ({ page }) => {
  await pair(page);
  await addDives(page, 2);
  await page.goto('/');
  await tab(page, 'Devices');
  await button(page, /Main/).click();
  await download(page, 'Full', '7 new dives');
});

test('Supported Devices says what a model needs, and which cannot be read', async ({ page }) => {
  await page.goto('/');
  await tab(page, 'Settings');
  await button(page, 'Supported Devices').click();
  for (const [search, answer] of [
    ['Puck Pro Plus', 'Needs the BlueLink Pro clip'],
    ['donatelo', 'Needs its Bluetooth interface'],
    ['HW Frog', 'Not supported'],
    ['zzzz', 'Nothing by that name'],
  ]) {
    await page.getByLabel('Search').fill(search);
    await expect(page.getByText(answer)).toHaveCount(1);
  }
});

test("the Suunto's tank is an 80 under Imperial", async ({ page }) => {
  await pair(page, /Suunto/);
  await download(page, 'Full', '5 new dives');
  await button(page, 'View dives').click();
  await expect(text(page, '5 dives on this phone')).toBeVisible();
  await guardPassed(page);
  await tab(page, 'Settings');
  await button(page, /^Unit system/).click();
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await tab(page, 'Dives');
  await rows(page).last().click();
  await expect(text(page, 'Tank 1 size').locator('..')).toContainText('80 cu ft at 3000 psi');
});

test('the Scubapro holds dives of its own', async ({ page }) => {
  await pair(page, /Scubapro/);
  await download(page, 'Full', '5 new dives');
  await button(page, 'View dives').click();
  await expect(rows(page).last()).toContainText(/2024-06-08.*19\.3 m/);
});
