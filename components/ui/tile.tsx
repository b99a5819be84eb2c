import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { RADII, TILE_SIZES, type ColorName, type StatusVariant } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

export type TileSize = keyof typeof TILE_SIZES;

const TILE_ICON_SIZES = { sm: 'sm', md: 'md', lg: 'xl' } as const;

interface TileProps {
  size?: TileSize;
  color?: ColorName;
  isRound?: boolean;
  children: ReactNode;
}

interface IconTileProps {
  icon: IconName;
  size?: TileSize;
  /** Defaults to the primary colour on the tinted surface. */
  variant?: StatusVariant;
  isRound?: boolean;
}

/** A decorative square or circle that centres an icon, a number or initials. */
export function Tile({
  size = 'md',
  color = 'surfaceTinted',
  isRound,
  children,
}: TileProps): ReactNode {
  const { colors } = useTheme();
  const cornerRadius = size === 'lg' ? RADII.hero : RADII.control;

  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: TILE_SIZES[size],
          height: TILE_SIZES[size],
          borderRadius: isRound ? RADII.round : cornerRadius,
          backgroundColor: colors[color],
        },
      ]}
    >
      {children}
    </View>
  );
}

export function IconTile({ icon, size = 'md', variant, isRound }: IconTileProps): ReactNode {
  return (
    <Tile size={size} color={variant && `${variant}Container`} isRound={isRound}>
      <Icon name={icon} size={TILE_ICON_SIZES[size]} color={variant ?? 'primary'} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
