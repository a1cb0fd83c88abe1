import {useIsFocused} from '@react-navigation/native';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {FieldError} from 'components/FieldError';
import {Sheet, type SheetProps} from 'components/Sheet';
import {Text} from 'components/Text';
import {useUpdateOwnProfileMutation} from 'data/api/accountApi';
import {getErrorMessage} from 'data/api/errors';
import {FactList} from 'features/account/FactList';
import {useOpenPublicPage} from 'features/account/useOpenPublicPage';
import {translate} from 'i18n';
import {styles} from './styles';

const RULES = [
  {name: 'respect', icon: 'handshake-outline'},
  {name: 'spam', icon: 'bullhorn-outline'},
  {name: 'honesty', icon: 'account-check-outline'},
] as const;

interface RulesSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  /** Repeats the request that the server refused. */
  onAccepted: () => void;
}

/** Asks a member to accept the community rules before a first post or comment. */
export function RulesSheet({isVisible, onClose, onAccepted}: RulesSheetProps) {
  const [updateProfile, {isLoading, error}] = useUpdateOwnProfileMutation();
  const openPublicPage = useOpenPublicPage();
  // Sheets lie above every scene, so this one would cover the full rules or the sign-in prompt.
  const isFocused = useIsFocused();
  const title = translate('community.rules.title');

  async function acceptRules() {
    const result = await updateProfile({
      profileUpdateRequest: {acceptRules: true},
    });
    if (!result.error) {
      onClose();
      onAccepted();
    }
  }

  return (
    <Sheet label={title} isVisible={isVisible && isFocused} onClose={onClose}>
      <View style={styles.content}>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text variant="bodySmall" color="bodyText">
          {translate('community.rules.summary')}
        </Text>
        <FactList
          iconColor="highlight"
          facts={RULES.map(({name, icon}) => ({
            icon,
            title: translate(`community.rules.${name}.title`),
            detail: translate(`community.rules.${name}.detail`),
          }))}
        />
        <FieldError message={error && getErrorMessage(error)} />
        <View>
          <Button
            label={translate('community.rules.accept')}
            isLoading={isLoading}
            onPress={acceptRules}
          />
          <Button
            variant="plain"
            label={translate('community.rules.readAll')}
            onPress={() => openPublicPage('rules')}
          />
        </View>
      </View>
    </Sheet>
  );
}
