import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { NativeDialogProps } from '@/components/date-time/native-dialog-props';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/flex';
import { ErrorNotice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { useLocale } from '@/hooks/use-locale';
import type { Locale } from '@/locales/locale';

// iOS takes the clock from the locale's region. Both regions use 24 hours, as the app does.
const PICKER_LOCALES: Record<Locale, string> = { en: 'en_GB', id: 'id_ID' };

export function NativeIosDialog({
  title,
  options: { maximumDate, ...options },
  onConfirm,
  onDismiss,
}: NativeDialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const locale = useLocale();
  const insets = useSafeAreaInsets();
  const [selectedDate, setSelectedDate] = useState(options.value);

  // maximumDate is checked here, not by the native view. iOS recycles that view, and its next use
  // without a maximumDate would get a maximum of 1 January 1970.
  const isAfterMaximum = maximumDate !== undefined && selectedDate > maximumDate;

  const paddingBottom = insets.bottom + SPACING.lg;

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Pressable aria-hidden style={StyleSheet.absoluteFill} onPress={onDismiss} />
        <Column
          gap="md"
          style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom }]}
          onAccessibilityEscape={onDismiss}
        >
          <Text role="heading" variant="detailTitle" style={styles.inset}>
            {title}
          </Text>
          <DateTimePicker
            {...options}
            value={selectedDate}
            display={options.mode === 'date' ? 'inline' : 'spinner'}
            locale={PICKER_LOCALES[locale]}
            themeVariant={colorScheme}
            accentColor={colors.primary}
            style={styles.picker}
            onChange={(event) => setSelectedDate(new Date(event.nativeEvent.timestamp))}
          />
          {isAfterMaximum && (
            <View style={styles.inset}>
              <ErrorNotice
                message={t('common.dateTooLate', { maximumDate: maximumDate.getTime() })}
              />
            </View>
          )}
          <Row style={styles.inset}>
            <Button fill variant="outlined" label={t('common.cancel')} onPress={onDismiss} />
            <Button
              fill
              label={t('common.done')}
              disabled={isAfterMaximum}
              onPress={() => onConfirm(selectedDate)}
            />
          </Row>
        </Column>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    paddingTop: SPACING.xxl,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  // The calendar is 320 points wide, so it has no inset.
  picker: { alignSelf: 'center' },
  inset: { paddingHorizontal: SPACING.xl },
});
