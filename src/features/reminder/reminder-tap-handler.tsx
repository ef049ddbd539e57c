import { use, useEffect, useRef, useState } from 'react';

import { useCaptureToday } from '@/features/capture/use-start-capture';
import { useTaskRoutes } from '@/features/lock/use-task-routes';
import { useDevice } from '@/state/device';
import { Concealed } from '@/ui/concealed';

/** Opens the camera after a notification tap, once the app is unlocked and no task route is open. */
export function ReminderTapHandler() {
  const { notifications } = useDevice();
  const isConcealed = use(Concealed);
  const { getTaskRouteKeys } = useTaskRoutes();
  const captureToday = useCaptureToday();

  const [tapCount, setTapCount] = useState(0);
  useEffect(() => notifications.onTap(() => setTapCount((count) => count + 1)), [notifications]);

  const handledTapCount = useRef(0);
  useEffect(() => {
    if (isConcealed || handledTapCount.current === tapCount) return;
    handledTapCount.current = tapCount;
    if (getTaskRouteKeys().length === 0) captureToday();
  }, [tapCount, isConcealed, getTaskRouteKeys, captureToday]);

  return null;
}
