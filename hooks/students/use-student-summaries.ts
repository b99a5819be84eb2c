import { useActiveChapters } from '@/hooks/chapters/use-chapters';
import { useOpenMeetings } from '@/hooks/meetings/use-open-meetings';
import { useSupervisions } from '@/hooks/supervisions/use-supervisions';
import { useNow } from '@/hooks/use-now';
import { combineQueryStates, mapQueryState, type QueryState } from '@/lib/cache/live-query';
import { summarizeStudents, type StudentSummary } from '@/lib/students/student-summaries';

export function useStudentSummaries(): QueryState<StudentSummary[]> {
  const supervisions = useSupervisions();
  const chapters = useActiveChapters();
  const meetings = useOpenMeetings();
  const now = useNow();

  return mapQueryState(combineQueryStates({ supervisions, chapters, meetings }), (records) =>
    summarizeStudents(records, now),
  );
}
