import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Product } from '@/services/billing-service';
import { useServices } from '@/services/services-context';

export const PRODUCT_QUERY_KEY = ['product'];

/** The query fails when the store is unavailable. */
export function useProduct(): UseQueryResult<Product> {
  const { billing } = useServices();
  return useQuery({ queryKey: PRODUCT_QUERY_KEY, queryFn: () => billing.getProduct() });
}
