import { z } from 'zod';

import {
  commandDefinitions,
  type CommandName,
  type ParsedInput,
} from '@/domain/commands/command-definitions';
import { CommandError } from '@/domain/commands/command-error';
import { recordIdSchema } from '@/domain/schemas';

export interface ParsedRequest<Name extends CommandName = CommandName> {
  commandName: Name;
  idempotencyKey: string;
  input: ParsedInput<Name>;
}

const requestSchema = z.object({
  commandName: z.enum(Object.keys(commandDefinitions) as CommandName[]),
  idempotencyKey: recordIdSchema,
  input: z.unknown(),
});

function parseValue<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new CommandError('invalid_input', z.prettifyError(result.error));
  }

  return result.data;
}

export function parseRequest(data: unknown): ParsedRequest {
  const request = parseValue(requestSchema, data);
  const inputSchema = commandDefinitions[request.commandName].input;

  return { ...request, input: parseValue<ParsedInput<CommandName>>(inputSchema, request.input) };
}
