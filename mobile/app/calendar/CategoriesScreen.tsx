import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { Hexagon } from '@/components/icons/Hexagon';
import { BottomBar } from '@/components/ui/BottomBar';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useCategories } from '@/stores/calendar/categories';
import { openScreen } from '@/stores/navigation';

export function CategoriesScreen() {
  const { t } = useTranslation();
  const categories = useCategories();
  const footer = (
    <BottomBar title={t('calendar.categories.title')}>
      <IconButton
        variant="primary"
        icon="plus"
        label={t('calendar.categories.new')}
        onPress={() => openScreen('CategoryEditor')}
      />
    </BottomBar>
  );
  return (
    <Screen footer={footer}>
      <HeaderCard
        grows
        title={t('calendar.categories.title')}
        subtitle={t('calendar.categories.subtitle')}
      />
      {categories.map(({ id, name, color, isDefault }) => (
        <ListRow
          key={id}
          title={name}
          leading={<Hexagon variant="solid" color={color} />}
          trailing={isDefault && <Chip label={t('calendar.categories.default')} />}
          onPress={() => openScreen('CategoryEditor', { id })}
        />
      ))}
    </Screen>
  );
}
