import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { ExportButton } from '@/components/transfer/ExportButton';
import { BottomBar } from '@/components/ui/BottomBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useCurrentMembership } from '@/stores/business/membership';

const PART_ICONS = {
  calendar: 'calendar',
  lists: 'list',
  chats: 'chat',
  business: 'briefcase',
  work: 'briefcase',
} as const;

export function AccountExportScreen() {
  const { t } = useTranslation();
  const membership = useCurrentMembership();
  const parts: (keyof typeof PART_ICONS)[] = ['calendar', 'lists', 'chats'];
  if (membership) parts.push(membership.isAdmin ? 'business' : 'work');

  const footer = (
    <>
      <ExportButton variant="primary" />
      <BottomBar title={t('transfer.export.title')} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Card grows>
        <EmptyState
          icon="archive"
          title={t('transfer.export.heading')}
          message={t('transfer.export.message')}
        />
      </Card>
      {parts.map((part) => (
        <ListRow
          key={part}
          icon={PART_ICONS[part]}
          title={t(`transfer.export.parts.${part}.title`)}
          subtitle={t(`transfer.export.parts.${part}.contents`)}
        />
      ))}
    </Screen>
  );
}
