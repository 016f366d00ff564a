import { listTeamMembers } from '@daycomb/core/business';
import type { RecordReader } from '@daycomb/core/records';
import { useTranslation } from 'react-i18next';
import { listMemberships } from '@/stores/business/membership';
import { isSharingBusyTimes, saveBusySharing } from '@/stores/day/busyTimes';
import { useRecords } from '@/stores/records';
import { ToggleRow } from '../forms/ToggleRow';

function listTeams(records: RecordReader) {
  return listMemberships(records)
    .map(({ business: { id, name } }) => ({ id, name, isShared: isSharingBusyTimes(records, id) }))
    .filter(({ id }) => listTeamMembers(records, id).length > 1);
}

/** The opt-in for each business in which the user has team-mates. */
export function BusySharingRows() {
  const { t } = useTranslation();
  return useRecords(listTeams).map(({ id, name, isShared }) => (
    <ToggleRow
      key={id}
      label={t('day.busy.toggle', { name })}
      description={t('day.busy.description')}
      value={isShared}
      onChange={(value) => saveBusySharing(id, value)}
    />
  ));
}
