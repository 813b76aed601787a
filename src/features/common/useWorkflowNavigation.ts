import { CommonActions } from '@react-navigation/native';
import { type Destination, useStackNavigation } from './routes';
import { popFinishedRoutes, pushUniqueRoute, type StackRoute } from './stackRoutes';

/** Navigation between screens that link to each other, which would otherwise grow the stack. */
export function useWorkflowNavigation() {
  const navigation = useStackNavigation();

  function resetRoutes(routes: StackRoute[]): void {
    navigation.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
  }

  /** Returns to `destination` if it is already in the stack. */
  function openScreen(destination: Destination): void {
    resetRoutes(pushUniqueRoute(navigation.getState().routes, destination));
  }

  /** Closes the screens of a finished step, so that Back leads to the experiment's home. */
  function openNextStep(experimentId: string, destination: Destination): void {
    const routes = popFinishedRoutes(navigation.getState().routes, experimentId);
    resetRoutes(pushUniqueRoute(routes, destination));
  }

  return { openScreen, openNextStep };
}
