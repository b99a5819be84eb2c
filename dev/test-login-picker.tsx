import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/flex';
import { ErrorNotice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TEST_LOGINS, TEST_PASSWORD } from '@/dev/test-logins';
import { useSignIn } from '@/hooks/accounts/use-sign-in';

export function TestLoginPicker(): ReactNode {
  const signIn = useSignIn();

  return (
    <Card variant="inset" gap="sm" padding="md">
      <Text variant="overline" color="foregroundMuted">
        Test logins
      </Text>
      <Row gap="sm" wrap>
        {Object.values(TEST_LOGINS).map(({ email, label }) => (
          <Chip
            key={email}
            role="button"
            label={label}
            onPress={() => signIn.runAction({ email, password: TEST_PASSWORD })}
          />
        ))}
      </Row>
      <ErrorNotice message={signIn.errorMessage} />
    </Card>
  );
}
