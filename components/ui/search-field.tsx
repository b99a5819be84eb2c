import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconAction } from '@/components/ui/icon-action';
import { TextInput } from '@/components/ui/text-input';
import { SPACING } from '@/constants/theme';

interface SearchFieldProps {
  /** The placeholder, and the input's name for screen readers. */
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();

  return (
    <TextInput
      label={label}
      placeholder={label}
      value={value}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
      onChangeText={onChange}
      leading={
        <View style={styles.icon}>
          <Icon name="search" />
        </View>
      }
      trailing={
        value !== '' && (
          <IconAction
            icon="close-circle"
            label={t('students.clearSearch')}
            color="foregroundMuted"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: SPACING.md, marginRight: -SPACING.xs },
});
