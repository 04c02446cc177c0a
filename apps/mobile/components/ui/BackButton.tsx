import { router, type Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { useT } from '@/i18n';
import { IconButton } from './IconButton';

/** A screen opened by a link has nothing behind it, so it goes to `fallback` instead. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function BackButton({ fallback }: { fallback?: Href }): ReactElement {
  const t = useT();
  return (
    <IconButton raised mirrored icon={ArrowLeft} label={t('common.back')} onPress={() => goBack(fallback)} />
  );
}
