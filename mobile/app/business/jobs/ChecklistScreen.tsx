import {
  createChecklistItem,
  jobKind,
  listChecklistItems,
  MAX_CHECKLIST_TEXT_LENGTH,
} from '@daycomb/core/business';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ChecklistItemEditor } from '@/components/business/jobs/ChecklistItemEditor';
import { IconButton } from '@/components/common/IconButton';
import { Input } from '@/components/common/Input';
import { BottomBar } from '@/components/ui/BottomBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { ListRow } from '@/components/ui/ListRow';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Screen } from '@/components/ui/Screen';
import { GAP } from '@/constants/theme';
import { useMembership } from '@/stores/business/membership';
import { runAction } from '@/stores/feedback';
import type { ScreenProps } from '@/stores/navigation';
import { runCommand, useRecord, useRecords } from '@/stores/records';
import { createId } from '@/stores/runtime';
import { getSession } from '@/stores/session';

export function ChecklistScreen({ route }: ScreenProps<'Checklist'>) {
  const { jobId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const job = useRecord(jobKind, jobId);
  const membership = useMembership(job?.businessId);
  const items = useRecords((records) => listChecklistItems(records, jobId));
  const [text, setText] = useState('');
  const scrollViewRef = useRef<ScrollView>(null);

  function addItem() {
    if (!text.trim()) return;
    runCommand(createChecklistItem, { id: createId(), jobId, text });
    setText('');
  }

  // Text that is still in the input when the screen closes is added rather than lost.
  useEffect(() => navigation.addListener('beforeRemove', () => runAction(addItem)));

  if (!job || !membership) return <MissingRecordScreen />;

  const footer = (
    <BottomBar>
      <Input
        fills
        label={t('business.checklist.newItem')}
        placeholder={t('business.checklist.newItem')}
        value={text}
        maxLength={MAX_CHECKLIST_TEXT_LENGTH}
        autoFocus={items.length === 0}
        submitBehavior="submit"
        enterKeyHint="next"
        onChangeText={setText}
        onSubmitEditing={() => runAction(addItem)}
      />
      <IconButton
        variant="primary"
        icon="plus"
        label={t('common.add')}
        disabled={!text.trim()}
        onPress={addItem}
      />
    </BottomBar>
  );
  return (
    <Screen scrolls={false} footer={footer}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      >
        <HeaderCard title={t('business.checklist.title')} subtitle={job.title} grows>
          {items.length === 0 && (
            <EmptyState
              icon="list"
              title={t('business.checklist.emptyTitle')}
              message={t('business.checklist.emptyMessage')}
            />
          )}
        </HeaderCard>
        {items.map((item, index) =>
          membership.isAdmin || item.authorId === getSession().userId ? (
            <ChecklistItemEditor key={item.id} item={item} itemNumber={index + 1} />
          ) : (
            <ListRow key={item.id} title={item.text} />
          ),
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: GAP } });
