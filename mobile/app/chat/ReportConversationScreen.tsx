import { REPORT_REASONS, type NewReport } from '@daycomb/core/chat';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/forms/Field';
import { FormScreen } from '@/components/forms/FormScreen';
import { SelectRow } from '@/components/forms/SelectRow';
import { TextRow } from '@/components/forms/TextRow';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { sendReport } from '@/stores/chat/conversationActions';
import { goBack, type ScreenProps } from '@/stores/navigation';

type ReportValues = { reason: NewReport['reason']; details: string };

export function ReportConversationScreen({ route }: ScreenProps<'ReportConversation'>) {
  const { t } = useTranslation();
  const form = useForm<ReportValues>({ defaultValues: { reason: 'spam', details: '' } });
  const subject = route.params.messageId ? 'message' : 'conversation';
  const reasons = REPORT_REASONS.map((value) => ({
    value,
    label: t(`chat.report.reasons.${value}`),
  }));

  async function submitReport(values: ReportValues) {
    await sendReport({ ...route.params, ...values });
    goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('chat.report.action')}
      saveLabel={t('chat.composer.send')}
      onSave={submitReport}
    >
      <HeaderCard
        grows
        title={t(`chat.report.${subject}.title`)}
        subtitle={t(`chat.report.${subject}.explanation`)}
      />
      <Field
        form={form}
        name="reason"
        render={(field) => (
          <SelectRow label={t('chat.report.reason')} options={reasons} {...field} />
        )}
      />
      <Field
        form={form}
        name="details"
        render={(field) => <TextRow multiline label={t('chat.report.details')} {...field} />}
      />
    </FormScreen>
  );
}
