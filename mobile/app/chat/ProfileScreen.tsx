import { updateAccount, updateAvatar } from '@daycomb/core/accounts';
import { getChangedFields } from '@daycomb/core/records';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/chat/Avatar';
import { AvatarCard, LARGE_AVATAR_SIZE } from '@/components/chat/AvatarCard';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Layout';
import { FormScreen } from '@/components/forms/FormScreen';
import { ProfileFields, type ProfileValues } from '@/components/forms/ProfileFields';
import { choosePhotos } from '@/stores/media/attachments';
import { goBack } from '@/stores/navigation';
import { runCommand, runCommandOnline, useUser } from '@/stores/records';

export function ProfileScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const savedValues = { displayName: user.displayName, handle: user.handle ?? '' };
  const form = useForm<ProfileValues>({ defaultValues: savedValues });
  const photoLabel = t(user.avatarKey ? 'chat.profile.changePhoto' : 'chat.profile.addPhoto');

  async function choosePhoto() {
    const [photo] = await choosePhotos(photoLabel);
    if (photo) runCommand(updateAvatar, { avatarKey: photo.key });
  }

  async function saveProfile(values: ProfileValues) {
    const fields = getChangedFields(savedValues, values);
    // Only the server knows whether a handle is free.
    if ('handle' in fields) await runCommandOnline(updateAccount, fields);
    else runCommand(updateAccount, fields);
    goBack();
  }

  return (
    <FormScreen form={form} title={t('chat.profile.title')} onSave={saveProfile}>
      <AvatarCard
        avatar={<Avatar profile={user} size={LARGE_AVATAR_SIZE} />}
        title={user.displayName}
        subtitle={t('chat.profile.visibility')}
      />
      <Row align="stretch">
        <Button fills icon="camera" label={photoLabel} onPress={choosePhoto} />
        {user.avatarKey !== null && (
          <Button
            label={t('common.remove')}
            aria-label={t('chat.profile.removePhoto')}
            onPress={() => runCommand(updateAvatar, { avatarKey: null })}
          />
        )}
      </Row>
      <ProfileFields form={form} />
    </FormScreen>
  );
}
