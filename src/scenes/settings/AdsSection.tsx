import {useNavigation} from '@react-navigation/native';
import {Icon} from 'components/Icon';
import {LinkRow} from 'components/LinkRow';
import {MenuRow} from 'components/MenuRow';
import {MenuSection} from 'components/MenuSection';
import {useAppSelector} from 'data/redux/hooks';
import {selectIsAdFree} from 'data/redux/purchase/slice';
import {useRestorePurchase} from 'features/ad-removal/useRestorePurchase';
import {translate} from 'i18n';

export function AdsSection() {
  const navigation = useNavigation();
  const isAdFree = useAppSelector(selectIsAdFree);
  const {isRestoring, restorePurchase} = useRestorePurchase();
  const title = translate('settings.sections.ads');
  const openAdRemoval = () => navigation.navigate('AdRemoval');

  if (isAdFree) {
    return (
      <MenuSection title={title}>
        <MenuRow
          icon="crown-outline"
          label={translate('settings.ads.supporter')}
          description={translate('settings.ads.supporterDescription')}
          trailing={<Icon name="check-decagram" color="highlight" />}
          onPress={openAdRemoval}
        />
      </MenuSection>
    );
  }
  return (
    <MenuSection title={title}>
      <LinkRow
        icon="crown-outline"
        label={translate('ads.removeAds')}
        description={translate('settings.ads.removeDescription')}
        onPress={openAdRemoval}
      />
      <MenuRow
        icon="restore"
        label={translate('settings.ads.restore')}
        isLoading={isRestoring}
        onPress={restorePurchase}
      />
    </MenuSection>
  );
}
