import { handoverKind, type Handover } from '@daycomb/core/calendar';
import { createHandoverEntry } from '@daycomb/core/sharing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryDetails } from '@/components/calendar/EntryDetails';
import { EventDetail } from '@/components/calendar/EventDetail';
import { Button } from '@/components/common/Button';
import { HandoverRow } from '@/components/sharing/HandoverRow';
import { BottomBar } from '@/components/ui/BottomBar';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/stores/clock';
import { openScreen, type ScreenProps } from '@/stores/navigation';
import { useRecord, useRecords, useUser } from '@/stores/records';
import { confirmRelease } from '@/stores/sharing/handovers';

function AssignedHandover({ handover }: { handover: Handover }) {
  const { t } = useTranslation();
  const { zone } = useLocale();
  const user = useUser();
  const entry = useRecords((records) => createHandoverEntry(records, user, handover, zone));
  const footer = (
    <BottomBar>
      <Button
        fills
        label={t('sharing.handover.release')}
        onPress={() => confirmRelease(handover)}
      />
      <Button
        fills
        variant="primary"
        label={t('sharing.preference.title')}
        onPress={() => openScreen('Preference', { targetId: handover.id })}
      />
    </BottomBar>
  );
  return (
    <Screen footer={footer}>
      <EntryDetails entry={entry} occurrence={handover.details}>
        <HandoverRow handover={handover} />
      </EntryDetails>
    </Screen>
  );
}

export function HandoverScreen({ route }: ScreenProps<'Handover'>) {
  const userId = useUser().id;
  const handover = useRecord(handoverKind, route.params.id);
  // The sender is shown their event, and stays on it after withdrawing the hand-over.
  const [initialHandover] = useState(handover);
  const knownHandover = handover ?? initialHandover;

  if (knownHandover?.senderId === userId) {
    const { eventId, originalStart } = knownHandover;
    return <EventDetail target={{ id: eventId, occurrence: originalStart ?? undefined }} />;
  }
  if (handover?.assigneeId !== userId) return <MissingRecordScreen />;
  return <AssignedHandover handover={handover} />;
}
