import { blockKind, blockUser, unblockUser, type Profile } from '@daycomb/core/chat';
import type { RecordReader } from '@daycomb/core/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeoplePicker } from '@/components/chat/PeoplePicker';
import { PeopleScreen } from '@/components/chat/PeopleScreen';
import { PersonRow } from '@/components/chat/PersonRow';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { listProfiles } from '@/stores/chat/people';
import { runCommand, useRecords } from '@/stores/records';

function listBlockedProfiles(records: RecordReader): Profile[] {
  return listProfiles(
    records,
    records.list(blockKind).map(({ blockedUserId }) => blockedUserId),
  );
}

export function BlockedPeopleScreen() {
  const { t } = useTranslation();
  const profiles = useRecords(listBlockedProfiles);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function blockProfiles(chosenProfiles: Profile[]) {
    for (const { id } of chosenProfiles) runCommand(blockUser, { otherUserId: id });
    setIsPickerOpen(false);
  }

  function renderProfile(profile: Profile) {
    const button = (
      <Button
        isCompact
        label={t('chat.block.undo')}
        aria-label={t('chat.blocked.unblockName', { name: profile.displayName })}
        onPress={() => runCommand(unblockUser, { otherUserId: profile.id })}
      />
    );
    return <PersonRow profile={profile} trailing={button} />;
  }

  return (
    <>
      <PeopleScreen
        title={t('chat.blocked.title')}
        subtitle={t('chat.block.message')}
        profiles={profiles}
        renderProfile={renderProfile}
        empty={
          <EmptyState
            icon="block"
            title={t('chat.blocked.emptyTitle')}
            message={t('chat.blocked.emptyMessage')}
          />
        }
        addAction={{ label: t('chat.blocked.add'), onPress: () => setIsPickerOpen(true) }}
      />
      {isPickerOpen && (
        <PeoplePicker
          title={t('chat.blocked.add')}
          excludedIds={profiles.map(({ id }) => id)}
          onConfirm={blockProfiles}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
