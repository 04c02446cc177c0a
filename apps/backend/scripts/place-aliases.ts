/** What addresses call a country, where that is not its name in any language. */
export const COUNTRY_ALIASES: Readonly<Record<string, string[]>> = {
  AE: ['UAE'],
  CD: ['DR Congo', 'DRC'],
  CI: ['Ivory Coast'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  HK: ['China'],
  KR: ['Korea', 'Republic of Korea'],
  MM: ['Myanmar', 'Burma'],
  MO: ['Macau', 'China'],
  NL: ['The Netherlands', 'Holland'],
  PR: ['USA', 'United States'],
  RU: ['Russian Federation'],
  SA: ['KSA', 'السعودية'],
  TR: ['Turkey'],
  US: ['USA', 'United States of America'],
};

/** Postal codes of states that GeoNames only numbers: for each country, its number and then its code. */
const STATE_CODES: Readonly<Record<string, string>> = {
  AU: '01 ACT, 02 NSW, 03 NT, 04 QLD, 05 SA, 06 TAS, 07 VIC, 08 WA',
  BR: `01 AC, 02 AL, 03 AP, 04 AM, 05 BA, 06 CE, 07 DF, 08 ES, 11 MS, 13 MA, 14 MT, 15 MG, 16 PA, 17 PB, 18 PR,
    20 PI, 21 RJ, 22 RN, 23 RS, 24 RO, 25 RR, 26 SC, 27 SP, 28 SE, 29 GO, 30 PE, 31 TO`,
  CA: '01 AB, 02 BC, 03 MB, 04 NB, 05 NL, 07 NS, 08 ON, 09 PE, 10 QC, 11 SK, 12 YT, 13 NT, 14 NU',
};

export function stateCode(countryCode: string, geoNamesCode: string): string | undefined {
  if (/^[A-Z]+$/.test(geoNamesCode)) return geoNamesCode;
  return new RegExp(`\\b${geoNamesCode} ([A-Z]+)`).exec(STATE_CODES[countryCode] ?? '')?.[1];
}

/** Words that names write either way. */
export const SHORTENINGS: readonly (readonly [full: string, short: string])[] = [
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['sankt', 'st'],
  ['fort', 'ft'],
  ['mount', 'mt'],
];
