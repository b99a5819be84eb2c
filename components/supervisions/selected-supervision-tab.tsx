import { Fragment, type ReactNode } from 'react';

import { FallbackScreen } from '@/components/ui/fallback-screen';
import { TabHeader } from '@/components/ui/header';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useSelectedSupervision } from '@/hooks/supervisions/use-supervisions';

interface SelectedSupervisionTabProps {
  /** The title of the fallback. */
  title: string;
  children: (supervision: Supervision) => ReactNode;
}

/** Resolves the supervision of a student's tab, and resets the tab's state when it changes. */
export function SelectedSupervisionTab({
  title,
  children,
}: SelectedSupervisionTabProps): ReactNode {
  const { status, data: supervision } = useSelectedSupervision().state;

  return supervision ? (
    <Fragment key={supervision.id}>{children(supervision)}</Fragment>
  ) : (
    <FallbackScreen status={status} header={<TabHeader title={title} />} />
  );
}
