import { shareAsync } from 'expo-sharing';

import { showShareSheet } from '@/lib/device/share-sheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const FILE = { uri: 'file:///cache/Bab%201.pdf' };

it('resolves although the native call never settles', async () => {
  shareAsync.mockReturnValue(new Promise(() => {}));

  const presentation = showShareSheet(FILE, 'application/pdf');
  jest.runAllTimers();

  await expect(presentation).resolves.toBeUndefined();
});

it('rejects when the sheet cannot be shown', async () => {
  shareAsync.mockRejectedValue(new Error('File is not readable'));

  await expect(showShareSheet(FILE, 'application/pdf')).rejects.toThrow('File is not readable');
});
