import {ScrollView, View} from 'react-native';
import {Logo} from 'components/Logo';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {Text} from 'components/Text';
import {OfflineBanner} from 'features/query-state/OfflineBanner';
import {translate} from 'i18n';
import {useDependencies} from 'services/DependenciesContext';
import {AdsSection} from './AdsSection';
import {HelpSection} from './HelpSection';
import {NotificationsSection} from './NotificationsSection';
import {PrivacySection} from './PrivacySection';
import {ScoresSection} from './ScoresSection';
import {styles} from './styles';

export function SettingsScene() {
  const version = useDependencies().deviceInfo.getAppVersion();
  return (
    <Screen>
      <ScreenHeader title={translate('settings.title')} />
      <OfflineBanner detail={translate('settings.offline')} />
      <ScrollView contentContainerStyle={styles.content}>
        <NotificationsSection />
        <ScoresSection />
        <AdsSection />
        <HelpSection />
        <PrivacySection />
        <View style={styles.footer}>
          <Logo />
          <Text variant="caption" color="mutedText" selectable>
            {translate('settings.version', {version})}
          </Text>
        </View>
      </ScrollView>
    </Screen>
  );
}
