import { EMULATOR_PORTS, LOOPBACK_HOST } from '@/dev/emulator-config';

/** Calls the emulator's REST API with its `owner` token, to which no security rule applies. */
export async function requestFirestoreEmulator<Body>(method: string, path: string): Promise<Body> {
  const response = await fetch(`http://${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}${path}`, {
    method,
    headers: { Authorization: 'Bearer owner' },
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} returned status=${response.status}`);
  }

  return response.json();
}
