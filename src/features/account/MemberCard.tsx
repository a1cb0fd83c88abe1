import {View} from 'react-native';
import {Avatar} from 'components/Avatar';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {styles} from './styles';

interface MemberCardProps {
  name: string;
  avatarUrl: string | null;
  detail: string;
}

export function MemberCard({name, avatarUrl, detail}: MemberCardProps) {
  return (
    <Card accessible style={styles.memberCard}>
      <Avatar name={name} imageUrl={avatarUrl} size={48} />
      <View style={styles.texts}>
        <Text variant="subheading" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="bodySmall" color="mutedText" numberOfLines={1}>
          {detail}
        </Text>
      </View>
    </Card>
  );
}
