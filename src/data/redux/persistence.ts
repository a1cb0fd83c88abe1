import type {Reducer} from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  type MigrationManifest,
  type Storage,
} from 'redux-persist';

/** The format of the stored state. A change to a persisted shape needs a higher version and a migration. */
export const STATE_VERSION = 1;

interface PersistOptions {
  /** For each version that changed the slice, its conversion from the version before. */
  migrations?: MigrationManifest;
  writeIntervalMs?: number;
}

/** Stores `slice` under its own key, so that a small change never rewrites a large cache. */
export function persistSlice<State>(
  slice: {name: string; reducer: Reducer<State>},
  storage: Storage,
  {migrations = {}, writeIntervalMs = 0}: PersistOptions = {},
): Reducer<State> {
  const config = {
    key: slice.name,
    storage,
    version: STATE_VERSION,
    migrate: createMigrate(migrations),
    throttle: writeIntervalMs,
    // After a timeout, redux-persist would overwrite the stored state with the initial state.
    timeout: 0,
  };
  // The cast hides redux-persist's private `_persist` field from selectors and tests.
  return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
}
