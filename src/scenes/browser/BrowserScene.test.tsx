import {act, fireEvent, screen} from '@testing-library/react-native';
import {useImperativeHandle} from 'react';
import {DeviceEventEmitter, Linking, Platform, View} from 'react-native';
import type {WebViewProps} from 'services/webView';
import {createTestDependencies} from 'test/createTestDependencies';
import {renderScene} from 'test/renderScene';
import {BrowserScene} from '.';

const NEXT_PAGE = {
  url: 'https://www.other.example.com/draw',
  title: 'The draw',
  canGoBack: true,
};

async function renderBrowser(url = 'https://baseline.example.com/final') {
  const goBack = jest.fn();
  function WebView({ref, ...props}: WebViewProps) {
    useImperativeHandle(ref, () => ({goBack}));
    return <View testID="web-view" {...props} />;
  }
  const scene = await renderScene(BrowserScene, {
    dependencies: {...createTestDependencies(), WebView},
    params: {url, title: 'Baseline Daily'},
  });
  return {...scene, goBack};
}

function emitWebViewEvent(name: string, value?: unknown) {
  fireEvent(screen.getByTestId('web-view'), name, value);
}

function followLink() {
  emitWebViewEvent('progress', 1);
  emitWebViewEvent('navigate', NEXT_PAGE);
}

test('shows a skeleton until the page is readable', async () => {
  await renderBrowser();
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();

  emitWebViewEvent('progress', 0.6);

  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('refuses a URL that is not http or https', async () => {
  await renderBrowser('file:///data/session');

  expect(screen.getByText('We can’t open this link')).toBeOnTheScreen();
  expect(screen.queryByTestId('web-view')).toBeNull();
});

test('shows the host of the current page', async () => {
  await renderBrowser();

  followLink();

  expect(screen.getByText('other.example.com')).toBeOnTheScreen();
});

test('Retry loads the page that failed', async () => {
  const {user} = await renderBrowser();
  followLink();
  emitWebViewEvent('error');

  await user.press(screen.getByText('Retry'));

  expect(screen.getByTestId('web-view')).toHaveProp('url', NEXT_PAGE.url);
});

test('a failed HTTP page offers the system browser', async () => {
  const url = 'http://baseline.example.com/final';
  const {user} = await renderBrowser(url);
  emitWebViewEvent('error');

  await user.press(screen.getByText('Open in browser'));

  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

test('a failed page loads again when the network returns', async () => {
  const {networkMonitor} = (await renderBrowser()).dependencies;
  emitWebViewEvent('error');
  act(() => networkMonitor.setOnline(false));
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();

  await act(async () => networkMonitor.setOnline(true));

  expect(screen.getByTestId('web-view')).toBeOnTheScreen();
});

test('a loaded page stays open offline', async () => {
  const {networkMonitor} = (await renderBrowser()).dependencies;
  emitWebViewEvent('progress', 1);

  act(() => networkMonitor.setOnline(false));

  expect(screen.getByTestId('web-view')).toBeOnTheScreen();
});

test('Share sends the current page', async () => {
  const {user, dependencies} = await renderBrowser();
  followLink();

  await user.press(screen.getByLabelText('Share'));

  expect(dependencies.sharing.shareLink).toHaveBeenCalledWith(
    NEXT_PAGE.title,
    NEXT_PAGE.url,
  );
});

test('"Open in browser" passes the current page to the system', async () => {
  const {user} = await renderBrowser();
  followLink();

  await user.press(screen.getByLabelText('Open in browser'));

  expect(Linking.openURL).toHaveBeenCalledWith(NEXT_PAGE.url);
});

test('"Previous page" goes back in the history', async () => {
  const {user, goBack} = await renderBrowser();
  followLink();

  await user.press(screen.getByLabelText('Previous page'));

  expect(goBack).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('the back button goes back in the history', async () => {
    const {goBack, navigation} = await renderBrowser();
    followLink();

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(goBack).toHaveBeenCalledTimes(1);
    expect(navigation.getCurrentRoute()?.name).toBe('Scene');
  });

  test('the back button closes the first page', async () => {
    const {navigation} = await renderBrowser();

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
  });
}
