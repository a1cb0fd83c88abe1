import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {View} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';
import type {TabParamList} from 'types/navigation';
import {styles} from './styles';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  NewsFeed: 'newspaper-variant-outline',
  Scores: 'scoreboard-outline',
  Videos: 'play-circle-outline',
  Community: 'forum-outline',
  Topics: 'star-outline',
};

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const label = translate(`common.tabs.${name}`);
        const isActive = index === state.index;

        function handlePress() {
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isActive) {
            navigation.navigate(name, route.params);
          }
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            style={styles.tab}
            onPress={handlePress}>
            {isActive && <View style={styles.indicator} />}
            <Icon
              name={TAB_ICONS[name]}
              color={isActive ? 'primaryText' : 'mutedText'}
            />
            <Text
              variant="tabLabel"
              color={isActive ? 'text' : 'mutedText'}
              numberOfLines={1}
              isCompact>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
