import {
  countDaysOverdue,
  getBalance,
  getDocumentStatus,
  type BusinessDocument,
} from '@daycomb/core/documents';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { openDocument } from '@/stores/documents/actions';
import {
  getDocumentTitle,
  toDeviceDate,
  useBusinessToday,
  useClientName,
} from '@/stores/documents/selectors';
import { joinDetails, useFormatter } from '@/stores/format';
import { useMoneyFormatter } from '@/stores/money/format';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { ListRow } from '../ui/ListRow';
import { STATUS_TONES } from './StatusChip';
import { StyleSheet } from 'react-native';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/theme';

type Props = {
  document: BusinessDocument;
  /** For a list in which every document has the same client. */
  hidesClient?: boolean;
  /** Replaces the date, or with `false` leaves it out. */
  detail?: string | false;
};

/** Shows what is still to pay of an unpaid invoice, and the total of any other document. */
export const DocumentRow = memo(function DocumentRow({ document, hidesClient, detail }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatMoney } = useMoneyFormatter();
  const today = useBusinessToday(document.businessId);
  const clientName = useClientName(document);
  const title = getDocumentTitle(document);
  const status = getDocumentStatus(document, today);
  const overdueDayCount = countDaysOverdue(document, today);
  const amount = formatMoney(getBalance(document) || document.total, document.currency);
  const date = document.issueDate ?? toDeviceDate(document.createdAt);

  return (
    <ListRow
      title={hidesClient ? title : clientName}
      subtitle={joinDetails(!hidesClient && title, detail ?? formatDate(date, 'short'))}
      onPress={() => openDocument(document.id)}
      trailing={
        <Column gap={2} style={styles.amount}>
          <Text size="label" align="right" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {status === 'partially_paid' ? t('documents.owed.remaining', { amount }) : amount}
          </Text>
          <Text
            size="caption"
            align="right"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            tone={overdueDayCount > 0 ? 'bad' : STATUS_TONES[status]}
          >
            {overdueDayCount > 0
              ? t('documents.dates.overdue', { count: overdueDayCount })
              : t(`documents.status.${status}`)}
          </Text>
        </Column>
      }
    />
  );
});

const styles = StyleSheet.create({ amount: { maxWidth: '50%' } });
