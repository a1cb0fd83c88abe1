import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LocalImage} from 'services/imagePicker';
import {clearMemberData} from '../session/actions';

interface FeedbackDraft {
  /** Assigned at the first attempt to send, so that a retry cannot duplicate the message. */
  id: string | null;
  message: string;
  screenshot: LocalImage | null;
}

const initialState: FeedbackDraft = {id: null, message: '', screenshot: null};

export const feedbackDraftSlice = createSlice({
  name: 'feedbackDraft',
  initialState,
  reducers: {
    updateFeedbackDraft(
      state,
      {payload}: PayloadAction<Partial<FeedbackDraft>>,
    ) {
      Object.assign(state, payload);
    },
    clearFeedbackDraft: () => initialState,
  },
  extraReducers: builder => {
    builder.addCase(clearMemberData, () => initialState);
  },
  selectors: {
    selectFeedbackDraft: state => state,
  },
});

export const {updateFeedbackDraft, clearFeedbackDraft} =
  feedbackDraftSlice.actions;
export const {selectFeedbackDraft} = feedbackDraftSlice.selectors;
