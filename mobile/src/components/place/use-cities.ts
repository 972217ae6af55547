import { type Cities, loadCities } from '@godwit/core/reference';
import { useQuery } from '@tanstack/react-query';

/** The bundled cities, once they have loaded. */
export function useCities(): Cities | undefined {
  return useQuery({ queryKey: ['cities'], queryFn: loadCities, staleTime: Infinity, gcTime: Infinity }).data;
}
