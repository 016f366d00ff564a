import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { INSET } from '@/constants/theme';
import { getErrorMessage } from '@/stores/feedback';
import type { RemoteData } from '@/stores/remoteData';
import { Spinner } from '../common/Spinner';
import { EmptyState } from './EmptyState';

type Props = { remote: RemoteData<unknown> };

/** Shown in place of remote data that has not arrived: a spinner, or the error with a retry. */
export function RemoteState({ remote }: Props) {
  const { t } = useTranslation();
  if (!remote.error)
    return (
      <View style={styles.loading}>
        <Spinner />
      </View>
    );
  return (
    <EmptyState
      icon="warning"
      title={t('common.errors.loadTitle')}
      message={getErrorMessage(remote.error)}
      action={{ label: t('common.tryAgain'), onPress: remote.reload }}
    />
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center', padding: INSET },
});
