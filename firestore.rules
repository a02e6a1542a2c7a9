rules_version = '2';

// Anything that no rule below allows is denied. A member changes her plan, logs and profile through the
// syncActions callable, so no client can write a role, an entitlement, a coach, points, a streak or a badge.
service cloud.firestore {
  match /databases/{database}/documents {
    function getAccountPath(userId) {
      return /databases/$(database)/documents/users/$(userId);
    }

    function getAccount(userId) {
      return get(getAccountPath(userId)).data;
    }

    // A token outlives its account by up to an hour. The account document is absent until the first call.
    function isSignedIn() {
      return request.auth != null
        && (!exists(getAccountPath(request.auth.uid)) || getAccount(request.auth.uid).deletedAt == null);
    }

    function isOwner(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function isCoach() {
      return isSignedIn() && getAccount(request.auth.uid).role == 'coach';
    }

    function isAssignedStaff(memberId) {
      let member = getAccount(memberId);
      return isCoach() && member.deletedAt == null && request.auth.uid in [member.coachId, member.nutritionistId];
    }

    function isCommunityMember() {
      return isSignedIn() && !isCoach() && getAccount(request.auth.uid).get('suspendedAt', null) == null;
    }

    function isMemberOf(staffId) {
      return isSignedIn()
        && staffId in [getAccount(request.auth.uid).coachId, getAccount(request.auth.uid).nutritionistId];
    }

    function isReader(document) {
      return isSignedIn() && request.auth.uid in document.readerIds;
    }

    function getThread(threadId) {
      return get(/databases/$(database)/documents/threads/$(threadId)).data;
    }

    // The server removes an expired grant, at the latest when it stores the next message.
    function isCoveringStaff(thread) {
      return isCoach() && request.auth.uid in thread.coverGrant.staffIds;
    }

    match /catalog/{manifestId} {
      allow get: if isSignedIn();
    }

    match /catalogChunks/{chunkId} {
      allow get: if isSignedIn();
    }

    match /users/{userId} {
      allow get: if isOwner(userId);
    }

    match /members/{memberId} {
      // A version 1 app would misread a later format. It keeps its mirror for as long as its query of days
      // fails, and only later apps give that query a limit. This is for compatibility, not access control.
      function canQueryFormat() {
        return request.query.limit <= 10000
          || get(/databases/$(database)/documents/members/$(memberId)).data.formatVersion == 1;
      }

      allow get: if isOwner(memberId) || isAssignedStaff(memberId);

      match /days/{date} {
        allow get: if isOwner(memberId) || isAssignedStaff(memberId);
        allow list: if (isOwner(memberId) || isAssignedStaff(memberId)) && canQueryFormat();
      }

      match /progress/{year} {
        allow read: if isOwner(memberId) || isAssignedStaff(memberId);
      }

      match /staffNotes/{noteId} {
        allow read: if isAssignedStaff(memberId);
      }
    }

    match /staffProfiles/{staffId} {
      allow get: if isOwner(staffId) || isMemberOf(staffId);
    }

    // The server updates these ids with her account's, and deletes the entry when she deletes her account.
    match /roster/{memberId} {
      allow read: if isCoach()
        && (resource.data.coachId == request.auth.uid || resource.data.nutritionistId == request.auth.uid);
    }

    match /leaderboard/{userId} {
      allow read: if isSignedIn();
    }

    // A program can reveal a pregnancy, so its rows are read only by those who are on it or are listed in it.
    match /programs/{programId}/peers/{userId} {
      function isPeer() {
        let member = get(/databases/$(database)/documents/members/$(request.auth.uid)).data;
        return member.enrollment.programId == programId || member.ordinaryEnrollment.programId == programId;
      }

      allow read: if isSignedIn() && isPeer();
    }

    match /connections/{connectionId} {
      allow read: if isReader(resource.data);
    }

    // A block empties the connection's readers, and a disconnection or a deletion removes the connection.
    match /sharedWeeks/{userId} {
      function isConnected(readerId) {
        let pairId = readerId < userId ? readerId + '_' + userId : userId + '_' + readerId;
        let connection = get(/databases/$(database)/documents/connections/$(pairId)).data;
        return connection.state == 'accepted' && connection.readerIds.hasAll([readerId, userId]);
      }

      allow get: if isCommunityMember() && isConnected(request.auth.uid);
    }

    match /invitations/{invitationId} {
      function getInvitation() {
        return get(/databases/$(database)/documents/invitations/$(invitationId)).data;
      }

      allow read: if isSignedIn() && request.auth.uid in resource.data.memberIds;
      // A thread's message outlives the invitation that a block deleted.
      allow get: if isSignedIn() && resource == null;

      match /workoutPresence/{userId} {
        function isParticipant(invitation) {
          return (invitation.state == 'accepted' && userId in invitation.memberIds)
            || (invitation.state == 'pending' && userId == invitation.fromId);
        }

        // `finished` is final, so that a late heartbeat or her second phone cannot undo it.
        function isValidPresence(presence) {
          return presence.keys().hasOnly(['status', 'hasOverlapped', 'updatedAt'])
            && presence.status in ['training', 'paused', 'left', 'finished']
            && presence.get('hasOverlapped', false) is bool
            && presence.updatedAt == request.time
            && (resource == null || resource.data.status != 'finished');
        }

        allow read: if isSignedIn() && request.auth.uid in getInvitation().memberIds;
        allow create, update: if isOwner(userId) && isCommunityMember() && isParticipant(getInvitation())
          && isValidPresence(request.resource.data);
      }
    }

    match /threads/{threadId} {
      allow read: if isReader(resource.data) || isCoveringStaff(resource.data);

      match /messages/{messageId} {
        allow read: if isReader(getThread(threadId));
        // The bound is exclusive so that it matches the app's `sequence >` queries.
        allow read: if isCoveringStaff(getThread(threadId))
          && resource.data.sequence > getThread(threadId).coverGrant.firstSequence - 1;
        // The app checks that a failed message is absent before it deletes that message's photo.
        allow get: if isCoveringStaff(getThread(threadId)) && resource == null;
      }
    }

    // Only a version 1 app writes its markers directly. Later ones call markThreadRead.
    match /readMarkers/{markerId} {
      function isValidMarker(marker) {
        let thread = getThread(marker.threadId);
        return marker.keys().hasOnly(['threadId', 'userId', 'sequence'])
          && markerId == marker.threadId + '_' + marker.userId
          && isReader(thread)
          && marker.sequence is int && marker.sequence >= 0 && marker.sequence <= thread.messageCount;
      }

      allow read: if isOwner(resource.data.userId) || isReader(getThread(resource.data.threadId));
      allow create, update: if isOwner(request.resource.data.userId) && isValidMarker(request.resource.data);
    }

    match /presence/{staffId} {
      allow get: if isMemberOf(staffId);
      allow create, update: if isOwner(staffId) && isCoach()
        && request.resource.data == { 'lastActiveAt': request.time };
    }
  }
}
