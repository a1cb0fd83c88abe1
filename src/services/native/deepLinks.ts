import {Linking} from 'react-native';
import {BufferedEmitter} from 'utils/BufferedEmitter';
import type {DeepLinks} from '../deepLinks';

export function createNativeDeepLinks(): DeepLinks {
  const emitter = new BufferedEmitter<string>();
  Linking.getInitialURL().then(url => url && emitter.emit(url));
  Linking.addEventListener('url', ({url}) => emitter.emit(url));
  return emitter;
}
