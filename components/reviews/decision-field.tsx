import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ChipGroup } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { DECISION_STATUSES, type Chapter } from '@/domain/chapters/chapter';
import type { ReviewDecision, ReviewFormState } from '@/lib/reviews/review-form-state';

const DRAFT_DECISIONS: ReviewDecision[] = ['notes_only', ...DECISION_STATUSES];

interface DecisionFieldProps {
  control: Control<ReviewFormState>;
  chapter: Chapter;
}

export function DecisionField({ control, chapter }: DecisionFieldProps): ReactNode {
  const { t } = useTranslation();
  const draft = useWatch({ control, name: 'draft' });
  const { field, fieldState } = useController({ control, name: 'decision' });
  const { value: decision, onChange } = field;

  const options = (draft ? DRAFT_DECISIONS : DECISION_STATUSES).map((value) => ({
    value,
    label: t(`reviews.decisions.${value}`),
  }));

  function selectDecision(value: ReviewDecision): void {
    Keyboard.dismiss();
    onChange(value);
  }

  function getHint(): string | undefined {
    if (decision !== null) {
      return draft ? t(`reviews.decisionHints.${decision}`) : undefined;
    }
    if (chapter.revisionDeadline !== null) {
      return t('reviews.currentDeadline', { revisionDeadline: chapter.revisionDeadline });
    }

    return chapter.status === 'completed' ? t('reviews.currentlyCompleted') : undefined;
  }

  return (
    <Field label={t('reviews.decision')} hint={getHint()} error={fieldState.error?.message}>
      <ChipGroup
        label={t('reviews.decision')}
        options={options}
        value={decision}
        onChange={selectDecision}
      />
    </Field>
  );
}
