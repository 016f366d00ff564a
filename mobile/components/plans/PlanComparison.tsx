import { PLANS, type Plan } from '@daycomb/core/accounts';
import { PLAN_LIMITS, PLAN_NAMES, type PlanLimits } from '@daycomb/core/plans';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP, MAX_CONTROL_FONT_SCALE } from '@/constants/theme';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Hexagon } from '../icons/Hexagon';

const COLUMN_WIDTH_PERCENT = 21;

const LIMIT_NAMES = [
  'habits',
  'countdowns',
  'groupMembers',
  'businessMode',
  'tapToPay',
  'teamMembers',
  'accountingSync',
] satisfies (keyof PlanLimits)[];

function LimitValue({ limit }: { limit: number | boolean }) {
  const { t } = useTranslation();
  if (limit === true) return <Hexagon variant="solid" size={18} />;
  return (
    <Text size="caption" align="center" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
      {limit === Infinity ? t('plans.values.unlimited') : limit || '–'}
    </Text>
  );
}

type Props = { activePlan: Plan };

export function PlanComparison({ activePlan }: Props) {
  const { t } = useTranslation();
  const columnsAfterActive = PLANS.length - 1 - PLANS.indexOf(activePlan);

  function describeLimit(limit: number | boolean): string {
    if (limit === Infinity) return t('plans.values.unlimited');
    if (limit === true) return t('plans.values.included');
    return limit ? String(limit) : t('plans.values.notIncluded');
  }

  function describeRow(name: keyof PlanLimits): string {
    const cells = PLANS.map(
      (plan) => `${PLAN_NAMES[plan]} ${describeLimit(PLAN_LIMITS[plan][name])}`,
    );
    return `${t(`plans.limits.${name}`)}: ${cells.join(', ')}`;
  }

  return (
    <Card>
      <View>
        <Card
          fill="cell"
          style={[styles.highlight, { end: `${columnsAfterActive * COLUMN_WIDTH_PERCENT}%` }]}
        />
        <Row aria-hidden gap={0} style={styles.row}>
          {PLANS.map((plan) => (
            <View key={plan} style={styles.cell}>
              <Text
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {PLAN_NAMES[plan]}
              </Text>
            </View>
          ))}
        </Row>
        {LIMIT_NAMES.map((name) => (
          <Row
            key={name}
            accessible
            role="group"
            aria-label={describeRow(name)}
            gap={0}
            style={styles.row}
          >
            <Text size="caption" fills maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {t(`plans.limits.${name}`)}
            </Text>
            {PLANS.map((plan) => (
              <View key={plan} style={styles.cell}>
                <LimitValue limit={PLAN_LIMITS[plan][name]} />
              </View>
            ))}
          </Row>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 34, justifyContent: 'flex-end', paddingVertical: GAP },
  cell: { width: `${COLUMN_WIDTH_PERCENT}%`, alignItems: 'center' },
  highlight: { position: 'absolute', top: 0, bottom: 0, width: `${COLUMN_WIDTH_PERCENT}%` },
});
