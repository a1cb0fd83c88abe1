import {View} from 'react-native';
import {Card} from 'components/Card';
import {Divider} from 'components/Divider';
import {Icon} from 'components/Icon';
import {SectionHeader} from 'components/SectionHeader';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {styles} from './styles';

const RULES = [
  {name: 'post', icon: 'pencil-outline', color: 'highlight'},
  {name: 'tag', icon: 'tag-check-outline', color: 'highlight'},
  {name: 'comment', icon: 'comment-outline', color: 'highlight'},
  {name: 'upvote', icon: 'arrow-up-bold-outline', color: 'highlight'},
  {name: 'hidden', icon: 'eye-off-outline', color: 'primaryText'},
] as const;

export function PointRules() {
  return (
    <View>
      <SectionHeader
        variant="overline"
        title={translate('profile.points.title')}
      />
      <Card style={styles.card}>
        {RULES.map(({name, icon, color}) => (
          <View key={name} accessible style={styles.row}>
            <Icon name={icon} size={20} color="mutedText" />
            <Text variant="label" style={styles.flexible}>
              {translate(`profile.points.${name}.label`)}
            </Text>
            <Text variant="heading" color={color}>
              {translate(`profile.points.${name}.value`)}
            </Text>
          </View>
        ))}
        <Divider />
        <Text variant="caption" color="mutedText">
          {translate('profile.points.note')}
        </Text>
      </Card>
    </View>
  );
}
