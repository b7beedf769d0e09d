const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

// Minutes ahead of UTC.
const ZONES: Record<string, number> = {
  Z: 0,
  UT: 0,
  UTC: 0,
  GMT: 0,
  BST: 60,
  CET: 60,
  CEST: 120,
  IST: 330,
  EDT: -240,
  EST: -300,
  CDT: -300,
  CST: -360,
  MDT: -360,
  MST: -420,
  PDT: -420,
  PST: -480,
};

const ISO_8601 =
  /^(\d{4})-(\d\d)-(\d\d)(?:[T ](\d\d):(\d\d)(?::(\d\d)(?:\.\d+)?)?)? ?(\S*)$/;
const RFC_822 =
  /\b(\d\d?) ([a-z]{3,9}) (\d{4}) (\d\d?):(\d\d)(?::(\d\d))? ?(\S*)$/i;
const LONGEST_DATE = 64;

function offsetMinutes(zone: string): number {
  const numeric = /^(?:GMT)?([+-])(\d\d):?(\d\d)$/.exec(zone);
  if (!numeric) {
    return zone ? (ZONES[zone.toUpperCase()] ?? NaN) : 0;
  }
  const minutes = Number(numeric[2]) * 60 + Number(numeric[3]);
  return numeric[1] === '-' ? -minutes : minutes;
}

function toTime(
  year: string,
  monthIndex: number,
  day: string,
  clock: string[],
): number | null {
  const [hour = 0, minute = 0, second = 0, zone] = clock;
  const minuteInUtc = Number(minute) - offsetMinutes(zone);
  const time = Date.UTC(
    Number(year),
    monthIndex,
    Number(day),
    Number(hour),
    minuteInUtc,
    Number(second),
  );
  return monthIndex < 0 || Number.isNaN(time) ? null : time;
}

/** Hermes's `Date.parse` takes fewer spellings than V8's, so feed dates are read here. */
export function parseFeedDate(text = ''): number | null {
  const date = text.slice(0, LONGEST_DATE).replace(/\s{2,}/g, ' ');
  const rfc = RFC_822.exec(date);
  if (rfc) {
    const [, day, monthName, year, ...clock] = rfc;
    const start = monthName.toLowerCase();
    return toTime(
      year,
      MONTHS.findIndex(month => month.startsWith(start)),
      day,
      clock,
    );
  }
  const iso = ISO_8601.exec(date);
  return iso && toTime(iso[1], Number(iso[2]) - 1, iso[3], iso.slice(4));
}
