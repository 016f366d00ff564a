import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BAR_HEIGHT, MAX_CONTROL_FONT_SCALE } from '@/constants/theme';
import { goBack } from '@/stores/navigation';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';

type Props = {
  /** Fills the space between Back and `children`. */
  title?: string;
  onBack?(): unknown;
  children?: ReactNode;
};

export function BottomBar({ title, onBack = goBack, children }: Props) {
  const { t } = useTranslation();
  return (
    <Row align="stretch" style={styles.bar}>
      <IconButton
        icon="back"
        iconSize={40}
        label={t('common.back')}
        onPress={onBack}
        style={styles.back}
      />
      {title !== undefined && (
        <Card fill="cell" style={styles.title}>
          <Text numberOfLines={2} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {title}
          </Text>
        </Card>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: BAR_HEIGHT },
  back: { width: 68 },
  title: { flex: 1, justifyContent: 'center', paddingVertical: 0 },
});
