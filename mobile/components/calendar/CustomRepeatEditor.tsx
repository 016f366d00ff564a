import {
  convertRepeatToRule,
  listMonthlyModes,
  MAX_REPEAT_COUNT,
  MAX_REPEAT_INTERVAL,
  REPEAT_FREQUENCIES,
  type Repeat,
} from '@daycomb/core/recurrence';
import { addDays, getWeekday, type LocalDate } from '@daycomb/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMonthlyMode, formatRule } from '@/stores/calendar/format';
import { Button } from '../common/Button';
import { DateOrTimeRow } from '../forms/DateOrTimeRow';
import { SelectRow } from '../forms/SelectRow';
import { StepperRow } from '../forms/StepperRow';
import { WeekdaysRow } from '../forms/WeekdaysRow';
import { BottomBar } from '../ui/BottomBar';
import { HeaderCard } from '../ui/HeaderCard';
import { ModalScreen } from '../ui/ModalScreen';
import { Screen } from '../ui/Screen';
import { Segments } from '../ui/Segments';

const END_TYPES = ['never', 'until', 'count'] as const;
const INITIAL_COUNT = 10;
const INITIAL_DAY_COUNT = 91;

function getEndType({ until, count }: Repeat): (typeof END_TYPES)[number] {
  if (until) return 'until';
  return count ? 'count' : 'never';
}

type Props = {
  initialRepeat: Repeat;
  startDate: LocalDate;
  onConfirm(rrule: string): unknown;
  onClose(): void;
};

export function CustomRepeatEditor({ initialRepeat, startDate, onConfirm, onClose }: Props) {
  const { t } = useTranslation();
  const [repeat, setRepeat] = useState(initialRepeat);
  const rrule = convertRepeatToRule(repeat, startDate);
  const title = t('calendar.repeat.customTitle');
  const endsBeforeStart = repeat.until !== null && repeat.until < startDate;

  function updateRepeat(fields: Partial<Repeat>) {
    setRepeat((current) => ({ ...current, ...fields }));
  }

  function confirmRule() {
    onClose();
    return onConfirm(rrule);
  }

  const footer = (
    <BottomBar title={title} onBack={onClose}>
      <Button
        variant="primary"
        label={t('common.done')}
        disabled={endsBeforeStart}
        onPress={confirmRule}
      />
    </BottomBar>
  );
  return (
    <ModalScreen label={title} onDismiss={onClose}>
      <Screen footer={footer}>
        <HeaderCard grows title={formatRule(rrule, startDate)} />
        <Segments
          value={repeat.frequency}
          options={REPEAT_FREQUENCIES.map((value) => ({
            value,
            label: t(`calendar.repeat.frequencies.${value}`),
          }))}
          onChange={(frequency) => updateRepeat({ frequency })}
        />
        <StepperRow
          label={t('calendar.repeat.interval')}
          value={repeat.interval}
          text={t(`calendar.units.${repeat.frequency}`, { count: repeat.interval })}
          min={1}
          max={MAX_REPEAT_INTERVAL}
          onChange={(interval) => updateRepeat({ interval })}
        />
        {repeat.frequency === 'weekly' && (
          <WeekdaysRow
            label={t('calendar.repeat.on')}
            value={repeat.weekdays.length > 0 ? repeat.weekdays : [getWeekday(startDate)]}
            onChange={(weekdays) => updateRepeat({ weekdays })}
          />
        )}
        {repeat.frequency === 'monthly' && (
          <SelectRow
            label={t('calendar.repeat.on')}
            value={repeat.monthlyMode}
            options={listMonthlyModes(startDate).map((value) => ({
              value,
              label: formatMonthlyMode(value, startDate),
            }))}
            onChange={(monthlyMode) => updateRepeat({ monthlyMode })}
          />
        )}
        <SelectRow
          label={t('calendar.repeat.stops')}
          value={getEndType(repeat)}
          options={END_TYPES.map((value) => ({
            value,
            label: t(`calendar.repeat.endTypes.${value}`),
          }))}
          onChange={(endType) =>
            updateRepeat({
              until:
                endType === 'until'
                  ? (repeat.until ?? addDays(startDate, INITIAL_DAY_COUNT))
                  : null,
              count: endType === 'count' ? (repeat.count ?? INITIAL_COUNT) : null,
            })
          }
        />
        {repeat.until !== null && (
          <DateOrTimeRow
            mode="date"
            label={t('calendar.repeat.lastDate')}
            value={repeat.until}
            error={endsBeforeStart ? t('calendar.repeat.endsBeforeStart') : undefined}
            onChange={(until) => updateRepeat({ until })}
          />
        )}
        {repeat.count !== null && (
          <StepperRow
            label={t('calendar.repeat.count')}
            value={repeat.count}
            min={1}
            max={MAX_REPEAT_COUNT}
            onChange={(count) => updateRepeat({ count })}
          />
        )}
      </Screen>
    </ModalScreen>
  );
}
