import { clientKind } from '@daycomb/core/business';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/forms/FieldRow';
import { SelectRow } from '@/components/forms/SelectRow';
import { useClients } from '@/stores/business/clients';
import { openScreen } from '@/stores/navigation';
import { useRecord } from '@/stores/records';
import { createId } from '@/stores/runtime';

type Props = Omit<FieldProps<string>, 'label'> & { businessId: string };

/** A form row that chooses a client, or creates one. `value` is empty until one is chosen. */
export function ClientRow({ businessId, ...field }: Props) {
  const { t } = useTranslation();
  const clients = useClients(businessId);
  const [newClientId, setNewClientId] = useState<string>();
  const savedClientId = useRecord(clientKind, newClientId)?.id;

  const selectClient = useEffectEvent(field.onChange);
  useEffect(() => {
    if (savedClientId) selectClient(savedClientId);
  }, [savedClientId]);

  function addClient() {
    const id = createId();
    setNewClientId(id);
    openScreen('ClientEditor', { businessId, id });
  }

  const options = clients
    .filter(({ id, archived }) => !archived || id === field.value)
    .map(({ id, name, address }) => ({
      value: id,
      label: name,
      description: address ?? undefined,
    }));
  return (
    <SelectRow
      {...field}
      label={t('business.clients.client')}
      options={options}
      hint={options.length === 0 ? t('business.clients.emptyMessage') : undefined}
      addAction={{ label: t('business.home.add.clients'), onPress: addClient }}
    />
  );
}
