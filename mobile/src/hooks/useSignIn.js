import { useServices } from '../context/ServicesProvider';
import { useSession } from '../context/SessionProvider';

/** Returns the ways to start a session. Each rejects with a `RequestError`. */
export function useSignIn() {
  const { api, sessionStore } = useServices();
  const { setPasswordPrompt } = useSession();

  function startSession(response, passwordPrompt = null) {
    setPasswordPrompt(passwordPrompt);
    return sessionStore.startSession(response);
  }

  return {
    signUp: async (input) => startSession(await api.account.signUp(input)),
    signInWithPassword: async (input) => startSession(await api.account.signInWithPassword(input)),
    requestCode: (email) => api.account.requestSignInCode({ email }),

    async signInWithCode(input, { isPasswordForgotten }) {
      const response = await api.account.signInWithCode(input);
      if (isPasswordForgotten) return startSession(response, 'forgotten');
      return startSession(response, response.isPasswordRevoked ? 'revoked' : null);
    },
  };
}
