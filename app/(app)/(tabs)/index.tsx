import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectedSupervisionTab } from '@/components/supervisions/selected-supervision-tab';
import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';

export default function HomeRoute(): ReactNode {
  const { t } = useTranslation();

  return (
    <SelectedSupervisionTab title={t('tabs.home')}>
      {(supervision) => (
        <Screen header={<TabHeader title={t('tabs.home')} />}>
          <ScrollContent>
            <Text variant="section">{supervision.thesisTitle}</Text>
          </ScrollContent>
        </Screen>
      )}
    </SelectedSupervisionTab>
  );
}
