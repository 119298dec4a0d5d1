// Which countries and regions the app offers, and what Nager.Date knows of each. The Nager facts
// come from the holiday providers in its source at commit 2db1bad5 (December 2026).
import Holidays from 'date-holidays';

const codes = (text) => new Set(text.trim().split(/\s+/));

const IN_NAGER = codes(`
  AD AG AI AL AM AO AQ AR AT AU AW AX BA BB BD BE BF BG BH BI BJ BL BM BO BQ BR BS BV BW BY BZ
  CA CC CD CF CG CH CI CK CL CM CN CO CR CU CV CW CX CY CZ DE DJ DK DM DO DZ EC EE EG ER ES ET
  FI FK FM FO FR GA GB GD GE GF GG GH GI GL GM GN GP GQ GR GS GT GW GY HK HM HN HR HT HU ID IE
  IM IQ IS IT JE JM JP KE KH KI KM KN KR KY KZ LC LI LR LS LT LU LV LY MA MC MD ME MF MG MH MK
  ML MN MP MQ MR MS MT MW MX MZ NA NC NE NF NG NI NL NO NR NU NZ PA PE PF PG PH PL PM PN PR PT
  PW PY RO RS RU RW SB SC SD SE SG SH SI SJ SK SL SM SN SO SR SS ST SV SX SY SZ TC TD TF TG TK
  TN TO TR TT TV TZ UA UG UM US UY UZ VA VC VE VG VI VN VU WF WS YE ZA ZM ZW
`);

export const NAGER_LACKS_LUNAR_DAYS = codes(`
  AL BD BF BH BI BJ CC CI CN CX DJ DZ ET GM GN GW IQ KM KZ MA ML MR MW NE NG RW SD SL SN SY TG
  TN UG VN YE
`);

export const NAGER_KNOWS_REGIONS = codes('AT AU BA BQ CA CH DE ES GB NZ SH US');

const REGIONS_ONLY_IN_NAGER = {
  FM: { KSA: 'Kosrae', PNI: 'Pohnpei', TRK: 'Chuuk', YAP: 'Yap' },
  PT: { 20: 'Azores', 30: 'Madeira' },
};

/** These have no ISO 3166-2 code, or are offered as countries. */
const LEFT_OUT_REGIONS = /^(BE-DE|CK-.*|FR-\D+|GB-ALD|RU-CR|RU-SEV)$/;

/** Where date-holidays has only the local name. */
const ENGLISH_NAMES = {
  'BE-BRU': 'Brussels',
  'BE-VLG': 'Flanders',
  'BE-WAL': 'Wallonia',
  'DE-BY': 'Bavaria',
  'DE-HE': 'Hesse',
  'DE-MV': 'Mecklenburg-Western Pomerania',
  'DE-NI': 'Lower Saxony',
  'DE-NW': 'North Rhine-Westphalia',
  'DE-RP': 'Rhineland-Palatinate',
  'DE-SN': 'Saxony',
  'DE-ST': 'Saxony-Anhalt',
  'DE-TH': 'Thuringia',
  'ES-AN': 'Andalusia',
  'IT-32': 'South Tyrol',
};

const TITLE = /^(Canton of|Ciudad de|Comunidad de|Département|Hansestadt|Republic of) /;

const catalogue = new Holidays();
const byName = (a, b) => a.name.localeCompare(b.name, 'en');

function regionsOf(country) {
  const names = { ...catalogue.getStates(country, 'en'), ...REGIONS_ONLY_IN_NAGER[country] };
  return Object.entries(names)
    .map(([suffix, name]) => {
      const code = `${country}-${suffix}`;
      return { code, name: ENGLISH_NAMES[code] ?? name.replace(TITLE, '') };
    })
    .filter(({ code }) => !LEFT_OUT_REGIONS.test(code))
    .sort(byName);
}

export function listCountries() {
  const inTable = new Set(Object.keys(catalogue.getCountries()));
  const names = new Intl.DisplayNames('en', { type: 'region' });
  return [...new Set([...IN_NAGER, ...inTable])]
    .map((code) => ({
      code,
      name: names.of(code),
      isInNager: IN_NAGER.has(code),
      isInTable: inTable.has(code),
      regions: regionsOf(code),
    }))
    .sort(byName);
}
