import {
  createLogEntry,
  createUnplannedLogEntry,
} from '@/functions/src/supervision-log/create-log-entry';
import { deleteLogEntry } from '@/functions/src/supervision-log/delete-log-entry';
import { setRequiredLogEntryCount } from '@/functions/src/supervision-log/set-required-log-entry-count';

export const logHandlers = {
  createLogEntry,
  createUnplannedLogEntry,
  deleteLogEntry,
  setRequiredLogEntryCount,
};
