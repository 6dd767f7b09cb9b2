import { router } from 'expo-router';

import { connectivityState } from '@/api/connectivity';
import { sessionState } from '@/api/session';
import { goBack } from '@/ui';

type GuardOptions = { allowsUnverifiedEmail?: boolean };

let interruptedAction: (GuardOptions & { run(): void }) | undefined;

/** Offline the code cannot be checked, so the member may write and the queue waits. */
function needsVerification({ allowsUnverifiedEmail }: GuardOptions): boolean {
  const isUnverified = sessionState.user?.isEmailVerified === false;
  return isUnverified && !allowsUnverifiedEmail && connectivityState.isOnline;
}

/** Runs `action` now for a member, and otherwise after signing in or verifying the address. */
export function requireMember(action: () => void, options: GuardOptions = {}): void {
  if (sessionState.user && !needsVerification(options)) return action();
  interruptedAction = { ...options, run: action };
  router.navigate(sessionState.user ? '/verify-email' : '/sign-in');
}

export function openAsMember(href: string): void {
  requireMember(() => router.push(href));
}

/** Opens Sign-in, and afterwards returns to the current screen. */
export function openSignIn(): void {
  discardInterruptedAction();
  router.navigate('/sign-in');
}

export function discardInterruptedAction(): void {
  interruptedAction = undefined;
}

/** Leaves the sign-in screens, which replace one another, and resumes the interrupted action. */
export function finishSignIn(): void {
  const action = interruptedAction;
  if (action && needsVerification(action)) return router.replace('/verify-email');
  cancelSignIn();
  action?.run();
}

/** Leaves the verification screen. The action resumes only if it needs no verified address. */
export function postponeVerification(): void {
  if (interruptedAction && needsVerification(interruptedAction)) cancelSignIn();
  else finishSignIn();
}

export function cancelSignIn(): void {
  discardInterruptedAction();
  goBack();
}

/** Moves between the sign-in screens, keeping the interrupted action and the typed `email`. */
export function replaceSignInScreen(
  pathname: '/sign-in' | '/sign-up' | '/reset-password',
  email: string,
): void {
  router.replace({ pathname, params: email ? { email } : {} });
}
