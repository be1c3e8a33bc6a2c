rules_version = '2';

// A path that no rule allows is denied. The functions use the Admin SDK, which bypasses rules.
service cloud.firestore {
  match /databases/{database}/documents {
    // Tickets are paid for, so only the functions write them. `registerInstall` sets the claim.
    match /tickets/{ticketId} {
      allow read: if request.auth != null && request.auth.token.installId == resource.data.installId;
    }

    function isClockTime(value) {
      return value is string && value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    // Mirrors `updatePreferenceSchema`. Rules cannot loop, so the line ids are bounded as a whole,
    // and the functions ignore a document that holds an invalid one.
    function isSubscription(data) {
      let fields = ['formatVersion', 'followedLines', 'pushEnabled', 'quietStart', 'quietEnd', 'pushToken'];
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields)
        && data.formatVersion == 1
        && data.pushEnabled == true
        && data.pushToken is string && data.pushToken.size() > 0 && data.pushToken.size() <= 4096
        && data.followedLines is list && data.followedLines.size() <= 100
        && data.followedLines.join('').size() <= 100 * 256
        && ((data.quietStart == null && data.quietEnd == null)
          || (isClockTime(data.quietStart) && isClockTime(data.quietEnd)));
    }

    match /alertSubscriptions/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      allow get, delete: if isOwner();
      allow create, update: if isOwner() && isSubscription(request.resource.data);
    }

    match /{document=**} {
      allow read, write: if false;
    }
  }
}
