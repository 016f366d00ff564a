import { StyleSheet } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FADE_DURATION_MS, GAP, ROW_HEIGHT } from '@/constants/theme';
import type { Notice } from '@/stores/feedback';
import { usePalette } from '@/stores/theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

type Props = { message: Notice };

function NoticeBanner({ message: { message, isError, action } }: Props) {
  const marginTop = useSafeAreaInsets().top + GAP;
  const borderColor = usePalette()[isError ? 'bad' : 'outline'];

  function runNoticeAction() {
    hideMessage();
    return action?.onPress();
  }

  return (
    <Card
      role="alert"
      aria-live="polite"
      fill="solid"
      style={[styles.banner, { marginTop, borderColor }]}
    >
      <Text size="label" tone={isError ? 'bad' : 'text'} fills>
        {message}
      </Text>
      {action && <Button isCompact label={action.label} onPress={runNoticeAction} />}
    </Card>
  );
}

/** Draws the message that `showNotice` raised. */
export function NoticeHost() {
  return (
    <FlashMessage
      position="top"
      animationDuration={FADE_DURATION_MS}
      MessageComponent={NoticeBanner}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: ROW_HEIGHT,
    marginHorizontal: GAP,
    paddingVertical: GAP,
    borderWidth: 1,
  },
});
