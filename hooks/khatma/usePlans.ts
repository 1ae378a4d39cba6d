import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { useWriteMutation } from '@/hooks/useWriteMutation';
import { useServices } from '@/providers/ServicesProvider';
import type { KhatmaPlan } from '@/src/core/domain/khatma/khatmaPlan';

const QUERY_ROOT = 'khatma';

type PlanChange = (storedPlan: KhatmaPlan) => KhatmaPlan;

export function usePlans(): UseQueryResult<KhatmaPlan[]> {
  const { khatmaPlans } = useServices().repositories;
  return useQuery({ queryKey: [QUERY_ROOT, 'plans'], queryFn: () => khatmaPlans.listPlans() });
}

export function useSavePlan(): UseMutationResult<void, Error, KhatmaPlan> {
  const { khatmaPlans } = useServices().repositories;
  return useWriteMutation([QUERY_ROOT], (plan: KhatmaPlan) => khatmaPlans.savePlan(plan));
}

export function useUpdatePlan(id: string): UseMutationResult<void, Error, PlanChange> {
  const { khatmaPlans } = useServices().repositories;
  return useWriteMutation([QUERY_ROOT], (change: PlanChange) => khatmaPlans.updatePlan(id, change));
}

export function useDeletePlan(): UseMutationResult<void, Error, string> {
  const { khatmaPlans } = useServices().repositories;
  return useWriteMutation([QUERY_ROOT], (id: string) => khatmaPlans.deletePlan(id));
}
