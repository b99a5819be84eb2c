import type { Meeting } from '@/domain/meetings/meeting';

/** Returns each meeting once, at its highest version, since queries update independently. */
export function mergeMeetings(...queryResults: (Meeting[] | undefined)[]): Meeting[] {
  const meetingsById = new Map<string, Meeting>();

  for (const meeting of queryResults.flatMap((meetings) => meetings ?? [])) {
    const highestVersion = meetingsById.get(meeting.id)?.version ?? 0;
    if (meeting.version > highestVersion) {
      meetingsById.set(meeting.id, meeting);
    }
  }

  return [...meetingsById.values()];
}
