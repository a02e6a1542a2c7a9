export const photos = {
  photo: 'Photo',
  camera: 'Take a photo',
  gallery: 'Choose a photo',
  remove: 'Remove photo',
  unavailable: 'Photo unavailable',
  cameraDenied: 'Daylily can’t use the camera. Allow it in your phone’s Settings, or choose a photo instead.',
  tooLarge: 'That photo is over 10 MB. Choose a smaller one.',
  unreadable: 'That file couldn’t be opened as a photo.',
  waiting: 'Waiting to upload',
  uploadOffline_one: 'Your photo is saved on this phone, and will upload when you’re back online.',
  uploadOffline_other: '{{count}} photos are saved on this phone, and will upload when you’re back online.',
  uploadFailed_one: 'Your photo is saved on this phone, but hasn’t uploaded yet. Daylily will keep trying.',
  uploadFailed_other:
    '{{count}} photos are saved on this phone, but haven’t uploaded yet. Daylily will keep trying.',
  lostTitle: 'A photo couldn’t be uploaded',
  lostMessage: 'It’s no longer on this phone. Please add it again.',
};
