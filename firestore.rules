rules_version = '2';

// A collection or an operation that is not listed here is available to the server alone.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isMember(record) {
      return request.auth != null && request.auth.uid in record.memberIds;
    }

    match /users/{userId} {
      allow get: if isUser(userId);
    }

    match /inviteCodes/{code} {
      allow read: if isUser(resource.data.lecturerId);
    }

    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.userId);
    }

    match /{collectionName}/{recordId} {
      allow read: if collectionName in [
          'supervisions', 'chapters', 'drafts', 'notes', 'meetings', 'messages', 'activityEvents',
          'logEntries'
        ]
        && isMember(resource.data);
    }
  }
}
