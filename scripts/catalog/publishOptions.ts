import { parseArgs } from 'node:util';

import { ScriptError } from '../support/runScript';

const USAGE = `Usage: npm run content:publish -- --project <id> --media-url <url> [--emulator <host:port>] [--media-dir <path>]
       npm run content:publish -- --media-only [--media-dir <path>]`;

export interface PublishTarget {
  projectId: string;
  mediaBaseUrl: string;
  /** The `host:port` of a Firestore emulator, or undefined for a real project. */
  emulatorHost: string | undefined;
}

export interface PublishOptions {
  mediaDirectory: string;
  /** Null with `--media-only`, which lets the media be uploaded before a catalogue refers to it. */
  target: PublishTarget | null;
}

export function parsePublishOptions(args: string[]): PublishOptions {
  const { values } = parseArgs({
    args,
    options: {
      project: { type: 'string' },
      emulator: { type: 'string' },
      'media-url': { type: 'string' },
      'media-dir': { type: 'string', default: 'dist/media' },
      'media-only': { type: 'boolean' },
    },
  });
  const { project: projectId, emulator: emulatorHost, 'media-url': mediaBaseUrl } = values;
  const mediaDirectory = values['media-dir'];

  if (values['media-only']) return { mediaDirectory, target: null };
  if (!projectId || !mediaBaseUrl) throw new ScriptError(USAGE);
  if (projectId.startsWith('demo-') && !emulatorHost) {
    throw new ScriptError(`--project ${projectId} exists only in an emulator. Pass --emulator <host:port>.`);
  }
  // Release builds on iOS and Android refuse cleartext HTTP.
  const protocols = emulatorHost ? ['https:', 'http:'] : ['https:'];
  if (!URL.canParse(mediaBaseUrl) || !protocols.includes(new URL(mediaBaseUrl).protocol)) {
    throw new ScriptError(
      `--media-url must be an ${protocols.join(' or ')} URL, received "${mediaBaseUrl}".`,
    );
  }
  return { mediaDirectory, target: { projectId, mediaBaseUrl, emulatorHost } };
}
