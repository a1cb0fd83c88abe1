import {screen} from '@testing-library/react-native';

export function listHeadings() {
  return screen.getAllByRole('heading').map(({props}) => props.children);
}
