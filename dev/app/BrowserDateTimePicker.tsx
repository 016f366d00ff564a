import { useRef, type CSSProperties } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/ui/Sheet';
import { FONT_FAMILY, FONT_SIZES, INSET, RADIUS } from '@/constants/theme';
import type { DateTimePickerProps } from '@/services/interfaces/device';
import { usePalette } from '@/stores/theme';

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const inputRef = useRef<HTMLInputElement>(null);
  const style: CSSProperties = {
    padding: INSET,
    border: `1px solid ${palette.outline}`,
    borderRadius: RADIUS,
    background: palette.cell,
    color: palette.text,
    colorScheme: palette.scheme,
    font: `${FONT_SIZES.title}px ${FONT_FAMILY}`,
  };
  return (
    <Sheet title={label} onDismiss={onDismiss}>
      <input
        ref={inputRef}
        type={mode}
        aria-label={label}
        defaultValue={value}
        max={mode === 'date' ? '2999-12-31' : undefined}
        style={style}
      />
      <Button
        variant="primary"
        label={t('common.done')}
        onPress={() => onConfirm(inputRef.current?.value || value)}
      />
    </Sheet>
  );
}
