import {View} from 'react-native';
import {Sheet, type SheetProps} from 'components/Sheet';
import {Text} from 'components/Text';
import {FactList} from 'features/account/FactList';
import {translate} from 'i18n';
import {styles} from './styles';

const CREDITS = [
  {name: 'content', icon: 'newspaper-variant-outline'},
  {name: 'font', icon: 'format-font'},
  {name: 'icons', icon: 'shape-outline'},
  {name: 'flags', icon: 'flag-outline'},
  {name: 'timeZones', icon: 'earth'},
] as const;

export function CreditsSheet(props: Pick<SheetProps, 'isVisible' | 'onClose'>) {
  const title = translate('settings.credits.title');
  return (
    <Sheet label={title} {...props}>
      <View style={styles.credits}>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <FactList
          iconColor="highlight"
          facts={CREDITS.map(({name, icon}) => ({
            icon,
            title: translate(`settings.credits.${name}.title`),
            detail: translate(`settings.credits.${name}.detail`),
          }))}
        />
      </View>
    </Sheet>
  );
}
