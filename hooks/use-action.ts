import { useMutation, type MutationKey } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/services-context';
import { FileError } from '@/domain/files/validate-file';
import { OfflineError } from '@/lib/connectivity';
import { getErrorMessage, type ReasonMessages } from '@/lib/error-message';
import { showToast } from '@/lib/feedback';

interface ActionOptions {
  /** `toast`, the default, or `inline` for a form that renders `errorMessage` itself. */
  errorDisplay?: 'toast' | 'inline';
  reasonMessages?: ReasonMessages;
  /** Lets another component follow the action through `useIsMutating`. */
  mutationKey?: MutationKey;
}

export interface Action<Input = void> {
  /** Does nothing while the action is pending, so a second tap is ignored. */
  runAction: (input: Input) => void;
  isPending: boolean;
  error: Error | null;
  errorMessage: string | null;
}

/** Wraps something that the user asks for: it tracks it, reports its failure and explains it. */
export function useAction<Input = void>(
  performAction: (input: Input) => Promise<unknown>,
  { errorDisplay = 'toast', reasonMessages, mutationKey }: ActionOptions = {},
): Action<Input> {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  // isPending changes one render after a tap, which is too late to stop a double tap.
  const isRunning = useRef(false);

  const { mutate, isPending, error } = useMutation({
    mutationKey,
    mutationFn: (input: Input) => performAction(input),
    onError: (cause) => {
      // These two are refused before any request, so they are not faults.
      if (!(cause instanceof OfflineError || cause instanceof FileError)) {
        crashReporter.reportError(cause);
      }
      if (errorDisplay === 'toast') {
        showToast({ variant: 'danger', message: getErrorMessage(t, cause, reasonMessages) });
      }
    },
    onSettled: () => {
      isRunning.current = false;
    },
  });

  function runAction(input: Input): void {
    if (!isRunning.current) {
      isRunning.current = true;
      mutate(input);
    }
  }

  const errorMessage = error && getErrorMessage(t, error, reasonMessages);
  return { runAction, isPending, error, errorMessage };
}
