import { isAtRisk, type StudentSummary } from '@/lib/students/student-summaries';

export const STUDENT_FILTERS = ['active', 'atRisk', 'ended'] as const;

export type StudentFilter = (typeof STUDENT_FILTERS)[number];

export function groupStudentsByFilter(
  students: StudentSummary[],
): Record<StudentFilter, StudentSummary[]> {
  return {
    active: students.filter(({ status }) => status === 'active'),
    atRisk: students.filter(isAtRisk),
    ended: students.filter(({ status }) => status !== 'active'),
  };
}
