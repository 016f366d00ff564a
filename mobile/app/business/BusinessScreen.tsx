import { BusinessIntro } from '@/components/business/BusinessIntro';
import { BusinessHome } from '@/components/business/home/BusinessHome';
import { useCurrentMembership } from '@/stores/business/membership';

export function BusinessScreen() {
  const membership = useCurrentMembership();
  if (!membership) return <BusinessIntro />;
  // The key resets the selected segment, which another role or business may not have.
  return (
    <BusinessHome key={`${membership.business.id} ${membership.isAdmin}`} membership={membership} />
  );
}
