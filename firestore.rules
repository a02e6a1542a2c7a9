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

    match /catalog/manifest {
      allow get: if isSignedIn();
    }

    match /catalogChunks/{chunkId} {
      allow get: if isSignedIn();
    }

    match /users/{userId} {
      allow get: if isOwner(userId);
    }

    match /members/{memberId} {
      allow get: if isOwner(memberId) || isAssignedStaff(memberId);

      match /days/{date} {
        allow read: if isOwner(memberId) || isAssignedStaff(memberId);
      }

      match /progress/{year} {
        allow read: if isOwner(memberId) || isAssignedStaff(memberId);
      }
    }
  }
}
