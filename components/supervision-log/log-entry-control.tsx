import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { LogoMark } from '@/components/ui/logo-mark';
import { Text } from '@/components/ui/text';
import { ICON_SIZES } from '@/constants/theme';
import type { Meeting } from '@/domain/meetings/meeting';
import { isMeetingDone } from '@/domain/meetings/meeting-transitions';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useCanEditLog } from '@/hooks/supervision-log/use-can-edit-log';
import {
  useDeleteLogEntry,
  type LogEntryReference,
} from '@/hooks/supervision-log/use-delete-log-entry';
import { useAction } from '@/hooks/use-action';
import { useCommand } from '@/hooks/use-command';
import { signalSuccess } from '@/lib/feedback';

interface LogEntryControlProps {
  meeting: Meeting;
  supervision: Supervision;
}

function CreateLogEntryButton({ meeting, supervision }: LogEntryControlProps): ReactNode {
  const { t } = useTranslation();
  const createLogEntry = useCommand('createLogEntry');

  const creation = useAction(async () => {
    await createLogEntry({ meetingId: meeting.id });
    signalSuccess();
  });

  return (
    <Button
      icon="create-outline"
      label={t('supervisionLog.sign')}
      accessibleLabel={t('supervisionLog.signMeeting', {
        studentName: supervision.studentName,
        startAt: meeting.startAt,
      })}
      isBusy={creation.isPending}
      onPress={creation.runAction}
    />
  );
}

function DeleteLogEntryButton({ logEntry }: { logEntry: LogEntryReference }): ReactNode {
  const { t } = useTranslation();
  const deletion = useDeleteLogEntry();

  return (
    <Button
      variant="text"
      label={t('supervisionLog.withdraw')}
      accessibleLabel={t('supervisionLog.withdrawSignature')}
      isDestructive
      isBusy={deletion.isPending}
      onPress={() => deletion.runAction(logEntry)}
    />
  );
}

/** Whether a done meeting has a log entry, with the lecturer's button to create or delete it. */
export function LogEntryControl({ meeting, supervision }: LogEntryControlProps): ReactNode {
  const { t } = useTranslation();
  const canEditLog = useCanEditLog(supervision);

  if (!isMeetingDone(meeting)) {
    return null;
  }

  // The buttons have keys so that a recycled list row does not inherit a pending action.
  if (meeting.logEntryId !== null) {
    const logEntry = { id: meeting.logEntryId, meetingId: meeting.id, heldAt: meeting.startAt };

    return (
      <Row justify="space-between" wrap>
        <Row gap="xs">
          <LogoMark size={ICON_SIZES.xl} color="primary" />
          <Text variant="bodyStrong" color="primary">
            {t('supervisionLog.signed')}
          </Text>
        </Row>
        {canEditLog && <DeleteLogEntryButton key={logEntry.id} logEntry={logEntry} />}
      </Row>
    );
  }

  if (canEditLog) {
    return <CreateLogEntryButton key={meeting.id} meeting={meeting} supervision={supervision} />;
  }

  return (
    <Row>
      {supervision.status === 'active' ? (
        <Badge variant="neutral" icon="hourglass" label={t('supervisionLog.notSignedYet')} />
      ) : (
        <Badge variant="neutral" icon="remove-circle" label={t('supervisionLog.notSigned')} />
      )}
    </Row>
  );
}
