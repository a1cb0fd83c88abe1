/** The release entry point. */
import 'react-native-get-random-values';
import {registerRootComponent} from 'expo';
import {createElement} from 'react';
import {App} from 'App';
import {createNativeDependencies} from 'services/native/dependencies';

const dependencies = createNativeDependencies('https://api.changeover.example');

registerRootComponent(() => createElement(App, {dependencies}));
