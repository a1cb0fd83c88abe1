import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import type {ComponentProps} from 'react';
import {SheetProvider} from 'components/Sheet/SheetProvider';
import {ArticleActionsProvider} from 'features/articles/ArticleActionsProvider';
import {colors} from 'theme';
import type {RootStackParamList} from 'types/navigation';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.primary,
    background: colors.background,
  },
};

type NavigationProviderProps = ComponentProps<
  typeof NavigationContainer<RootStackParamList>
>;

/** The navigation container, and the providers whose sheets need to navigate. */
export function NavigationProvider({
  children,
  ...props
}: NavigationProviderProps) {
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={{enabled: false}}
      {...props}>
      <SheetProvider>
        <ArticleActionsProvider>{children}</ArticleActionsProvider>
      </SheetProvider>
    </NavigationContainer>
  );
}
