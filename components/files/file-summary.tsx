import type { ReactNode } from 'react';

import { FileTile } from '@/components/files/file-tile';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import type { StoredFile } from '@/domain/files/file-store';

interface FileSummaryProps {
  file: StoredFile;
  metadata: string;
  trailing?: ReactNode;
}

export function FileSummary({ file, metadata, trailing }: FileSummaryProps): ReactNode {
  return (
    <Row>
      <FileTile mimeType={file.mimeType} />
      <Column fill>
        <Text variant="cardTitle">{file.fileName}</Text>
        <Text variant="metadata">{metadata}</Text>
      </Column>
      {trailing}
    </Row>
  );
}
