import {View} from 'react-native';
import {Card} from 'components/Card';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import type {ColorName} from 'theme';
import {styles} from './styles';

interface FactListProps {
  facts: {icon: IconName; title: string; detail: string}[];
  iconColor: ColorName;
}

/** A card of statements about an account. Its rows are not controls. */
export function FactList({facts, iconColor}: FactListProps) {
  return (
    <Card style={styles.factList}>
      {facts.map(({icon, title, detail}) => (
        <View key={title} accessible style={styles.fact}>
          <Icon name={icon} color={iconColor} />
          <View style={styles.texts}>
            <Text variant="subheading">{title}</Text>
            <Text variant="bodySmall" color="mutedText">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
