import type { files as english } from '../en/files';
import type { IndonesianTranslations } from '../keys';

export const files: IndonesianTranslations<typeof english> = {
  open: 'Buka berkas',
  share: 'Bagikan berkas',
  noViewerTitle: 'Tidak ada aplikasi untuk berkas {{fileType}}',
  noViewerMessage:
    'Pasang aplikasi pembaca dokumen, atau bagikan berkas ini untuk dibuka di tempat lain.',
  uploadLabel: 'Mengunggah {{fileName}}',
  uploadPercent: 'Mengunggah · {{percent}}%',
  cancelUpload: 'Batalkan unggahan',
};
