import { router } from 'expo-router';

import type { PhotoSource } from '@/device/camera';
import type { DayKey } from '@/domain/days';
import { openEntry, type ReturnTarget } from '@/features/common/navigation';
import { checkRoomFor } from '@/journal/drafts/capture';
import { readDay } from '@/journal/entries/entries';
import { today } from '@/journal/journal';
import { useAction } from '@/state/action';

/** Without a day, the moment belongs to the day on which its photo arrives. */
export type CaptureRequest = { dayKey?: DayKey; source?: PhotoSource; returnTo?: ReturnTarget };

const openCapture = (request: CaptureRequest) =>
  router.navigate({ pathname: '/capture', params: request });

/** Opens Capture, or says why the day has no room. */
export const useStartCapture = () =>
  useAction(
    (journal, request: CaptureRequest) => checkRoomFor(journal, request),
    (_, request) => openCapture(request),
  ).mutate;

/** Starts today's first moment, or shows the latest one if today has any. */
export const useCaptureToday = () =>
  useAction(
    async (journal) => (await readDay(journal, today(journal.device))).at(-1),
    (latest) => (latest ? openEntry(latest.id) : openCapture({})),
  ).mutate;
