import { renameThesis } from '@/functions/src/supervisions/rename-thesis';
import { setSupervisionStatus } from '@/functions/src/supervisions/set-supervision-status';

export const supervisionHandlers = { renameThesis, setSupervisionStatus };
