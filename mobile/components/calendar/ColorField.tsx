import { CATEGORY_COLORS } from '@daycomb/core/calendar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import { INSET, MIN_TARGET_SIZE, RADIUS } from '@/constants/theme';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { FieldError, type FieldProps } from '../forms/FieldRow';
import { Hexagon } from '../icons/Hexagon';

export const PRESET_COLORS = [
  { name: 'blue', color: CATEGORY_COLORS.work },
  { name: 'pink', color: CATEGORY_COLORS.family },
  { name: 'green', color: CATEGORY_COLORS.self },
  { name: 'purple', color: '#6A2FC9' },
  { name: 'teal', color: '#00697F' },
  { name: 'orange', color: '#A34800' },
] as const;

export function ColorField({ label, value, onChange, error }: FieldProps<string>) {
  const { t } = useTranslation();
  return (
    <Card title={label} style={styles.stack}>
      <Row role="radiogroup" aria-label={label} wraps>
        {PRESET_COLORS.map(({ name, color }) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`calendar.categories.colors.${name}`)}
            aria-checked={color === value}
            isOutlined={color === value}
            fill={color === value ? 'solid' : 'cell'}
            onPress={() => onChange(color)}
            style={styles.preset}
          >
            <Hexagon variant="solid" size={26} color={color} />
          </Touchable>
        ))}
      </Row>
      <ColorPicker
        value={value}
        boundedThumb
        thumbShape="circle"
        thumbSize={28}
        sliderThickness={MIN_TARGET_SIZE}
        onCompleteJS={({ hex }) => onChange(hex.slice(0, 7).toUpperCase())}
        style={styles.stack}
      >
        <Panel1 accessibilityLabel={t('calendar.categories.shade')} style={styles.panel} />
        <HueSlider accessibilityLabel={t('calendar.categories.hue')} style={styles.slider} />
      </ColorPicker>
      <FieldError error={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { gap: INSET },
  preset: { flex: 1, alignItems: 'center' },
  panel: { height: 140, borderRadius: RADIUS },
  slider: { borderRadius: RADIUS },
});
