import { dayOf } from '@/planning/dates/days';
import type { Day } from '@/types/calendar.types';
import type { HolidayRow } from '@/types/holidays.types';

type Selection = 'all' | 'missingFromNager';

interface CountryTable {
  /** The country and each of its regions, with their holidays as indexes into `series`. */
  places: ({ place: string } & Record<Selection, number[]>)[];
  /** Dates that are worked because their holiday is kept on another day. */
  vacatedDays: Day[];
}

interface Table {
  series: [name: string, days: Day[]][];
  countries: Record<string, CountryTable>;
}

/** Required on first use, so that start-up does not pay for it. */
function table(): Table {
  return require('@/constants/holidays/table.generated.json');
}

export function tableRows(
  country: string,
  year: number,
  selection: Selection = 'all',
): HolidayRow[] {
  const { series, countries } = table();
  const { places } = countries[country];
  const firstDay = dayOf(year, 1, 1);
  const lastDay = dayOf(year, 12, 31);

  return [...new Set(places.flatMap((entry) => entry[selection]))].flatMap((index) => {
    const [name, days] = series[index];
    const keptIn = places.filter((entry) => entry[selection].includes(index));
    const scope = keptIn.length === places.length ? null : keptIn.map(({ place }) => place);
    return days
      .filter((day) => day >= firstDay && day <= lastDay)
      .map((day) => ({ day, name, places: scope }));
  });
}

/** Nager lists a holiday on its calendar date even when the day off is another, and omits some. */
export function completedFromTable(
  country: string,
  year: number,
  nagerRows: HolidayRow[],
): HolidayRow[] {
  const { vacatedDays } = table().countries[country];
  return [
    ...nagerRows.filter(({ day }) => !vacatedDays.includes(day)),
    ...tableRows(country, year, 'missingFromNager'),
  ];
}
