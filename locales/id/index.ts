import { auth } from './auth';
import { broadcast } from './broadcast';
import { chapterEvents } from './chapter-events';
import { chapters } from './chapters';
import { chat } from './chat';
import { common } from './common';
import { dashboard } from './dashboard';
import { drafts } from './drafts';
import { errors } from './errors';
import { files } from './files';
import { history } from './history';
import { invites } from './invites';
import { logEvents } from './log-events';
import { meetingEvents } from './meeting-events';
import { meetings } from './meetings';
import { messageEvents } from './message-events';
import { notes } from './notes';
import { notifications } from './notifications';
import { officeHours } from './office-hours';
import { reviews } from './reviews';
import { settings } from './settings';
import { students } from './students';
import { supervisionEvents } from './supervision-events';
import { supervisionLog } from './supervision-log';
import { supervisions } from './supervisions';
import { tabs } from './tabs';
import { validation } from './validation';

export const id = {
  auth,
  broadcast,
  chapters,
  chat,
  common,
  dashboard,
  drafts,
  errors,
  files,
  history,
  invites,
  meetings,
  notes,
  notifications,
  officeHours,
  reviews,
  settings,
  students,
  supervisionLog,
  supervisions,
  tabs,
  validation,
  events: {
    ...chapterEvents,
    ...meetingEvents,
    ...messageEvents,
    ...supervisionEvents,
    ...logEvents,
  },
};
