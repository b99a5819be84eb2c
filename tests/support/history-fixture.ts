import { createActivityEvent } from '@/functions/src/history/create-activity-event';
import { runSupervisionWrite } from '@/tests/support/supervision-write';

/** Writes a status event that reads `Chapter N added` at each of `timestamps`, from N=1. */
export function createStatusEvents({ supervisionId }, timestamps) {
  return runSupervisionWrite(supervisionId, (context, supervision) => {
    timestamps.forEach((now, index) =>
      createActivityEvent({ ...context, now }, supervision, {
        type: 'status',
        refType: 'supervision',
        refId: supervisionId,
        translationKey: 'chapterAdded',
        translationParams: { chapterTitle: `Chapter ${index + 1}` },
      }),
    );
  });
}

/** Returns `count` timestamps that descend from `newestAt` in steps of 1 ms. */
export function listDescendingTimestamps(newestAt, count) {
  return Array.from({ length: count }, (_, index) => newestAt - index);
}
