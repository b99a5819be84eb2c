const TITLES = [
  'prof|profesor|professor|assoc|asst',
  'dr[. -]*(?:eng|ing|phil|techn|med|agr|h[. ]*c|rer[. ]*(?:nat|pol|soc))',
  'dr|drs|dra|drg|drh|ir|apt|ns',
  'h|hj|k[. ]*h|ust|pdt',
  'bapak|bpk|pak|ibu|bu|mr|mrs|ms',
].join('|');

// An Indonesian degree is a level (S, M or B) and a field of study: S.Kom., M.Pd., B.Sc.
const DEGREE_FIELDS = [
  't|ti|tr|kom|cs|it|msi|eng|sc|si|stat|ars|ds',
  'e|m|ba|ak|ab|ap|ip|h|kn|sos|psi|i[. ]*kom',
  'a|s|hum|sn|pd|pdi|ed|ag|th|phil|fil',
  'ked|kes|kep|keb|km|ph|farm|gz|p|pt|pi|hut',
].join('|');

const DEGREES = `[smb][. ]*(?:${DEGREE_FIELDS})|ph[. ]*d|ll[. ]*m|a[. ]*md|lc`;

const LEADING_TITLES_PATTERN = new RegExp(`^(?:(?:${TITLES})[. ,]+)+`, 'i');
const BALINESE_GENDER_PREFIX_PATTERN = /^(?:i|ni) /i;
const DEGREE_PATTERN = new RegExp(` (?:${DEGREES})(?=[. ]|$)`, 'gi');

// Only dots or capitals distinguish M.A., M.Ak., M.Eng. and the like from these names.
const DEGREE_HOMOGRAPHS = ['Ma', 'Mak', 'Meng', 'Seng', 'Beng'];

export function removeTitles(name: string): string {
  return name.replace(LEADING_TITLES_PATTERN, '');
}

export function removeGenderPrefix(name: string): string {
  return name.replace(BALINESE_GENDER_PREFIX_PATTERN, '');
}

/** Removes everything from the first comma or the first known degree. */
export function removeDegrees(name: string): string {
  const nameBeforeComma = name.replace(/,.*/, '');
  const firstDegree = [...nameBeforeComma.matchAll(DEGREE_PATTERN)].find(
    ([text]) => !DEGREE_HOMOGRAPHS.includes(text.trim()),
  );

  return nameBeforeComma.slice(0, firstDegree?.index);
}
