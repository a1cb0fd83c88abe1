import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {generatedApi} from 'data/api/generated/client';
import {expireSession} from 'data/api/responseActions';
import {clearMemberData} from '../session/actions';

interface PurchaseState {
  /** The store's latest receipt for ad removal. */
  receipt: string | null;
  /** The server's last verdict. It stands while a newer receipt awaits its own. */
  isActive: boolean;
  /** In epoch milliseconds. It is null until the server has accepted `receipt`. */
  verifiedAt: number | null;
  /** The signed-in member has a purchase, which can come from another phone or store. */
  isMemberAdFree: boolean;
}

const initialState: PurchaseState = {
  receipt: null,
  isActive: false,
  verifiedAt: null,
  isMemberAdFree: false,
};

const {getPreferences, updatePreferences} = generatedApi.endpoints;

export const purchaseSlice = createSlice({
  name: 'purchase',
  initialState,
  reducers: {
    saveReceipt(state, {payload}: PayloadAction<string>) {
      state.receipt = payload;
      state.verifiedAt = null;
    },
    activatePurchase(state, {payload}: PayloadAction<{verifiedAt: number}>) {
      state.isActive = true;
      state.verifiedAt = payload.verifiedAt;
    },
    revokePurchase: ({isMemberAdFree}) => ({...initialState, isMemberAdFree}),
    setMemberAdFree(state, {payload}: PayloadAction<boolean>) {
      state.isMemberAdFree = payload;
    },
  },
  extraReducers: builder => {
    builder
      .addMatcher(isAnyOf(clearMemberData, expireSession), state => {
        state.isMemberAdFree = false;
      })
      .addMatcher(
        isAnyOf(
          getPreferences.matchFulfilled,
          updatePreferences.matchFulfilled,
        ),
        (state, {payload}) => {
          state.isMemberAdFree = payload.adFree;
        },
      );
  },
  selectors: {
    selectIsAdFree: state => state.isActive || state.isMemberAdFree,
    /** The receipt of a payment that the server has not confirmed yet. */
    selectUnverifiedReceipt: state => (state.isActive ? null : state.receipt),
  },
});

export const {saveReceipt, activatePurchase, revokePurchase, setMemberAdFree} =
  purchaseSlice.actions;
export const {selectIsAdFree, selectUnverifiedReceipt} =
  purchaseSlice.selectors;
