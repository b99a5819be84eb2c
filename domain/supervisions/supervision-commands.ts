import { createSingleLineSchema } from '@/domain/schemas';

export const thesisTitleSchema = createSingleLineSchema(200);

export const supervisionCommands = {};
