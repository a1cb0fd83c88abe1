import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {Card} from 'components/Card';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {useStoreName} from 'features/ad-removal/useStoreName';
import {translate} from 'i18n';
import type {ColorName} from 'theme';
import type {PaywallNoticeName} from './getPaywallState';
import {styles} from './styles';

const APPEARANCES: Record<
  PaywallNoticeName,
  {icon: IconName; color: ColorName}
> = {
  active: {icon: 'check-circle', color: 'success'},
  restored: {icon: 'check-circle', color: 'success'},
  pending: {icon: 'clock-outline', color: 'info'},
  unverified: {icon: 'shield-sync-outline', color: 'info'},
  cancelled: {icon: 'information-outline', color: 'text'},
  notOwned: {icon: 'receipt-text-remove-outline', color: 'text'},
  revoked: {icon: 'cash-refund', color: 'text'},
  offline: {icon: 'cloud-off-outline', color: 'warning'},
  unavailable: {icon: 'store-off-outline', color: 'warning'},
  purchaseFailed: {icon: 'alert-circle-outline', color: 'primaryText'},
  restoreFailed: {icon: 'alert-circle-outline', color: 'primaryText'},
  invalid: {icon: 'alert-circle-outline', color: 'primaryText'},
};

export function PaywallNotice({name}: {name: PaywallNoticeName}) {
  const storeName = useStoreName();
  const {icon, color} = APPEARANCES[name];
  const title = translate(`ads.notices.${name}.title`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Card accessible role="status" style={styles.footerCard}>
      <Icon name={icon} color={color} />
      <View style={styles.texts}>
        <Text variant="subheading" color={color}>
          {title}
        </Text>
        <Text variant="bodySmall" color="bodyText">
          {translate(`ads.notices.${name}.message`, {storeName})}
        </Text>
      </View>
    </Card>
  );
}
