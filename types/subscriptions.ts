/** Each method resolves to the entitlements that the store reports. The app never stores them on its word. */
export interface Subscriptions {
  getEntitlements(): Promise<string[]>;
  purchase(planId: string): Promise<string[]>;
  restore(): Promise<string[]>;
}
