import type { User, UserTier } from '@komadome/core';
import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';

const ACCOUNT_FLOW_SCREENS = ['Welcome', 'PhoneVerify', 'ProfileSetup'];

export function hasProfile(user: User): boolean {
  return user.tier === 'full' || user.nickname !== null;
}

/** Removes the sign-in screens, which uncovers the screen that asked for sign-in, or else Home. */
function replaceAccountFlow(
  state: NavigationState,
  addedRoutes: { name: string; params?: object }[]
): NavigationAction {
  const keptRoutes = (
    state.routes as PartialState<NavigationState>['routes']
  ).filter(({ name }) => !ACCOUNT_FLOW_SCREENS.includes(name));
  const routes = [
    ...(keptRoutes.some(({ name }) => name === 'Tabs')
      ? []
      : [{ name: 'Tabs' }]),
    ...keptRoutes,
    ...addedRoutes,
  ];
  return CommonActions.reset({ index: routes.length - 1, routes });
}

export function leaveAccountFlow(state: NavigationState): NavigationAction {
  return replaceAccountFlow(state, []);
}

export function openProfileSetup(
  state: NavigationState,
  tier: UserTier
): NavigationAction {
  return replaceAccountFlow(state, [
    { name: 'ProfileSetup', params: { tier } },
  ]);
}
