import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tile';
import { SPACING } from '@/constants/theme';
import type { InviteCode } from '@/domain/invites/invite-code';
import { useInviteActions } from '@/hooks/invites/use-invite-actions';

export function InviteCard({ invite }: { invite: InviteCode }): ReactNode {
  const { t } = useTranslation();
  const { copyInvite, shareInvite, revokeInvite } = useInviteActions(invite);
  const { code, label, expiresAt } = invite;

  return (
    <Card>
      <Row>
        <IconTile icon="ticket-outline" />
        <Column fill>
          <Text variant="detailTitle" selectable style={styles.code}>
            {code}
          </Text>
          {label !== null && <Text variant="bodyStrong">{label}</Text>}
          <Text variant="metadata">{t('invites.expiry', { expiresAt })}</Text>
        </Column>
      </Row>
      <Divider />
      <Row gap="xs" justify="space-between" wrap style={styles.actions}>
        <Button
          variant="text"
          icon="share-outline"
          label={t('invites.share')}
          accessibleLabel={`${t('invites.share')} ${code}`}
          onPress={shareInvite.runAction}
        />
        <Button
          variant="text"
          icon="copy-outline"
          label={t('invites.copy')}
          accessibleLabel={`${t('invites.copy')} ${code}`}
          onPress={copyInvite.runAction}
        />
        <Button
          variant="text"
          icon="close-circle-outline"
          label={t('invites.revoke')}
          accessibleLabel={`${t('invites.revoke')} ${code}`}
          isDestructive
          isBusy={revokeInvite.isPending}
          onPress={revokeInvite.runAction}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The buttons' touch targets already include the spacing.
  actions: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
  code: { letterSpacing: SPACING.xs },
});
