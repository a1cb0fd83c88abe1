import {generatedApi} from './generated/client';

export const {
  useGetCurrentEditionQuery,
  useGetDrawQuery,
  useGetPlayerMatchesQuery,
} = generatedApi;
