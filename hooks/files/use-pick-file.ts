import { useServices } from '@/contexts/services-context';
import type { LocalFile } from '@/domain/files/file-store';
import { validateFile } from '@/domain/files/validate-file';

/**
 * Returns a function that shows the document picker. It resolves to null if the user cancels, and
 * rejects with a `FileError` for a file that cannot be uploaded.
 */
export function usePickFile(): () => Promise<LocalFile | null> {
  const { documentPicker } = useServices();

  return async () => {
    const file = await documentPicker.pickDocument();
    if (file) {
      validateFile(file);
    }

    return file;
  };
}
