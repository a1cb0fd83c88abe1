import {
  RefreshControl as NativeRefreshControl,
  type RefreshControlProps,
} from 'react-native';
import {colors} from 'theme';

export function RefreshControl(props: RefreshControlProps) {
  return (
    <NativeRefreshControl
      tintColor={colors.primaryText}
      colors={[colors.primaryText]}
      progressBackgroundColor={colors.sheet}
      {...props}
    />
  );
}
