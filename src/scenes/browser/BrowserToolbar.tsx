import {View} from 'react-native';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {styles} from './styles';

interface BrowserToolbarProps {
  host: string | undefined;
  canGoBack: boolean;
  onGoBack: () => void;
  onShare: () => void;
  onOpenExternally: () => void;
}

export function BrowserToolbar({
  host,
  canGoBack,
  onGoBack,
  onShare,
  onOpenExternally,
}: BrowserToolbarProps) {
  return (
    <View style={styles.toolbar}>
      <IconButton
        icon="arrow-left"
        label={translate('news.browser.previousPage')}
        disabled={!canGoBack}
        onPress={onGoBack}
      />
      <View style={styles.address}>
        <Text
          variant="bodySmall"
          color="bodyText"
          numberOfLines={1}
          ellipsizeMode="head"
          isCompact>
          {host}
        </Text>
      </View>
      <IconButton
        icon="share-variant-outline"
        label={translate('news.actions.share')}
        onPress={onShare}
      />
      <IconButton
        icon="open-in-new"
        label={translate('news.browser.openExternally')}
        onPress={onOpenExternally}
      />
    </View>
  );
}
