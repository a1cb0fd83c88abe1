import type {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useEffectEvent, useRef, type RefObject} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import type {TabParamList} from 'types/navigation';

const TOP_OFFSET_TOLERANCE = 1;

/** Returns the ref for a tab's list. A tap on the active tab scrolls it to the top, or refreshes it there. */
export function useTabReselect<Item>(
  onRefresh: () => void,
): RefObject<FlashListRef<Item> | null> {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const listRef = useRef<FlashListRef<Item>>(null);
  const isMotionReduced = useReducedMotion();

  const handleTabPress = useEffectEvent(() => {
    if (!navigation.isFocused()) {
      return;
    }
    const list = listRef.current;
    if (list && list.getAbsoluteLastScrollOffset() > TOP_OFFSET_TOLERANCE) {
      list.scrollToOffset({offset: 0, animated: !isMotionReduced});
    } else {
      onRefresh();
    }
  });

  useEffect(
    () => navigation.addListener('tabPress', () => handleTabPress()),
    [navigation],
  );

  return listRef;
}
