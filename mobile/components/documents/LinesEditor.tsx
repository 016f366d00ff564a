import type { Business } from '@daycomb/core/business';
import { MAX_LINE_COUNT } from '@daycomb/core/documents';
import { memo, useEffect, useState } from 'react';
import { useFieldArray, useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GAP, INSET, ROW_HEIGHT } from '@/constants/theme';
import {
  createLineValues,
  toDocumentLine,
  type DocumentValues,
} from '@/stores/documents/documentForm';
import { showUndoNotice } from '@/stores/feedback';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { FieldError } from '../forms/FieldRow';
import { LineFields } from './LineFields';
import { LineSummary } from './LineSummary';

type Props = { form: UseFormReturn<DocumentValues>; business: Business };
type CollapsedLineProps = Props & { index: number; onExpand(index: number): void };

/** Needs no subscription to the form: a line's values change only while it is expanded. */
const CollapsedLine = memo(function CollapsedLine({
  form,
  business,
  index,
  onExpand,
}: CollapsedLineProps) {
  return (
    <Touchable isOutlined onPress={() => onExpand(index)} style={styles.collapsed}>
      <LineSummary
        line={toDocumentLine(form.getValues(`lines.${index}`))}
        currency={business.currency}
      />
    </Touchable>
  );
});

/** A document's lines. The tapped line, and any line with an error, shows its inputs. */
export function LinesEditor({ form, business }: Props) {
  const { t } = useTranslation();
  const { fields, append, insert, remove, swap } = useFieldArray({
    control: form.control,
    name: 'lines',
  });
  const { errors } = useFormState({ control: form.control });
  const [expandedIndex, setExpandedIndex] = useState(fields[0]?.description ? null : 0);

  // Typing clears a line's error, which would collapse a line that only the error had expanded.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ name }) {
          const [, editedIndex] = /^lines\.(\d+)\./.exec(name ?? '') ?? [];
          if (editedIndex) setExpandedIndex(Number(editedIndex));
        },
      }),
    [form],
  );

  function addLine(isDiscount: boolean) {
    append(createLineValues(business, isDiscount), { shouldFocus: false });
    setExpandedIndex(fields.length);
  }

  function removeLine(index: number) {
    const line = form.getValues(`lines.${index}`);
    remove(index);
    setExpandedIndex(null);
    if (line.description) {
      showUndoNotice(t('documents.editor.lineRemoved'), () =>
        insert(index, line, { shouldFocus: false }),
      );
    }
  }

  function moveLineUp(index: number) {
    swap(index, index - 1);
    setExpandedIndex(index - 1);
  }

  function collapseLine(index: number) {
    form.clearErrors(`lines.${index}`);
    setExpandedIndex(null);
  }

  return (
    <>
      {fields.map(({ id }, index) =>
        index === expandedIndex || errors.lines?.[index] ? (
          <Card key={id} style={styles.expanded}>
            <LineFields form={form} business={business} index={index} />
            <Row align="stretch">
              <IconButton
                icon="trash"
                label={t('documents.editor.removeLine')}
                onPress={() => removeLine(index)}
              />
              {index > 0 && (
                <IconButton
                  icon="arrowUp"
                  label={t('documents.editor.moveUp')}
                  onPress={() => moveLineUp(index)}
                />
              )}
              <Button
                isCompact
                fills
                label={t('common.done')}
                onPress={() => collapseLine(index)}
              />
            </Row>
          </Card>
        ) : (
          <CollapsedLine
            key={id}
            form={form}
            business={business}
            index={index}
            onExpand={setExpandedIndex}
          />
        ),
      )}
      <FieldError error={errors.lines?.message} />
      {fields.length < MAX_LINE_COUNT && (
        <Row align="stretch">
          <Button
            isCompact
            fills
            icon="plus"
            label={t('documents.editor.addLine')}
            onPress={() => addLine(false)}
          />
          <Button
            isCompact
            fills
            icon="minus"
            label={t('documents.editor.addDiscount')}
            onPress={() => addLine(true)}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  collapsed: { minHeight: ROW_HEIGHT, paddingHorizontal: INSET, paddingVertical: GAP },
  expanded: { padding: GAP },
});
