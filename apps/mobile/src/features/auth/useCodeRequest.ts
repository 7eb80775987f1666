import { router } from 'expo-router';
import { useRequestCodeMutation } from '../../api/generatedApi';

interface CodeRequest {
  /** Sends a code to `email`, and then opens the code screen. */
  sendCode: (email: string) => Promise<void>;
  isLoading: boolean;
  error: unknown;
}

export function useCodeRequest(): CodeRequest {
  const [requestCode, { isLoading, error }] = useRequestCodeMutation();

  async function sendCode(email: string): Promise<void> {
    const result = await requestCode({ body: { email } });
    if (!result.error) router.push({ pathname: '/verify', params: { email } });
  }

  return { sendCode, isLoading, error };
}
