import { createFakeFileStore } from '@/dev/fakeFileStore';
import { createMemoryFile } from '@/dev/memory-file';
import { NetworkError } from '@/lib/network-error';

const file = createMemoryFile('Bab 1.pdf', null, Buffer.from('%PDF'));

it('fails one upload after failNextUpload', async () => {
  const store = createFakeFileStore();
  store.failNextUpload();

  await expect(store.upload(file, 'first', jest.fn())).rejects.toBeInstanceOf(NetworkError);
  await store.upload(file, 'second', jest.fn());

  expect(store.listKeys()).toEqual(['second']);
});

it('completes a stalled upload only when it is resumed', async () => {
  const store = createFakeFileStore();
  const resumeUpload = store.stallNextUpload();
  const stalledUpload = store.upload(file, 'first', jest.fn());
  await store.upload(file, 'second', jest.fn());

  resumeUpload();
  await stalledUpload;

  expect(store.listKeys()).toEqual(['second', 'first']);
});
