import { clientKind } from '@daycomb/core/business';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/common/Text';
import { Field } from '@/components/forms/Field';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextRow } from '@/components/forms/TextRow';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { getDocumentTitle } from '@/stores/documents/selectors';
import { mailDocument } from '@/stores/documents/sending';
import { goBack, type ScreenParams } from '@/stores/navigation';
import { useRecord } from '@/stores/records';
import type { DocumentScreenProps } from './createDocumentScreen';

type MailValues = { to: string; message: string };

export function MailDocumentScreen({
  document,
  params: { isReminder = false },
}: DocumentScreenProps<ScreenParams['MailDocument']>) {
  const { t } = useTranslation();
  const client = useRecord(clientKind, document.clientId);
  const form = useForm<MailValues>({ defaultValues: { to: client?.email ?? '', message: '' } });
  const titleKey = isReminder ? 'documents.mail.reminderTitle' : 'documents.mail.title';

  async function sendMail(values: MailValues) {
    await mailDocument(document, values, isReminder);
    goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('documents.send.mail')}
      saveLabel={t('documents.actions.send')}
      onSave={sendMail}
    >
      <HeaderCard
        grows
        title={t(titleKey, { title: getDocumentTitle(document) })}
        subtitle={client?.name}
      >
        <Text size="label">{t('documents.mail.hint')}</Text>
        {document.status === 'draft' && <Text size="label">{t('documents.send.lockWarning')}</Text>}
      </HeaderCard>
      <Field
        form={form}
        name="to"
        render={(field) => (
          <TextRow
            label={t('documents.mail.to')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            {...field}
          />
        )}
      />
      <Field
        form={form}
        name="message"
        render={(field) => (
          <TextRow
            multiline
            label={t('documents.mail.message')}
            placeholder={t('documents.mail.messagePlaceholder')}
            {...field}
          />
        )}
      />
    </FormScreen>
  );
}
