import {
  CLIENT_DEFAULTS,
  clientKind,
  createClient,
  updateClient,
  type Client,
  type ClientFields,
} from '@daycomb/core/business';
import { getChangedFields } from '@daycomb/core/records';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AddressRow } from '@/components/business/AddressRow';
import { ContactRows } from '@/components/business/ContactRows';
import { Field } from '@/components/forms/Field';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextRow } from '@/components/forms/TextRow';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { goBack, type ScreenProps } from '@/stores/navigation';
import { getRecords, runCommand } from '@/stores/records';

type ClientFormValues = Omit<ClientFields, 'archived'>;

function getFormValues(client: Client | undefined): ClientFormValues {
  const { name, email, phone, address, lat, lng, taxNumber, notes } = client ?? {
    ...CLIENT_DEFAULTS,
    name: '',
  };
  return { name, email, phone, address, lat, lng, taxNumber, notes };
}

/** Creates the client with `id` if there is none, so that the opener can select it afterwards. */
export function ClientEditorScreen({ route }: ScreenProps<'ClientEditor'>) {
  const { businessId, id } = route.params;
  const { t } = useTranslation();
  const [client] = useState(() => getRecords().get(clientKind, id));
  const form = useForm({ defaultValues: getFormValues(client) });

  function saveClient(values: ClientFormValues) {
    if (client) runCommand(updateClient, { id, ...getChangedFields(client, values) });
    else runCommand(createClient, { ...values, id, businessId });
    goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t(client ? 'business.clients.editTitle' : 'business.home.add.clients')}
      onSave={saveClient}
    >
      <HeaderCard
        grows
        title={client?.name ?? t('business.home.add.clients')}
        subtitle={t('business.clients.editorHint')}
      />
      <Field
        form={form}
        name="name"
        render={(field) => (
          <TextRow
            label={t('business.settings.fields.name')}
            autoCapitalize="words"
            autoFocus={!client}
            {...field}
          />
        )}
      />
      <FormProvider {...form}>
        <AddressRow />
        <ContactRows />
      </FormProvider>
      <Field
        form={form}
        name="notes"
        render={(field) => (
          <TextRow
            multiline
            label={t('business.clients.notes')}
            placeholder={t('business.clients.notesHint')}
            {...field}
          />
        )}
      />
    </FormScreen>
  );
}
