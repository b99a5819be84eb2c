import { router, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FallbackScreen } from '@/components/ui/fallback-screen';
import { Column, Row } from '@/components/ui/flex';
import { LogoMark } from '@/components/ui/logo-mark';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TILE_SIZES } from '@/constants/theme';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useCanEditLog } from '@/hooks/supervision-log/use-can-edit-log';
import { useDeleteLogEntry } from '@/hooks/supervision-log/use-delete-log-entry';
import { useLogEntries } from '@/hooks/supervision-log/use-log-entries';
import { useDateFormat } from '@/hooks/use-date-format';
import { joinMetadata } from '@/lib/format-text';
import { navigateBack } from '@/lib/navigation';

interface LogEntrySheetProps {
  supervision: Supervision;
  logEntryId: string;
}

function LabelledText({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="overline" color="primary">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </Column>
  );
}

export function LogEntrySheet({ supervision, logEntryId }: LogEntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp, formatDayAndTime } = useDateFormat();
  const navigation = useNavigation();
  const canEditLog = useCanEditLog(supervision);
  const { status, data: logEntries } = useLogEntries(supervision.id);

  const deletion = useDeleteLogEntry(() => {
    if (navigation.isFocused()) {
      navigateBack();
    }
  });

  const logEntry = logEntries?.find(({ id }) => id === logEntryId);
  if (!logEntry) {
    // The listener can report the deletion before the command returns and closes the sheet.
    return <FallbackScreen status={deletion.isPending ? 'loading' : status} />;
  }

  const { meetingId, heldAt, topic, advice, signedAt } = logEntry;

  return (
    <Sheet
      title={formatTimestamp(heldAt, 'longDateYear')}
      size="compact"
      footer={
        <>
          {meetingId !== null && (
            <Button
              variant="outlined"
              label={t('supervisionLog.openMeeting')}
              onPress={() =>
                router.replace(`/supervisions/${supervision.id}/meetings/${meetingId}`)
              }
            />
          )}
          {canEditLog && (
            <Button
              variant="text"
              label={t('supervisionLog.withdrawSignature')}
              isDestructive
              isBusy={deletion.isPending}
              onPress={() => deletion.runAction(logEntry)}
            />
          )}
        </>
      }
    >
      <LabelledText label={t('supervisionLog.topic')} text={topic} />
      {advice !== null && <LabelledText label={t('supervisionLog.advice')} text={advice} />}
      <Card variant="inset" padding="md">
        <Row>
          <LogoMark size={TILE_SIZES.md} color="primary" />
          <Column fill>
            <Text variant="bodyStrong">{t('supervisionLog.signedInApp')}</Text>
            <Text variant="metadata">
              {joinMetadata(supervision.lecturerName, formatDayAndTime(signedAt))}
            </Text>
          </Column>
        </Row>
      </Card>
    </Sheet>
  );
}
