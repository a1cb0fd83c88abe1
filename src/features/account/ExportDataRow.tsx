import {MenuRow} from 'components/MenuRow';
import {translate} from 'i18n';
import {useDataExport} from './useDataExport';

export function ExportDataRow() {
  const {isExporting, exportData} = useDataExport();
  return (
    <MenuRow
      icon="tray-arrow-down"
      label={translate('account.export.label')}
      description={translate('account.export.description')}
      isLoading={isExporting}
      onPress={exportData}
    />
  );
}
