const createPendingCall = () => jest.fn(() => new Promise(() => {}));
const createSilentSubscription = () => jest.fn(() => () => {});

/** A backend that accepts calls and never answers them. */
export const backend = {
  auth: { signUp: createPendingCall(), watchUserId: createSilentSubscription() },
  callables: { sendMessage: createPendingCall() },
  members: { fetchDaysBetween: createPendingCall() },
};

export const services = {
  loadBackend: async () => backend,
  addresses: {
    privacyPolicyUrl: 'https://daylily.test/privacy',
    termsUrl: 'https://daylily.test/terms',
    supportEmail: 'support@daylily.test',
  },
  // Settings shows reminder times only when there is a push service.
  push: {
    registerDevice: async () => 'granted',
    unregisterDevice: jest.fn(async () => {}),
    scheduleReminder: async () => {},
    clearReminders: async () => {},
    onReceive: createSilentSubscription(),
  },
};
