import {Screen} from 'components/Screen';
import {TabHeader} from 'features/tabs/TabHeader';
import {translate} from 'i18n';

export function VideosScene() {
  return (
    <Screen hasTabBar>
      <TabHeader title={translate('common.tabs.Videos')} />
    </Screen>
  );
}
