import {WidgetStore} from 'services/widget/WidgetStore';
import {createTestDependencies} from 'test/createTestDependencies';
import {createTestStore} from 'test/createTestStore';
import {createWidget} from 'test/factories/widget';
import {setForeground, setOnline} from '../device/slice';
import {editPreferences} from '../preferences/slice';
import {setLocationLocale, setSpoilerFree} from '../settings/slice';
import {completeStartup} from '../startup';

const WIDGET_URL = 'https://api.example.com/widget';
const followTopic = editPreferences({type: 'followTopic', topicId: 'atp'});
const blockTopic = editPreferences({type: 'blockTopic', topicId: 'wta'});
const blockSource = editPreferences({type: 'blockSource', sourceId: 'wire'});

async function setUpStartedApp() {
  const dependencies = createTestDependencies();
  const {store} = await createTestStore(dependencies);
  store.dispatch(completeStartup());
  return {...dependencies, store};
}

test('passes follows, blocks and spoiler-free mode to the widgets', async () => {
  const {store, homeWidget} = await setUpStartedApp();

  store.dispatch(followTopic);
  store.dispatch(blockTopic);
  store.dispatch(blockSource);
  store.dispatch(setSpoilerFree(true));

  expect(homeWidget.settings?.url).toBe(`${WIDGET_URL}?spoilerFree=true`);
  expect(homeWidget.settings?.headers).toEqual({
    'X-Followed-Topic-Ids': 'atp',
    'X-Blocked-Topic-Ids': 'wta',
    'X-Blocked-Source-Ids': 'wire',
  });
});

test("passes the location's time zone to the widgets", async () => {
  const {store, homeWidget} = await setUpStartedApp();

  store.dispatch(setLocationLocale({timeZone: 'Asia/Tokyo', region: 'JP'}));

  expect(homeWidget.settings?.timeZone).toBe('Asia/Tokyo');
});

test('saves no settings before startup is complete', async () => {
  const dependencies = createTestDependencies();
  const {store} = await createTestStore(dependencies);

  store.dispatch(setForeground(false));

  expect(dependencies.homeWidget.settings).toBeNull();
});

test.each([
  ['enters the background', [setForeground(false)]],
  ['reconnects', [setOnline(false), setOnline(true)]],
])('refreshes the widgets when the app %s', async (_name, actions) => {
  const {store, homeWidget} = await setUpStartedApp();
  const onSave = jest.fn();
  homeWidget.addListener(onSave);

  actions.forEach(action => store.dispatch(action));

  expect(onSave).toHaveBeenCalledTimes(1);
});

test.each([
  ['hides its snapshot after a source block', blockSource, null],
  ['hides its snapshot after a topic block', blockTopic, null],
  ['hides its snapshot in spoiler-free mode', setSpoilerFree(true), null],
  ['keeps its snapshot after a follow', followTopic, createWidget()],
])('an offline widget %s', async (_name, action, expectedContent) => {
  const app = await setUpStartedApp();
  const widgetStore = new WidgetStore(app.stateStorage, app.httpClient);
  app.server.setResponse(`GET ${WIDGET_URL}?spoilerFree=false`, createWidget());
  await widgetStore.saveSettings(app.homeWidget.settings!);
  await widgetStore.refreshSnapshot();

  app.networkMonitor.setOnline(false);
  app.store.dispatch(action);
  await widgetStore.saveSettings(app.homeWidget.settings!);
  await widgetStore.refreshSnapshot();

  expect(await widgetStore.loadContent()).toEqual(expectedContent);
});
