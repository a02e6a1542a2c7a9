const SAMPLE_PASSWORD = 'daylily-sample';

export const SAMPLE_ACCOUNTS = {
  member: {
    name: 'Maya Okafor',
    email: 'maya@example.com',
    password: SAMPLE_PASSWORD,
    description: 'member with ten weeks of history',
  },
  peer: {
    name: 'Priya Nair',
    email: 'priya@example.com',
    password: SAMPLE_PASSWORD,
    description: 'member on the same program, connected to Maya',
  },
  coach: {
    name: 'Carla Mendes',
    email: 'carla@example.com',
    password: SAMPLE_PASSWORD,
    description: 'coach',
  },
  nutritionist: {
    name: 'Noor Haddad',
    email: 'noor@example.com',
    password: SAMPLE_PASSWORD,
    description: 'nutritionist',
  },
  newMember: {
    name: 'Nina Alvarez',
    email: 'nina@example.com',
    password: SAMPLE_PASSWORD,
    description: 'member who has not onboarded',
  },
};
