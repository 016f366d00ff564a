import { searchItems } from '@daycomb/core/text';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatRow } from '@/components/chat/ChatRow';
import { ChatsHeader } from '@/components/chat/ChatsHeader';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Layout';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { NoMatches } from '@/components/ui/NoMatches';
import { Screen } from '@/components/ui/Screen';
import { SearchInput } from '@/components/ui/SearchInput';
import { Segments } from '@/components/ui/Segments';
import { useChatList, type Chat } from '@/stores/chat/conversations';
import { useSummaries } from '@/stores/chat/engine';
import { openScreen } from '@/stores/navigation';

type Section = keyof ReturnType<typeof useChatList>;

type SegmentsProps = { section: Section; requestCount: number; onChange(section: Section): void };

const SectionSegments = memo(function SectionSegments({
  section,
  requestCount,
  onChange,
}: SegmentsProps) {
  const { t } = useTranslation();
  return (
    <Segments<Section>
      value={section}
      onChange={onChange}
      options={[
        { value: 'chats', label: t('chat.list.conversations') },
        { value: 'requests', label: t('chat.list.requests', { count: requestCount }) },
      ]}
    />
  );
});

export function ChatsScreen() {
  const { t } = useTranslation();
  const lists = useChatList();
  const summaries = useSummaries();
  const [section, setSection] = useState<Section>('chats');
  const [query, setQuery] = useState('');
  const newChat = { label: t('chat.newChat.title'), onPress: () => openScreen('NewChat') };
  const renderChat = useCallback(
    (chat: Chat) => <ChatRow {...chat} summary={summaries.get(chat.conversation.id)} />,
    [summaries],
  );

  const footer = (
    <>
      <SectionSegments
        section={section}
        requestCount={lists.requests.length}
        onChange={setSection}
      />
      <Row align="stretch">
        <SearchInput label={t('chat.list.search')} value={query} onChangeText={setQuery} />
        <IconButton variant="primary" icon="plus" {...newChat} />
      </Row>
    </>
  );
  const emptyState = (
    <EmptyState
      icon={section === 'chats' ? 'chat' : 'mail'}
      title={t(`chat.list.empty.${section}.title`)}
      message={t(`chat.list.empty.${section}.message`)}
    />
  );
  return (
    <Screen scrolls={false} footer={footer}>
      <ChatsHeader />
      <List
        items={searchItems(lists[section], query, ({ title }) => title)}
        query={query}
        getKey={({ conversation }) => conversation.id}
        renderItem={renderChat}
        empty={lists[section].length > 0 ? <NoMatches /> : emptyState}
      />
    </Screen>
  );
}
