const HOLIDAY = String.raw`\b[PS]H\b(?:\s*[+-]\s*\d+\s*days?)?`;
const WEEKDAY = String.raw`\b(?:Mo|Tu|We|Th|Fr|Sa|Su)\b`;

const MENTIONS_HOLIDAY = new RegExp(HOLIDAY, 'i');
const HOLIDAY_IN_DAY_LIST = new RegExp(
  String.raw`(?<=${WEEKDAY}|\])(?:\s*,\s*${HOLIDAY})+|(?:${HOLIDAY}\s*,\s*)+(?=${WEEKDAY})`,
  'gi',
);
// Splits before each rule, which keeps its separator. A comma starts one only after a time or state.
const RULE_START = /(?=;|\|\|)|(?<=(?::\d\d\+?|off|closed|open|")\s*)(?=,\s*[a-z])/i;

/**
 * The hours of an ordinary day. Public and school holidays need a country's calendar, and without
 * one the library rejects the whole value: `Mo-Sa 08:00-20:00; Su,PH off` must still close on Sunday.
 */
export function withoutHolidays(hours: string): string {
  if (!MENTIONS_HOLIDAY.test(hours)) return hours;
  return hours
    .replace(HOLIDAY_IN_DAY_LIST, '')
    .split(RULE_START)
    .filter((rule) => !MENTIONS_HOLIDAY.test(rule))
    .join('')
    .replace(/^[;,|\s]+/, '');
}
