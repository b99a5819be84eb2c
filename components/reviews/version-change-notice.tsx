import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { Chapter } from '@/domain/chapters/chapter';
import { hasNewerDraft } from '@/domain/chapters/chapter-status';
import { getDraftReference, type ReviewFormState } from '@/lib/reviews/review-form-state';

interface VersionChangeNoticeProps {
  control: Control<ReviewFormState>;
  chapter: Chapter;
}

/** Renders nothing while the review is for the chapter's newest version. */
export function VersionChangeNotice({ control, chapter }: VersionChangeNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { value: draft, onChange } = useController({ control, name: 'draft' }).field;
  const { newestDraft } = chapter;

  if (draft?.id === newestDraft?.id) {
    return null;
  }

  const title = hasNewerDraft(chapter, draft?.version ?? null)
    ? t('reviews.versionUploaded', { version: newestDraft?.version })
    : t('reviews.versionDeleted', { version: draft?.version });
  const buttonLabel = newestDraft
    ? t('reviews.continueWithVersion', { version: newestDraft.version })
    : t('reviews.continueWithoutDraft');

  return (
    <Notice
      variant="warning"
      icon="swap-vertical"
      title={title}
      message={t('reviews.versionChangeMessage')}
    >
      <Button
        variant="text"
        label={buttonLabel}
        onPress={() => onChange(getDraftReference(newestDraft))}
      />
    </Notice>
  );
}
