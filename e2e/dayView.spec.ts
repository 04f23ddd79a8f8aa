import { expect, history, test, TODAY } from './app';
import { failNextWrite } from './storage';

const BASIC_LIMITS = { kcal: { min: 1500, max: 1850 }, protein: { min: 110 }, fat: { max: 70 }, carbs: { max: 220 } };

/** A history with as many of today's entries as asked, and by default with limits on calories and Б/Ж/У only. */
function diaryWith(todays, limits = BASIC_LIMITS) {
  const backup = history({ last: TODAY });
  for (const row of backup.dayTypeLimits) row.limits = limits;
  return { ...backup, entries: backup.entries.slice(0, 27 * 15 + todays) };
}

const overlap = (a, b) => a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

test('the first entry starts within 580 dp, and every measure has its handle', async ({ app, page }) => {
  await app.startWith(diaryWith(2));
  await expect(app.id('usual').first()).toBeVisible();
  expect((await app.id('entry').first().boundingBox()).y).toBeLessThanOrEqual(580);
  await expect(page.getByTestId(/^total-/)).toHaveCount(11);
  await expect(app.id('total-kcal')).toContainText('1500–1850');
  await app.total('leucine', 'Лейцин: нет данных');
});

test('scrolled down, the limited measures stay pinned and the plus stays in reach', async ({ app }) => {
  await app.startWith(diaryWith(15));
  await expect(app.id('pinned-totals')).toBeHidden();
  await app.id('add-snack').scrollIntoViewIfNeeded();
  await expect(app.id('pinned-totals')).toContainText(/Калории.*1850.*Белки.*Жиры.*Углеводы/);
  expect((await app.id('add').boundingBox()).y).toBeGreaterThan(760);
  await app.tap(app.id('add'));
  await expect(app.id('search')).toBeFocused();
});

const TILE_SETUPS = {
  'with no limits': [{}, 390, 844],
  'with limits on calories and Б/Ж/У': [BASIC_LIMITS, 390, 844],
  'on a tall phone, with maximums that are passed or cannot be checked': [
    { potassium: { max: 10 }, leucine: { max: 9 } },
    412,
    915,
  ],
  'on a narrow phone': [{}, 320, 700],
};

for (const [name, [limits, width, height]] of Object.entries(TILE_SETUPS)) {
  test(`two tiles of an empty day are tapped in a row and nothing moves, ${name}`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    await app.startWith(diaryWith(0, limits));
    const targets = [
      app.id('usual').nth(0),
      app.id('usual').nth(1),
      app.id('add'),
      app.id('total-cost'),
      app.id('week'),
    ];
    const boxes = () => Promise.all(targets.map((target) => target.boundingBox()));
    const before = await boxes();
    for (const [tile, food] of ['Овсяные хлопья', 'Молоко'].entries()) {
      await app.touch({ x: before[tile].x + 20, y: before[tile].y + 20 });
      await app.saved(food);
      expect(await boxes()).toEqual(before);
    }
    expect(overlap(await app.id('toast').boundingBox(), before[2])).toBe(false);
    await expect(app.id('entry')).toHaveText([/Овсяные хлопья/, /Молоко/]);
  });
}

test('first launch shows zeros, one way to set limits and a hint to log', async ({ app, page }) => {
  await app.open();
  await app.total('kcal', 'Калории: 0 ккал');
  await expect(page.getByTestId(/^total-/)).toHaveText(Array(11).fill(/0\s\S+$/));
  await expect(app.text(/нет данных|создать/i)).toHaveCount(0);
  await expect(app.button('Задать лимиты')).toHaveCount(1);
  await expect(app.id('dock')).toContainText('напишите, что съели');
});

test('a food that limited totals leave out is named once, and its row is no taller for it', async ({ app, page }) => {
  const backup = diaryWith(1, { potassium: { max: 2000 }, fiber: { min: 25 } });
  const soup = {
    id: 'soup',
    date: TODAY,
    sectionId: 'breakfast',
    name: 'Суп',
    grams: 300,
    nutrients: { kcal: 60 },
    order: 1,
  };
  await app.startWith({ ...backup, entries: [...backup.entries, soup] });
  await app.open();
  await expect(app.id('total-potassium')).toContainText('≥');
  await expect(app.text(/без учёта|нет данных/i)).toHaveText(['Без учёта: Суп']);
  await expect(app.id('entry').filter({ has: page.getByTestId('left-out-mark') })).toHaveText([/Суп/]);
  for (const row of await app.id('entry').all()) expect((await row.boundingBox()).height).toBe(64);
  await app.tap('Без учёта: Суп');
  await expect(app.sheet()).toContainText('Суп, 300 г');
});

test('the week’s sheet shows four measures without scrolling', async ({ app }) => {
  await app.startWith(diaryWith(15));
  await app.tap(app.id('week'));
  await app.id('copy-week').click({ trial: true });
  for (const id of Object.keys(BASIC_LIMITS)) await expect(app.id(`week-${id}`)).toBeInViewport({ ratio: 1 });
  await expect
    .poll(async () => overlap(await app.id('week-carbs').boundingBox(), await app.id('copy-week').boundingBox()))
    .toBe(false);
});

test('a minimum that cannot be checked is hollow in the calendar, as in the week', async ({ app }) => {
  await app.startWith(diaryWith(0, { leucine: { min: 3 } }));
  await expect(app.button(/^Вт 5/)).toHaveAccessibleName(/проверить минимум$/);
  await app.menu('Календарь');
  await expect(app.id('calendar-2027-01-05').getByTestId('dot-hollow')).toBeVisible();
});

test('over a sheet an error shows in full, clear of the sheet', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.startWith(diaryWith(2));
  await app.tap(/^Овсяные хлопья, Б/);
  await failNextWrite(page);
  await app.tap('Ещё раз');
  await app.saved('есть ли свободное место');
  await expect(app.id('toast')).toBeInViewport({ ratio: 1 });
  const [toast, handle] = await Promise.all([app.id('toast').boundingBox(), app.id('sheet-handle').boundingBox()]);
  expect(toast.y + toast.height).toBeLessThanOrEqual(handle.y + handle.height);
});

test('the entry sheet shows the whole snapshot, and logs it again', async ({ app }) => {
  await app.startWith(diaryWith(1));
  await app.tap(/^Овсяные хлопья, Б/);
  await expect(app.sheet()).toContainText(/219,6.*Клетчатка.*Калий.*мг.*Стоимость.*₽.*Нет данных: лейцин/);
  await app.tap('Ещё раз');
  await expect(app.entry('Овсяные хлопья')).toHaveCount(2);
});

test('the week and the calendar give a day one verdict, and the week’s sheet copies as text', async ({ app, page }) => {
  const backup = diaryWith(2);
  for (const row of backup.dayTypeLimits) row.limits = { kcal: { max: 5000 }, fat: { max: 10 } };
  await app.startWith(backup);
  await expect(app.button(/^Пн 4/)).toHaveAccessibleName('Пн 4, 04.01.2027, Тренировка, лимиты нарушены');
  await app.tap(app.id('week'));
  await expect(app.id('week-fat')).toContainText(/В среднем [\d,]+ г за 2 дня\s*Дней с нарушением: 2/);
  await expect(app.sheet().getByLabel('Четверг: Тренировка')).toBeVisible();
  await app.tap(app.id('copy-week'));
  await app.saved('Неделя скопирована');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^Неделя 04.01.2027 – 10.01.2027\n\nКалории\nПн 04.01.2027 \(Тренировка\)/,
  );
});
