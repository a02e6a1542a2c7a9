const SAMPLE_PASSWORD = 'daylily-sample';

export const SAMPLE_ACCOUNTS = {
  member: {
    name: 'Maya Okafor',
    email: 'maya@example.com',
    password: SAMPLE_PASSWORD,
    description: 'member with ten weeks of history',
  },
  newMember: {
    name: 'Nina Alvarez',
    email: 'nina@example.com',
    password: SAMPLE_PASSWORD,
    description: 'member who has not onboarded',
  },
};
