import { useFocusEffect } from 'expo-router';

import { openTimeline } from './navigation';

const leave = () => openTimeline();

/** Stands where a link leads to nothing, or to something that is gone. */
export function BackToTimeline() {
  useFocusEffect(leave);
  return null;
}
