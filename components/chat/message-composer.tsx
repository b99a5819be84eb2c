import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, TextInput } from 'react-native';

import { DraftReference } from '@/components/chat/draft-reference';
import { FieldError } from '@/components/ui/field';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { IconAction } from '@/components/ui/icon-action';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import type { Supervision } from '@/domain/supervisions/supervision';
import { useComposer } from '@/hooks/chat/use-composer';

interface MessageComposerProps {
  supervision: Supervision;
  onEnqueued: () => void;
}

export function MessageComposer({ supervision, onEnqueued }: MessageComposerProps): ReactNode {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { text, setText, draftId, removeDraft, error, canSubmit, submitMessage } = useComposer(
    supervision,
    onEnqueued,
  );

  function openDraftPicker(): void {
    Keyboard.dismiss();
    router.navigate(`/supervisions/${supervision.id}/chat/attach`);
  }

  return (
    <Column gap="sm" style={styles.composer}>
      {draftId !== null && (
        <Row gap="xs">
          <Column fill>
            <DraftReference
              supervisionId={supervision.id}
              supervisionStatus={supervision.status}
              draftId={draftId}
            />
          </Column>
          <IconAction icon="close" label={t('chat.removeDraft')} onPress={removeDraft} />
        </Row>
      )}
      {error !== undefined && <FieldError error={error} />}
      <Row gap="xs" align="flex-end">
        <IconAction icon="attach" label={t('chat.attachDraft')} onPress={openDraftPicker} />
        <TextInput
          multiline
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          placeholderTextColor={colors.foregroundMuted}
          cursorColor={colors.primary}
          keyboardAppearance={colorScheme}
          value={text}
          onChangeText={setText}
          style={[
            styles.input,
            {
              color: colors.foreground,
              backgroundColor: colors.surface,
              borderColor: error ? colors.danger : colors.inputBorder,
            },
          ]}
        />
        <Touchable
          aria-label={t('chat.send')}
          disabled={!canSubmit}
          onPress={submitMessage}
          style={[styles.sendButton, { backgroundColor: colors.primary }]}
        >
          <Icon name="arrow-up" size="lg" color="onPrimary" />
        </Touchable>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md },
  input: {
    ...TYPOGRAPHY.input,
    flex: 1,
    minHeight: SIZES.touchTarget,
    maxHeight: SIZES.textArea + SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md - SIZES.border,
    borderRadius: SIZES.touchTarget / 2,
    borderWidth: SIZES.border,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  sendButton: { alignItems: 'center', marginLeft: SPACING.xs, borderRadius: RADII.round },
});
