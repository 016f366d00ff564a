import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { Icon } from '@/components/icons/Icon';
import { RADIUS, ROW_HEIGHT } from '@/constants/theme';
import type { Tab } from '@/stores/feature';
import { usePalette } from '@/stores/theme';

type Props = { tab: Tab; isSelected: boolean; onSelect(name: Tab['name']): void };

export const TabButton = memo(function TabButton({
  tab: { name, icon, useBadgeCount = () => 0 },
  isSelected,
  onSelect,
}: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const badgeCount = useBadgeCount();
  const label = t(`common.tabs.${name}`);
  const tone = isSelected ? 'text' : 'secondary';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        badgeCount > 0 ? t('common.tabWithBadge', { tab: label, count: badgeCount }) : label
      }
      onPress={() => onSelect(name)}
      style={styles.tab}
    >
      <Icon name={icon} size={22} tone={tone} />
      <Text size="tiny" tone={tone}>
        {label}
      </Text>
      <View
        style={[styles.underline, { backgroundColor: isSelected ? palette.outline : palette.cell }]}
      />
      <View style={styles.badge}>
        <Badge count={badgeCount} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', gap: 3, minHeight: ROW_HEIGHT },
  underline: { position: 'absolute', bottom: 0, width: '65%', height: 3, borderRadius: RADIUS },
  badge: { position: 'absolute', top: 3, left: '58%' },
});
