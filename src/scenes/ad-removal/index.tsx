import {ScrollView, View} from 'react-native';
import {Button} from 'components/Button';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {translate} from 'i18n';
import {OfferCard} from './OfferCard';
import {PaywallNotice} from './PaywallNotice';
import {PriceRow} from './PriceRow';
import {styles} from './styles';
import {useAdRemovalViewModel} from './useAdRemovalViewModel';

export function AdRemovalScene() {
  const {isAdFree, price, isPriceLoading, notice, mainButton, restoreButton} =
    useAdRemovalViewModel();

  return (
    <Screen>
      <ScreenHeader title={translate('ads.removeAds')} backAction="close" />
      <ScrollView
        contentContainerStyle={styles.content}
        alwaysBounceVertical={false}>
        <OfferCard isOwned={isAdFree} />
      </ScrollView>
      <View style={styles.footer}>
        {notice && <PaywallNotice name={notice} />}
        {!notice && !isAdFree && (
          <PriceRow price={price} isLoading={isPriceLoading} />
        )}
        <View>
          <Button
            label={mainButton.label}
            isLoading={mainButton.isLoading}
            disabled={mainButton.isDisabled}
            onPress={mainButton.onPress}
          />
          {!isAdFree && (
            <Button
              variant="plain"
              label={translate('ads.restore')}
              isLoading={restoreButton.isLoading}
              disabled={restoreButton.isDisabled}
              onPress={restoreButton.onPress}
            />
          )}
        </View>
      </View>
    </Screen>
  );
}
