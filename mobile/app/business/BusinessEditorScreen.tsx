import { businessKind, updateBusiness, type BusinessSettings } from '@daycomb/core/business';
import { CURRENCIES } from '@daycomb/core/money';
import { getChangedFields } from '@daycomb/core/records';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DocumentSettingRows } from '@/components/business/DocumentSettingRows';
import { TimeZoneRow } from '@/components/calendar/TimeZoneRow';
import { Field } from '@/components/forms/Field';
import { FormScreen } from '@/components/forms/FormScreen';
import { SelectRow } from '@/components/forms/SelectRow';
import { TextRow } from '@/components/forms/TextRow';
import { NumberRow } from '@/components/money/NumberRow';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import {
  confirmClosure,
  confirmTransfer,
  useTransferCandidates,
} from '@/stores/business/ownership';
import {
  getBusinessSettings,
  getNewBusinessSettings,
  replaceBlankRates,
  saveNewBusiness,
} from '@/stores/business/settingsForm';
import { goBack, openTab, type ScreenProps } from '@/stores/navigation';
import { runCommand, useRecord } from '@/stores/records';
import { getSession } from '@/stores/session';

const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: code,
  description: name,
}));

export function BusinessEditorScreen({ route }: ScreenProps<'BusinessEditor'>) {
  const id = route.params?.id;
  const { t } = useTranslation();
  const business = useRecord(businessKind, id);
  const candidates = useTransferCandidates(id);
  const [initialValues] = useState(() =>
    business ? getBusinessSettings(business) : getNewBusinessSettings(),
  );
  const form = useForm({ defaultValues: initialValues });
  const currency = useWatch({ control: form.control, name: 'currency' });
  if (id && !business) return <MissingRecordScreen />;

  async function saveSettings(formValues: BusinessSettings) {
    const values = replaceBlankRates(formValues);
    if (id) runCommand(updateBusiness, { id, ...getChangedFields(initialValues, values) });
    else await saveNewBusiness(values);
    goBack();
  }

  function listOwnerActions() {
    if (business?.ownerId !== getSession().userId) return [];
    const transferAction = {
      label: t('business.ownership.transfer'),
      async onPress() {
        if (await confirmTransfer(business, candidates)) openTab('Business');
      },
    };
    const closeAction = {
      label: t('business.ownership.close'),
      isDestructive: true,
      async onPress() {
        if (await confirmClosure(business)) openTab('Business');
      },
    };
    return candidates.length > 0 ? [transferAction, closeAction] : [closeAction];
  }

  return (
    <FormScreen
      form={form}
      title={t(id ? 'business.settings.title' : 'business.settings.newTitle')}
      onSave={saveSettings}
      actions={listOwnerActions()}
    >
      <Field
        form={form}
        name="name"
        render={(field) => (
          <TextRow label={t('business.settings.fields.name')} autoCapitalize="words" {...field} />
        )}
      />
      <Field
        form={form}
        name="currency"
        render={(field) => (
          <SelectRow
            label={t('business.settings.fields.currency')}
            options={CURRENCY_OPTIONS}
            {...field}
          />
        )}
      />
      <Field
        form={form}
        name="taxRatePct"
        render={(field) => (
          <NumberRow label={t('business.settings.fields.taxRatePct')} {...field} />
        )}
      />
      <Field
        form={form}
        name="hourlyRate"
        render={(field) => (
          <NumberRow
            label={t('business.settings.fields.hourlyRate')}
            currency={currency}
            {...field}
          />
        )}
      />
      <Field form={form} name="timeZone" render={(field) => <TimeZoneRow {...field} />} />
      <DocumentSettingRows form={form} />
    </FormScreen>
  );
}
