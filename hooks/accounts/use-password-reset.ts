import { useServices } from '@/contexts/services-context';
import { useAction, type Action } from '@/hooks/use-action';
import { useLocale } from '@/hooks/use-locale';
import { requestPasswordReset } from '@/lib/accounts/auth-requests';
import { signalSuccess } from '@/lib/feedback';

export function usePasswordReset(onSent: (email: string) => void): Action<string> {
  const { firebase } = useServices();
  const locale = useLocale();

  return useAction(
    async (email: string) => {
      await requestPasswordReset(firebase.auth, email, locale);
      signalSuccess();
      onSent(email);
    },
    { errorDisplay: 'inline' },
  );
}
