/** The browser preview's entry point. */
import {createRoot} from 'react-dom/client';
import {App} from 'App';
import {createAppStore} from 'data/redux/store';
import {createPreviewDependencies} from './dependencies';
import {enableDragScrolling} from './enableDragScrolling';
import {ignorePlaybackRejections} from './ignorePlaybackRejections';
import {DevPanel} from './panel/DevPanel';

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`index.html has no element with id=${id}`);
  }
  return element;
}

ignorePlaybackRejections();
enableDragScrolling(getElement('phone'));

const dependencies = createPreviewDependencies();

createRoot(getElement('phone')).render(
  <App dependencies={dependencies} {...createAppStore(dependencies)} />,
);
createRoot(getElement('panel')).render(
  <DevPanel dependencies={dependencies} />,
);
