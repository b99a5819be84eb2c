import { useEffect, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CopyChaptersField } from '@/components/supervisions/copy-chapters-field';
import { InviteCodeField } from '@/components/supervisions/invite-code-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { CommandError } from '@/domain/commands/command-error';
import { encodeFieldError } from '@/domain/field-error';
import { useLinkSupervision } from '@/hooks/supervisions/use-link-supervision';
import type { LinkFormValues } from '@/lib/supervisions/link-form-schema';

interface LinkFormProps {
  form: UseFormReturn<LinkFormValues>;
  /** The titles that the form offers to copy into the new supervision. */
  chapterTitles?: string[];
  onLinked?: () => void;
}

export function LinkForm({ form, chapterTitles = [], onLinked }: LinkFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = form;
  const { runAction, isPending, error, errorMessage, hasChapterCopyFailed } = useLinkSupervision(
    chapterTitles,
    onLinked,
  );
  const isCodeRejected = error instanceof CommandError && error.reason === 'invalid_invite_code';

  useEffect(() => {
    if (isCodeRejected) {
      setError('code', { message: encodeFieldError('errors.command.invalid_invite_code') });
    }
  }, [isCodeRejected, setError]);

  return (
    <Card variant="form" gap="lg">
      {hasChapterCopyFailed ? (
        <Notice
          variant="success"
          icon="checkmark-circle"
          message={t('supervisions.link.chaptersNotCopied')}
        />
      ) : (
        <>
          <InviteCodeField form={form} />
          <TextField
            control={control}
            name="thesisTitle"
            label={t('supervisions.thesisTitle')}
            hint={t('supervisions.link.titleHint')}
            multiline
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
          />
        </>
      )}
      {chapterTitles.length > 0 && (
        <CopyChaptersField control={control} chapterTitles={chapterTitles} />
      )}
      {!isCodeRejected && <ErrorNotice message={errorMessage} />}
      <Button
        label={hasChapterCopyFailed ? t('auth.continue') : t('supervisions.link.submit')}
        isBusy={isPending}
        onPress={handleSubmit(runAction)}
      />
    </Card>
  );
}
