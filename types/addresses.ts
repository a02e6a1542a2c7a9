/** The operator's published addresses. Where one is absent, so is its link. */
export interface Addresses {
  privacyPolicyUrl?: string;
  termsUrl?: string;
  supportEmail?: string;
}
