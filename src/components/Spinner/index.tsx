import {ActivityIndicator} from 'react-native';
import {translate} from 'i18n';
import {colors, type ColorName} from 'theme';

export function Spinner({color = 'primaryText'}: {color?: ColorName}) {
  return (
    <ActivityIndicator
      aria-label={translate('common.loading')}
      color={colors[color]}
    />
  );
}
