import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/iconPaths';
import { INSET, ROW_HEIGHT, type Tone } from '@/constants/theme';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable, type TouchableProps } from '../common/Touchable';
import { Icon } from '../icons/Icon';

type Props = Partial<Omit<TouchableProps, 'children'>> & {
  title: string;
  subtitle?: string;
  tone?: Tone;
  icon?: IconName;
  leading?: ReactNode;
  /** Must not be pressable if the row is: put such a button beside the row. */
  trailing?: ReactNode;
  /** Puts `trailing` below the text, if it is too wide to sit beside it. */
  isStacked?: boolean;
};

/** Outlined if it has `onPress`, tinted otherwise. */
export function ListRow({
  title,
  subtitle,
  tone,
  icon,
  leading,
  trailing,
  isStacked,
  onPress,
  style,
  ...props
}: Props) {
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone} />}
      {leading}
      <Column gap={2} fills>
        <Text size="label" tone={tone}>
          {title}
        </Text>
        {subtitle ? (
          <Text size="caption" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
        {isStacked && trailing && <Row>{trailing}</Row>}
      </Column>
      {!isStacked && trailing}
    </>
  );
  return onPress ? (
    <Touchable isOutlined onPress={onPress} style={[styles.row, style]} {...props}>
      {content}
    </Touchable>
  ) : (
    <Card fill="cell" style={[styles.row, style]}>
      {content}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: INSET,
    minHeight: ROW_HEIGHT,
    paddingHorizontal: INSET,
    paddingVertical: 7,
  },
});
