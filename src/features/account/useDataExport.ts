import {useState} from 'react';
import {accountApi} from 'data/api/accountApi';
import {isRequestError} from 'data/api/errors';
import {useAppDispatch} from 'data/redux/hooks';
import {translate} from 'i18n';
import {useDependencies} from 'services/DependenciesContext';
import {showToast} from 'utils/toast';

const FILE_NAME = 'changeover-data.json';

interface DataExport {
  isExporting: boolean;
  exportData: () => Promise<void>;
}

/** Downloads the member's data and offers it as a file. A failure shows a toast. */
export function useDataExport(): DataExport {
  const dispatch = useAppDispatch();
  const {fileExporter} = useDependencies();
  const [isExporting, setExporting] = useState(false);

  async function exportData() {
    setExporting(true);
    const request = dispatch(accountApi.endpoints.exportAccount.initiate());
    try {
      const json = JSON.stringify(await request.unwrap(), null, 2);
      await fileExporter.shareJsonFile(FILE_NAME, json);
    } catch (error) {
      showToast(
        isRequestError(error)
          ? error.message
          : translate('account.export.failed'),
      );
    } finally {
      request.unsubscribe();
      setExporting(false);
    }
  }

  return {isExporting, exportData};
}
