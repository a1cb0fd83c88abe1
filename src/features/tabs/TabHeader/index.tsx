import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {IconButton} from 'components/IconButton';
import {Logo} from 'components/Logo';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {ProfileButton} from './ProfileButton';
import {styles} from './styles';

interface TabHeaderProps {
  /** Without a title, the header shows the logo. */
  title?: string;
  hasSearch?: boolean;
  actions?: ReactNode;
}

export function TabHeader({title, hasSearch, actions}: TabHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        {title ? (
          <Text role="heading" variant="title" numberOfLines={1} isCompact>
            {title}
          </Text>
        ) : (
          <Logo />
        )}
      </View>
      {actions}
      {hasSearch && (
        <IconButton
          icon="magnify"
          size={26}
          label={translate('common.search')}
          onPress={() => navigation.navigate('Search')}
        />
      )}
      <ProfileButton />
    </View>
  );
}
