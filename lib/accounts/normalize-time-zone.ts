const GMT_OFFSET_PATTERN = /^GMT([+-])(\d{1,2})(?::?(\d\d))?$/;

/**
 * Converts a fixed offset (`GMT+07:00` on Android, `GMT+0700` on iOS), which the server's Intl
 * rejects, to an IANA name. Only whole hours have one, and its sign is inverted.
 */
export function normalizeTimeZone(timeZone: string): string {
  const match = GMT_OFFSET_PATTERN.exec(timeZone);
  if (!match) {
    return timeZone;
  }

  const [, sign, hours, minutes = '00'] = match;
  const invertedSign = sign === '+' ? '-' : '+';

  return minutes === '00' ? `Etc/GMT${invertedSign}${Number(hours)}` : 'UTC';
}
