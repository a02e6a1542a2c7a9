/** Sent by the server. They interpolate nothing, since a name or a message can contain a health detail. */
export const notifications = {
  message: { title: 'New message', body: 'Tap to read it.' },
  connectionRequest: { title: 'New connection request', body: 'Tap to see who it’s from.' },
};
