import {baseApi} from 'data/api/baseApi';
import {clearArticleCache} from 'data/redux/articleCache/slice';
import {clearPostCache} from 'data/redux/postCache/slice';
import {clearScoreCache} from 'data/redux/scoreCache/slice';
import type {AppThunk} from 'data/redux/types';
import {translate} from 'i18n';
import {showToast} from 'utils/toast';

/** Deletes only what can be downloaded again. */
export function clearCaches(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {fileExporter, imageCache}) => {
    dispatch(clearArticleCache());
    dispatch(clearPostCache());
    dispatch(clearScoreCache());
    dispatch(baseApi.util.resetApiState());
    try {
      await imageCache.clearImages();
      await fileExporter.deleteExportedFiles();
      showToast(translate('settings.cache.cleared'));
    } catch {
      showToast(translate('settings.cache.failed'));
    }
  };
}
