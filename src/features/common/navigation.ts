import { router } from 'expo-router';

import type { DayKey } from '@/domain/days';

export const openEntry = (id: string) =>
  router.navigate({ pathname: '/entry/[id]', params: { id } });

export const composeRoute = (draftId: string) =>
  ({ pathname: '/compose', params: { draftId } }) as const;

export const openCompose = (draftId: string) => router.navigate(composeRoute(draftId));

/** With `show`, the Timeline also brings that day into view. */
export const openTimeline = (show?: DayKey) =>
  router.dismissTo({ pathname: '/', params: show ? { show } : {} });

export const goBack = () => (router.canGoBack() ? router.back() : openTimeline());
