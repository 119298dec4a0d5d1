import { HolidayNotice } from '@/components/settings/HolidayNotice';
import { Label } from '@/components/ui/Label';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { COUNTRY_ALIASES } from '@/constants/countryAliases';
import { useAsk } from '@/hooks/feedback/useAsk';
import { useProject } from '@/hooks/project/useProject';
import { useSettings } from '@/hooks/project/useSettings';
import { useGate } from '@/hooks/tiers/useTier';
import { useToday } from '@/hooks/useDateText';
import { partsOf } from '@/planning/dates/days';
import {
  coveredYears,
  defaultRegion,
  findHolidayCountry,
  holidayCountries,
} from '@/planning/dates/holidayCountries';
import type { HolidayRegion } from '@/types/holidays.types';

const NO_COUNTRY = { value: null, label: 'No holidays' };
const NO_REGION = { value: null, label: 'National holidays only' };
const CREDIT = 'From Nager.Date and date-holidays (CC BY-SA 4.0).';

const optionOf = ({ code, name }: HolidayRegion) => ({
  value: code,
  label: name,
  aliases: `${code} ${COUNTRY_ALIASES[code] ?? ''}`,
});

/** Choosing none takes holidays away, which every tier may do. */
const featureFor = (choice: string | null) => (choice ? 'workingDays' : undefined);

export function HolidaySection() {
  const { settings, change } = useSettings();
  const project = useProject();
  const ask = useAsk();
  const gate = useGate();
  const today = useToday();
  const country = findHolidayCountry(settings.holidayCountry);
  const usualRegion = country && defaultRegion(country.code);
  const region = country?.regions.find(
    ({ code }) => code === (settings.holidayRegion ?? usualRegion),
  );
  const years = country && coveredYears(country.code, partsOf(today).year);

  async function chooseCountry() {
    const options = [NO_COUNTRY, ...holidayCountries().map(optionOf)];
    const option = await ask('Choose', {
      title: 'Holiday country',
      options,
      chosen: settings.holidayCountry,
    });
    if (!option || option.value === settings.holidayCountry) return;
    const { value } = option;
    await gate(featureFor(value), () =>
      change({ holidayCountry: value, holidayRegion: value && defaultRegion(value) }),
    );
  }

  async function chooseRegion(regions: HolidayRegion[]) {
    const options = [...(usualRegion ? [] : [NO_REGION]), ...regions.map(optionOf)];
    const option = await ask('Choose', { title: 'Region', options, chosen: region?.code ?? null });
    if (option) gate(featureFor(option.value), () => change({ holidayRegion: option.value }));
  }

  return (
    <Section title="Public holidays" feature={country ? 'workingDays' : undefined}>
      <Panel isFlush>
        <MenuRow
          label="Holiday country"
          detail={country?.name ?? NO_COUNTRY.label}
          feature={country ? undefined : 'workingDays'}
          leadsOn
          onPress={chooseCountry}
        />
        {country && country.regions.length > 0 && (
          <MenuRow
            label="Region"
            detail={region?.name ?? NO_REGION.label}
            leadsOn
            onPress={() => void chooseRegion(country.regions)}
          />
        )}
      </Panel>
      <HolidayNotice project={project} />
      {years && (
        <Label
          kind="caption"
          ink="muted"
        >{`Covers ${years.first} to ${years.last}. Other years skip weekends only. ${CREDIT}`}</Label>
      )}
    </Section>
  );
}
