import { useTranslation } from 'react-i18next';
import { shareAccountExport, useAccountExport } from '@/stores/transfer/accountExport';
import { Button } from '../common/Button';

type Props = { variant?: 'primary'; isCompact?: boolean };

export function ExportButton(props: Props) {
  const { t } = useTranslation();
  const { isExporting } = useAccountExport();
  return (
    <Button
      {...props}
      icon={isExporting ? 'hourglass' : 'share'}
      label={t(isExporting ? 'transfer.export.inProgress' : 'transfer.export.action')}
      disabled={isExporting}
      onPress={shareAccountExport}
    />
  );
}
