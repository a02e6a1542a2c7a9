import { parsePublishOptions } from './publishOptions';

it('accepts an http media URL for an emulator', () => {
  const args = '--project demo-app --emulator localhost:8083 --media-url http://localhost:8085'.split(' ');
  expect(parsePublishOptions(args).target).toEqual({
    projectId: 'demo-app',
    emulatorHost: 'localhost:8083',
    mediaBaseUrl: 'http://localhost:8085',
  });
});

it('needs no project with --media-only', () => {
  expect(parsePublishOptions(['--media-only'])).toEqual({ mediaDirectory: 'dist/media', target: null });
});

it.each([
  ['--media-url https://example.com', 'Usage:'],
  ['--project app', 'Usage:'],
  ['--project demo-app --media-url https://example.com', 'Pass --emulator'],
  ['--project app --media-url http://example.com', '--media-url must be an https: URL'],
  ['--project app --media-url example.com', '--media-url must be an https: URL'],
])('rejects %s', (commandLine, expectedMessage) => {
  expect(() => parsePublishOptions(commandLine.split(' '))).toThrow(expectedMessage);
});
