import { selectBestVoice } from './voices';

const createVoice = (identifier, language, quality) => ({ identifier, language, quality });

const COMPACT_GB = createVoice('com.apple.voice.compact.en-GB.Daniel', 'en-GB', 'Default');
const ENHANCED_GB = createVoice('com.apple.voice.enhanced.en-GB.Kate', 'en-GB', 'Enhanced');
const PREMIUM_US = createVoice('com.apple.voice.premium.en-US.Zoe', 'en-US', 'Default');
const PREMIUM_FRENCH = createVoice('com.apple.voice.premium.fr-FR.Audrey', 'fr-FR', 'Default');
const LOCAL_AU = createVoice('en-au-x-aua-local', 'en-AU', 'Enhanced');
const LOCAL_GB = createVoice('en-gb-x-gbc-local', 'en-GB', 'Enhanced');
const LOCAL_US = createVoice('en-us-x-sfg-local', 'en-US', 'Enhanced');
const NETWORK_GB = createVoice('en-gb-x-gba-network', 'en-GB', 'Enhanced');

it.each([
  ['an enhanced voice to a compact one', [COMPACT_GB, ENHANCED_GB], ENHANCED_GB],
  ['a premium voice to an enhanced one', [ENHANCED_GB, PREMIUM_US], PREMIUM_US],
  ['an English voice to a better one of another language', [PREMIUM_FRENCH, ENHANCED_GB], ENHANCED_GB],
  ['an offline voice to a network one', [NETWORK_GB, LOCAL_GB], LOCAL_GB],
  ["the phone's accent to others of equal quality", [LOCAL_AU, LOCAL_US, LOCAL_GB], LOCAL_GB],
])('prefers %s', (_, voices, expectedVoice) => {
  expect(selectBestVoice(voices, ['en-GB'])).toBe(expectedVoice);
});

it('selects en-US on a phone with no English locale', () => {
  expect(selectBestVoice([LOCAL_AU, LOCAL_US], ['de-DE'])).toBe(LOCAL_US);
});

it('returns undefined if every voice has the default quality', () => {
  expect(selectBestVoice([COMPACT_GB], ['en-GB'])).toBeUndefined();
});
