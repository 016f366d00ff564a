import { MAX_MESSAGE_LENGTH } from '@daycomb/core/chat';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { BAR_HEIGHT, GAP, MIN_TARGET_SIZE } from '@/constants/theme';
import { setDraftText, showAttachmentMenu, submitDraft } from '@/stores/chat/composing';
import { updateDraft, useDraft } from '@/stores/chat/drafts';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Input } from '../common/Input';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { FieldError } from '../forms/FieldRow';
import { BottomBar } from '../ui/BottomBar';
import { Quote } from './Quote';

const MAX_INPUT_HEIGHT = 140;

type Props = { conversationId: string; onSend(): void };

export function Composer({ conversationId, onSend }: Props) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [contentHeight, setContentHeight] = useState(0);
  const draft = useDraft(conversationId);
  const { edit, replyToSeq } = draft;
  const { text } = edit ?? draft;
  const length = text.trim().length;
  const excessCount = length - MAX_MESSAGE_LENGTH;
  const minHeight = Math.min(Math.max(text ? contentHeight : 0, BAR_HEIGHT), MAX_INPUT_HEIGHT);

  const targetKey = edit?.messageId ?? replyToSeq;
  useEffect(() => {
    if (targetKey) inputRef.current?.focus();
  }, [targetKey]);

  function handleSend() {
    submitDraft(conversationId);
    setContentHeight(0);
    if (!edit) onSend();
  }

  return (
    <>
      {targetKey !== null && (
        <Row align="stretch">
          <Card style={styles.target}>
            {!edit && replyToSeq ? (
              <Quote conversationId={conversationId} seq={replyToSeq} />
            ) : (
              <Text size="label">{t('chat.composer.editing')}</Text>
            )}
          </Card>
          <IconButton
            icon="close"
            label={t(edit ? 'chat.composer.cancelEdit' : 'chat.composer.cancelReply')}
            onPress={() =>
              updateDraft(conversationId, edit ? { edit: null } : { replyToSeq: null })
            }
          />
        </Row>
      )}
      {excessCount > 0 && <FieldError error={t('chat.composer.tooLong', { count: excessCount })} />}
      <BottomBar>
        <Column fills>
          <Input
            ref={inputRef}
            multiline
            scrollEnabled
            label={t('chat.composer.label')}
            placeholder={t('chat.composer.label')}
            value={text}
            onChangeText={(newText) => setDraftText(conversationId, newText)}
            onContentSizeChange={({ nativeEvent }) =>
              setContentHeight(nativeEvent.contentSize.height)
            }
            style={[styles.input, { minHeight }]}
          />
          {!edit && (
            <IconButton
              isCompact
              isOutlined={false}
              icon="plus"
              label={t('chat.composer.attach')}
              onPress={() => showAttachmentMenu(conversationId, onSend)}
              style={styles.attach}
            />
          )}
        </Column>
        <IconButton
          variant="primary"
          icon={edit ? 'check' : 'send'}
          label={t(edit ? 'common.save' : 'chat.composer.send')}
          disabled={length === 0 || excessCount > 0}
          onPress={handleSend}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, justifyContent: 'center', paddingVertical: GAP },
  input: {
    maxHeight: MAX_INPUT_HEIGHT,
    paddingTop: 21,
    paddingBottom: GAP,
    paddingRight: MIN_TARGET_SIZE,
  },
  attach: { position: 'absolute', right: 0, bottom: 0, height: BAR_HEIGHT },
});
