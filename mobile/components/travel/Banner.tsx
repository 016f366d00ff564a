import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/iconPaths';
import { GAP, INSET, MAX_CONTROL_FONT_SCALE, type FontSize, type Tone } from '@/constants/theme';
import { Card } from '../common/Card';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Icon } from '../icons/Icon';

type Props = {
  icon: IconName;
  title: string;
  titleSize?: FontSize;
  detail?: string;
  tone?: Tone;
  onPress?(): unknown;
};

/** The frame of every state of Today's banner. */
export function Banner({ icon, title, titleSize, detail, tone, onPress }: Props) {
  const content = (
    <>
      <Icon name={icon} tone={tone} />
      <Column gap={0} fills>
        <Text size={titleSize} tone={tone} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {title}
        </Text>
        {detail ? (
          <Text
            size="caption"
            tone="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {detail}
          </Text>
        ) : null}
      </Column>
    </>
  );
  if (!onPress) return <Card style={styles.banner}>{content}</Card>;
  return (
    <Touchable isOutlined onPress={onPress} style={styles.banner}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: INSET,
    paddingHorizontal: INSET,
    paddingVertical: GAP,
  },
});
