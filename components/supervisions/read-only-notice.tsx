import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { Supervision } from '@/domain/supervisions/supervision';

interface ReadOnlyNoticeProps {
  supervision: Supervision;
  /** The next action. */
  children?: ReactNode;
}

/** Renders nothing for an active supervision. */
export function ReadOnlyNotice({ supervision, children }: ReadOnlyNoticeProps): ReactNode {
  const { t } = useTranslation();

  return (
    supervision.status !== 'active' && (
      <Notice
        variant="neutral"
        icon="lock-closed"
        message={t(`supervisions.readOnly.${supervision.status}`)}
      >
        {children}
      </Notice>
    )
  );
}
