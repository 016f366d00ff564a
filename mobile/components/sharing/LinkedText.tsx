import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { FontSize, Tone } from '@/constants/theme';
import { openUrlInApp, splitTextByLinks } from '@/stores/sharing/links';
import { Text } from '../common/Text';

type Props = {
  text: string;
  size?: FontSize;
  tone?: Tone;
  selectable?: boolean;
  /** For a long press on a link, which the parent does not receive. */
  onLongPress?(): unknown;
};

/** Text whose links open in the in-app browser. */
export function LinkedText({ text, size, tone, selectable, onLongPress }: Props) {
  const segments = useMemo(() => splitTextByLinks(text), [text]);
  return (
    <Text size={size} tone={tone} selectable={selectable}>
      {segments.map(({ text: segmentText, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            size={size}
            tone={tone}
            style={styles.link}
            onPress={() => openUrlInApp(url)}
            onLongPress={onLongPress}
          >
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
