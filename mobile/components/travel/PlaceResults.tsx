import { toPlace, type Place, type PlaceMatch } from '@daycomb/core/travel';
import { useTranslation } from 'react-i18next';
import { usePlaceSearch } from '@/stores/travel/places';
import { addRecentPlace, useRecentPlaces } from '@/stores/travel/recentPlaces';
import { Spinner } from '../common/Spinner';
import { EmptyState } from '../ui/EmptyState';
import { HeaderCard } from '../ui/HeaderCard';
import { ListRow } from '../ui/ListRow';
import { PlaceMap } from './PlaceMap';
import { PlaceMarker } from './PlaceMarker';

type Props = { title: string; query: string; onSelect(place: Place): unknown };

/** The map and list of the places that match `query`, or of recent places if it is empty. */
export function PlaceResults({ title, query, onSelect }: Props) {
  const { t } = useTranslation();
  const search = usePlaceSearch(query);
  const recentPlaces = useRecentPlaces();
  const hasQuery = query !== '';
  const matches = hasQuery ? (search.data ?? []) : recentPlaces;
  const caption = t(hasQuery ? 'travel.place.attribution' : 'travel.place.recent');

  function getEmptyTitle(): string {
    if (search.error) return t('travel.place.searchFailed');
    return t(hasQuery && search.data ? 'travel.place.noMatches' : 'travel.place.hint');
  }

  async function selectMatch(match: PlaceMatch) {
    onSelect(toPlace(match));
    await addRecentPlace(match);
  }

  return (
    <>
      <HeaderCard
        grows
        title={title}
        subtitle={matches.length > 0 ? caption : undefined}
        accessory={hasQuery && search.isLoading && <Spinner />}
      >
        {matches.length > 0 ? (
          <PlaceMap grows isNumbered points={matches} />
        ) : (
          <EmptyState
            icon="pin"
            title={getEmptyTitle()}
            message={t('travel.place.plainTextHint')}
            action={
              search.error ? { label: t('common.tryAgain'), onPress: search.reload } : undefined
            }
          />
        )}
      </HeaderCard>
      {matches.map((match, index) => (
        <ListRow
          key={index}
          leading={<PlaceMarker number={index + 1} />}
          title={match.name}
          subtitle={match.address}
          onPress={() => selectMatch(match)}
        />
      ))}
    </>
  );
}
