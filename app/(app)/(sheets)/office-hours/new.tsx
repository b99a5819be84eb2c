import type { ReactNode } from 'react';

import { OfficeHoursRoute } from '@/components/office-hours/office-hours-route';
import { WindowFormSheet } from '@/components/office-hours/window-form-sheet';

export default function AddOfficeHoursRoute(): ReactNode {
  return (
    <OfficeHoursRoute>{(schedule) => <WindowFormSheet schedule={schedule} />}</OfficeHoursRoute>
  );
}
