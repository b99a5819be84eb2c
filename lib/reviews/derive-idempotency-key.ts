import { calculateChecksum } from '@/domain/files/chunks';

/**
 * For a form that survives a restart, which the keys of `useCommand` do not. `formId` is random and
 * is stored with the form.
 */
export function deriveIdempotencyKey(formId: string, input: object): string {
  return `${formId}-${calculateChecksum(new TextEncoder().encode(JSON.stringify(input)))}`;
}
