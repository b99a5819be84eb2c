import type { ReactNode } from 'react';

import { StudentHome } from '@/components/dashboard/student-home';
import { StudentsScreen } from '@/components/students/students-screen';
import { useCurrentUser } from '@/contexts/session-context';

export default function HomeRoute(): ReactNode {
  const { role } = useCurrentUser();
  return role === 'student' ? <StudentHome /> : <StudentsScreen />;
}
