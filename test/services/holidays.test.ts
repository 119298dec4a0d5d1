import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { isoFromDay } from '@/planning/dates/days';
import {
  coveredYears,
  findHolidayCountry,
  holidayCountries,
} from '@/planning/dates/holidayCountries';
import { createHolidaySource } from '@/services/holidays.service';
import { areHolidaysUnavailable, createHolidaysStore, holidaysFor } from '@/stores/holidays.store';
import { createFakeDevice } from '@/test/fakes/device';
import { createFakeKeyValue } from '@/test/fakes/keyValue';
import { NOW, aProject } from '@/test/support/builders';

let paths: (string | undefined)[];
let answer: (response: ServerResponse) => void;

const server = createServer((request, response) => {
  paths.push(request.url);
  answer(response);
});

function nagerAnswers(status: number, body = '', type = 'application/json') {
  answer = (response) => response.writeHead(status, { 'Content-Type': type }).end(body);
}

function nagerLists(...rows: { date: string; [field: string]: unknown }[]) {
  const usual = {
    name: 'Holiday',
    nationalHoliday: true,
    subdivisionCodes: null,
    holidayTypes: ['Public'],
  };
  nagerAnswers(200, JSON.stringify(rows.map((row) => ({ ...usual, ...row }))));
}

/** What a project in a country or region ends up with for one year. */
async function load(place: string, year = 2027, timeoutMs = 30_000) {
  const address = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const everyYear = createHolidaySource({ address, timeoutMs, now: () => NOW });
  const source = {
    fetchYear: async (country: string, asked: number) =>
      asked === year ? everyYear.fetchYear(country, year) : null,
  };
  const keyValue = createFakeKeyValue();
  const store = createHolidaysStore({ source, keyValue, device: createFakeDevice() });
  const settings = {
    holidayCountry: place.slice(0, 2),
    holidayRegion: place.includes('-') ? place : null,
  };
  await store.getState().request(settings.holidayCountry);
  return {
    dates: holidaysFor(store.getState(), settings).map(({ day }) => isoFromDay(day)),
    isUnavailable: areHolidaysUnavailable(store.getState(), aProject({ settings })),
    isCached: keyValue.values.size > 0,
  };
}

const FAILURE = { dates: [], isUnavailable: true, isCached: false };

beforeAll(() => new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve)));

beforeEach(() => {
  paths = [];
  nagerLists();
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

describe('Nager.Date', () => {
  test('a year is fetched from the v4 address and cached', async () => {
    nagerLists({ date: '2027-10-03' });

    expect(await load('DE')).toEqual({
      dates: ['2027-10-03'],
      isUnavailable: false,
      isCached: true,
    });
    expect(paths).toEqual(['/api/v4/Holidays/DE/2027']);
  });

  test('only public holidays are days off', async () => {
    nagerLists(
      { date: '2027-05-06', holidayTypes: ['Bank', 'Public'] },
      { date: '2027-11-17', holidayTypes: ['School'] },
    );

    expect((await load('DE')).dates).toEqual(['2027-05-06']);
  });

  test('a regional holiday counts only in its regions', async () => {
    nagerLists({ date: '2027-01-06', nationalHoliday: false, subdivisionCodes: ['DE-BY'] });

    expect((await load('DE-BY')).dates).toEqual(['2027-01-06']);
    expect((await load('DE-BE')).dates).toEqual([]);
    expect((await load('DE')).dates).toEqual([]);
  });

  test('204 for a country in the table is answered from the table', async () => {
    nagerAnswers(204);

    expect((await load('DE')).dates).toContain('2027-10-03');
  });

  test('204 for a country that only Nager has is a failure', async () => {
    nagerAnswers(204);

    expect(await load('IQ')).toEqual(FAILURE);
  });

  test.each([400, 404, 500])('%i is a failure', async (status) => {
    nagerAnswers(status, '{}');

    expect(await load('DE')).toEqual(FAILURE);
  });

  test('HTML in place of JSON is a failure', async () => {
    nagerAnswers(200, '<html>Sign in to the hotel Wi-Fi</html>', 'text/html');

    expect(await load('DE')).toEqual(FAILURE);
  });

  test('an impossible date is a failure', async () => {
    nagerLists({ date: '2027-02-31' });

    expect(await load('DE')).toEqual(FAILURE);
  });

  test('no answer is a failure once the timeout has passed', async () => {
    answer = () => {};

    expect(await load('DE', 2027, 50)).toEqual(FAILURE);
  });
});

describe('the table', () => {
  test('England has 27 and 28 December 2027 off', async () => {
    nagerLists({ date: '2027-12-25' }, { date: '2027-12-26' });

    expect((await load('GB')).dates).toEqual([
      '2027-12-25',
      '2027-12-26',
      '2027-12-27',
      '2027-12-28',
    ]);
  });

  test('the United States gets its four substitute days of 2027', async () => {
    expect((await load('US')).dates).toEqual([
      '2027-06-18',
      '2027-07-05',
      '2027-12-24',
      '2027-12-31',
    ]);
  });

  test('a Tuesday holiday that Argentina keeps on the Monday leaves the Tuesday worked', async () => {
    nagerLists({ date: '2027-08-17' });

    const { dates } = await load('AR');

    expect(dates).toContain('2027-08-16');
    expect(dates).not.toContain('2027-08-17');
  });

  test('Morocco gets the Eid that Nager lacks', async () => {
    expect((await load('MA')).dates).toContain('2027-05-16');
  });

  test('a region that Nager does not know gets its own days', async () => {
    expect((await load('FR-67')).dates).toEqual(['2027-03-26', '2027-12-26']);
  });

  test('India has holidays without a call', async () => {
    expect((await load('IN')).dates).toEqual(expect.arrayContaining(['2027-01-26', '2027-08-15']));
    expect(paths).toEqual([]);
  });

  test('a three-day holiday that begins at dusk covers three dates', async () => {
    const inMarch = (await load('AE')).dates.filter((date) => date.startsWith('2027-03'));

    expect(inMarch).toEqual(['2027-03-09', '2027-03-10', '2027-03-11']);
  });

  test('half days and days for children only are worked', async () => {
    const { dates } = await load('CN', 2026);

    expect(dates).toContain('2026-10-01');
    expect(dates).not.toContain('2026-03-08');
    expect(dates).not.toContain('2026-06-01');
  });

  test('last year comes from the table, by region', async () => {
    const easterMonday = '2026-04-06';

    expect((await load('GB-ENG', 2026)).dates).toContain(easterMonday);
    expect((await load('GB-SCT', 2026)).dates).not.toContain(easterMonday);
    expect(paths).toEqual([]);
  });

  test('a region that only Nager knows has the national days of last year', async () => {
    expect((await load('PT-30', 2026)).dates).toContain('2026-06-10');
  });

  test('a year that nothing covers is neither a failure nor cached', async () => {
    expect(await load('DE', 2090)).toEqual({ dates: [], isUnavailable: false, isCached: false });
    expect(paths).toEqual([]);
  });
});

describe('countries', () => {
  test('232 are offered, in order of their English names', () => {
    const names = holidayCountries().map(({ name }) => name);

    expect(names).toHaveLength(232);
    expect(names.slice(0, 3)).toEqual(['Åland Islands', 'Albania', 'Algeria']);
  });

  test('regions have ISO codes and English names', () => {
    expect(findHolidayCountry('DE')?.regions).toContainEqual({ code: 'DE-BY', name: 'Bavaria' });
    expect(findHolidayCountry('PT')?.regions).toContainEqual({ code: 'PT-30', name: 'Madeira' });
  });

  test.each([
    ['DE', { first: 2026, last: 2036 }],
    ['IN', { first: 2026, last: 2036 }],
    ['IQ', { first: 2027, last: 2032 }],
    ['QA', null],
  ])('the years covered for %s are those of its sources', (country, years) => {
    expect(coveredYears(country, 2027)).toEqual(years);
  });
});
