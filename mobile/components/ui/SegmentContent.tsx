import { Activity, useState, type ReactNode } from 'react';

type Props = { isSelected: boolean; children: ReactNode };

/** Mounted when first selected and kept from then on: mounting rows is most of a switch's cost. */
export function SegmentContent({ isSelected, children }: Props) {
  const [wasSelected, setWasSelected] = useState(isSelected);
  if (isSelected && !wasSelected) setWasSelected(true);
  return wasSelected && <Activity mode={isSelected ? 'visible' : 'hidden'}>{children}</Activity>;
}
