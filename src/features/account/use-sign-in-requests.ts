import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiSchemas } from '@/services/api/api-types';
import { useServices } from '@/services/services-context';

import { credentialsSchema } from './credentials';
import { useSessionStore } from './session-context';

export function useCodeRequest(): UseMutationResult<unknown, Error, ApiSchemas['CodeRequest']> {
  const { http } = useServices();
  return useMutation({ mutationFn: (request) => http.post('/auth/request-code', request) });
}

/** Starts the session when the server accepts the code. */
export function useCodeVerification(): UseMutationResult<
  void,
  Error,
  ApiSchemas['CodeVerification']
> {
  const { http } = useServices();
  const sessionStore = useSessionStore();
  return useMutation({
    mutationFn: async (request) => {
      const { data } = await http.post<ApiSchemas['Session']>('/auth/verify', request);
      await sessionStore.signIn(credentialsSchema.parse({ ...data, email: request.email }));
    },
  });
}
