import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { INSET } from '@/constants/theme';
import { getServices } from '@/stores/runtime';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const PAGES = ['terms', 'privacy', 'contact'] as const;

function openPage(page: string) {
  const { links, apiUrl } = getServices();
  return links.openUrl(`${apiUrl}/${page}`);
}

export function LegalLinks() {
  const { t } = useTranslation();
  return (
    <Row gap={2 * INSET} wraps style={styles.links}>
      {PAGES.map((page) => (
        <Touchable key={page} role="link" onPress={() => openPage(page)}>
          <Text size="caption" tone="secondary" style={styles.label}>
            {t(`accounts.${page}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
