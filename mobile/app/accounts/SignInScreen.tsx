import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';
import { Logo } from '@/components/icons/Logo';
import { LegalLinks } from '@/components/ui/LegalLinks';
import { Page } from '@/components/ui/Page';
import { Screen } from '@/components/ui/Screen';
import { INSET } from '@/constants/theme';
import { signIn } from '@/stores/authentication';
import { ForwardButton } from './ForwardButton';

export function SignInScreen() {
  const { t } = useTranslation();
  const footer = (
    <Column gap={INSET} style={styles.footer}>
      <ForwardButton label={t('accounts.signIn')} onPress={signIn} />
      <Column gap={0}>
        <Text size="caption" tone="secondary" align="center">
          {t('accounts.consent')}
        </Text>
        <LegalLinks />
      </Column>
    </Column>
  );
  return (
    <Page>
      <Screen footer={footer}>
        <Column gap={INSET} align="center" style={styles.brand}>
          <Logo size={120} />
          <Text role="heading" size="display">
            {t('common.appName')}
          </Text>
          <Text size="label" tone="secondary" align="center">
            {t('accounts.tagline')}
          </Text>
        </Column>
      </Screen>
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, justifyContent: 'center' },
  footer: { paddingHorizontal: 15 },
});
