import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { useServices } from '@/contexts/services-context';
import type {
  CommandInput,
  CommandName,
  CommandResult,
} from '@/domain/commands/command-definitions';
import { sendCommand } from '@/lib/commands/send-command';
import { assertOnline } from '@/lib/connectivity';

/** Returns a function that runs the command. Repeating an input that failed counts as a retry. */
export function useCommand<Name extends CommandName>(
  commandName: Name,
): (input: CommandInput<Name>) => Promise<CommandResult<Name>> {
  const { firebase } = useServices();
  const idempotencyKeysByInput = useRef(new Map<string, string>());

  return async (input) => {
    assertOnline();

    const inputJson = JSON.stringify(input);
    const idempotencyKey = idempotencyKeysByInput.current.get(inputJson) ?? randomUUID();
    idempotencyKeysByInput.current.set(inputJson, idempotencyKey);

    const result = await sendCommand(firebase.functions, { commandName, idempotencyKey, input });

    idempotencyKeysByInput.current.clear();
    return result;
  };
}
