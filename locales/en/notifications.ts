/** Sent by the server. They interpolate nothing, since a name or a message can contain a health detail. */
export const notifications = {
  message: { title: 'New message', body: 'Tap to read it.' },
  connectionRequest: { title: 'New connection request', body: 'Tap to see who it’s from.' },
  cheered: { title: 'Someone’s cheering you on', body: 'Tap to see who.' },
  invited: { title: 'You’re invited to a workout', body: 'Tap to see who it’s from.' },
  accepted: { title: 'Your invitation was accepted', body: 'Tap to see it.' },
  declined: { title: 'Your invitation has a reply', body: 'Tap to see it.' },
  cancelled: { title: 'A workout together was cancelled', body: 'Tap to see which.' },
};

/** The `body` of each kind of event message, which thread previews and a version 1 app show. */
export const eventMessageBodies = {
  cheered: 'Sent a cheer',
  invited: 'Sent an invitation to a workout',
  accepted: 'Said yes to a workout',
  declined: 'Said not this time',
  cancelled: 'Cancelled a workout',
};
