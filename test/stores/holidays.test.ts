import { MS_PER_DAY } from '@/constants/time';
import { calendarWithDaysOff, countWorkingDays, spanFrom } from '@/planning/dates/calendar';
import { areHolidaysUnavailable, createHolidaysStore, holidaysFor } from '@/stores/holidays.store';
import { createFakeDevice } from '@/test/fakes/device';
import { createFakeHolidaySource } from '@/test/fakes/holidays';
import { createFakeKeyValue } from '@/test/fakes/keyValue';
import { NOW, aProject, aTask, day, isoDates } from '@/test/support/builders';
import type { HolidaySettings } from '@/types/holidays.types';

const PORTUGAL: HolidaySettings = { holidayCountry: 'PT', holidayRegion: null };
const MADEIRA = { holidayCountry: 'PT', holidayRegion: 'PT-30' };
const SPAIN = { holidayCountry: 'ES', holidayRegion: null };
const BRITAIN = { holidayCountry: 'GB', holidayRegion: null };

function open({ keyValue = createFakeKeyValue(), now = NOW } = {}) {
  const source = createFakeHolidaySource({
    PT: [
      { date: '2027-01-01', name: 'New Year' },
      { date: '2027-07-01', name: 'Madeira Day', regions: ['PT-30'] },
    ],
    ES: [
      { date: '2027-01-06', name: 'Epiphany' },
      { date: '2027-01-06', name: 'Three Kings' },
    ],
    GB: [
      { date: '2027-08-02', name: 'Scottish summer', regions: ['GB-SCT'] },
      { date: '2027-08-30', name: 'English summer', regions: ['GB-ENG'] },
    ],
  });
  const device = createFakeDevice({ now: () => now });
  const store = createHolidaysStore({ source, keyValue, device });
  const holidays = (settings = PORTUGAL) => holidaysFor(store.getState(), settings);
  return {
    source,
    device,
    store,
    keyValue,
    holidays,
    request: (settings = PORTUGAL) => store.getState().request(settings.holidayCountry),
    callsFor2027: () => source.calls.filter((call) => call.endsWith('2027')),
    names: (settings = PORTUGAL) => holidays(settings).map(({ name }) => name),
    calendar: (settings = PORTUGAL) =>
      calendarWithDaysOff({ weekendDays: [0, 6], extraDaysOff: [] }, holidays(settings)),
    isUnavailable: (settings = PORTUGAL, start = '2027-05-03') =>
      areHolidaysUnavailable(store.getState(), aProject({ settings, tasks: [aTask({ start })] })),
  };
}

async function openAfterFailure() {
  const app = open();
  app.source.setFailing(true);
  await app.request();
  app.source.setFailing(false);
  return app;
}

async function reopenAfterDays(days: number) {
  const first = open();
  await first.request();
  return open({ keyValue: first.keyValue, now: NOW + days * MS_PER_DAY });
}

const settled = () => new Promise(setImmediate);

test('a regional holiday delays a task only when that region is chosen', async () => {
  const app = open();
  await app.request();

  expect(isoDates(spanFrom(app.calendar(PORTUGAL), day('2027-06-30'), 2))[1]).toBe('2027-07-01');
  expect(isoDates(spanFrom(app.calendar(MADEIRA), day('2027-06-30'), 2))[1]).toBe('2027-07-02');
});

test('two rows for one date are one day off', async () => {
  const app = open();
  await app.request(SPAIN);

  expect(app.names(SPAIN)).toEqual(['Epiphany']);
  expect(countWorkingDays(app.calendar(SPAIN), day('2027-01-04'), day('2027-01-08'))).toBe(4);
});

test('a task over the turn of the year skips the holidays of both', async () => {
  const app = open();
  await app.request();

  expect(isoDates(spanFrom(app.calendar(), day('2026-12-31'), 2))[1]).toBe('2027-01-04');
});

test('choosing a country loads every year that is covered', async () => {
  const app = open();
  await app.request();

  expect([app.source.calls[0], app.source.calls.at(-1)]).toEqual(['PT 2026', 'PT 2036']);
});

test('offline, only a plan that reaches into a year which is not cached gets the warning', async () => {
  const app = await reopenAfterDays(1);
  app.keyValue.values.delete('holidays:PT:2028');
  app.source.setFailing(true);
  await app.request();

  expect([app.isUnavailable(), app.isUnavailable(PORTUGAL, '2028-02-01')]).toEqual([false, true]);
});

test('Britain with no region means England', async () => {
  const app = open();
  await app.request(BRITAIN);

  expect(app.names(BRITAIN)).toEqual(['English summer']);
});

test('a project with no country asks for nothing', async () => {
  const app = open();
  const nowhere = { holidayCountry: null, holidayRegion: null };
  await app.request(nowhere);

  expect(app.source.calls).toEqual([]);
  expect(app.holidays(nowhere)).toEqual([]);
});

test('a year is fetched once, whatever the region and however often it is asked for', async () => {
  const app = open();
  await Promise.all([app.request(), app.request(MADEIRA)]);
  await app.request();

  expect(app.callsFor2027()).toEqual(['PT 2027']);
});

test('the list stays the same object when another country arrives', async () => {
  const app = open();
  await app.request();
  const before = app.holidays();

  await app.request(SPAIN);

  expect(app.holidays()).toBe(before);
});

async function duringASlowCall() {
  const app = open();
  const answer = app.source.hang();
  const requesting = app.request();
  await settled();
  return { app, answer, requesting };
}

test('while a call is under way there are no holidays and no warning', async () => {
  const { app } = await duringASlowCall();

  expect([app.names(), app.isUnavailable()]).toEqual([[], false]);
});

test('a slow call gives its holidays when it is answered', async () => {
  const { app, answer, requesting } = await duringASlowCall();

  answer();
  await requesting;

  expect(app.names()).toEqual(['New Year']);
});

test('a cached year needs no call after a restart', async () => {
  const app = await reopenAfterDays(1);
  await app.request();

  expect(app.names()).toEqual(['New Year']);
  expect(app.source.calls).toEqual([]);
});

async function afterAFailedRefresh() {
  const app = await reopenAfterDays(31);
  app.source.setFailing(true);
  await app.request();
  return app;
}

test('an old cached year is fetched again', async () => {
  const app = await afterAFailedRefresh();

  expect(app.callsFor2027()).toEqual(['PT 2027']);
});

test('an old cached year still serves when it cannot be fetched again', async () => {
  const app = await afterAFailedRefresh();

  expect([app.names(), app.isUnavailable()]).toEqual([['New Year'], false]);
});

test('a failure makes only its own country unavailable', async () => {
  const app = await openAfterFailure();

  expect([app.isUnavailable(PORTUGAL), app.isUnavailable(SPAIN)]).toEqual([true, false]);
});

test('asking again does not repeat a failed call', async () => {
  const app = await openAfterFailure();
  await app.request();

  expect(app.callsFor2027()).toEqual(['PT 2027']);
});

test('two taps on retry make one call, which clears the warning', async () => {
  const app = await openAfterFailure();
  await Promise.all([app.store.getState().retry(), app.store.getState().retry()]);

  expect(app.callsFor2027()).toEqual(['PT 2027', 'PT 2027']);
  expect([app.names(), app.isUnavailable()]).toEqual([['New Year'], false]);
});

test('returning to the app retries a failed year', async () => {
  const app = await openAfterFailure();
  app.store.getState().watch();

  app.device.setForeground(true);
  await settled();

  expect(app.names()).toEqual(['New Year']);
});
