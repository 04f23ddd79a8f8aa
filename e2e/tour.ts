import { expect, history, TODAY } from './app';

const LONG = 'Суперэкстрамегакалорийный творожно-шоколадный десерт с черносливом и миндалём 18';

/** 80-character names, five-digit totals, 30 nutrients, a meal and a plan. */
export function crowdedBackup() {
  const backup = history({ last: TODAY, days: 8 });
  const custom = Array.from({ length: 21 }, (_, index) => ({
    id: `n${index}`,
    name: index === 0 ? LONG : `Витамин № ${index}`,
    unit: 'µg',
    builtin: false,
    visible: true,
    order: 9 + index,
  }));
  const per100 = {
    kcal: 899.9,
    protein: 250.7,
    fat: 250.7,
    carbs: 250.7,
    ...Object.fromEntries(custom.map(({ id }) => [id, 999.9])),
  };
  const food = { id: 'long', name: LONG, per100, pricePer100: 999.9, defaultGrams: 4999.5 };
  const entry = {
    id: 'long',
    date: TODAY,
    sectionId: 'long',
    foodId: 'long',
    name: LONG,
    grams: 4999.5,
    nutrients: { ...per100, kcal: 899 },
    order: 0,
  };
  const limits = { ...backup.dayTypeLimits[0].limits, kcal: { min: 10_000, max: 12_000 }, n0: { max: 25_000 } };
  return {
    ...backup,
    nutrients: [...backup.nutrients, ...custom],
    foods: [...backup.foods, food],
    sections: [{ id: 'long', name: LONG, order: -1 }, ...backup.sections],
    entries: [
      ...backup.entries,
      entry,
      ...[4, 5].map((day) => ({ ...entry, id: `long${day}`, date: `2027-01-0${day}` })),
    ],
    templates: [
      { id: 'meal', name: `Блюдо ${LONG}`.slice(0, 80), items: [{ foodId: 'long', grams: 5000 }], servings: 3 },
    ],
    planEntries: [{ id: 'plan', weekday: 3, sectionId: 'lunch', foodId: 'long', grams: 4999.5, order: 0 }],
    dayTypeLimits: backup.dayTypeLimits.map((row) => ({ ...row, limits })),
  };
}

/** The ten screens of an empty diary. */
export async function emptyTour(app, look) {
  await look('day');
  await app.tap(app.id('add-lunch'));
  await look('picker');
  await app.tap('Создать продукт');
  await look('food');
  for (const path of ['foods', 'nutrients', 'limits', 'plan', 'calendar', 'data']) {
    await app.open(`/${path}`);
    await look(path);
  }
  await app.open();
  await app.createFood('Гречка');
  await app.menu('Продукты');
  await app.tap('Новое блюдо');
  await look('meal');
}

/** The ten screens and every sheet of the crowded diary. */
export async function crowdedTour(app, look) {
  const sheet = async (name, ...taps) => {
    for (const target of taps) await app.tap(target);
    await expect(app.sheet()).toBeVisible();
    await look(name);
    await app.tap('Закрыть');
  };
  await look('day');
  await sheet('day-type', app.id('day-type'));
  await sheet('breakdown', app.id('total-kcal'));
  await sheet('menu', 'Меню');
  await sheet('sections', 'Меню', /^Разделы/);
  await sheet('entry', /^Суперэкстра.* 18, Б/);
  await sheet('copy', /^Действия с разделом: Супер/, 'Скопировать на другой день');
  await look('entries');
  await app.tap(app.id('day-next'));
  await app.id('repeat-long').scrollIntoViewIfNeeded();
  await look('suggestions');
  await app.tap(app.id('day-previous'));
  await app.tap(app.id('add-long'));
  await app.id('search').fill('суперэкстра');
  await look('picker');
  await sheet('amount', app.id('pick').first());
  await sheet('calories', 'Только калории');

  await app.open('/foods');
  await app.id('search').fill('суперэкстра');
  await look('foods');
  await app.tap(/^Суперэкстра/);
  await look('food');
  await app.tap('Назад');
  await app.tap(/^Блюдо Супер/);
  await look('meal');
  await app.open('/limits');
  await app.tap(/^Среда/);
  await look('limits');
  await app.open('/nutrients');
  await look('nutrients');
  await sheet('nutrient', 'Добавить нутриент');
  await app.open('/plan');
  await look('plan');
  await sheet('range', /^Применить к периоду/);
  await app.open('/calendar');
  await look('calendar');
  await sheet('month', /Выбрать месяц/);
  await app.open('/data');
  await look('data');
  await app.chooseFile(history());
  await expect(app.id('import-merge')).toBeVisible();
  await look('preview');
}
