import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChapterMenu } from '@/components/chapters/chapter-menu';
import { ChapterStatusNotice } from '@/components/chapters/chapter-status-notice';
import { ReviewButton } from '@/components/chapters/review-button';
import { DraftCard } from '@/components/drafts/draft-card';
import { DraftUploadControls } from '@/components/drafts/draft-upload-controls';
import { UnsentReviewButton } from '@/components/reviews/unsent-review-button';
import { ReadOnlyNotice } from '@/components/supervisions/read-only-notice';
import { DetailHeader } from '@/components/ui/header';
import { Placeholder } from '@/components/ui/placeholder';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SectionHeading } from '@/components/ui/section-heading';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useCurrentUser } from '@/contexts/session-context';
import type { Chapter } from '@/domain/chapters/chapter';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useDraftVersions } from '@/hooks/drafts/use-draft-versions';
import { useDisambiguatingLecturerName } from '@/hooks/supervisions/use-disambiguating-lecturer-name';
import { joinMetadata } from '@/lib/format-text';

interface ChapterDetailScreenProps {
  supervision: Supervision;
  chapter: Chapter;
}

export function ChapterDetailScreen({ supervision, chapter }: ChapterDetailScreenProps): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const lecturerName = useDisambiguatingLecturerName(supervision);
  const { status, data: versions } = useDraftVersions(chapter);

  const mode = supervision.status === 'active' ? role : 'readOnly';
  const footers = {
    student: <DraftUploadControls chapter={chapter} />,
    lecturer: <ReviewButton chapter={chapter} />,
    readOnly: null,
  };

  const subtitle = joinMetadata(
    t('chapters.number', { chapterNumber: chapter.order + 1 }),
    role === 'lecturer' ? supervision.studentName : lecturerName,
  );

  return (
    <Screen
      header={
        <DetailHeader title={chapter.title} subtitle={subtitle}>
          {mode === 'student' && versions && <ChapterMenu chapter={chapter} versions={versions} />}
        </DetailHeader>
      }
    >
      <ScrollContent footer={footers[mode]}>
        <ReadOnlyNotice supervision={supervision}>
          <UnsentReviewButton chapter={chapter} />
        </ReadOnlyNotice>
        <ChapterStatusNotice chapter={chapter} />
        <SectionHeading title={t('drafts.title')} />
        {!versions && <QueryFallback status={status} skeleton={<SkeletonRows rowCount={2} />} />}
        {versions?.length === 0 && (
          <Placeholder
            icon="document-text-outline"
            title={t('drafts.emptyTitle')}
            message={t(`drafts.emptyMessage.${mode}`)}
          />
        )}
        {versions?.map(({ draft, threads }) => (
          <DraftCard key={draft.id} draft={draft} threads={threads} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
