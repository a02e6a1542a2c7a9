import { appendPrefill } from './drafts';

describe('appendPrefill', () => {
  test.each(['', ' \n'])('replaces the blank draft %j', (draft) => {
    expect(appendPrefill(draft, 'Please change: ')).toBe('Please change: ');
  });

  test('keeps the draft and adds the prefill as a new paragraph', () => {
    expect(appendPrefill('My knee hurts ', 'Please change: ')).toBe('My knee hurts\n\nPlease change: ');
  });

  test('does not repeat a prefill that the draft contains', () => {
    expect(appendPrefill('Please change:\nno jumps', 'Please change: ')).toBe('Please change:\nno jumps');
  });

  test('returns the draft with its white space when the prefill is empty', () => {
    expect(appendPrefill('My knee ', '')).toBe('My knee ');
  });
});
