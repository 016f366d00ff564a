import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/forms/FieldRow';
import { SelectRow } from '@/components/forms/SelectRow';
import { useMemberOptions } from '@/stores/business/team';

type Props = Omit<FieldProps<string>, 'label'> & { businessId: string };

/** A form row that chooses the user id of an active member. */
export function MemberSelectRow({ businessId, ...field }: Props) {
  const { t } = useTranslation();
  return (
    <SelectRow
      label={t('business.time.person')}
      options={useMemberOptions(businessId)}
      {...field}
    />
  );
}
