import type { Profile } from '@daycomb/core/chat';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PeoplePicker } from '@/components/chat/PeoplePicker';
import { Field } from '@/components/forms/Field';
import { FieldRow } from '@/components/forms/FieldRow';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextRow } from '@/components/forms/TextRow';
import { ValueButton } from '@/components/forms/ValueButton';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { createAndOpenConversation } from '@/stores/chat/conversationActions';
import { getDisplayName } from '@/stores/chat/people';
import { createId } from '@/stores/runtime';

type GroupValues = { name: string; memberIds: string[] };

export function NewGroupScreen() {
  const { t } = useTranslation();
  const [id] = useState(createId);
  const [members, setMembers] = useState<Profile[]>([]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const form = useForm<GroupValues>({ defaultValues: { name: '', memberIds: [] } });
  const membersLabel = t('chat.group.members');

  function chooseMembers(profiles: Profile[]) {
    setMembers(profiles);
    form.setValue(
      'memberIds',
      profiles.map((profile) => profile.id),
      { shouldDirty: true, shouldValidate: true },
    );
    setIsPickerOpen(false);
  }

  return (
    <FormScreen
      form={form}
      title={t('chat.group.new')}
      saveLabel={t('chat.group.create')}
      onSave={(values) => createAndOpenConversation({ ...values, id, type: 'group' })}
    >
      <HeaderCard grows title={t('chat.group.new')} subtitle={t('chat.group.hint')} />
      <Field
        form={form}
        name="name"
        render={(field) => <TextRow label={t('chat.group.name')} {...field} />}
      />
      <Field
        form={form}
        name="memberIds"
        render={({ error }) => (
          <FieldRow label={membersLabel} error={error}>
            <ValueButton
              label={membersLabel}
              text={members.map(getDisplayName).join(', ') || t('common.choose')}
              icon="chevronDown"
              onPress={() => setIsPickerOpen(true)}
            />
          </FieldRow>
        )}
      />
      {isPickerOpen && (
        <PeoplePicker
          title={membersLabel}
          initialSelection={members}
          onConfirm={chooseMembers}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </FormScreen>
  );
}
