import {useNavigation} from '@react-navigation/native';
import {useAppSelector} from 'data/redux/hooks';
import {selectIsAdFree} from 'data/redux/purchase/slice';
import type {AdSlotProps} from 'services/adSlot';
import {useDependencies} from 'services/DependenciesContext';

/** An ad that leads to the paywall. It renders nothing for a supporter. */
export function AdCard({index}: Pick<AdSlotProps, 'index'>) {
  const navigation = useNavigation();
  const {AdSlot} = useDependencies();
  const isAdFree = useAppSelector(selectIsAdFree);

  return isAdFree ? null : (
    <AdSlot
      index={index}
      onRemoveAds={() => navigation.navigate('AdRemoval')}
    />
  );
}
