import { isAxiosError } from 'axios';

import { getApiClient, type Schemas } from '@/shared/api';
import { getPreferencesStore } from '@/shared/preferences/preferencesStore';
import type { Services, Unsubscribe } from '@/shared/services';
import {
  buildAuthorizationHeader,
  getSession,
  getSessionStore,
  pullChanges,
  removeLocalAccountData,
  type Session,
} from '@/shared/sync';

import { getSignInPromptStore } from '../store/signInPromptStore';

const STORAGE_KEY = 'session';

/** Restores the stored session, sends its token with every request, and ends it on a 401. */
export async function startSession(services: Services): Promise<Unsubscribe> {
  // An unreadable keychain must not keep maps and recordings from opening.
  const storedSession = await services.secureStore.readItem(STORAGE_KEY).catch(() => null);
  getSessionStore(services).setState({ session: JSON.parse(storedSession ?? 'null') });

  const { request, response } = getApiClient(services).interceptors;
  const requestInterceptorId = request.use((config) => {
    const session = getSession(services);
    if (session && !config.headers.has('Authorization'))
      config.headers.set(buildAuthorizationHeader(session.token));
    return config;
  });
  const responseInterceptorId = response.use(null, async (error: unknown) => {
    if (isAxiosError(error) && error.response?.status === 401)
      await handleRefusedToken(services, error.config?.headers.Authorization);
    throw error;
  });
  return () => {
    request.eject(requestInterceptorId);
    response.eject(responseInterceptorId);
  };
}

async function handleRefusedToken(services: Services, authorization: unknown): Promise<void> {
  const session = getSession(services);
  // A late response to an earlier session's request must not end the current one.
  if (!session || authorization !== buildAuthorizationHeader(session.token).Authorization) return;
  getSignInPromptStore(services).setState({
    prompt: { title: 'Sign in again', expiredEmail: session.email },
  });
  // If the token stays in the keychain, the server refuses it again on the next launch.
  await clearSession(services).catch(() => undefined);
  // The account may have been deleted on another phone, so its synced copy does not stay.
  await removeLocalAccountData(services, session.userId, { keepsOutbox: true });
}

async function clearSession(services: Services): Promise<void> {
  getSessionStore(services).setState({ session: null });
  await services.secureStore.deleteItem(STORAGE_KEY);
}

export async function requestSignInCode(services: Services, email: string): Promise<void> {
  await getApiClient(services).post('/sign-in-codes/', {
    email,
  } satisfies Schemas['CodeDeliveryRequest']);
}

export async function signIn(services: Services, email: string, code: string): Promise<void> {
  const units = getPreferencesStore(services).getState().unitSystem;
  const body: Schemas['SignInRequest'] = { email, code, units };
  const { data: session } = await getApiClient(services).post<Session>('/sessions/', body);
  await services.secureStore.writeItem(STORAGE_KEY, JSON.stringify(session));
  getSessionStore(services).setState({ session });
  // The action that resumes should see the account's records. The scheduler retries a failure.
  await pullChanges(services, session).catch(() => undefined);
}

/** Works offline. Unsent changes stay on the phone for the same account. */
export async function signOut(services: Services, { token, userId }: Session): Promise<void> {
  await clearSession(services);
  // If the request fails, the token stays valid until it expires, but no copy of it remains.
  getApiClient(services)
    .delete('/sessions/current/', { headers: buildAuthorizationHeader(token) })
    .catch(() => undefined);
  await removeLocalAccountData(services, userId, { keepsOutbox: true });
}

export async function deleteAccount(services: Services, { token, userId }: Session): Promise<void> {
  await getApiClient(services).delete('/account/', { headers: buildAuthorizationHeader(token) });
  await clearSession(services);
  await removeLocalAccountData(services, userId, { keepsOutbox: false });
}
