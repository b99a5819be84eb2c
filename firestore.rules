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

    // The same pattern as recordIdSchema in domain/schemas.ts.
    function isRecordId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}');
    }

    // The same characters as isBlankText in domain/text.ts.
    function isBlankText(text) {
      return text.matches('[\\s\\v\\p{Z}\\x{200B}-\\x{200F}\\x{2060}\\x{FEFF}]*');
    }

    function getRecord(collectionName, recordId) {
      return get(/databases/$(database)/documents/$(collectionName)/$(recordId)).data;
    }

    match /{collectionName}/{recordId} {
      allow read: if collectionName in [
          'supervisions', 'chapters', 'drafts', 'notes', 'meetings', 'messages', 'activityEvents',
          'logEntries'
        ]
        && isMember(resource.data);
    }

    match /users/{userId} {
      allow get: if isUser(userId);
    }

    match /officeHours/{lecturerId} {
      allow get: if isUser(lecturerId);
    }

    match /inviteCodes/{code} {
      allow read: if isUser(resource.data.lecturerId);
    }

    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.userId);

      allow update: if isUser(resource.data.userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['read'])
        && request.resource.data.read == true;
    }

    match /messages/{messageId} {
      function hasExactFields(message) {
        return message.keys().toSet() == [
          'supervisionId', 'memberIds', 'senderId', 'body', 'draftRef', 'sentAt', 'readAt'
        ].toSet();
      }

      // size() counts UTF-16 units.
      function hasValidBody(message) {
        return message.body is string
          && message.body.size() <= 2000
          && (!isBlankText(message.body) || (message.body == '' && message.draftRef != null));
      }

      function hasActiveSupervision(message) {
        let supervision = getRecord('supervisions', message.supervisionId);
        return supervision.status == 'active' && supervision.memberIds == message.memberIds;
      }

      function hasValidDraftRef(message) {
        return message.draftRef == null
          || (isRecordId(message.draftRef)
            && getRecord('drafts', message.draftRef).supervisionId == message.supervisionId);
      }

      function isValidNewMessage(message) {
        return hasExactFields(message)
          && isUser(message.senderId)
          && isMember(message)
          && message.sentAt == request.time
          && message.readAt == null
          && hasValidBody(message)
          && isRecordId(message.supervisionId)
          && hasActiveSupervision(message)
          && hasValidDraftRef(message);
      }

      allow create: if isRecordId(messageId) && isValidNewMessage(request.resource.data);
    }
  }
}
