import {
  convertRepeatToRule,
  convertRuleToRepeat,
  createRepeat,
  listMonthlyModes,
} from '@daycomb/core/recurrence';
import type { LocalDate } from '@daycomb/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRule } from '@/stores/calendar/format';
import type { FieldProps } from '../forms/FieldRow';
import { SelectRow } from '../forms/SelectRow';
import { CustomRepeatEditor } from './CustomRepeatEditor';

const CUSTOM_OPTION = 'custom';

function listPresetRules(startDate: LocalDate): string[] {
  return [
    createRepeat('daily'),
    createRepeat('weekly', { weekdays: [1, 2, 3, 4, 5] }),
    createRepeat('weekly'),
    createRepeat('weekly', { interval: 2 }),
    ...listMonthlyModes(startDate).map((monthlyMode) => createRepeat('monthly', { monthlyMode })),
    createRepeat('yearly'),
  ].map((repeat) => convertRepeatToRule(repeat, startDate));
}

type Props = Omit<FieldProps<string | null>, 'label'> & { startDate: LocalDate };

/** Edits an RRULE value. When `startDate` changes, the form should update it with `moveRule`. */
export function RepeatRow({ startDate, value, onChange, error }: Props) {
  const { t } = useTranslation();
  const [isCustomOpen, setIsCustomOpen] = useState(false);
  const repeat = value ? convertRuleToRepeat(value, startDate) : null;
  // An imported rule can spell a preset differently.
  const selectedRule = repeat ? convertRepeatToRule(repeat, startDate) : value;
  const options = [...new Set([null, ...listPresetRules(startDate), selectedRule])].map(
    (rrule) => ({ value: rrule, label: formatRule(rrule, startDate) }),
  );

  return (
    <>
      <SelectRow
        label={t('calendar.fields.repeats')}
        value={selectedRule}
        error={error}
        options={[...options, { value: CUSTOM_OPTION, label: t('calendar.repeat.custom') }]}
        onChange={(rrule) => (rrule === CUSTOM_OPTION ? setIsCustomOpen(true) : onChange(rrule))}
      />
      {isCustomOpen && (
        <CustomRepeatEditor
          initialRepeat={repeat ?? createRepeat('weekly')}
          startDate={startDate}
          onConfirm={onChange}
          onClose={() => setIsCustomOpen(false)}
        />
      )}
    </>
  );
}
