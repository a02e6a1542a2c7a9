export const photos = {
  photo: 'Photo',
  camera: 'Take a photo',
  gallery: 'Choose a photo',
  remove: 'Remove photo',
  unavailable: 'Photo unavailable',
  cameraDenied: 'Daylily can’t use the camera. Allow it in your phone’s Settings, or choose a photo instead.',
  tooLarge: 'That photo is over 10 MB. Choose a smaller one.',
  unreadable: 'That file couldn’t be opened as a photo.',
  uploadFailed: 'The photo didn’t upload. Check your connection and try again.',
};
