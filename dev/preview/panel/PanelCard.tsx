import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {styles} from './styles';

interface PanelCardProps extends PropsWithChildren {
  title: string;
  description: string;
}

export function PanelCard({title, description, children}: PanelCardProps) {
  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        <Text variant="caption" color="mutedText">
          {description}
        </Text>
      </View>
      {children}
    </Card>
  );
}
