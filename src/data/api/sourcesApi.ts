import {generatedApi} from './generated/client';

export const {useListSourcesQuery} = generatedApi;
