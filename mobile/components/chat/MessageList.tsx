import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type NativeScrollEvent } from 'react-native';
import { GAP, ROW_HEIGHT } from '@/constants/theme';
import { getChatEngine } from '@/stores/chat/engine';
import {
  listReceiptUserIds,
  loadMessagesAround,
  useMessageRange,
  type DisplayedMessage,
} from '@/stores/chat/timeline';
import { reportError } from '@/stores/feedback';
import { getSession } from '@/stores/session';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Column } from '../common/Layout';
import { EmptyState } from '../ui/EmptyState';
import { DRAW_DISTANCE } from '../ui/List';
import { RemoteState } from '../ui/RemoteState';
import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';

/** With more unread messages than about one screen holds, the list opens at the first of them. */
const SCREEN_MESSAGE_COUNT = 8;
const ANCHOR_TO_TARGET = { startRenderingFromBottom: true };
const ANCHOR_TO_END = {
  ...ANCHOR_TO_TARGET,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

export interface MessageListHandle {
  showLatest(): void;
}

type Props = {
  conversationId: string;
  isGroup: boolean;
  isRequest: boolean;
  /** The message to open at and highlight. */
  initialSeq?: number;
  ref: Ref<MessageListHandle>;
};

/** A new `key` mounts the list again, at `seq` or else at the end. */
type Position = { key: number; seq?: number; isHighlighted?: boolean };

function getMessageKey({ senderId, clientId, id }: DisplayedMessage): string {
  return senderId ? senderId + clientId : id;
}

/** Skips the user's own messages. Undefined if `messages` start after the read position. */
function findFirstUnreadSeq(
  messages: readonly DisplayedMessage[],
  readSeq: number,
): number | undefined {
  if ((messages[0]?.seq ?? 0) > readSeq + 1) return undefined;
  const { userId } = getSession();
  return messages.find(({ seq, senderId }) => seq > readSeq && senderId !== userId)?.seq;
}

export function MessageList({ conversationId, isGroup, isRequest, initialSeq, ref }: Props) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<DisplayedMessage>>(null);
  const [initialSummary] = useState(() => getChatEngine().summaries.all.get(conversationId));
  const { readSeq = 0, unreadCount = 0 } = initialSummary ?? {};
  const [position, setPosition] = useState<Position>({
    key: 0,
    seq: initialSeq ?? (unreadCount > SCREEN_MESSAGE_COUNT ? readSeq + 1 : undefined),
    isHighlighted: initialSeq !== undefined,
  });
  const isAtEnd = useRef(position.seq === undefined);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const [menuKey, setMenuKey] = useState<string>();
  const range = useMessageRange(conversationId, position.seq);
  const { messages, hasOlder, hasNewer, loadOlder, loadNewer } = range;
  const firstUnreadSeq = unreadCount > 0 ? findFirstUnreadSeq(messages, readSeq) : undefined;

  const openMenu = useCallback(
    (message: DisplayedMessage) => setMenuKey(getMessageKey(message)),
    [],
  );
  const showMessage = useCallback(
    async (seq: number) => {
      await loadMessagesAround(conversationId, seq);
      setPosition(({ key }) => ({ key: key + 1, seq, isHighlighted: true }));
    },
    [conversationId],
  );

  function showLatest() {
    if (hasNewer || isScrolledBack) setPosition({ key: position.key + 1 });
    else listRef.current?.scrollToEnd({ animated: false });
    setIsScrolledBack(false);
  }
  useImperativeHandle(ref, () => ({ showLatest }));

  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const distanceFromEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    isAtEnd.current = distanceFromEnd < ROW_HEIGHT;
    setIsScrolledBack(distanceFromEnd > layoutMeasurement.height);
  }

  /** The keyboard or a taller composer would otherwise cover the latest message. */
  function keepEndVisible() {
    if (isAtEnd.current && !hasNewer) listRef.current?.scrollToEnd({ animated: false });
  }

  if (messages.length === 0) {
    if (!range.isSynced || hasNewer) return <RemoteState remote={range.remote} />;
    return (
      <EmptyState
        icon="chat"
        title={t('chat.conversation.emptyTitle')}
        message={t('chat.conversation.emptyMessage')}
      />
    );
  }

  const targetIndex = messages.findIndex(({ seq }) => seq === position.seq);
  const menuMessage = menuKey && messages.find((message) => getMessageKey(message) === menuKey);
  return (
    <Column fills gap={0} onLayout={keepEndVisible}>
      <FlashList
        key={position.key}
        ref={listRef}
        data={messages}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={getMessageKey}
        getItemType={({ kind }) => kind}
        renderItem={({ item, index }) => (
          <MessageRow
            message={item}
            previous={messages[index - 1]}
            readCount={listReceiptUserIds(item).length}
            isGroup={isGroup}
            isFirstUnread={item.seq === firstUnreadSeq}
            isHighlighted={index === targetIndex && position.isHighlighted === true}
            showsLinkPreview={!isRequest}
            onOpenMenu={openMenu}
            onOpenSeq={showMessage}
          />
        )}
        initialScrollIndex={targetIndex < 0 ? undefined : targetIndex}
        maintainVisibleContentPosition={hasNewer ? ANCHOR_TO_TARGET : ANCHOR_TO_END}
        ListHeaderComponent={
          hasOlder ? (
            <Button isCompact label={t('chat.conversation.loadEarlier')} onPress={loadOlder} />
          ) : null
        }
        onStartReached={() => hasOlder && loadOlder().catch(reportError)}
        onStartReachedThreshold={1}
        onEndReached={() => hasNewer && loadNewer().catch(reportError)}
        onScroll={({ nativeEvent }) => trackScroll(nativeEvent)}
        keyboardShouldPersistTaps="handled"
      />
      {(hasNewer || isScrolledBack) && (
        <IconButton
          isCompact
          variant="primary"
          icon="arrowDown"
          label={t('chat.conversation.showLatest')}
          onPress={showLatest}
          style={styles.latestButton}
        />
      )}
      {menuMessage ? (
        <MessageMenu message={menuMessage} onDismiss={() => setMenuKey(undefined)} />
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  latestButton: { position: 'absolute', bottom: GAP, alignSelf: 'center' },
});
