import {Screen} from 'components/Screen';
import {SegmentedControl} from 'components/SegmentedControl';
import {OfflineBanner} from 'features/query-state/OfflineBanner';
import {TabHeader} from 'features/tabs/TabHeader';
import {translate} from 'i18n';
import {BlockedSection} from './BlockedSection';
import {DiscoverSection} from './DiscoverSection';
import {FollowingSection} from './FollowingSection';
import {styles} from './styles';
import {useTopicsViewModel, type TopicsSceneProps} from './useTopicsViewModel';

export function TopicsScene(props: TopicsSceneProps) {
  const {section, sectionOptions, setSection, openDiscover} =
    useTopicsViewModel(props);
  return (
    <Screen hasTabBar>
      <TabHeader title={translate('common.tabs.Topics')} />
      <OfflineBanner detail={translate('topics.offlineDetail')} />
      <SegmentedControl
        options={sectionOptions}
        value={section}
        onChange={setSection}
        style={styles.control}
      />
      {section === 'following' && (
        <FollowingSection onDiscover={openDiscover} />
      )}
      {section === 'discover' && <DiscoverSection />}
      {section === 'blocked' && <BlockedSection onDiscover={openDiscover} />}
    </Screen>
  );
}
