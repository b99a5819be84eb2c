import { createAuthAccount, runCommandAs, type TestUser } from '@/dev/backend/test-user';
import type { CommandInput } from '@/domain/commands/command-definitions';

type Profile = CommandInput<'createProfile'>;
type UserOptions = Partial<Profile> & { email?: string };

export interface SupervisionFixture {
  student: TestUser;
  lecturer: TestUser;
  supervisionId: string;
}

interface SupervisionOptions {
  student?: TestUser;
  lecturer?: TestUser;
  thesisTitle?: string;
  now?: number;
}

async function createUser({
  email,
  ...profile
}: UserOptions & Pick<Profile, 'role' | 'fullName' | 'idNumber'>): Promise<TestUser> {
  const user = await createAuthAccount(email);
  await runCommandAs(user, 'createProfile', { locale: 'en', timeZone: 'Asia/Jakarta', ...profile });
  return user;
}

export function createStudent(options?: UserOptions): Promise<TestUser> {
  return createUser({
    role: 'student',
    fullName: 'Ayu Lestari',
    idNumber: 'D121201045',
    ...options,
  });
}

export function createLecturer(options?: UserOptions): Promise<TestUser> {
  return createUser({
    role: 'lecturer',
    fullName: 'Dr. Sri Wahyuni, M.Kom.',
    idNumber: '0012038501',
    ...options,
  });
}

/** Links a student to a lecturer through an invite code, and creates each one that is not given. */
export async function createSupervisionFixture(
  options: SupervisionOptions = {},
): Promise<SupervisionFixture> {
  const { thesisTitle = 'Detecting rice leaf disease from phone photos', now } = options;
  const [student, lecturer] = await Promise.all([
    options.student ?? createStudent(),
    options.lecturer ?? createLecturer(),
  ]);

  const { code } = await runCommandAs(lecturer, 'createInviteCode', {}, { now });
  const { supervisionId } = await runCommandAs(
    student,
    'redeemInviteCode',
    { code, thesisTitle },
    { now },
  );

  return { student, lecturer, supervisionId };
}

/** Registers a student named `fullName`, and links the student to `lecturer`. */
export async function linkStudent(
  lecturer: TestUser,
  fullName: string,
  options?: SupervisionOptions,
): Promise<SupervisionFixture> {
  const student = await createStudent({ fullName });
  return createSupervisionFixture({ ...options, student, lecturer });
}
