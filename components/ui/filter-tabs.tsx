import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

interface FilterTabsProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs that choose what a list shows. */
export function FilterTabs<Value extends string>({
  options,
  value,
  onChange,
}: FilterTabsProps<Value>): ReactNode {
  const { colors } = useTheme();

  return (
    <View role="tablist" style={[styles.tabList, { borderColor: colors.divider }]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {options.map((option) => {
          const isSelected = option.value === value;

          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isSelected && { borderColor: colors.primary }]}
            >
              <Text variant="bodyStrong" color={isSelected ? 'primary' : 'foregroundMuted'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tabList: { borderBottomWidth: SIZES.border },
  content: { gap: SPACING.xl },
  tab: { alignItems: 'center', borderBottomWidth: SIZES.tabIndicator, borderColor: 'transparent' },
});
