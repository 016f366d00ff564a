import { getPairKey, type Clash } from '@daycomb/core/day';
import { ClashRow } from './ClashRow';
import { ExpandableRows } from './ExpandableRows';

type Props = { clashes: Clash[] };

export function ClashRows({ clashes }: Props) {
  return (
    <ExpandableRows
      items={clashes}
      renderRow={(clash) => <ClashRow key={getPairKey(clash)} clash={clash} />}
    />
  );
}
