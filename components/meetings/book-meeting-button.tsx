import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useCurrentUser } from '@/contexts/session-context';
import type { Supervision } from '@/domain/supervisions/supervision';

interface BookMeetingButtonProps {
  supervision?: Supervision;
  variant?: 'filled' | 'outlined' | 'text';
}

/** Renders nothing unless the current user is the student of an active `supervision`. */
export function BookMeetingButton({ supervision, variant }: BookMeetingButtonProps): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  if (role !== 'student' || supervision?.status !== 'active') {
    return null;
  }

  return (
    <Button
      variant={variant}
      icon={variant === 'text' ? undefined : 'add'}
      label={t('meetings.book')}
      onPress={() => router.navigate(`/supervisions/${supervision.id}/meetings/new`)}
    />
  );
}
