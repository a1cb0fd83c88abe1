import {View} from 'react-native';
import {Text} from 'components/Text';
import {Notice} from 'features/posts/Notice';
import {translate} from 'i18n';
import {styles} from './styles';

export function LockedOptions({options}: {options: string[]}) {
  return (
    <View style={styles.field}>
      <Text variant="label" color="bodyText">
        {translate('community.editor.options')}
      </Text>
      {options.map(option => (
        <View key={option} style={styles.lockedOption}>
          <Text color="mutedText">{option}</Text>
        </View>
      ))}
      <Notice
        icon="lock-outline"
        message={translate('community.editor.optionsLocked')}
      />
    </View>
  );
}
