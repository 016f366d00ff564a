import {
  businessKind,
  jobKind,
  listChecklistItems,
  type SignatureDraft,
} from '@daycomb/core/business';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SignaturePad } from '@/components/business/jobs/SignaturePad';
import { SectionHeading } from '@/components/business/SectionHeading';
import { Row } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';
import { Field } from '@/components/forms/Field';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextRow } from '@/components/forms/TextRow';
import { Hexagon } from '@/components/icons/Hexagon';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { INSET } from '@/constants/theme';
import type { SignatureCanvasHandle } from '@/services/interfaces/business';
import { saveSignature } from '@/stores/business/jobMedia';
import { joinDetails } from '@/stores/format';
import { goBack, type ScreenProps } from '@/stores/navigation';
import { useRecord, useRecords } from '@/stores/records';

export function SignatureScreen({ route }: ScreenProps<'Signature'>) {
  const { jobId } = route.params;
  const { t } = useTranslation();
  const job = useRecord(jobKind, jobId);
  const business = useRecord(businessKind, job?.businessId);
  const doneItems = useRecords((records) =>
    listChecklistItems(records, jobId).filter(({ done }) => done),
  );
  const form = useForm<SignatureDraft>({ defaultValues: { signerName: '', strokes: [] } });
  const canvasRef = useRef<SignatureCanvasHandle>(null);
  if (!job) return <MissingRecordScreen />;

  async function saveDraft(draft: SignatureDraft) {
    await saveSignature(jobId, draft, canvasRef.current);
    goBack();
  }

  return (
    <FormScreen form={form} title={t('business.signature.title')} onSave={saveDraft}>
      <HeaderCard grows title={job.title} subtitle={joinDetails(business?.name, job.address)}>
        {doneItems.map(({ id, text }) => (
          <Row key={id} gap={INSET}>
            <Hexagon variant="solid" size={14} />
            <Text size="label" fills>
              {text}
            </Text>
          </Row>
        ))}
      </HeaderCard>
      <Field
        form={form}
        name="signerName"
        render={(field) => (
          <TextRow
            label={t('business.signature.name')}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
            {...field}
          />
        )}
      />
      <SectionHeading title={t('business.signature.hint')} />
      <Field
        form={form}
        name="strokes"
        render={(field) => (
          <SignaturePad
            canvasRef={canvasRef}
            getStrokes={() => form.getValues('strokes')}
            {...field}
          />
        )}
      />
    </FormScreen>
  );
}
