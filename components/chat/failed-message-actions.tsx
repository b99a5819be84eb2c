import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { useSession } from '@/contexts/session-context';
import type { SupervisionStatus } from '@/domain/supervisions/supervision';
import { useReferencedDraft } from '@/hooks/chat/use-titled-drafts';
import { useConfirmation } from '@/hooks/use-confirmation';
import type { QueuedMessage } from '@/lib/chat/queued-message';

interface FailedMessageActionsProps {
  message: QueuedMessage;
  supervisionStatus: SupervisionStatus;
}

export function FailedMessageActions({
  message,
  supervisionStatus,
}: FailedMessageActionsProps): ReactNode {
  const { t } = useTranslation();
  const { messageQueue } = useSession();
  const requestConfirmation = useConfirmation();
  const { data: draft } = useReferencedDraft(
    { id: message.supervisionId, status: supervisionStatus },
    message.draftRef,
  );

  // The security rules would refuse the reference to a deleted draft again.
  const isDraftDeleted = message.draftRef !== null && draft === null;
  const retriedMessage = isDraftDeleted ? { ...message, draftRef: null } : message;
  const hasContent = retriedMessage.body !== '' || retriedMessage.draftRef !== null;

  async function deleteMessage(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('chat.deleteTitle'),
      message: t('chat.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });

    if (isConfirmed) {
      messageQueue.deleteMessages([message.id]);
    }
  }

  return (
    <Row gap="xl" justify="flex-end" wrap>
      <Button
        variant="text"
        icon="trash-outline"
        label={t('common.delete')}
        isDestructive
        onPress={deleteMessage}
      />
      {supervisionStatus === 'active' && hasContent && (
        <Button
          variant="text"
          icon="refresh"
          label={isDraftDeleted ? t('chat.sendWithoutDraft') : t('common.retry')}
          onPress={() => messageQueue.setMessageStatus(retriedMessage, 'queued')}
        />
      )}
    </Row>
  );
}
