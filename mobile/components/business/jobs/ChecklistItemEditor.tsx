import {
  deleteChecklistItem,
  MAX_CHECKLIST_TEXT_LENGTH,
  updateChecklistItem,
  type ChecklistItem,
} from '@daycomb/core/business';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { Input } from '@/components/common/Input';
import { Row } from '@/components/common/Layout';
import { runAction } from '@/stores/feedback';
import { runCommand } from '@/stores/records';

type Props = { item: ChecklistItem; itemNumber: number };

/** Saves the text when the input loses focus or the screen closes. Blank text restores the saved one. */
export function ChecklistItemEditor({ item: { id, text }, itemNumber }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [draft, setDraft] = useState<string>();

  function saveDraft() {
    if (draft?.trim() && draft !== text) runCommand(updateChecklistItem, { id, text: draft });
    setDraft(undefined);
  }

  useEffect(() => navigation.addListener('beforeRemove', () => runAction(saveDraft)));

  return (
    <Row align="stretch">
      <Input
        fills
        label={t('business.checklist.item', { number: itemNumber })}
        value={draft ?? text}
        maxLength={MAX_CHECKLIST_TEXT_LENGTH}
        enterKeyHint="done"
        onChangeText={setDraft}
        onBlur={() => runAction(saveDraft)}
      />
      <IconButton
        isCompact
        icon="trash"
        label={t('business.checklist.deleteItem', { text })}
        onPress={() => runCommand(deleteChecklistItem, { id })}
      />
    </Row>
  );
}
