import { PLAN_LIMITS } from '@daycomb/core/plans';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { INSET } from '@/constants/theme';
import { openLink, openScreen } from '@/stores/navigation';
import { useActivePlan } from '@/stores/plans/plan';
import { useUser } from '@/stores/records';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { Text } from '../common/Text';
import { Icon } from '../icons/Icon';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { InvitationCards } from './team/InvitationCards';

const FEATURE_ICONS = ['briefcase', 'clock', 'document', 'people'] as const;

/** The Business tab of a user who is in no business. */
export function BusinessIntro() {
  const { t } = useTranslation();
  const user = useUser();
  const hasBusinessMode = PLAN_LIMITS[useActivePlan()].businessMode;

  const footer = hasBusinessMode ? (
    <Button
      variant="primary"
      label={t('business.intro.setUp')}
      onPress={() => openScreen('BusinessEditor')}
    />
  ) : (
    <Button
      variant="primary"
      label={t('business.intro.seePlans')}
      onPress={() => openLink('/plans')}
    />
  );
  return (
    <Screen footer={footer}>
      <InvitationCards />
      <Card grows style={styles.overview}>
        <Icon name="briefcase" size={64} />
        <Text role="heading" size="display" align="center">
          {t('business.intro.title')}
        </Text>
        <Text size="label" tone="secondary" align="center">
          {t('business.intro.subtitle')}
        </Text>
        {!hasBusinessMode && <Chip label={t('business.intro.planHint')} />}
      </Card>
      {FEATURE_ICONS.map((icon) => (
        <ListRow
          key={icon}
          icon={icon}
          title={t(`business.intro.features.${icon}.title`)}
          subtitle={t(`business.intro.features.${icon}.text`)}
        />
      ))}
      <Card>
        <Text size="caption" tone="secondary">
          {t('business.intro.workerHint', { handle: user.handle })}
        </Text>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { alignItems: 'center', justifyContent: 'center', gap: INSET, padding: 2 * INSET },
});
