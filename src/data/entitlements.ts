import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { useDependencies } from '@/dependencies/DependenciesContext';
import type { ProductId, Products } from '@/domain/products';
import type { PurchaseStatus, RestoreStatus } from '@/services/purchases/PurchaseService';
import { useServices } from '@/services/ServicesContext';

export function useProducts(): UseQueryResult<Products> {
  const { billing } = useDependencies();

  return useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts() });
}

export function usePurchaseProduct(): UseMutationResult<PurchaseStatus, Error, ProductId> {
  const { purchases } = useServices();

  return useMutation({ mutationFn: (productId) => purchases.purchaseProduct(productId) });
}

export function useRestoreSubscription(): UseMutationResult<RestoreStatus, Error, void> {
  const { purchases } = useServices();

  return useMutation({ mutationFn: () => purchases.restoreSubscription() });
}
