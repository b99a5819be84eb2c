import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';

import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import type { ReviewForm } from '@/hooks/reviews/use-review-form';

/** Fits the label and four digits at a font scale of 1. */
const FRAME_WIDTH = 2 * SIZES.control;

interface PageInputProps {
  form: ReviewForm;
  noteIndex: number;
}

export function PageInput({ form, noteIndex }: PageInputProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { control, setFocus } = form;
  const { field, fieldState } = useController({ control, name: `notes.${noteIndex}.pageText` });
  const { ref, name, value, onChange } = field;

  return (
    <TextInput
      ref={ref}
      label={t('reviews.pageNumber')}
      leading={
        <Pressable aria-hidden tabIndex={-1} style={styles.label} onPress={() => setFocus(name)}>
          <Text variant="bodyStrong" color="foregroundMuted">
            {t('reviews.page')}
          </Text>
        </Pressable>
      }
      inputMode="numeric"
      returnKeyType="done"
      value={value}
      isInvalid={fieldState.invalid}
      frameStyle={[styles.frame, { width: FRAME_WIDTH * fontScale }]}
      style={styles.input}
      onChangeText={onChange}
    />
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: SIZES.touchTarget, borderRadius: RADII.round, alignItems: 'stretch' },
  label: { justifyContent: 'center', paddingLeft: SPACING.md },
  input: { padding: SPACING.xs },
});
