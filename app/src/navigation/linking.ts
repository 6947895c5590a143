import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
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

/** The link that the app was opened with, where it needs a sign-in first. */
let waitingPath: string | undefined;
let hasSignedIn = false;

/** Where a user who has just signed in was heading, if anywhere. */
export function takeWaitingState({ config }: LinkingOptions<StackParams>) {
  const path = waitingPath;
  [waitingPath, hasSignedIn] = [undefined, true];
  return path ? getStateFromPath(path, config) : undefined;
}

/** A link opens above the first screen, so that Back always leads somewhere. */
export function linkingFor(audience: Audience): LinkingOptions<StackParams> {
  const { tabs, stack } = routesFor(audience);
  return {
    prefixes: [createURL('/'), SERVER_URL],
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      if (!state && audience === 'signedOut' && !hasSignedIn && path !== '/') waitingPath = path;
      return state;
    },
    config: {
      initialRouteName: firstRouteOf(audience),
      screens: { ...(tabs.length > 0 && { Tabs: { screens: pathsOf(tabs) } }), ...pathsOf(stack) },
    },
  };
}
