rules_version = '2';

// A path without an `allow` is closed to clients, such as payments, share links and sign-in records.
// The numbers repeat `limits` and `durations` of the domain; test/rules checks both sides of each.
service cloud.firestore {
  match /databases/{database}/documents {

    // Callers

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isAdmin() {
      return request.auth != null && request.auth.token.get('admin', false) == true;
    }

    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // An ID token outlives its account by up to an hour, so every write checks `deletedAt`.
    function hasRole(role) {
      let caller = getCaller();
      return caller.deletedAt == null && caller.role == role;
    }

    // Deleting an account also suspends its profile.
    function isApprovedOperator() {
      return request.auth != null
        && get(/databases/$(database)/documents/operatorProfiles/$(request.auth.uid)).data.status == 'approved';
    }

    // Lets the app tell a document that is gone from one that is forbidden.
    function isMissingDocument() {
      return request.auth != null && resource == null;
    }

    // Values

    function hasExactFields(data, fieldNames) {
      return data is map && data.keys().toSet() == fieldNames.toSet();
    }

    function changesOnly(fieldNames) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    function isName(value) {
      return isText(value, 100);
    }

    function hasNameAndPhone(data) {
      return isName(data.name) && data.phone is string && data.phone.matches('[+][1-9][0-9]{6,14}');
    }

    function isNumberBetween(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function hasCoordinates(data) {
      return isNumberBetween(data.lat, -90, 90) && isNumberBetween(data.lng, -180, 180);
    }

    // Accounts

    match /users/{userId} {
      allow get: if isUser(userId) || isAdmin();
      allow update: if isUser(userId)
        && resource.data.deletedAt == null
        && changesOnly(['name', 'phone'])
        && hasNameAndPhone(request.resource.data);

      match /savedPlaces/{slot} {
        function isValidPlace(place) {
          return hasExactFields(place, ['label', 'address', 'lat', 'lng'])
            && isName(place.label)
            && (place.address == null || isText(place.address, 200))
            && hasCoordinates(place);
        }

        function isValidSavedPlace(data) {
          return hasExactFields(data, ['id', 'kind', 'name', 'place'])
            && data.id == slot
            && slot.matches('[0-9]')
            && data.kind in ['home', 'work', 'other']
            && isName(data.name)
            && isValidPlace(data.place);
        }

        allow read: if isUser(userId);
        allow create, update: if isUser(userId) && isValidSavedPlace(request.resource.data) && hasRole('rider');
        allow delete: if isUser(userId) && hasRole('rider');
      }

      match /cars/{carId} {
        function isValidCar(data) {
          return hasExactFields(data, ['id', 'carType', 'carModel', 'plate'])
            && data.id == carId
            && data.carType in ['hatchback', 'sedan', 'suv', 'van']
            && isName(data.carModel)
            && data.plate is string
            && data.plate.matches('[A-Z]{2} [0-9]{2}( [A-Z]{1,3})? [0-9]{4}|[0-9]{2} BH [0-9]{4} [A-Z]{1,2}')
            && data.plate.replace(' ', '') == carId;
        }

        allow read: if isUser(userId);
        allow create, update: if isUser(userId) && isValidCar(request.resource.data) && hasRole('operator');
        allow delete: if isUser(userId) && hasRole('operator');
      }

      match /drivers/{driverId} {
        function isValidDriver(data) {
          return hasExactFields(data, ['id', 'name', 'phone'])
            && data.id == driverId
            && driverId.size() <= 128
            && hasNameAndPhone(data);
        }

        allow read: if isUser(userId);
        allow create, update: if isUser(userId) && isValidDriver(request.resource.data) && hasRole('operator');
        allow delete: if isUser(userId) && hasRole('operator');
      }
    }

    match /contacts/{contactId} {
      function isOwnSlot() {
        let prefix = request.auth.uid + '_';
        return contactId in [prefix + '0', prefix + '1', prefix + '2', prefix + '3', prefix + '4'];
      }

      function isValidContact(data) {
        return hasExactFields(data, ['id', 'riderId', 'name', 'phone'])
          && data.id == contactId
          && isUser(data.riderId)
          && hasNameAndPhone(data);
      }

      allow get: if isOwnSlot();
      allow list: if isUser(resource.data.riderId);
      allow create, update: if isOwnSlot() && isValidContact(request.resource.data) && hasRole('rider');
      allow delete: if isOwnSlot() && hasRole('rider');
    }

    match /operatorProfiles/{operatorId} {
      allow get: if isUser(operatorId);
      allow read: if isAdmin();

      match /earnings/{dayKey} {
        allow read: if isUser(operatorId);
      }
    }

    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.userId);
      allow update: if isUser(resource.data.userId)
        && changesOnly(['read'])
        && request.resource.data.read is bool
        && getCaller().deletedAt == null;
    }

    // Requests and quotes

    match /requests/{requestId} {
      function isRequestRider() {
        return isUser(get(/databases/$(database)/documents/requests/$(requestId)).data.riderId);
      }

      function hasOwnQuote() {
        return exists(/databases/$(database)/documents/requests/$(requestId)/quotes/$(request.auth.uid));
      }

      allow read: if isUser(resource.data.riderId);
      allow read: if resource.data.status == 'open' && isApprovedOperator();
      allow get: if isMissingDocument() || hasOwnQuote();

      match /private/details {
        allow get: if isMissingDocument() || isUser(resource.data.riderId);
      }

      // Quotes are sealed: the rider reads all of them, an operator only their own.
      match /quotes/{operatorId} {
        allow get: if isUser(operatorId);
        allow read: if isRequestRider();

        match /private/driver {
          allow get: if isUser(operatorId);
        }
      }

      match /declines/{operatorId} {
        allow get: if isUser(operatorId);
        allow read: if isRequestRider();
      }
    }

    match /{parentPath=**}/quotes/{operatorId} {
      allow list: if isUser(resource.data.operatorId);
    }

    match /{parentPath=**}/declines/{operatorId} {
      allow list: if isUser(resource.data.operatorId);
    }

    // Trips

    match /trips/{tripId} {
      function getTrip() {
        return get(/databases/$(database)/documents/trips/$(tripId)).data;
      }

      function isTripParty(trip) {
        return isUser(trip.riderId) || isUser(trip.operatorId);
      }

      allow read: if isAdmin() || isTripParty(resource.data);
      allow get: if isMissingDocument();

      match /private/secrets {
        allow get: if isMissingDocument() || isUser(resource.data.riderId);
      }

      match /pings/{pingId} {
        function isTripTracked(trip) {
          return trip.status == 'enRoute' || (trip.status == 'inProgress' && trip.leg != 'stay');
        }

        function isValidPing(ping) {
          return hasExactFields(ping, ['tripId', 'deviceId', 'lat', 'lng', 'heading', 'at', 'deleteAt'])
            && ping.tripId == tripId
            && ping.deviceId is string
            && hasCoordinates(ping)
            && (ping.heading == null || isNumberBetween(ping.heading, 0, 360))
            && ping.at is int
            && string(ping.at) == pingId
            && timestamp.value(ping.at) <= request.time + duration.value(1, 'm')
            && ping.deleteAt == timestamp.value(ping.at) + duration.value(30, 'd');
        }

        // Approval is not checked, so that a suspended operator can finish a running trip.
        function canSendPing(ping) {
          let trip = getTrip();
          return isValidPing(ping)
            && isUser(trip.operatorId)
            && isTripTracked(trip)
            && ping.deviceId == trip.trackingDeviceId
            && ping.at >= trip.createdAt
            && hasRole('operator');
        }

        allow read: if isTripParty(getTrip());
        allow create: if canSendPing(request.resource.data);
        // An upload that was interrupted sends its pings again.
        allow update: if changesOnly([]) && canSendPing(request.resource.data);
      }
    }

    // Support

    match /reports/{reportId} {
      allow read: if isAdmin() || isUser(resource.data.riderId);
    }

    match /adminActions/{actionId} {
      allow read: if isAdmin();
    }
  }
}
