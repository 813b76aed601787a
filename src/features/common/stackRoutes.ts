import type { Destination } from './routes';

/** A route without `key` is mounted anew. */
export type StackRoute = { key?: string; name: string; params?: object };

function isRouteOf(route: StackRoute, { name, params = {} }: Destination): boolean {
  const routeParams = new Map(Object.entries(route.params ?? {}));
  return (
    route.name === name &&
    Object.entries(params).every(([key, value]) => routeParams.get(key) === value)
  );
}

/** Pops `routes` to `destination` if they contain it, and pushes it otherwise. */
export function pushUniqueRoute(
  routes: readonly StackRoute[],
  destination: Destination,
): StackRoute[] {
  const index = routes.findIndex((route) => isRouteOf(route, destination));
  return index === -1 ? [...routes, destination] : routes.slice(0, index + 1);
}

/** Pops every route above the experiment's home. Without a home in `routes`, pops only the last. */
export function popFinishedRoutes(
  routes: readonly StackRoute[],
  experimentId: string,
): StackRoute[] {
  const home: Destination = { name: 'ExperimentHome', params: { experimentId } };
  const homeIndex = routes.findIndex((route) => isRouteOf(route, home));
  return routes.slice(0, homeIndex === -1 ? -1 : homeIndex + 1);
}
