import {Screen} from 'components/Screen';
import {TabHeader} from 'features/tabs/TabHeader';
import {translate} from 'i18n';

export function NewsFeedScene() {
  return (
    <Screen hasTabBar>
      <TabHeader title={translate('common.tabs.NewsFeed')} />
    </Screen>
  );
}
