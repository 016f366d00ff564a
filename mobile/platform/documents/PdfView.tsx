import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { GAP } from '@/constants/theme';
import type { PdfViewProps } from '@/services/interfaces/documents';

const FIT_WIDTH = 0;

export function PdfView({ uri, label, onError }: PdfViewProps) {
  return (
    <View aria-label={label} style={styles.fills}>
      <Pdf
        source={{ uri }}
        fitPolicy={FIT_WIDTH}
        spacing={GAP}
        trustAllCerts={false}
        onError={onError}
        style={styles.fills}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fills: { flex: 1, backgroundColor: 'transparent' } });
