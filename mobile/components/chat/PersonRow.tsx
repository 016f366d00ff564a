import type { Profile } from '@daycomb/core/chat';
import type { ComponentProps } from 'react';
import { formatHandle, getDisplayName } from '@/stores/chat/people';
import { ListRow } from '../ui/ListRow';
import { Avatar } from './Avatar';

type Props = Partial<ComponentProps<typeof ListRow>> & { profile: Profile | undefined };

export function PersonRow({ profile, ...props }: Props) {
  return (
    <ListRow
      title={getDisplayName(profile)}
      subtitle={formatHandle(profile)}
      leading={<Avatar profile={profile} />}
      {...props}
    />
  );
}
