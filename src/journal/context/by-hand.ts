import { NO_CONTEXT, type Context } from '@/domain/entry';

import { changeDraft } from '../drafts/drafts';
import type { Journal } from '../journal';

export const removeContext = (journal: Journal, draftId: string) =>
  changeDraft(journal, draftId, () => ({
    ...NO_CONTEXT,
    contextStatus: 'removed',
    placeByHand: 0,
    weatherByHand: 0,
  }));

/** A blank `name` also clears the coordinates, which would otherwise be displayed instead. */
export const setPlace = (journal: Journal, draftId: string, name: string) =>
  changeDraft(journal, draftId, (row) => {
    const placeName = name.trim();
    if (placeName === '')
      return { placeName: null, lat: null, lon: null, placeByHand: 1, contextStatus: 'done' };
    return {
      placeName,
      placeByHand: 1,
      contextStatus: row.contextStatus === 'pending' ? 'pending' : 'done',
    };
  });

export const setWeather = (
  journal: Journal,
  draftId: string,
  { weatherCode, tempC }: Pick<Context, 'weatherCode' | 'tempC'>,
) =>
  changeDraft(journal, draftId, (row) => {
    const awaitsPosition = row.contextStatus === 'pending' && row.lat === null;
    return {
      weatherCode,
      tempC,
      weatherByHand: 1,
      contextStatus: awaitsPosition ? 'pending' : 'done',
    };
  });
