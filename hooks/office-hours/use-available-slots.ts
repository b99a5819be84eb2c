import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useServices } from '@/contexts/services-context';
import { useSession } from '@/contexts/session-context';
import type { CommandInput } from '@/domain/commands/command-definitions';
import type { OfficeHoursSlot } from '@/domain/office-hours/office-hours';
import { sendCommand } from '@/lib/commands/send-command';

/** Asks the server on each mount: the student cannot listen to other students' bookings. */
export function useAvailableSlots(
  input: CommandInput<'listAvailableSlots'>,
): UseQueryResult<OfficeHoursSlot[]> {
  const { uid } = useSession();
  const { firebase, crashReporter } = useServices();

  return useQuery({
    queryKey: [uid, 'availableSlots', input],
    queryFn: async () => {
      const { availableSlots } = await sendCommand(firebase.functions, {
        commandName: 'listAvailableSlots',
        idempotencyKey: randomUUID(),
        input,
      }).catch((error: unknown) => {
        crashReporter.reportError(error);
        throw error;
      });

      return availableSlots;
    },
    staleTime: 0,
    gcTime: 0,
  });
}
