import type { Profile } from '@daycomb/core/chat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayName } from '@/stores/chat/people';
import { PeoplePicker } from '../chat/PeoplePicker';
import { FieldRow, type FieldProps } from '../forms/FieldRow';
import { ValueButton } from '../forms/ValueButton';

export function InviteesRow({ value, onChange, error }: Omit<FieldProps<Profile[]>, 'label'>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('sharing.event.invitees');

  function confirmSelection(profiles: Profile[]) {
    setIsOpen(false);
    onChange(profiles);
  }

  return (
    <FieldRow label={label} error={error}>
      <ValueButton
        label={label}
        text={value.map(getDisplayName).join(', ') || t('common.none')}
        icon="chevronDown"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PeoplePicker
          title={label}
          hint={t('sharing.inviteHint')}
          initialSelection={value}
          onConfirm={confirmSelection}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldRow>
  );
}
