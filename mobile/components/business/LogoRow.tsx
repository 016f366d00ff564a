import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '@/constants/theme';
import { choosePhotos } from '@/stores/media/attachments';
import { IconButton } from '../common/IconButton';
import { FieldRow, type FieldProps } from '../forms/FieldRow';
import { ValueButton } from '../forms/ValueButton';
import { MediaImage } from '../media/MediaImage';

export function LogoRow({ label, value, onChange, error }: FieldProps<string | null>) {
  const { t } = useTranslation();

  async function chooseLogo() {
    const [logo] = await choosePhotos(label);
    if (logo) onChange(logo.key);
  }

  return (
    <FieldRow label={label} error={error}>
      <ValueButton
        label={label}
        text={t(value ? 'business.settings.changeLogo' : 'common.none')}
        leading={value && <MediaImage mediaKey={value} contentFit="contain" style={styles.logo} />}
        icon={value ? undefined : 'image'}
        onPress={chooseLogo}
      />
      {value && (
        <IconButton
          isCompact
          icon="close"
          label={t('common.clearField', { label })}
          onPress={() => onChange(null)}
        />
      )}
    </FieldRow>
  );
}

const styles = StyleSheet.create({ logo: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE } });
