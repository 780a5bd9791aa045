import { create } from 'zustand';

interface AccountState {
  step: 'email' | 'code';
  /** The address that the sign-in form shows. */
  email: string;
  /** 0 until a code has been sent to `email`. */
  codeSentAt: number;
  /** True after the server has refused the token of `email`. */
  isTokenExpired: boolean;
}

/** The sign-in in progress. It outlives the screen, so a code stays usable after leaving it. */
export const useAccountStore = create<AccountState>(() => ({
  step: 'email',
  email: '',
  codeSentAt: 0,
  isTokenExpired: false,
}));

export function setSignInStep(step: AccountState['step']): void {
  useAccountStore.setState({ step });
}

export function recordCodeRequest(email: string, codeSentAt: number): void {
  useAccountStore.setState({ step: 'code', email, codeSentAt, isTokenExpired: false });
}

export function recordExpiredToken(email: string): void {
  useAccountStore.setState({ email, isTokenExpired: true });
}

export function resetSignIn(): void {
  useAccountStore.setState(useAccountStore.getInitialState());
}
