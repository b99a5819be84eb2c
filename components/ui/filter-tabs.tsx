import { Fragment, type ReactNode } from 'react';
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
        {options.map((option, index) => {
          const isSelected = option.value === value;

          return (
            <Fragment key={option.value}>
              {index > 0 && <View style={styles.gap} />}
              <Touchable
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                style={[styles.tab, isSelected && { borderColor: colors.primary }]}
              >
                <Text variant="bodyStrong" color={isSelected ? 'primary' : 'foregroundMuted'}>
                  {option.label}
                </Text>
              </Touchable>
            </Fragment>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tabList: { borderBottomWidth: SIZES.border },
  content: { flexGrow: 1 },
  // The gaps shrink before a tab is pushed out of view.
  gap: { flexGrow: 1, minWidth: SPACING.md, maxWidth: SPACING.xl },
  tab: { alignItems: 'center', borderBottomWidth: SIZES.tabIndicator, borderColor: 'transparent' },
});
