/** Other names that people search for a country by. Its code is searched too. */
export const COUNTRY_ALIASES: Record<string, string | undefined> = {
  AE: 'UAE, Dubai, Abu Dhabi',
  CD: 'DRC, Democratic Republic of the Congo',
  CI: 'Ivory Coast',
  CV: 'Cabo Verde, Cape Verde',
  CZ: 'Czech Republic',
  GB: 'UK, Great Britain, England, Scotland, Wales, Northern Ireland',
  NL: 'The Netherlands, Holland',
  SA: 'KSA',
  SZ: 'Swaziland',
  TR: 'Turkey',
  US: 'USA, United States of America',
};
