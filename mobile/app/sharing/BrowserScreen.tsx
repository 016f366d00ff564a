import { isWebUrl } from '@daycomb/core/linkPreviews';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Spinner } from '@/components/common/Spinner';
import { Text } from '@/components/common/Text';
import { Icon } from '@/components/icons/Icon';
import { BottomBar } from '@/components/ui/BottomBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { WebPageHandle, WebPageState } from '@/services/interfaces/media';
import { showMenu } from '@/stores/dialog';
import { copyText } from '@/stores/feedback';
import { replaceScreen, type ScreenProps } from '@/stores/navigation';
import { getServices } from '@/stores/runtime';
import { getDisplayHost } from '@/stores/sharing/links';

function AddressCell({ url, isLoading }: Pick<WebPageState, 'url' | 'isLoading'>) {
  const icon = url.startsWith('https:') ? 'lock' : 'globe';
  return (
    <Card fill="cell" style={styles.address}>
      {isLoading ? <Spinner /> : <Icon name={icon} size={18} tone="secondary" />}
      <Text size="label" fills numberOfLines={1} ellipsizeMode="head">
        {getDisplayHost(url)}
      </Text>
    </Card>
  );
}

export function BrowserScreen({ route }: ScreenProps<'Browser'>) {
  const initialUrl = route.params.url;
  const { t } = useTranslation();
  const { WebPage, links } = getServices();
  const pageRef = useRef<WebPageHandle>(null);
  const [page, setPage] = useState({ url: initialUrl, canGoBack: false, isLoading: true });
  const [hasFailed, setHasFailed] = useState(false);
  const url = isWebUrl(page.url) ? page.url : initialUrl;

  function reloadPage() {
    replaceScreen('Browser', { url });
  }

  function showActions() {
    return showMenu(getDisplayHost(url), [
      { icon: 'repeat', label: t('sharing.browser.reload'), onPress: reloadPage },
      { icon: 'copy', label: t('sharing.copyLink'), onPress: () => copyText(url) },
      { icon: 'link', label: t('sharing.browser.openOutside'), onPress: () => links.openUrl(url) },
    ]);
  }

  const footer = (
    <BottomBar>
      <AddressCell url={url} isLoading={page.isLoading && !hasFailed} />
      {page.canGoBack && !hasFailed && (
        <IconButton
          isCompact
          icon="chevronLeft"
          label={t('sharing.browser.previousPage')}
          onPress={() => pageRef.current?.goBack()}
        />
      )}
      <IconButton icon="more" label={t('common.more')} onPress={showActions} />
    </BottomBar>
  );
  return (
    <Screen scrolls={hasFailed} footer={footer}>
      {hasFailed ? (
        <EmptyState
          icon="globe"
          title={t('sharing.browser.errorTitle')}
          message={t('sharing.browser.errorMessage')}
          action={{ label: t('common.tryAgain'), onPress: reloadPage }}
        />
      ) : (
        <Card style={styles.page}>
          <WebPage
            ref={pageRef}
            url={initialUrl}
            onStateChange={setPage}
            onError={() => setHasFailed(true)}
          />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  address: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  page: { flex: 1, padding: 0, overflow: 'hidden' },
});
