import { getPeerId, type Conversation } from '@daycomb/core/chat';
import { useProfile } from '@/stores/chat/people';
import { getSession } from '@/stores/session';
import { Avatar } from './Avatar';

type Props = { conversation: Conversation; size?: number };

export function ConversationAvatar({ conversation, size }: Props) {
  const peer = useProfile(getPeerId(conversation, getSession().userId));
  return (
    <Avatar profile={peer} icon={conversation.type === 'group' ? 'people' : 'person'} size={size} />
  );
}
