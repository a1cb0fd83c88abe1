import {useCallback} from 'react';
import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Text} from 'components/Text';
import {TextButton} from 'components/TextButton';
import {FAKE_STORE_OUTCOMES, type FakeBilling} from '../../fakes/FakeBilling';
import {PanelCard} from './PanelCard';
import {styles} from './styles';
import {usePolling} from './usePolling';

export function StoreControls({billing}: {billing: FakeBilling}) {
  const loadStore = useCallback(
    async () => ({
      outcome: await billing.getOutcome(),
      purchase: await billing.getPurchase(),
    }),
    [billing],
  );
  const {value: store, reloadValue} = usePolling(loadStore);
  const status = store?.purchase?.status;

  return (
    <PanelCard title="Store" description="The outcome of the next purchase.">
      <View role="radiogroup" aria-label="Next outcome" style={styles.chips}>
        {FAKE_STORE_OUTCOMES.map(outcome => (
          <Chip
            key={outcome}
            role="radio"
            label={outcome}
            isSelected={outcome === store?.outcome}
            onPress={() => billing.setOutcome(outcome).then(reloadValue)}
          />
        ))}
      </View>
      {status && (
        <View style={styles.row}>
          <Text variant="bodySmall" color="bodyText" style={styles.fill}>
            The last purchase is {status}.
          </Text>
          {status === 'pending' && (
            <TextButton
              label="Approve"
              onPress={() =>
                billing.setPurchaseStatus('active').then(reloadValue)
              }
            />
          )}
          {status === 'active' && (
            <TextButton
              label="Refund"
              onPress={() =>
                billing.setPurchaseStatus('revoked').then(reloadValue)
              }
            />
          )}
        </View>
      )}
    </PanelCard>
  );
}
