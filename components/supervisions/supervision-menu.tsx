import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { HeaderMenu, type MenuItem } from '@/components/ui/menu';
import { SIZES } from '@/constants/theme';
import { useCurrentUser } from '@/contexts/session-context';
import { useTheme } from '@/contexts/theme-context';
import type { Role } from '@/domain/accounts/user';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useSetSupervisionStatus } from '@/hooks/supervisions/use-set-supervision-status';

interface SupervisionMenuProps {
  supervision: Supervision;
  leadingItems?: MenuItem[];
}

/** Renders nothing for an ended supervision, whose read-only notice holds the next action. */
export function SupervisionMenu({
  supervision,
  leadingItems = [],
}: SupervisionMenuProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { role } = useCurrentUser();
  const setStatus = useSetSupervisionStatus(supervision);

  if (supervision.status !== 'active') {
    return null;
  }

  if (setStatus.isPending) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.foreground}
        style={{ width: SIZES.touchTarget }}
      />
    );
  }

  const itemsByRole: Record<Role, MenuItem> = {
    student: {
      label: t('supervisions.changeTitle'),
      icon: 'create-outline',
      onSelect: () => router.navigate(`/supervisions/${supervision.id}/edit`),
    },
    lecturer: {
      label: t('supervisions.complete'),
      icon: 'checkmark-circle-outline',
      onSelect: () => setStatus.runAction('completed'),
    },
  };
  const archiveItem: MenuItem = {
    label: t('supervisions.archive'),
    icon: 'archive-outline',
    isDestructive: true,
    onSelect: () => setStatus.runAction('archived'),
  };

  return <HeaderMenu items={[...leadingItems, itemsByRole[role], archiveItem]} />;
}
