import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type {AppDependencies} from 'services/dependencies';
import type {createRootReducer} from './rootReducer';

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;

export type AppDispatch = ThunkDispatch<
  RootState,
  AppDependencies,
  UnknownAction
>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  AppDependencies,
  UnknownAction
>;

export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  AppDependencies
>;
