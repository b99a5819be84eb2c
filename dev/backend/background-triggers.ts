import { EMULATOR_PORTS, LOOPBACK_HOST } from '@/dev/emulator-config';

async function requestHub(action: string): Promise<void> {
  const url = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.hub}/functions/${action}`;

  const response = await fetch(url, { method: 'PUT' });
  if (!response.ok) {
    throw new Error(`url=${url} returned status=${response.status}`);
  }
}

/** For bulk writes, whose triggers would queue for minutes. It affects every user of the emulator. */
export async function runWithoutTriggers<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  await requestHub('disableBackgroundTriggers');
  try {
    return await operation();
  } finally {
    await requestHub('enableBackgroundTriggers');
  }
}
