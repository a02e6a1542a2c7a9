export interface AuthUser {
  id: string;
  email: string;
  /** The name given at sign-up. After onboarding, the profile holds her name. */
  displayName: string;
}
