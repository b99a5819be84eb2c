import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/flex';
import type { IconName } from '@/components/ui/icon';
import { LogoMark } from '@/components/ui/logo-mark';
import { Text } from '@/components/ui/text';
import { IconTile, Tile } from '@/components/ui/tile';
import { TILE_SIZES } from '@/constants/theme';

interface IntroHeadingProps {
  /** Defaults to the app's logo and name. */
  icon?: IconName;
  title: string;
  message: string;
}

/** The heading above a full-screen form. */
export function IntroHeading({ icon, title, message }: IntroHeadingProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Column gap="xl">
      {icon ? (
        <IconTile icon={icon} size="lg" />
      ) : (
        <Tile size="lg" color="primary">
          <LogoMark size={TILE_SIZES.md} color="onPrimary" />
        </Tile>
      )}
      <Column gap="sm">
        {!icon && (
          <Text variant="overline" color="primary">
            {t('common.appName')}
          </Text>
        )}
        <Text role="heading" variant="screenTitle">
          {title}
        </Text>
        <Text color="foregroundMuted">{message}</Text>
      </Column>
    </Column>
  );
}
