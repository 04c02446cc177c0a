import {
  createBusiness,
  getBusinessSettings,
  type BusinessSettings,
  type NewBusiness,
} from '@loyalty/shared/contracts/businesses';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { useApiQuery } from '@/hooks/api/queries';
import { api } from '@/services/api/api';
import { refreshWorkplaces } from '@/services/session/workplaces';
import { enterBusinessMode } from '@/stores/mode';

export function useBusinessSettings(businessId: string): UseQueryResult<BusinessSettings> {
  return useApiQuery(getBusinessSettings, { params: { businessId } });
}

/** Creates the business and enters it. If only entering fails, a retry does not create a second one. */
export function useStartBusiness(): (body: NewBusiness) => Promise<void> {
  const created = useRef<string | null>(null);
  return async (body) => {
    if (created.current === null) created.current = (await api(createBusiness, { body })).id;
    await refreshWorkplaces();
    enterBusinessMode(created.current);
  };
}
