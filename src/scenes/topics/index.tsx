import {Screen} from 'components/Screen';
import {TabHeader} from 'features/tabs/TabHeader';
import {translate} from 'i18n';

export function TopicsScene() {
  return (
    <Screen hasTabBar>
      <TabHeader title={translate('common.tabs.Topics')} />
    </Screen>
  );
}
