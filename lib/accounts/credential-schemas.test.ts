import { registrationSchema } from '@/lib/accounts/credential-schemas';

function parseField(fieldName, value) {
  return registrationSchema.safeParse({
    role: 'student',
    fullName: 'Ayu Lestari',
    idNumber: 'D121201045',
    email: 'ayu@kampus.ac.id',
    password: 'kata sandi',
    [fieldName]: value,
  });
}

it('trims an e-mail address and lowers its case', () => {
  expect(parseField('email', ' Ayu@Kampus.ac.id ').data.email).toBe('ayu@kampus.ac.id');
});

it.each([
  ['fullName', 'Yohanes'],
  ['fullName', 'Dr. Ir. Sri Wahyuni, M.Kom.'],
  ['idNumber', '0012038501'],
  ['idNumber', 'D121201045'],
  ['idNumber', '19850312 201012 2 001'],
  ['password', ' Kata Sandi '],
])('keeps %s "%s" as typed', (fieldName, value) => {
  expect(parseField(fieldName, value).data[fieldName]).toBe(value);
});

it.each([
  ['role', undefined, 'validation.chooseOne'],
  ['fullName', '   ', 'validation.required'],
  ['idNumber', '   ', 'validation.required'],
  ['email', '   ', 'validation.required'],
  ['email', 'ayu.kampus.ac.id', 'validation.email'],
  ['password', '12345', 'auth.passwordMinimum:6'],
])('refuses %s "%s" with %s', (fieldName, value, expected) => {
  const [issue] = parseField(fieldName, value).error.issues;

  expect(issue).toMatchObject({ path: [fieldName], message: expected });
});
