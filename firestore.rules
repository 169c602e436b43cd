rules_version = '2';

// Whatever is not allowed here is denied. Functions write everything else.
service cloud.firestore {
  match /databases/{database}/documents {
    function dataAt(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    // A token outlives its sign-in by up to an hour, so the sign-in is looked up.
    function isOwner(customerId) {
      return request.auth != null
        && request.auth.uid == customerId
        && dataAt('signIns', request.auth.token.signInId).customerId == customerId;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    match /{collection}/{id} {
      allow read: if collection in [
          'subscriptions', 'bills', 'orders', 'payments', 'usage', 'routers',
          'wifiJobs', 'tickets', 'signIns', 'notifications'
        ]
        && isOwner(resource.data.customerId);
    }

    match /customers/{customerId} {
      function arePrefs(prefs) {
        return prefs.keys().hasOnly(['billIssued', 'billDue', 'ticketUpdates', 'network', 'whatsapp'])
          && prefs.billIssued is bool
          && prefs.billDue is bool
          && prefs.ticketUpdates is bool
          && prefs.network is bool
          && prefs.get('whatsapp', false) is bool;
      }

      allow get: if isOwner(customerId);
      allow update: if isOwner(customerId)
        && changesOnly(['language', 'theme', 'notificationPrefs'])
        && request.resource.data.language in ['id', 'en']
        && request.resource.data.theme in ['system', 'light', 'dark']
        && arePrefs(request.resource.data.notificationPrefs);
    }

    match /notifications/{id} {
      allow update: if isOwner(resource.data.customerId)
        && changesOnly(['readAt'])
        && request.resource.data.readAt is timestamp;
    }

    match /tickets/{ticketId}/messages/{id} {
      function isOwnPhoto(url) {
        let photo = dataAt('photos', url.split('/photo/')[1]);
        return photo.customerId == request.auth.uid && photo.url == url;
      }

      function isCustomerMessage(message) {
        return message.keys().hasOnly([
            'ticketId', 'sender', 'text', 'photoUrl', 'sentAt', 'deliveryState', 'clientId'
          ])
          && message.ticketId == ticketId
          && message.sender == 'customer'
          && message.sentAt == request.time
          && message.deliveryState == 'sent'
          && message.get('clientId', 'none').matches('[A-Za-z0-9_-]{1,64}')
          && message.text is string
          && message.text.size() <= 2000
          && (message.photoUrl == null
            ? message.text.trim().size() > 0
            : isOwnPhoto(message.photoUrl));
      }

      allow read: if isOwner(dataAt('tickets', ticketId).customerId);
      allow create: if isOwner(dataAt('tickets', ticketId).customerId)
        && dataAt('tickets', ticketId).status != 'closed'
        && dataAt('customers', request.auth.uid).status != 'suspended'
        && isCustomerMessage(request.resource.data);
    }
  }
}
