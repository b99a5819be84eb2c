import { renameThesis } from '@/functions/src/supervisions/rename-thesis';

export const supervisionHandlers = { renameThesis };
