import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface DigestState {
  /** The `generatedAt` of the last digest that was read to its end. */
  lastReadAt: string | null;
}

const initialState: DigestState = {lastReadAt: null};

export const digestSlice = createSlice({
  name: 'digest',
  initialState,
  reducers: {
    markDigestRead(state, {payload: generatedAt}: PayloadAction<string>) {
      state.lastReadAt = generatedAt;
    },
  },
  selectors: {selectDigestLastReadAt: state => state.lastReadAt},
});

export const {markDigestRead} = digestSlice.actions;
export const {selectDigestLastReadAt} = digestSlice.selectors;
