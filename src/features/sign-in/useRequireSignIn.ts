import {useNavigation} from '@react-navigation/native';
import {addListener, createAction, isAnyOf} from '@reduxjs/toolkit';
import {useCallback} from 'react';
import type {Account} from 'data/api/generated/client';
import {selectCurrentMember} from 'data/redux/account/selectors';
import {useAppStore} from 'data/redux/hooks';
import {clearMemberData} from 'data/redux/session/actions';

/** The sign-in scene has closed, with or without a session. */
export const closeSignInPrompt = createAction('signIn/closePrompt');

type RequireSignIn = (action: (member: Account) => void) => void;

/**
 * Returns a function that runs `action` now, or after the user has signed in at the prompt.
 * `action` receives the member, because its closure can date from before sign-in. That closure can
 * also hold the previous member's input, so a different member's sign-in discards `action`.
 */
export function useRequireSignIn(): RequireSignIn {
  const navigation = useNavigation();
  const store = useAppStore();

  return useCallback(
    action => {
      function runIfSignedIn(): boolean {
        const member = selectCurrentMember(store.getState());
        if (member) {
          action(member);
        }
        return member !== null;
      }

      if (runIfSignedIn()) {
        return;
      }
      // Discards the pending action of an earlier call, as after a double tap.
      store.dispatch(closeSignInPrompt());
      store.dispatch(
        addListener({
          matcher: isAnyOf(closeSignInPrompt, clearMemberData),
          effect: (trigger, listener) => {
            listener.unsubscribe();
            if (closeSignInPrompt.match(trigger)) {
              runIfSignedIn();
            }
          },
        }),
      );
      navigation.navigate('SignIn');
    },
    [navigation, store],
  );
}
