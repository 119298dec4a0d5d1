// Writes constants/holidays/*.generated.json. An ES module, because the CommonJS build of
// date-holidays throws for countries that use the Chinese calendar.
import { writeFileSync } from 'node:fs';

import Holidays from 'date-holidays';

import { NAGER_KNOWS_REGIONS, NAGER_LACKS_LUNAR_DAYS, listCountries } from './holidayPlaces.mjs';

const CREDIT =
  'Derived from date-holidays (https://github.com/commenthol/date-holidays), CC BY-SA 4.0';
const MS_PER_HOUR = 3_600_000;
const MS_PER_DAY = 24 * MS_PER_HOUR;
const YEARS = Array.from({ length: 11 }, (_, index) => new Date().getFullYear() - 1 + index);

const LUNAR_RULE = /Muharram|Safar|Rabi al|Rajab|Shaban|Ramadan|Shawwal|Dhu al|chinese|vietnamese/;
/** Such as "01-26 if saturday then next monday": the holiday itself moves. */
const MOVING_RULE = /^(\d\d-\d\d) if /;

const dayOf = (iso) => Date.parse(iso.slice(0, 10)) / MS_PER_DAY;

function wholeDaysOf({ date, start, end }) {
  if (!date.includes(' 00:00:00')) return [];
  // The day on which clocks go forward is an hour short.
  const length = Math.floor((end - start + MS_PER_HOUR) / MS_PER_DAY);
  return Array.from({ length }, (_, index) => dayOf(date) + index);
}

/** China's noted holidays are for one group only, such as children or soldiers. */
function isForEveryone(country, holiday) {
  return holiday.type === 'public' && !(country === 'CN' && holiday.note);
}

function movedFrom({ rule, date }) {
  const usualDate = MOVING_RULE.exec(rule)?.[1];
  if (!usualDate || usualDate === date.slice(5, 10)) return null;
  return dayOf(`${date.slice(0, 4)}-${usualDate}`);
}

function daysOffIn(place) {
  const [country, state] = place.split('-');
  const calendar = new Holidays({ country, state });
  return YEARS.flatMap((year) => calendar.getHolidays(year, 'en'))
    .filter((holiday) => isForEveryone(country, holiday))
    .flatMap((holiday) => wholeDaysOf(holiday).map((day) => ({ ...holiday, day })));
}

/** A holiday with all its dates is written once, however many places keep it. */
const seriesNumbers = new Map();

function numberSeries(daysOff) {
  return [...new Set(daysOff.map(({ name }) => name))].map((name) => {
    const days = new Set(daysOff.filter((dayOff) => dayOff.name === name).map(({ day }) => day));
    const series = JSON.stringify([name, [...days]]);
    if (!seriesNumbers.has(series)) seriesNumbers.set(series, seriesNumbers.size);
    return seriesNumbers.get(series);
  });
}

function tabulate({ code, regions, isInNager }) {
  const daysOff = new Map(
    [{ code }, ...regions].map((place) => [place.code, daysOffIn(place.code)]),
  );
  const nationalDays = new Set(daysOff.get(code).map(({ day }) => day));
  const daysOffAnywhere = new Set([...daysOff.values()].flat().map(({ day }) => day));

  function isMissingFromNager(dayOff) {
    if (dayOff.substitute || movedFrom(dayOff)) return true;
    if (NAGER_LACKS_LUNAR_DAYS.has(code) && LUNAR_RULE.test(dayOff.rule)) return true;
    return !NAGER_KNOWS_REGIONS.has(code) && !nationalDays.has(dayOff.day);
  }

  const places = [...daysOff].map(([place, all]) => ({
    place,
    all: numberSeries(all),
    missingFromNager: isInNager ? numberSeries(all.filter(isMissingFromNager)) : [],
  }));
  const vacated = daysOff.get(code).map(movedFrom);
  return { places, vacatedDays: vacated.filter((day) => day && !daysOffAnywhere.has(day)) };
}

function write(name, content) {
  const text = JSON.stringify({ credit: CREDIT, ...content });
  writeFileSync(
    new URL(`../constants/holidays/${name}.generated.json`, import.meta.url),
    `${text}\n`,
  );
  console.log(`${name}.generated.json: ${Math.round(text.length / 1024)} KB`);
}

const countries = listCountries();
const tables = countries
  .filter(({ isInTable }) => isInTable)
  .map((country) => [country.code, tabulate(country)]);

write('countries', { tableYears: { first: YEARS[0], last: YEARS.at(-1) }, countries });
write('table', {
  series: [...seriesNumbers.keys()].map((series) => JSON.parse(series)),
  countries: Object.fromEntries(tables),
});
