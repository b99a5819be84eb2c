import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Checkbox } from '@/components/ui/checkbox';
import { joinMetadata } from '@/lib/format-text';
import type { LinkFormValues } from '@/lib/supervisions/link-form-schema';

interface CopyChaptersFieldProps {
  control: Control<LinkFormValues>;
  chapterTitles: string[];
}

export function CopyChaptersField({ control, chapterTitles }: CopyChaptersFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'shouldCopyChapters' }).field;

  return (
    <Checkbox
      label={t('supervisions.link.copyChapters')}
      description={joinMetadata(...chapterTitles)}
      isChecked={value}
      onChange={onChange}
    />
  );
}
