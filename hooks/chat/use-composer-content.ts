import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useSession } from '@/contexts/session-context';
import { useStoredValue } from '@/hooks/use-stored-value';
import { getUnsentKey } from '@/lib/storage/storage-keys';

/** The text in a thread's composer. It survives a restart. */
export function useComposerText(supervisionId: string): [string, (text: string) => void] {
  const { uid } = useSession();
  const [storedText, storeText] = useStoredValue<string>(
    getUnsentKey(uid, `composer/${supervisionId}/body`),
  );

  // The stored value changes asynchronously, which would move the caret of a controlled input.
  const [typedText, setTypedText] = useState<string | null>(null);

  // Another screen can edit the same thread's text while this one is not focused.
  const isFocused = useIsFocused();
  if (!isFocused && typedText !== null) {
    setTypedText(null);
  }

  function setText(text: string): void {
    setTypedText(text);
    storeText(text.trim() === '' ? null : text);
  }

  return [typedText ?? storedText ?? '', setText];
}

/** The id of the draft that is attached in a thread's composer. It survives a restart. */
export function useComposerDraftRef(
  supervisionId: string,
): [string | null, (draftRef: string | null) => void] {
  const { uid } = useSession();
  const [draftRef = null, setDraftRef] = useStoredValue<string>(
    getUnsentKey(uid, `composer/${supervisionId}/draftRef`),
  );

  return [draftRef, setDraftRef];
}
