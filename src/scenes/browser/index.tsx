import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {NotFoundState} from 'features/query-state/NotFoundState';
import {translate} from 'i18n';
import type {SceneProps} from 'types/navigation';
import {isWebUrl} from 'utils/urls';
import {BrowserContent} from './BrowserContent';

export function BrowserScene({route: {params}}: SceneProps<'Browser'>) {
  return (
    <Screen>
      <ScreenHeader title={params.title} backAction="close" />
      {isWebUrl(params.url) ? (
        <BrowserContent key={params.url} {...params} />
      ) : (
        <NotFoundState
          title={translate('news.browser.invalidTitle')}
          message={translate('news.browser.invalidMessage')}
        />
      )}
    </Screen>
  );
}
