import type { BusinessDocument } from '@daycomb/core/documents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP, INSET } from '@/constants/theme';
import { usePalette } from '@/stores/theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { LineSummary } from './LineSummary';
import { TotalsSummary } from './TotalsSummary';

/** Further lines are shown on request, so that the totals and payments stay within reach. */
const INITIAL_LINE_COUNT = 12;

type Props = { document: BusinessDocument };

export function LinesCard({ document }: Props) {
  const { t } = useTranslation();
  const { cell } = usePalette();
  const [lineCount, setLineCount] = useState(INITIAL_LINE_COUNT);
  const { lines, currency } = document;
  return (
    <Card grows>
      <Column gap={INSET} style={styles.lines}>
        {lines.slice(0, lineCount).map((line, index) => (
          <View key={index} style={[styles.line, { borderColor: cell }]}>
            <LineSummary line={line} currency={currency} />
          </View>
        ))}
        {lines.length > lineCount && (
          <Button
            isCompact
            label={t('documents.line.showAll', { count: lines.length })}
            onPress={() => setLineCount(Infinity)}
          />
        )}
        {lines.length === 0 && (
          <Text size="label" tone="secondary">
            {t('documents.line.none')}
          </Text>
        )}
      </Column>
      <TotalsSummary document={document} currency={currency} />
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { flexGrow: 1, marginBottom: GAP },
  line: { paddingBottom: INSET, borderBottomWidth: 1 },
});
