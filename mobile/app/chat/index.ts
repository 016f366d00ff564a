import {
  blockKind,
  contactKind,
  conversationKind,
  membershipKind,
  profileKind,
} from '@daycomb/core/chat';
import type { AppFeature } from '@/stores/feature';

export const chatFeature: AppFeature = {
  kinds: [profileKind, contactKind, blockKind, conversationKind, membershipKind],
};
