import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { TYPOGRAPHY } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { splitTextSegments } from '@/lib/chat/text-segments';

function MessageLink({ text, url }: { text: string; url: string }): ReactNode {
  const { runAction: openLink } = useAction(openURL);

  return (
    <Text
      role="link"
      variant="cardTitle"
      color="info"
      style={[styles.text, styles.link]}
      onPress={() => openLink(url)}
    >
      {text}
    </Text>
  );
}

export function MessageText({ body }: { body: string }): ReactNode {
  return (
    <Text selectable variant="cardTitle" style={styles.text}>
      {splitTextSegments(body).map(({ text, url }, index) =>
        url ? <MessageLink key={index} text={text} url={url} /> : text,
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { fontWeight: TYPOGRAPHY.body.fontWeight },
  link: { textDecorationLine: 'underline' },
});
