import {View} from 'react-native';
import {Text} from 'components/Text';
import {styles} from './styles';

export function FormHeading({
  title,
  message,
}: {
  title: string;
  message: string;
}) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="bodyText">{message}</Text>
    </View>
  );
}
