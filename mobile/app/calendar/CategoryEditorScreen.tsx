import {
  createCategory,
  deleteCategory,
  updateCategory,
  type Category,
  type CategoryFields,
} from '@daycomb/core/calendar';
import { getChangedFields } from '@daycomb/core/records';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ColorField, PRESET_COLORS } from '@/components/calendar/ColorField';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { Field } from '@/components/forms/Field';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextRow } from '@/components/forms/TextRow';
import { Hexagon } from '@/components/icons/Hexagon';
import { useCategories } from '@/stores/calendar/categories';
import { confirmDeletion } from '@/stores/dialog';
import { goBack, type ScreenProps } from '@/stores/navigation';
import { runCommand } from '@/stores/records';
import { createId } from '@/stores/runtime';

function findUnusedColor(categories: Category[]): string {
  const preset = PRESET_COLORS.find(({ color }) =>
    categories.every((category) => category.color !== color),
  );
  return (preset ?? PRESET_COLORS[0]).color;
}

export function CategoryEditorScreen({ route }: ScreenProps<'CategoryEditor'>) {
  const { t } = useTranslation();
  const categories = useCategories();
  const [category] = useState(() => categories.find(({ id }) => id === route.params?.id));
  const form = useForm<CategoryFields>({
    defaultValues: {
      name: category?.name ?? '',
      color: category?.color ?? findUnusedColor(categories),
    },
  });
  const [name, color] = useWatch({ control: form.control, name: ['name', 'color'] });
  const title = t(category ? 'calendar.categories.edit' : 'calendar.categories.new');

  function saveCategory(values: CategoryFields) {
    if (category)
      runCommand(updateCategory, { id: category.id, ...getChangedFields(category, values) });
    else runCommand(createCategory, { id: createId(), ...values });
    goBack();
  }

  async function confirmCategoryDeletion({ id, name: categoryName }: Category) {
    const isConfirmed = await confirmDeletion(
      t('calendar.event.deleteQuestion', { title: categoryName }),
      t('calendar.categories.deleteMessage', {
        name: categories.find(({ isDefault }) => isDefault)?.name,
      }),
    );
    if (!isConfirmed) return;
    runCommand(deleteCategory, { id });
    goBack();
  }

  const actions =
    category && !category.isDefault
      ? [
          {
            label: t('calendar.categories.delete'),
            isDestructive: true,
            onPress: () => confirmCategoryDeletion(category),
          },
        ]
      : [];
  return (
    <FormScreen form={form} title={title} actions={actions} onSave={saveCategory}>
      <Card grows style={styles.preview}>
        <Hexagon variant="solid" size={72} color={color} />
        <Text role="heading" size="title" align="center">
          {name.trim() || title}
        </Text>
      </Card>
      <Field
        form={form}
        name="name"
        render={(field) => (
          <TextRow {...field} label={t('calendar.categories.name')} enterKeyHint="done" />
        )}
      />
      <Field
        form={form}
        name="color"
        render={(field) => <ColorField {...field} label={t('calendar.categories.color')} />}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: 'center', justifyContent: 'center' } });
