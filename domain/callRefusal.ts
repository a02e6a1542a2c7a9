/** Why a callable refused a whole request. It is sent as the `reason` in the error's details. */
export type CallRefusal =
  | 'accountDeleted'
  | 'memberUnavailable'
  | 'messageUnavailable'
  | 'threadUnavailable'
  | 'invitationUnavailable'
  | 'workoutUnavailable'
  | 'startTimeOutOfRange'
  | 'duplicateInvitation'
  | 'tooManyInvitations'
  | 'newerMessage'
  | 'tooManyPendingRequests'
  | 'tooManyMessages'
  | 'tooManyRequests'
  | 'notYourNote'
  | 'notYourMember';
