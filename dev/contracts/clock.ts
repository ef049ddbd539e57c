import { dayIn, utcOffsetIn } from '@/domain/zones';

import { assertEqual, type Contract } from './contract';

/** Days rest on `Intl`, which Hermes implements anew for each platform. */
export const clockContract: Contract = {
  async 'names a zone that the day rules know'({ clock }) {
    assertEqual(Math.abs(utcOffsetIn(clock.timeZone(), clock.now())) <= 14 * 60, true);
  },

  async 'finds the day on each side of midnight'() {
    assertEqual(dayIn('Asia/Tokyo', Date.parse('2026-03-10T14:59Z')), '2026-03-10');
    assertEqual(dayIn('Asia/Tokyo', Date.parse('2026-03-10T15:00Z')), '2026-03-11');
  },
};
