export const update = {
  title: 'Time to update Daylily',
  serverMessage:
    'This version can’t show the latest changes to plans, workouts and recipes. Everything you’ve ticked or logged is safe.',
  deviceMessage:
    'A newer version saved your data on this phone, and this one can’t open it. It’s all safe, and will be here once you update.',
  action: 'Update Daylily',
  postpone: 'Not now',
  storeFailed: 'We couldn’t open your app store. Open it yourself and search for Daylily.',
};
