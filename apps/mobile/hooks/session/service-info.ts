import { getServiceInfo, type ServiceInfo } from '@loyalty/shared/contracts/service';
import { useApiQuery } from '@/hooks/api/queries';

/** What the server offers, once it is known. */
export function useServiceInfo(): ServiceInfo | undefined {
  return useApiQuery(getServiceInfo).data;
}
