import { sortBy } from '@daycomb/core/collections';
import type { AppFeature, OrderedComponent } from '@/stores/feature';
import { getFeatures } from '@/stores/runtime';

type Props = { select(feature: AppFeature): OrderedComponent[] | undefined };

/** Renders what every feature contributes to one list, such as Today's cards. */
export function OrderedComponents({ select }: Props) {
  const components = getFeatures().flatMap((feature) => select(feature) ?? []);
  return sortBy(components, ({ order }) => order).map(({ Component }, index) => (
    <Component key={index} />
  ));
}
