import type { Client } from '@daycomb/core/business';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { Row } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';
import { Icon } from '@/components/icons/Icon';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { GAP, INSET } from '@/constants/theme';
import { ContactButtons } from './ContactButtons';

const DETAILS = [
  { fieldName: 'address', icon: 'pin' },
  { fieldName: 'phone', icon: 'phone' },
  { fieldName: 'email', icon: 'mail' },
  { fieldName: 'taxNumber', icon: 'document' },
  { fieldName: 'notes', icon: 'edit' },
] as const;

type Props = { client: Client };

export function ClientOverviewCard({ client }: Props) {
  const { t } = useTranslation();
  return (
    <HeaderCard
      title={client.name}
      accessory={client.archived && <Chip label={t('business.clients.filters.archived')} />}
    >
      {DETAILS.filter(({ fieldName }) => client[fieldName]).map(({ fieldName, icon }) => (
        <Row key={fieldName} gap={INSET} align="flex-start" style={styles.detail}>
          <Icon name={icon} size={20} tone="secondary" />
          <Text selectable size="label" fills>
            {client[fieldName]}
          </Text>
        </Row>
      ))}
      <ContactButtons client={client} destination={client} />
    </HeaderCard>
  );
}

const styles = StyleSheet.create({ detail: { paddingBottom: GAP } });
