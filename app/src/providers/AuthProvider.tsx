import type { PhoneVerification, RouteResponse, User } from '@komadome/core';
import { useQueryClient } from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { createRequiredContext } from '../utils/createRequiredContext';
import { CACHE_KEYS } from '../services/OfflineCache';
import type { LaunchState } from './loadLaunchState';
import { useServices } from './ServicesContext';

export type SignOutReason = 'requested' | 'tokenRejected' | 'accountDeleted';

interface AuthState {
  /** null for a visitor. */
  user: User | null;
  /** Increases at each sign-out, which resets navigation. */
  signOutCount: number;
  signOutReason: SignOutReason | null;
}

interface Auth extends AuthState {
  signIn(
    verification: PhoneVerification
  ): Promise<RouteResponse<'verifySmsCode'>>;
  /** Stores a newer version of the signed-in user. */
  updateUser(user: User): void;
  /** Removes the token and every cached query from this device. 'requested' also revokes the token. */
  signOut(reason: SignOutReason): Promise<void>;
}

const [AuthContext, useAuth] = createRequiredContext<Auth>('AuthContext');
export { useAuth };

interface Props {
  launchState: LaunchState;
  children: ReactNode;
}

export function AuthProvider({
  launchState: { user: launchUser, installationId },
  children,
}: Props): ReactNode {
  const { apiClient, authTokenStore, offlineCache, deviceInspector } =
    useServices();
  const queryClient = useQueryClient();
  const [state, setState] = useState<AuthState>({
    user: launchUser,
    signOutCount: 0,
    signOutReason: null,
  });

  useEffect(() => {
    void offlineCache.setItem(CACHE_KEYS.user, JSON.stringify(state.user));
  }, [offlineCache, state.user]);

  const signIn = useCallback<Auth['signIn']>(
    async (verification) => {
      const device = { ...deviceInspector.getDeviceDetails(), installationId };
      const result = await apiClient.request('verifySmsCode', {
        body: { ...verification, device },
      });
      await authTokenStore.writeToken(result.token);
      apiClient.bearerToken = result.token;
      setState((previous) => ({
        ...previous,
        user: result.user,
        signOutReason: null,
      }));
      return result;
    },
    [apiClient, authTokenStore, deviceInspector, installationId]
  );

  const updateUser = useCallback(
    (user: User) =>
      setState((previous) =>
        previous.user?.id === user.id ? { ...previous, user } : previous
      ),
    []
  );

  const signOut = useCallback<Auth['signOut']>(
    async (signOutReason) => {
      if (signOutReason === 'requested') {
        // Signing out must work offline; a token that no device holds expires unused.
        apiClient.request('signOut', {}).catch(() => null);
      }
      apiClient.bearerToken = null;
      setState(({ signOutCount }) => ({
        user: null,
        signOutCount: signOutCount + 1,
        signOutReason,
      }));
      queryClient.clear();
      await Promise.all([
        authTokenStore.deleteToken(),
        offlineCache.removeItem(CACHE_KEYS.queries),
      ]);
    },
    [apiClient, authTokenStore, offlineCache, queryClient]
  );

  useEffect(
    () => apiClient.tokenRejections.subscribe(() => signOut('tokenRejected')),
    [apiClient, signOut]
  );

  const auth = useMemo(
    () => ({ ...state, signIn, updateUser, signOut }),
    [state, signIn, updateUser, signOut]
  );
  return <AuthContext value={auth}>{children}</AuthContext>;
}
