import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { decodeFieldError } from '@/domain/field-error';
import { useAnnouncement } from '@/hooks/use-announcement';

export interface FieldProps {
  label: string;
  hint?: string;
  /** A value from `encodeFieldError`, as a schema's issues carry it. */
  error?: string;
}

export function FieldError({ error }: { error: string }): ReactNode {
  const { t } = useTranslation();
  const { translationKey, limit } = decodeFieldError(error);
  const message = t(translationKey, { limit, defaultValue: t('validation.invalid') });
  useAnnouncement(message);

  return (
    <Row role="alert" gap="xs" align="flex-start">
      <Icon name="alert-circle" size="sm" color="danger" />
      <Text variant="metadata" color="danger">
        {message}
      </Text>
    </Row>
  );
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="bodyStrong">{label}</Text>
      {children}
      {error ? (
        <FieldError error={error} />
      ) : (
        hint !== undefined && <Text variant="metadata">{hint}</Text>
      )}
    </Column>
  );
}
