import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/settings/option-sheet';
import { useCurrentUser } from '@/contexts/session-context';
import { useCommand } from '@/hooks/use-command';
import { formatReminderLead, REMINDER_LEAD_OPTIONS_MIN } from '@/lib/accounts/reminder-lead';

export default function ReminderRoute(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateProfile = useCommand('updateProfile');

  return (
    <OptionSheet
      title={t('settings.reminder.title')}
      message={t('settings.reminder.message')}
      options={REMINDER_LEAD_OPTIONS_MIN}
      value={user.reminderLeadMin}
      getLabel={(leadMin) => formatReminderLead(t, leadMin)}
      onSave={(reminderLeadMin) => updateProfile({ reminderLeadMin })}
    />
  );
}
