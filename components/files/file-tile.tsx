import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/tile';

export function FileTile({ mimeType }: { mimeType: string }): ReactNode {
  return mimeType === 'application/pdf' ? (
    <IconTile icon="document-text" variant="danger" />
  ) : (
    <IconTile icon="document" variant="info" />
  );
}
