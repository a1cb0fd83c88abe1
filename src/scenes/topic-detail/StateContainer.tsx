import type {PropsWithChildren} from 'react';
import {ScrollView} from 'react-native';
import {styles} from './styles';

/** Holds a loading, empty or error state, which can overflow under the header of a small phone. */
export function StateContainer({children}: PropsWithChildren) {
  return (
    <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
  );
}
