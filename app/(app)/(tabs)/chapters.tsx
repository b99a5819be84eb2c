import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChapterListScreen } from '@/components/chapters/chapter-list-screen';
import { SelectedSupervisionTab } from '@/components/supervisions/selected-supervision-tab';
import { FallbackScreen } from '@/components/ui/fallback-screen';
import { TabHeader } from '@/components/ui/header';
import { useCurrentUser } from '@/contexts/session-context';

export default function ChaptersTabRoute(): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();

  if (role !== 'student') {
    return <FallbackScreen status="forbidden" />;
  }

  return (
    <SelectedSupervisionTab title={t('tabs.chapters')}>
      {(supervision) => <ChapterListScreen supervision={supervision} Header={TabHeader} />}
    </SelectedSupervisionTab>
  );
}
