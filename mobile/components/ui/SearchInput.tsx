import { useTranslation } from 'react-i18next';
import { Input, type InputProps } from '../common/Input';

/** The search box of a bottom bar. */
export function SearchInput({ label, ...props }: Partial<InputProps>) {
  const { t } = useTranslation();
  const searchLabel = label ?? t('common.search');
  return (
    <Input
      fills
      label={searchLabel}
      placeholder={searchLabel}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}
