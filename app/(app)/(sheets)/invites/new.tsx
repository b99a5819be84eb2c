import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/ui/fallback-screen';
import { TextFormSheet } from '@/components/ui/text-form-sheet';
import { useCurrentUser } from '@/contexts/session-context';
import { inviteLabelSchema } from '@/domain/invites/invite-commands';
import { useCommand } from '@/hooks/use-command';

export default function NewInviteRoute(): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const createInviteCode = useCommand('createInviteCode');

  if (role !== 'lecturer') {
    return <FallbackScreen status="forbidden" />;
  }

  return (
    <TextFormSheet
      title={t('invites.newCode')}
      label={t('invites.studentName')}
      hint={t('invites.studentNameHint')}
      autoCapitalize="words"
      schema={inviteLabelSchema}
      submitLabel={t('invites.generate')}
      onSubmit={(label) => createInviteCode({ label })}
    />
  );
}
