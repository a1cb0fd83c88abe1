import {ScrollView, View} from 'react-native';
import {Gradient} from 'components/Gradient';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {OfflineBanner} from 'features/query-state/OfflineBanner';
import {QueryFallback} from 'features/query-state/QueryFallback';
import {translate} from 'i18n';
import {DigestContent} from './DigestContent';
import {DigestSkeleton} from './DigestSkeleton';
import {ReadingProgressBar} from './ReadingProgressBar';
import {styles} from './styles';
import {useDigestViewModel} from './useDigestViewModel';

const BACKGROUND = (
  <View style={styles.glow}>
    <Gradient name="glow" direction="fromTopRight" />
  </View>
);

export function DigestScene() {
  const {digest, query, percent, scrollProps} = useDigestViewModel();

  return (
    <Screen background={BACKGROUND}>
      <ScreenHeader title={translate('digest.shortTitle')} />
      <OfflineBanner />
      {digest ? (
        <>
          <ReadingProgressBar percent={percent} />
          <ScrollView testID="digest" {...scrollProps}>
            <DigestContent digest={digest} />
          </ScrollView>
        </>
      ) : (
        <QueryFallback query={query} skeleton={<DigestSkeleton />} />
      )}
    </Screen>
  );
}
