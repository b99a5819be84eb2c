import type { meetings as english } from '../en/meetings';
import type { IndonesianTranslations } from '../keys';

export const meetings: IndonesianTranslations<typeof english> = {
  validation: {
    durationNotWhole: 'Masukkan jumlah menit dalam bilangan bulat.',
    durationTooShort: 'Durasi paling singkat {{limit}} menit.',
    durationTooLong: 'Durasi paling lama {{limit}} menit.',
    videoLinkInvalid: 'Masukkan tautan yang diawali https://',
  },
};
