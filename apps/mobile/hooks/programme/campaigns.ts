import {
  createCampaign,
  deleteCampaign,
  listCampaigns,
  updateCampaign,
  type Campaign,
  type NewCampaign,
} from '@loyalty/shared/contracts/campaigns';
import { getCounterSetup } from '@loyalty/shared/contracts/counter';
import { useApiMutation, type ApiMutation } from '@/hooks/api/mutations';
import { useApiPages, type PagesResult } from '@/hooks/api/queries';

const CHANGES = { invalidates: [listCampaigns, getCounterSetup] };

export function useCampaigns(businessId: string): PagesResult<Campaign> {
  return useApiPages(listCampaigns, { params: { businessId } });
}

/** Adds a campaign, or changes the one named. */
export function useSaveCampaign(
  businessId: string,
  campaignId?: string,
): (body: NewCampaign) => Promise<Campaign> {
  const create = useApiMutation(createCampaign, CHANGES);
  const update = useApiMutation(updateCampaign, CHANGES);
  return (body) =>
    campaignId
      ? update.mutateAsync({ params: { businessId, campaignId }, body })
      : create.mutateAsync({ params: { businessId }, body });
}

export function useDeleteCampaign(): ApiMutation<typeof deleteCampaign> {
  return useApiMutation(deleteCampaign, CHANGES);
}
