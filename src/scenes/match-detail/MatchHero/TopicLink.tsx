import {useNavigation} from '@react-navigation/native';
import {Touchable, type TouchableProps} from 'components/Touchable';

export function TopicLink({
  topicId,
  ...props
}: TouchableProps & {topicId: string}) {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('TopicDetail', {topicId})}
      {...props}
    />
  );
}
