import { useTranslation } from 'react-i18next';
import { useCategories } from '@/stores/calendar/categories';
import { openScreen } from '@/stores/navigation';
import type { FieldProps } from '../forms/FieldRow';
import { SelectRow } from '../forms/SelectRow';
import { Hexagon } from '../icons/Hexagon';

export function CategoryRow(field: Omit<FieldProps<string | undefined>, 'label'>) {
  const { t } = useTranslation();
  const options = useCategories().map(({ id, name, color }) => ({
    value: id,
    label: name,
    leading: <Hexagon variant="solid" size={18} color={color} />,
  }));
  return (
    <SelectRow
      {...field}
      label={t('calendar.fields.category')}
      options={options}
      addAction={{
        label: t('calendar.categories.new'),
        onPress: () => openScreen('CategoryEditor'),
      }}
    />
  );
}
