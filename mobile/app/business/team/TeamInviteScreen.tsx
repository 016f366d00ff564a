import { listTeamMembers } from '@daycomb/core/business';
import type { Profile } from '@daycomb/core/chat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeopleList } from '@/components/chat/PeopleList';
import { BottomBar } from '@/components/ui/BottomBar';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { Screen } from '@/components/ui/Screen';
import { SearchInput } from '@/components/ui/SearchInput';
import { useMembership } from '@/stores/business/membership';
import { invitePerson } from '@/stores/business/team';
import { goBack, type ScreenProps } from '@/stores/navigation';
import { useRecords } from '@/stores/records';

export function TeamInviteScreen({ route }: ScreenProps<'TeamInvite'>) {
  const { businessId } = route.params;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isOwner = useMembership(businessId)?.role === 'owner';
  const memberIds = useRecords((records) =>
    listTeamMembers(records, businessId).map(({ userId }) => userId),
  );

  async function inviteProfile(profile: Profile) {
    if (await invitePerson(businessId, profile, isOwner)) goBack();
  }

  const footer = (
    <BottomBar>
      <SearchInput label={t('business.team.searchHandle')} value={query} onChangeText={setQuery} />
    </BottomBar>
  );
  return (
    <Screen scrolls={false} footer={footer}>
      <HeaderCard title={t('business.home.add.team')} subtitle={t('business.team.inviteHint')} />
      <PeopleList query={query} excludedIds={memberIds} onSelect={inviteProfile} />
    </Screen>
  );
}
