import type {AppDependencies} from 'services/dependencies';
import {baseApi} from './baseApi';

export const {useGetAdRemovalPriceQuery} = baseApi.injectEndpoints({
  endpoints: build => ({
    /** The store's price, or null when the store cannot sell the product. */
    getAdRemovalPrice: build.query<string | null, void>({
      queryFn: async (_argument, {extra}) => {
        const {billing} = extra as AppDependencies;
        return {data: await billing.getPrice().catch(() => null)};
      },
      // The user can change store account or region between visits.
      keepUnusedDataFor: 0,
    }),
  }),
});
