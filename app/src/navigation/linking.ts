import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { SERVER_URL } from '../constants/server';
import { routesFor, type Audience, type NamedRoute } from './routes';
import type { StackParams } from './types';

function pathsOf(routes: NamedRoute[]): Record<string, string> {
  return Object.fromEntries(
    routes.flatMap(({ name, path }) => (path === undefined ? [] : [[name, path]])),
  );
}

export function firstRouteOf(audience: Audience): 'Welcome' | 'Tabs' {
  return audience === 'signedOut' ? 'Welcome' : 'Tabs';
}

/** A link opens above the first screen, so that Back always leads somewhere. */
export function linkingFor(audience: Audience): LinkingOptions<StackParams> {
  const { tabs, stack } = routesFor(audience);
  return {
    prefixes: [createURL('/'), SERVER_URL],
    config: {
      initialRouteName: firstRouteOf(audience),
      screens: { ...(tabs.length > 0 && { Tabs: { screens: pathsOf(tabs) } }), ...pathsOf(stack) },
    },
  };
}
