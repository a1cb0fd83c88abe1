import {act} from '@testing-library/react-native';
import {baseApi} from 'data/api/baseApi';
import {setForeground} from 'data/redux/device/slice';
import type {AppDispatch} from 'data/redux/types';
import {advanceTime} from './renderScene';

const RESUME_DURATION_MS = 500;

/** Spends `durationMs` in the background, where no timer runs, and waits for the refetches that follow. */
export async function suspendApp(dispatch: AppDispatch, durationMs: number) {
  await act(async () => dispatch(setForeground(false)));
  jest.setSystemTime(Date.now() + durationMs);
  await act(async () => {
    dispatch(setForeground(true));
    dispatch(baseApi.internalActions.onFocus());
  });
  await advanceTime(RESUME_DURATION_MS);
}
