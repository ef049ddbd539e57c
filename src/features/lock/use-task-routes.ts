import { useNavigationContainerRef } from 'expo-router';
import { CommonActions, StackActions, type NavigationState } from 'expo-router/react-navigation';

import { useJournal } from '@/state/journal';

const TASK_ROUTE_NAMES = ['compose', 'export', 'import'];

/** A task route has unsaved state or a running job, so the lock and reminders must not close it. */
export function useTaskRoutes() {
  const journal = useJournal();
  const navigation = useNavigationContainerRef();

  // expo-router nests the app's stack inside a single root route.
  const getStack = () => navigation.getRootState().routes[0]?.state as NavigationState | undefined;

  function isTaskRoute({ name }: { name: string }): boolean {
    return name === 'capture' ? journal.isRunning('capture') : TASK_ROUTE_NAMES.includes(name);
  }

  function getTaskRouteKeys(): string[] {
    const routes = getStack()?.routes ?? [];
    return routes.filter(isTaskRoute).map((route) => route.key);
  }

  /** Pops to the topmost route in `routeKeys`, or resets to the Timeline if none is left. */
  function restoreRoutes(routeKeys: readonly string[]): void {
    const stack = getStack();
    if (!stack) return;
    // A photo that arrived while locked opened a Compose route that is not in `routeKeys`.
    const index = stack.routes.findLastIndex(
      ({ key, name }) => routeKeys.includes(key) || name === 'compose',
    );
    if (index === stack.index) return;
    const action =
      index === -1
        ? CommonActions.reset({ routes: [{ name: '(tabs)' }] })
        : StackActions.pop(stack.index - index);
    navigation.dispatch({ ...action, target: stack.key });
  }

  return { getTaskRouteKeys, restoreRoutes };
}
