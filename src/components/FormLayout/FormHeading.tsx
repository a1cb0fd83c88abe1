import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Text} from 'components/Text';
import {styles} from './styles';

interface FormHeadingProps extends PropsWithChildren {
  title: string;
  message: string;
}

/** Children continue the message on a line of their own. */
export function FormHeading({title, message, children}: FormHeadingProps) {
  return (
    <View>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <Text color="bodyText">{message}</Text>
      {children}
    </View>
  );
}
