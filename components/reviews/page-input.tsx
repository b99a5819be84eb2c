import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { SIZES, SPACING } from '@/constants/theme';
import type { ReviewFormState } from '@/lib/reviews/review-form-state';

/** Fits the label and four digits at a font scale of 1. */
const INPUT_WIDTH = 2 * SIZES.control;

interface PageInputProps {
  control: Control<ReviewFormState>;
  noteIndex: number;
}

export function PageInput({ control, noteIndex }: PageInputProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { field, fieldState } = useController({ control, name: `notes.${noteIndex}.pageText` });
  const { ref, value, onChange } = field;

  return (
    <View style={{ width: INPUT_WIDTH * fontScale }}>
      <TextInput
        ref={ref}
        label={t('reviews.pageNumber')}
        leading={
          <Text aria-hidden variant="bodyStrong" color="foregroundMuted" style={styles.label}>
            {t('reviews.page')}
          </Text>
        }
        inputMode="numeric"
        returnKeyType="done"
        value={value}
        isInvalid={fieldState.invalid}
        style={styles.input}
        onChangeText={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingLeft: SPACING.md, flexShrink: 0 },
  input: { paddingLeft: SPACING.sm, paddingRight: SPACING.xs },
});
