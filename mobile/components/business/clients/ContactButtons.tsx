import type { AddressFields, Client } from '@daycomb/core/business';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Layout';
import { GAP } from '@/constants/theme';
import { callPhoneNumber, composeEmail } from '@/stores/business/clients';
import { openInMaps } from '@/stores/travel/places';

type Props = { client: Client | undefined; destination: AddressFields };

/** Call, Email and Navigate, each only if it has somewhere to go. */
export function ContactButtons({ client, destination: { address, lat, lng } }: Props) {
  const { t } = useTranslation();
  const { phone, email } = client ?? {};
  if (!phone && !email && !address) return null;
  return (
    <Row wraps>
      {phone && (
        <Button
          isCompact
          icon="phone"
          label={t('business.clients.call')}
          onPress={() => callPhoneNumber(phone)}
          style={styles.button}
        />
      )}
      {email && (
        <Button
          isCompact
          icon="mail"
          label={t('business.clients.mail')}
          onPress={() => composeEmail(email)}
          style={styles.button}
        />
      )}
      {address && (
        <Button
          isCompact
          icon="navigate"
          label={t('business.clients.navigate')}
          onPress={() => openInMaps({ locationName: address, lat, lng })}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, gap: GAP, paddingHorizontal: GAP } });
