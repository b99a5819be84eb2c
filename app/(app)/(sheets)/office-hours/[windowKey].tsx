import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { OfficeHoursRoute } from '@/components/office-hours/office-hours-route';
import { WindowFormSheet } from '@/components/office-hours/window-form-sheet';
import { FallbackScreen } from '@/components/ui/fallback-screen';
import type { WeeklySchedule } from '@/hooks/office-hours/use-office-hours';
import { getWindowKey } from '@/lib/office-hours/windows';

function EditWindowSheet({ schedule }: { schedule: WeeklySchedule }): ReactNode {
  const { windowKey } = useLocalSearchParams<{ windowKey: string }>();
  // Resolved once, because a save can change the window's key before the sheet closes.
  const [editedWindow] = useState(() =>
    schedule.windows.find((window) => getWindowKey(window) === windowKey),
  );

  return editedWindow ? (
    <WindowFormSheet schedule={schedule} editedWindow={editedWindow} />
  ) : (
    <FallbackScreen status="ready" />
  );
}

export default function EditOfficeHoursRoute(): ReactNode {
  return (
    <OfficeHoursRoute>{(schedule) => <EditWindowSheet schedule={schedule} />}</OfficeHoursRoute>
  );
}
