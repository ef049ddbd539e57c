export type AuthResult = 'success' | 'cancel' | 'failure';

export type Enrolment = 'biometrics' | 'passcode' | 'none';

export interface AuthOptions {
  reason: string;
  allowPasscode: boolean;
  /** Android shows this when `allowPasscode` is false, and does not translate its default. */
  cancelLabel?: string;
}

export interface Authenticator {
  /** The strongest check that the phone has set up. */
  enrolment(): Promise<Enrolment>;
  /** Shows the system prompt, during which the app may go inactive or to the background. */
  authenticate(options: AuthOptions): Promise<AuthResult>;
}
