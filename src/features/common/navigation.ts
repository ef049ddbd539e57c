import { router } from 'expo-router';

import type { DayKey } from '@/domain/days';

export const openEntry = (id: string) =>
  router.navigate({ pathname: '/entry/[id]', params: { id } });

/** The screen that saving a new entry returns to, when it is not the Timeline. */
export type ReturnTarget = 'calendar';

export const getComposeRoute = (draftId: string, returnTo?: ReturnTarget) =>
  ({ pathname: '/compose', params: { draftId, returnTo } }) as const;

export const openCompose = (draftId: string) => router.navigate(getComposeRoute(draftId));

export const openOtherAppImport = () =>
  router.navigate({ pathname: '/import', params: { source: 'otherApp' } });

/** With `show`, the Timeline also brings that day into view. */
export const openTimeline = (show?: DayKey) =>
  router.dismissTo({ pathname: '/', params: show ? { show } : {} });

export const goBack = () => (router.canGoBack() ? router.back() : openTimeline());
