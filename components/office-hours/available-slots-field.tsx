import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Column, Row } from '@/components/ui/flex';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { SIZES, SPACING } from '@/constants/theme';
import type { OfficeHoursSlot } from '@/domain/office-hours/office-hours';
import { useAvailableSlots } from '@/hooks/office-hours/use-available-slots';
import { useDateFormat } from '@/hooks/use-date-format';
import type { MeetingFormValues } from '@/lib/meetings/meeting-form-values';

const USER_CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface AvailableSlotsFieldProps {
  supervisionId: string;
  /** The meeting that is being edited, whose own time counts as available. */
  excludedMeetingId?: string;
}

function SlotChips({ slots }: { slots: OfficeHoursSlot[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormat();
  const { control, setValue } = useFormContext<MeetingFormValues>();
  const startAt = useWatch({ control, name: 'startAt' });

  function selectSlot(slot: OfficeHoursSlot): void {
    const venueFieldName = slot.mode === 'virtual' ? 'videoLink' : 'location';

    for (const name of ['startAt', 'durationMin', 'mode', venueFieldName] as const) {
      setValue(name, slot[name], USER_CHANGE_OPTIONS);
    }
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <Row role="radiogroup" aria-label={t('meetings.slots.label')} gap="sm" style={styles.chips}>
        {slots.map((slot) => (
          <Chip
            key={slot.startAt}
            role="radio"
            label={formatDayAndTime(slot.startAt)}
            isSelected={slot.startAt === startAt}
            onPress={() => selectSlot(slot)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

function AvailableSlots(props: AvailableSlotsFieldProps): ReactNode {
  const { t } = useTranslation();
  const { data: slots, isPaused, isFetching, refetch } = useAvailableSlots(props);

  if (slots) {
    return slots.length > 0 ? (
      <SlotChips slots={slots} />
    ) : (
      <Text color="foregroundMuted">{t('meetings.slots.empty')}</Text>
    );
  }

  if (isPaused) {
    return <Text color="foregroundMuted">{t('meetings.slots.offline')}</Text>;
  }

  return isFetching ? (
    <Skeleton>
      <SkeletonBlock height={SIZES.touchTarget} />
    </Skeleton>
  ) : (
    <Row justify="space-between">
      <Text color="foregroundMuted">{t('meetings.slots.failed')}</Text>
      <Button variant="text" icon="refresh" label={t('common.retry')} onPress={refetch} />
    </Row>
  );
}

/** Fills the enclosing meeting form. Every state has one height, so that loading moves no field. */
export function AvailableSlotsField(props: AvailableSlotsFieldProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Field label={t('meetings.slots.label')}>
      <Column justify="center" style={styles.content}>
        <AvailableSlots {...props} />
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: SIZES.touchTarget },
  scrollView: { marginHorizontal: -SPACING.xl },
  chips: { paddingHorizontal: SPACING.xl },
});
