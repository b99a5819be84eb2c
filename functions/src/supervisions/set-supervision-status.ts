import type { ParsedInput } from '@/domain/commands/command-definitions';
import { loadActiveSupervision } from '@/functions/src/commands/authorization';
import type { CommandContext } from '@/functions/src/commands/command-context';
import { endSupervision, loadActiveRecords } from '@/functions/src/supervisions/end-supervision';
import { reactivateSupervision } from '@/functions/src/supervisions/reactivate-supervision';
import { recordSupervisionChange } from '@/functions/src/supervisions/record-supervision-change';

const EVENT_KEYS = { completed: 'supervisionCompleted', archived: 'supervisionArchived' } as const;

export async function setSupervisionStatus(
  context: CommandContext,
  { supervisionId, status }: ParsedInput<'setSupervisionStatus'>,
): Promise<void> {
  if (status === 'active') {
    await reactivateSupervision(context, supervisionId);
    return;
  }

  const expectedRole = status === 'completed' ? 'lecturer' : undefined;
  const supervision = await loadActiveSupervision(context, supervisionId, expectedRole);
  const activeRecords = await loadActiveRecords(context, supervision);

  endSupervision(context, activeRecords, status);
  recordSupervisionChange(context, supervision, EVENT_KEYS[status]);
}
