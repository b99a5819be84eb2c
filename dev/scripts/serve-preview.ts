import { startPreviewServer } from '@/dev/browser/preview-server';

startPreviewServer();
