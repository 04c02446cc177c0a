import { router } from 'expo-router';

export function openShop(businessId: string): void {
  router.push(`/business/${businessId}`);
}
