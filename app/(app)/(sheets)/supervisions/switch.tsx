import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchSupervisionSheet } from '@/components/supervisions/switch-supervision-sheet';
import { FallbackScreen } from '@/components/ui/fallback-screen';
import { useCurrentUser } from '@/contexts/session-context';
import { useSupervisions } from '@/hooks/supervisions/use-supervisions';

export default function SwitchSupervisionRoute(): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { status, data: supervisions } = useSupervisions();

  return supervisions && role === 'student' ? (
    <SwitchSupervisionSheet supervisions={supervisions} />
  ) : (
    <FallbackScreen title={t('supervisions.switchTitle')} status={status} />
  );
}
