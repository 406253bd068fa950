import { useServices } from '../context/ServicesProvider';

export function usePasswordSignIn() {
  const { api, sessionStore } = useServices();
  return async (credentials) =>
    sessionStore.startSession(await api.account.signInWithPassword(credentials));
}
