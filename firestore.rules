rules_version = '2';

// A path that no rule allows is denied. The functions use the Admin SDK, which bypasses rules.
service cloud.firestore {
  match /databases/{database}/documents {
    // Tickets are paid for, so only the functions write them. `registerInstall` sets the claim.
    match /tickets/{ticketId} {
      allow read: if request.auth != null && request.auth.token.installId == resource.data.installId;
    }

    match /{document=**} {
      allow read, write: if false;
    }
  }
}
