import { router, useNavigation } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IntroHeading } from '@/components/auth/intro-heading';
import { LinkForm } from '@/components/supervisions/link-form';
import { DetailHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useChapters } from '@/hooks/chapters/use-chapters';
import { useLinkForm } from '@/hooks/supervisions/use-link-form';
import { useUnsavedFormGuard } from '@/hooks/use-unsaved-form-guard';

/** Links another supervision, and offers the title and chapter names of `initialSource`. */
export function AdditionalLinkScreen({ initialSource }: { initialSource: Supervision }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The new supervision arrives before this screen closes, and must not become the source.
  const [source] = useState(initialSource);
  const chapters = useChapters(source).data;
  const form = useLinkForm(source.thesisTitle);
  const { isDirty } = useFormState({ control: form.control });
  const closeScreen = useUnsavedFormGuard(isDirty);
  const ordinal = source.status === 'active' ? 'second' : 'first';

  function openDashboard(): void {
    // The student can leave this screen while the command is pending.
    if (navigation.isFocused()) {
      closeScreen();
      router.dismissTo('/');
    }
  }

  return (
    <Screen header={<DetailHeader />} offlineMessage={t('supervisions.link.offlineBanner')}>
      <ScrollContent gap="xl">
        <IntroHeading
          icon="link"
          title={t(`supervisions.link.${ordinal}.title`)}
          message={t(`supervisions.link.${ordinal}.message`)}
        />
        <LinkForm
          form={form}
          chapterTitles={chapters?.map(({ title }) => title)}
          onLinked={openDashboard}
        />
      </ScrollContent>
    </Screen>
  );
}
