import { searchSupervisions } from './search-supervisions';

const supervisions = [
  ['Nur Halimah', 'D121201045', 'Skema deteksi penyakit daun padi'],
  ['Made Dwipayana', '2008 561 017', 'E-learning with C++ (a case study)'],
  ['André Ma’ruf', '21/478123/PA/20712', 'Queue prediction'],
].map(([studentName, studentIdNumber, thesisTitle]) => ({
  studentName,
  studentIdNumber,
  thesisTitle,
}));

function searchNames(text) {
  return searchSupervisions(supervisions, text).map(({ studentName }) => studentName);
}

it.each([
  ['  HALIMAH   nur ', 'Nur Halimah'],
  ['nurhalimah', 'Nur Halimah'],
  ['d121 201 045', 'Nur Halimah'],
  ['1045', 'Nur Halimah'],
  ['padi nur', 'Nur Halimah'],
  ['made', 'Made Dwipayana'],
  ['dwi payana', 'Made Dwipayana'],
  ['2008561017', 'Made Dwipayana'],
  ['elearning c++ (', 'Made Dwipayana'],
  ['andre', 'André Ma’ruf'],
  ["ma'ruf", 'André Ma’ruf'],
  ['maruf', 'André Ma’ruf'],
  ['21/478123', 'André Ma’ruf'],
])('matches %j to %s alone', (text, expectedName) => {
  expect(searchNames(text)).toEqual([expectedName]);
});

it('requires every word to match the same supervision', () => {
  expect(searchNames('nur queue')).toEqual([]);
});

it('keeps every supervision for blank text', () => {
  expect(searchSupervisions(supervisions, '  ')).toEqual(supervisions);
});
