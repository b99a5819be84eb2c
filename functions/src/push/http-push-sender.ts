import type { PushSender } from '@/domain/notifications/push';
import { SECOND_MS } from '@/domain/time';

const GATEWAY_TIMEOUT_MS = 10 * SECOND_MS;

/** A parameter of `firebase-functions/params`, whose value is readable only during an invocation. */
interface RuntimeParameter {
  value(): string;
}

/** Posts `{ pushId, title, body, data }` as JSON to the operator's gateway. */
export function createHttpPushSender(
  gatewayUrl: RuntimeParameter,
  gatewayToken: RuntimeParameter,
): PushSender {
  return {
    async sendPush(pushId, message) {
      const response = await fetch(gatewayUrl.value(), {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${gatewayToken.value()}`,
          'Content-Type': 'application/json',
        },
        body: JSON.stringify({ pushId, ...message }),
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      });

      if (!response.ok) {
        throw new Error(`push gateway returned status=${response.status}, expected 2xx`);
      }
    },
  };
}
