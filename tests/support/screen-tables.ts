import { createChapter, requestRevision, uploadDraft } from '@/dev/backend/chapter-fixture';
import { createApprovedMeeting } from '@/dev/backend/meeting-fixture';
import { createMessage } from '@/dev/backend/message-fixture';
import { createSupervisionFixture } from '@/dev/backend/supervision-fixture';

const THESIS_TITLE = 'Detecting rice leaf disease from phone photos';
const CHAPTER_TITLE = 'Research Method';
const AGENDA = 'Sampling and dataset split';
const MESSAGE_BODY = 'I have uploaded the revised chapter.';

const SUPERVISION_PATH = '/supervisions/:supervisionId';
const CHAPTER_PATH = `${SUPERVISION_PATH}/chapters/:chapterId`;
export const DRAFT_PATH = `${SUPERVISION_PATH}/drafts/:draftId`;

/** Each row is a name, a path, and the collections that stay cached. */
export const UNCACHED_SCREENS = {
  student: [
    ['home', '/', []],
    ['home-sections', '/', ['supervisions']],
    ['switch', '/supervisions/switch', []],
    ['chapters', '/chapters', ['supervisions']],
    ['chapter', CHAPTER_PATH, ['supervisions']],
    ['chapter-drafts', CHAPTER_PATH, ['supervisions', 'chapters']],
    ['draft', DRAFT_PATH, ['supervisions', 'chapters']],
    ['draft-notes', DRAFT_PATH, ['supervisions', 'chapters', 'drafts']],
    ['meetings', '/meetings', ['supervisions']],
    ['meeting', `${SUPERVISION_PATH}/meetings/:meetingId`, ['supervisions']],
    ['chat', '/chat', ['supervisions']],
    ['chat-attach', `${SUPERVISION_PATH}/chat/attach`, ['supervisions', 'chapters']],
    ['history', `${SUPERVISION_PATH}/history`, ['supervisions']],
    ['log', `${SUPERVISION_PATH}/log`, ['supervisions']],
    ['notifications', '/notifications', ['supervisions']],
  ],
  lecturer: [
    ['students', '/', []],
    ['dashboard', SUPERVISION_PATH, ['supervisions']],
    ['invites', '/invites', ['supervisions']],
    ['reviews', '/reviews', ['supervisions']],
    ['review', `${CHAPTER_PATH}/review`, ['supervisions', 'chapters']],
    ['meetings', '/meetings', ['supervisions']],
    ['calendar', '/calendar', ['supervisions']],
    ['office-hours', '/office-hours', ['supervisions']],
    ['chats', '/chat', []],
  ],
};

/** Each row is a name, a path, and the collection whose queries fail. */
export const FAILED_SCREENS = {
  student: [
    ['home', '/', 'chapters'],
    ['chat', '/chat', 'messages'],
    ['history', `${SUPERVISION_PATH}/history`, 'activityEvents'],
  ],
  lecturer: [
    ['students', '/', 'supervisions'],
    ['review', `${CHAPTER_PATH}/review`, 'notes'],
    ['meetings', '/meetings', 'meetings'],
  ],
};

/** Each row is a name, a path, and a text that shows once the screen's data has loaded. */
export const CACHED_SCREENS = {
  student: [
    ['home', '/', AGENDA],
    ['chapters', '/chapters', CHAPTER_TITLE],
    ['meetings', '/meetings', AGENDA],
    ['chat', '/chat', MESSAGE_BODY],
    ['history', `${SUPERVISION_PATH}/history`, CHAPTER_TITLE],
  ],
  lecturer: [
    ['students', '/', THESIS_TITLE],
    ['reviews', '/reviews', CHAPTER_TITLE],
    ['meetings', '/meetings', AGENDA],
    ['chats', '/chat', MESSAGE_BODY],
  ],
};

/** Creates the records that the tables' paths and texts refer to. */
export async function createScreenFixture() {
  const supervision = await createSupervisionFixture({ thesisTitle: THESIS_TITLE });
  const chapter = await createChapter(supervision, { title: CHAPTER_TITLE });

  await requestRevision(await uploadDraft(chapter), { notes: [{}] });
  const revisedDraft = await uploadDraft(chapter);
  const meeting = await createApprovedMeeting(supervision, { agenda: AGENDA });
  await createMessage(supervision, { body: MESSAGE_BODY });

  return { ...revisedDraft, meetingId: meeting.id };
}

/** Replaces each `:name` in `path` with that field of `fixture`. */
export function resolvePath(path, fixture) {
  return path.replace(/:(\w+)/g, (_, fieldName) => fixture[fieldName]);
}
