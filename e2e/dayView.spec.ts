import { expect, history, test, TODAY } from './app';
import { failNextWrite } from './storage';

const BASIC_LIMITS = { kcal: { min: 1500, max: 1850 }, protein: { min: 110 }, fat: { max: 70 }, carbs: { max: 220 } };

/** A history with limits on calories and Б/Ж/У only, and as many of today's entries as asked. */
function withBasicLimits(todays) {
  const backup = history({ last: TODAY });
  for (const row of backup.dayTypeLimits) row.limits = BASIC_LIMITS;
  return { ...backup, entries: backup.entries.slice(0, 27 * 15 + todays) };
}

const overlap = (a, b) => a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

test('the first entry starts within 480 dp, and every measure has its handle', async ({ app, page }) => {
  await app.startWith(withBasicLimits(2));
  await expect(app.id('usual').first()).toBeVisible();
  expect((await app.id('entry').first().boundingBox()).y).toBeLessThanOrEqual(480);
  await expect(page.getByTestId(/^total-/)).toHaveCount(11);
  await expect(app.id('total-kcal')).toContainText('1500–1850');
  await app.total('leucine', 'Лейцин: нет данных');
});

test('scrolled down, the limited measures stay pinned and the plus stays in reach', async ({ app }) => {
  await app.startWith(withBasicLimits(15));
  await expect(app.id('pinned-totals')).toBeHidden();
  await app.id('add-snack').scrollIntoViewIfNeeded();
  await expect(app.id('pinned-totals')).toContainText(/Калории.*1850.*Белки.*Жиры.*Углеводы/);
  expect((await app.id('add').boundingBox()).y).toBeGreaterThan(760);
  await app.tap(app.id('add'));
  await expect(app.id('search')).toBeFocused();
});

test('tiles stay under the finger while the totals grow, and a message takes no control’s place', async ({
  app,
  page,
}) => {
  await app.startWith(withBasicLimits(0));
  await expect(app.id('repeat-breakfast')).toHaveText(/^Как вчера: 4 записи, [\d,]+ ккал$/);
  const boxes = () =>
    Promise.all([app.id('usual').nth(0), app.id('usual').nth(1), app.id('add')].map((target) => target.boundingBox()));
  const before = await boxes();
  await app.touch(await app.centreOf(app.id('usual').first()));
  await app.saved('Овсяные хлопья');
  await page.waitForTimeout(1500);
  expect(await boxes()).toEqual(before);
  expect(overlap(await app.id('toast').boundingBox(), before[2])).toBe(false);
  await app.touch({ x: before[1].x + 20, y: before[1].y + 20 });
  await expect(app.id('entry')).toHaveText([/Овсяные хлопья/, /Молоко/]);
});

test('over a sheet an error shows in full, clear of the sheet', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.startWith(withBasicLimits(2));
  await app.tap(/^Овсяные хлопья, Б/);
  await failNextWrite(page);
  await app.tap('Ещё раз');
  await app.saved('есть ли свободное место');
  await expect(app.id('toast')).toBeInViewport({ ratio: 1 });
  const [toast, handle] = await Promise.all([app.id('toast').boundingBox(), app.id('sheet-handle').boundingBox()]);
  expect(toast.y + toast.height).toBeLessThanOrEqual(handle.y + handle.height);
});

test('the entry sheet shows the whole snapshot, and logs it again', async ({ app }) => {
  await app.startWith(withBasicLimits(1));
  await app.tap(/^Овсяные хлопья, Б/);
  await expect(app.sheet()).toContainText(/219,6.*Клетчатка.*Калий.*мг.*Стоимость.*₽.*Нет данных: лейцин/);
  await app.tap('Ещё раз');
  await expect(app.entry('Овсяные хлопья')).toHaveCount(2);
});

test('the week and the calendar give a day one verdict, and the week’s sheet copies as text', async ({ app, page }) => {
  const backup = withBasicLimits(2);
  for (const row of backup.dayTypeLimits) row.limits = { kcal: { max: 5000 }, fat: { max: 10 } };
  await app.startWith(backup);
  await expect(app.button(/^Пн 4/)).toHaveAccessibleName('Пн 4, 04.01.2027, Тренировка, лимиты нарушены');
  await app.tap(app.id('week'));
  await expect(app.id('week-fat')).toContainText(/В среднем [\d,]+ г за 2 дня\s+Дней с нарушением: 2/);
  await expect(app.sheet().getByLabel('Четверг: Тренировка')).toBeVisible();
  await app.tap(app.id('copy-week'));
  await app.saved('Неделя скопирована');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^Неделя 04.01.2027 – 10.01.2027\n\nКалории\nПн 04.01.2027 \(Тренировка\)/,
  );
});
