import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RecipientField } from '@/components/broadcast/recipient-field';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import type { CommandInput } from '@/domain/commands/command-definitions';
import { messageCommands } from '@/domain/messages/message-commands';
import type { Supervision } from '@/domain/supervisions/supervision';
import { isBlankText } from '@/domain/text';
import { useAction } from '@/hooks/use-action';
import { useCommand } from '@/hooks/use-command';
import { useUnsavedFormGuard } from '@/hooks/use-unsaved-form-guard';
import { signalSuccess } from '@/lib/feedback';

/** `supervisions` are the possible recipients. */
export function BroadcastSheet({ supervisions }: { supervisions: Supervision[] }): ReactNode {
  const { t } = useTranslation();
  const broadcastMessage = useCommand('broadcastMessage');

  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(messageCommands.broadcastMessage.input),
    defaultValues: { body: '', supervisionIds: supervisions.map(({ id }) => id) },
  });
  const selectedIds = useWatch({ control, name: 'supervisionIds' });
  const hasText = useWatch({ control, name: 'body', compute: (body) => !isBlankText(body) });
  const closeSheet = useUnsavedFormGuard(hasText);

  // A supervision that ends while the form is open has no checkbox left to deselect it.
  useEffect(() => {
    const listedIds = selectedIds.filter((id) => supervisions.some((listed) => listed.id === id));
    if (listedIds.length < selectedIds.length) {
      setValue('supervisionIds', listedIds);
    }
  }, [selectedIds, setValue, supervisions]);

  const submission = useAction(
    async (input: CommandInput<'broadcastMessage'>) => {
      await broadcastMessage(input);
      signalSuccess(t('broadcast.sent', { count: input.supervisionIds.length }));
      closeSheet();
    },
    {
      errorDisplay: 'inline',
      reasonMessages: { supervision_inactive: t('broadcast.recipientEnded') },
    },
  );

  return (
    <Sheet
      title={t('broadcast.title')}
      footer={
        <>
          <ErrorNotice message={submission.errorMessage} />
          <Button
            label={t('broadcast.send', { count: selectedIds.length })}
            isBusy={submission.isPending}
            onPress={handleSubmit((input) => submission.runAction(input))}
          />
        </>
      }
    >
      <TextField
        control={control}
        name="body"
        label={t('chat.message')}
        hint={t('broadcast.hint')}
        multiline
        autoFocus
      />
      <RecipientField control={control} supervisions={supervisions} />
    </Sheet>
  );
}
