// A query's hash is its storage key. A changed hash needs a migration of the phone's cached entry.
import { hashKey } from '@tanstack/react-query';

import { getProfileQuery } from '@/lib/accounts/account-queries';
import { ACTIVE_CHAPTERS_QUERY } from '@/lib/chapters/chapter-queries';
import { getThreadQuery, getUnreadMessagesQuery } from '@/lib/chat/chat-queries';
import { getHistoryQuery } from '@/lib/history/history-queries';
import { UNUSED_INVITES_QUERY } from '@/lib/invites/invite-queries';
import {
  getClosedMeetingsQuery,
  getMonthMeetingsQuery,
  getUnsignedMeetingsQuery,
  OPEN_MEETINGS_QUERY,
} from '@/lib/meetings/meeting-queries';
import {
  NOTIFICATIONS_QUERY,
  UNREAD_NOTIFICATIONS_QUERY,
} from '@/lib/notifications/notification-queries';
import { getOfficeHoursQuery } from '@/lib/office-hours/office-hours-queries';
import {
  getSupervisionRecordsQuery,
  SUPERVISIONS_QUERY,
} from '@/lib/supervisions/supervision-queries';

it.each([
  ['[{"collection":"users","documentId":"uid"}]', getProfileQuery('uid')],
  ['[{"collection":"officeHours","documentId":"uid"}]', getOfficeHoursQuery('uid')],
  ['[{"collection":"supervisions"}]', SUPERVISIONS_QUERY],
  [
    '[{"collection":"drafts","filters":[["supervisionId","==","id"]]}]',
    getSupervisionRecordsQuery('drafts', 'id'),
  ],
  ['[{"collection":"chapters","filters":[["isActive","==",true]]}]', ACTIVE_CHAPTERS_QUERY],
  ['[{"collection":"inviteCodes","filters":[["usedBy","==",null]]}]', UNUSED_INVITES_QUERY],
  [
    '[{"collection":"meetings","filters":[["status","in",["requested","approved"]]]}]',
    OPEN_MEETINGS_QUERY,
  ],
  [
    '[{"collection":"meetings","filters":[["status","in",["done","declined","cancelled"]],["supervisionId","==","id"]],"limit":20,"newestFirstBy":"startAt"}]',
    getClosedMeetingsQuery('id'),
  ],
  [
    '[{"collection":"meetings","filters":[["status","==","done"],["logEntryId","==",null],["supervisionId","==","id"]],"limit":200,"newestFirstBy":"startAt"}]',
    getUnsignedMeetingsQuery('id'),
  ],
  [
    '[{"collection":"meetings","filters":[["status","==","done"],["startAt",">=","2026-12-31T17:00:00.000Z"],["startAt","<","2027-01-31T17:00:00.000Z"]],"newestFirstBy":"startAt"}]',
    getMonthMeetingsQuery(Date.UTC(2027, 0, 13)),
  ],
  [
    '[{"collection":"messages","filters":[["supervisionId","==","id"]],"limit":40,"newestFirstBy":"sentAt"}]',
    getThreadQuery('id'),
  ],
  [
    '[{"collection":"messages","filters":[["readAt","==",null],["senderId","!=","uid"]],"limit":500,"newestFirstBy":"sentAt"}]',
    getUnreadMessagesQuery('uid'),
  ],
  [
    '[{"collection":"activityEvents","filters":[["supervisionId","==","id"],["type","==","note"]],"limit":30,"newestFirstBy":"at"}]',
    getHistoryQuery('id', 'note'),
  ],
  ['[{"collection":"notifications","limit":30,"newestFirstBy":"createdAt"}]', NOTIFICATIONS_QUERY],
  [
    '[{"collection":"notifications","filters":[["read","==",false]],"limit":100}]',
    UNREAD_NOTIFICATIONS_QUERY,
  ],
])('stores a query under its released hash %s', (expectedHash, query) => {
  expect(hashKey([query])).toBe(expectedHash);
});
