import { addDays } from 'date-fns/addDays';

import { getRevisionDeadline } from '@/domain/reviews/revision-deadline';

const PRESET_DAY_COUNTS = { threeDays: 3, oneWeek: 7, twoWeeks: 14 };

type DeadlinePreset = keyof typeof PRESET_DAY_COUNTS;
export type DeadlineOption = DeadlinePreset | 'custom';

const DEADLINE_PRESETS = Object.keys(PRESET_DAY_COUNTS) as DeadlinePreset[];
export const DEADLINE_OPTIONS: DeadlineOption[] = [...DEADLINE_PRESETS, 'custom'];

export function getPresetDeadline(preset: DeadlinePreset, now: number): number {
  return getRevisionDeadline(addDays(now, PRESET_DAY_COUNTS[preset]).getTime());
}

/** A deadline that was chosen from a preset on an earlier day keeps its date, as `custom`. */
export function getDeadlineOption(revisionDeadline: number, now: number): DeadlineOption {
  const preset = DEADLINE_PRESETS.find((name) => getPresetDeadline(name, now) === revisionDeadline);
  return preset ?? 'custom';
}
