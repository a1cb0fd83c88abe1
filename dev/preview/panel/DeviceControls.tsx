import {useCallback} from 'react';
import {View} from 'react-native';
import {Chip} from 'components/Chip';
import type {FakePushRegistrar} from '../../fakes/FakePushRegistrar';
import {PanelCard} from './PanelCard';
import {styles} from './styles';
import {usePolling} from './usePolling';

function reinstallApp() {
  localStorage.clear();
  location.reload();
}

export function DeviceControls({
  pushRegistrar,
}: {
  pushRegistrar: FakePushRegistrar;
}) {
  const {value: hasPermission} = usePolling(
    useCallback(() => pushRegistrar.hasPermission(), [pushRegistrar]),
  );

  async function togglePermission() {
    await pushRegistrar.setPermission(hasPermission ? 'denied' : 'granted');
    location.reload();
  }

  return (
    <PanelCard
      title="Phone"
      description="Both restart the app. The store keeps its purchase.">
      <View style={styles.chips}>
        <Chip
          label={hasPermission ? 'Deny pushes' : 'Permit pushes'}
          onPress={togglePermission}
        />
        <Chip label="Reinstall" onPress={reinstallApp} />
      </View>
    </PanelCard>
  );
}
