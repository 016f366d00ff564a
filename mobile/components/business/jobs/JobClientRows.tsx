import { useController, type UseFormReturn } from 'react-hook-form';
import { getClientAddress, type JobFormValues } from '@/stores/business/jobForm';
import { AddressRow, useAddressSetter } from '../AddressRow';
import { ClientRow } from '../clients/ClientRow';

type Props = { form: UseFormReturn<JobFormValues>; businessId: string };

/** The job's address follows its client, unless the user has entered another one. */
export function JobClientRows({ form, businessId }: Props) {
  const setAddress = useAddressSetter();
  const { field, fieldState } = useController({ control: form.control, name: 'clientId' });

  function changeClient(clientId: string) {
    const address = form.getValues('address');
    if (!address || address === getClientAddress(field.value).address)
      setAddress(getClientAddress(clientId));
    field.onChange(clientId);
  }

  return (
    <>
      <ClientRow
        businessId={businessId}
        value={field.value}
        onChange={changeClient}
        error={fieldState.error?.message}
      />
      <AddressRow />
    </>
  );
}
