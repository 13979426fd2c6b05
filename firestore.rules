rules_version = '2';

// Clients only read. Every write is an operation that a Cloud Function checks and commits.
// These rules implement the table in domain/registry/visibility.ts; tests/rules compares the two.
service cloud.firestore {
  match /databases/{database}/documents {
    match /companies/{companyId} {
      function hasCompanyClaim() {
        return request.auth != null && request.auth.token.get('companyId', null) == companyId;
      }

      // Role and status come from the user document, because a token's claims never change.
      function getUser() {
        return get(/databases/$(database)/documents/companies/$(companyId)/users/$(request.auth.uid)).data;
      }

      function isActiveMember() {
        return hasCompanyClaim()
          && getUser().status == 'active'
          && getUser().sessionVersion == request.auth.token.get('sessionVersion', null);
      }

      function isManager() {
        return getUser().role == 'manager' || getUser().isAdmin == true;
      }

      function isOwner() {
        return resource.data.userId == request.auth.uid;
      }

      // An address that the office attaches starts a new identity; see domain/records/identities.ts.
      function getIdentityId() {
        return getUser().get('identityId', null) == null ? request.auth.uid : getUser().identityId;
      }

      allow get: if isActiveMember();

      match /sync/sequence {
        allow get: if isActiveMember();
      }

      // A pending or disabled user watches their own document to learn of a change of status.
      match /users/{userId} {
        allow get: if hasCompanyClaim() && request.auth.uid == userId;
      }

      match /{collection}/{recordId} {
        allow read: if collection in [
          'places', 'users', 'tools', 'kits', 'toolEvents', 'transfers', 'transferLines', 'counts',
          'inspectionSchedules', 'inspections', 'archivedRecords',
          'retiredLabels', 'categories', 'items', 'bins', 'stockMoves', 'reorders', 'toolRequests',
          'pools', 'projects', 'planSheets', 'tasks', 'comments', 'equipmentRequests'
        ] && isActiveMember();

        allow read: if collection in [
          'purchaseOrders', 'orderCounters',
          'prices', 'toolPeriods', 'repairs', 'theftReports', 'theftLines',
          'toolPurchases', 'itemExtras', 'imports', 'importOrigins', 'importAnswers', 'removedRecords'
        ]
          && isActiveMember() && (getUser().role == 'warehouse' || isManager());

        allow read: if collection in ['companySecrets', 'userContacts', 'invites', 'addressChanges']
          && isActiveMember() && isManager();

        allow read: if collection in ['deferredDecisions', 'operationResults']
          && isActiveMember() && isOwner();

        allow read: if collection == 'notifications'
          && isActiveMember() && resource.data.userId == getIdentityId();

        allow read: if collection in ['conversations', 'messages']
          && isActiveMember() && getIdentityId() in resource.data.participantIds;

        allow read: if collection in ['signatures', 'qualifications', 'cardWarnings']
          && isActiveMember() && (getUser().role in ['foreman', 'warehouse'] || isManager() || isOwner());

        allow read: if collection == 'certifications'
          && isActiveMember() && (getUser().role == 'foreman' || isManager() || isOwner());
      }
    }
  }
}
