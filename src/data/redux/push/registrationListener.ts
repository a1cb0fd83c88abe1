import {getRetryDelay} from '../retryDelay';
import {completeStartup, isResumeAction} from '../startup';
import type {StartListening} from '../types';
import {synchronizeRegistration} from './registration';
import {selectPushRegistration} from './selectors';
import {setPushToken} from './tokenSlice';

/**
 * Keeps the server's row for this phone current. One loop sends every request, so an older
 * request never overtakes a newer one, and changes made during a request are sent together.
 */
export function addRegistrationListener(startListening: StartListening): void {
  startListening({
    actionCreator: completeStartup,
    effect: async (_action, {condition, dispatch, getState, extra}) => {
      extra.pushRegistrar.addTokenListener(token =>
        dispatch(setPushToken(token)),
      );

      let failureCount = 0;
      while (true) {
        const registration = selectPushRegistration(getState());
        const hasChanged = () =>
          selectPushRegistration(getState()) !== registration;
        const isSettled = await dispatch(synchronizeRegistration(registration));

        if (hasChanged()) {
          failureCount = 0;
        } else if (isSettled) {
          failureCount = 0;
          await condition(hasChanged);
        } else {
          failureCount += 1;
          await condition(
            action => hasChanged() || isResumeAction(action),
            getRetryDelay(failureCount),
          );
        }
      }
    },
  });
}
