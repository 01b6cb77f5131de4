rules_version = '2';

// Only a document's owner writes it directly. Every other write, and every delete, goes through a callable.
// Sizes repeat LIMITS in domain/src/limits.ts. Reading a missing field or document is an error, which denies.
service cloud.firestore {
  match /databases/{database}/documents {

    // ---- Caller ----

    function getPath(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function getCallerTeamId() {
      return request.auth.token.get('team_id', null);
    }

    function matchesClaims(profile) {
      return profile.active && profile.role == request.auth.token.role && profile.team_id == getCallerTeamId();
    }

    // A token outlives a deactivation or a demotion by up to an hour, so the profile has to agree with it.
    function isStaff() {
      return request.auth != null && matchesClaims(get(getPath('profiles', request.auth.uid)).data);
    }

    function hasRole(role) {
      return request.auth.token.role == role;
    }

    function canAccess(data, ownerField) {
      return hasRole('admin')
        || data[ownerField] == request.auth.uid
        || (hasRole('manager') && getCallerTeamId() != null && data.team_id == getCallerTeamId());
    }

    // A missing document is readable, so that a transaction can check that an id is unused.
    function canRead(ownerField) {
      return isStaff() && (resource == null || canAccess(resource.data, ownerField));
    }

    // ---- Values ----

    // Counts code points, as the domain's schemas do: size() alone counts an emoji twice.
    function isText(value, maxLength) {
      return value.replace('[\\x{10000}-\\x{10FFFF}]', '_').size() <= maxLength;
    }

    function isRequiredText(value, maxLength) {
      return isText(value, maxLength) && value.trim() != '';
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9_-]{1,128}');
    }

    function isDayKey(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    // Rules know no time zones, so `instant` only has to fall on `day` in some zone: within 26 hours of noon UTC.
    function isDayOf(day, instant) {
      let noon = timestamp.date(int(day[0:4]), int(day[5:7]), int(day[8:10])).toMillis() + 43200000;
      return isDayKey(day) && math.abs(instant - noon) <= 93600000;
    }

    // Allows a clock that is five minutes fast: MAX_CLOCK_SKEW_MS in the domain.
    function isPastInstant(value) {
      return value is int && value >= 0 && value <= request.time.toMillis() + 300000;
    }

    function isNearRequestTime(value, maxMinutes) {
      return value is int && math.abs(value - request.time.toMillis()) <= maxMinutes * 60000;
    }

    function isOptionalPosition(lat, lng) {
      return (lat == null || math.abs(lat) <= 90) && (lng == null || math.abs(lng) <= 180);
    }

    function isOptionalDistance(meters) {
      return meters == null || meters >= 0;
    }

    // ---- Writes ----

    function isOwnWrite(data, id, ownerField) {
      return isStaff() && data[ownerField] == request.auth.uid && data.id == id && data.synced_at == request.time;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // The next three functions cover the fields of EditableRecord.
    function hasOnlyRecordFields(data, fields) {
      return data.keys().hasOnly(fields.concat([
        'id', 'team_id', 'created_by', 'created_at', 'updated_at', 'revision', 'former_owner_ids',
        'handed_over_at', 'synced_at'
      ]));
    }

    function isOwnCreate(data, id, ownerField) {
      return isOwnWrite(data, id, ownerField)
        && isId(id)
        && isId(data.revision)
        && isPastInstant(data.updated_at)
        && data.created_at is int && data.created_at >= 0 && data.created_at <= data.updated_at
        && data.created_by == request.auth.uid
        && data.former_owner_ids == []
        && data.handed_over_at == null;
    }

    function isOwnUpdate(data, id, ownerField, editableFields) {
      return isOwnWrite(data, id, ownerField)
        && isId(data.revision)
        && isPastInstant(data.updated_at)
        && changesOnly(editableFields.concat(['updated_at', 'revision', 'synced_at']));
    }

    function getCustomer(data) {
      return get(getPath('customers', data.customer_id)).data;
    }

    function hasLiveCustomer(data) {
      let customer = getCustomer(data);
      return customer.deleted_at == null && customer.name == data.customer_name && canAccess(customer, 'owner_id');
    }

    function keepsCustomer(data, stored) {
      return data.customer_id == stored.customer_id && data.customer_name == stored.customer_name;
    }

    // ---- Collections that owners write ----

    match /customers/{id} {
      function isValidCustomer(data) {
        return isRequiredText(data.name, 200)
          && data.type in ['retailer', 'wholesaler', 'other']
          && isText(data.contact_person, 200)
          && data.phone.matches('[+]?[0-9]{7,15}')
          && data.phone_key == data.phone.replace('[+]', '00')
          && isText(data.area, 200)
          && isText(data.address, 500)
          && isOptionalPosition(data.lat, data.lng)
          && isText(data.notes, 5000)
          && isText(data.sort_key, 1000)
          && data.search_keys is list && data.search_keys.size() <= 1000;
      }

      function isCustomerCreate(data) {
        return isOwnCreate(data, id, 'owner_id')
          && hasOnlyRecordFields(data, [
            'name', 'type', 'contact_person', 'phone', 'area', 'address', 'lat', 'lng', 'notes', 'owner_id', 'code',
            'last_visit_at', 'last_order', 'deleted_at', 'sort_key', 'search_keys', 'phone_key', 'code_key'
          ])
          && data.team_id == getCallerTeamId()
          && [data.code, data.code_key, data.last_visit_at, data.last_order, data.deleted_at].hasOnly([null]);
      }

      function isCustomerUpdate(data, stored) {
        return stored.deleted_at == null
          && isOwnUpdate(data, id, 'owner_id', [
            'name', 'type', 'contact_person', 'phone', 'area', 'address', 'lat', 'lng', 'notes', 'sort_key',
            'search_keys', 'phone_key'
          ]);
      }

      allow read: if canRead('owner_id');
      allow create: if isCustomerCreate(request.resource.data) && isValidCustomer(request.resource.data);
      allow update: if isCustomerUpdate(request.resource.data, resource.data) && isValidCustomer(request.resource.data);
    }

    match /tasks/{id} {
      function isValidTask(data) {
        return isRequiredText(data.title, 200)
          && isText(data.notes, 5000)
          && data.due_at is int && data.due_at >= 0 && data.due_at <= timestamp.date(9999, 1, 1).toMillis();
      }

      function isTaskMove(from, to) {
        return from == to
          || (from == 'open' && to in ['in_progress', 'cancelled'])
          || (from == 'in_progress' && to in ['done', 'cancelled']);
      }

      function hasOptionalCustomer(data) {
        return data.customer_id == null ? data.customer_name == null : hasLiveCustomer(data);
      }

      function hasValidCompletion(data, stored) {
        return data.status == 'done' && stored.status != 'done'
          ? data.completed_at == data.updated_at && isDayOf(data.day, data.completed_at)
          : data.completed_at == stored.completed_at && data.day == stored.day;
      }

      function isTaskCreate(data) {
        return isOwnCreate(data, id, 'assignee_id')
          && hasOnlyRecordFields(data, [
            'title', 'notes', 'due_at', 'assignee_id', 'customer_id', 'customer_name', 'status', 'completed_at', 'day'
          ])
          && data.team_id == getCallerTeamId()
          && isTaskMove('open', data.status)
          && data.completed_at == null
          && data.day == null
          && hasOptionalCustomer(data);
      }

      function isTaskUpdate(data, stored) {
        return isOwnUpdate(data, id, 'assignee_id', [
            'title', 'notes', 'due_at', 'customer_id', 'customer_name', 'status', 'completed_at', 'day'
          ])
          && isTaskMove(stored.status, data.status)
          && hasValidCompletion(data, stored)
          && (keepsCustomer(data, stored) || hasOptionalCustomer(data));
      }

      allow read: if canRead('assignee_id');
      allow create: if isTaskCreate(request.resource.data) && isValidTask(request.resource.data);
      allow update: if isTaskUpdate(request.resource.data, resource.data) && isValidTask(request.resource.data);
    }

    match /visits/{id} {
      function isValidPlan(data) {
        return data.day == data.planned_for
          && data.day != null
          && data.check_in_at == null
          && data.check_out_at == null
          && data.auto_closed == false;
      }

      // 43200000 is 12 hours: MAX_VISIT_DURATION_MS in the domain.
      function isValidCheckOut(data) {
        let durationMs = data.check_out_at - data.check_in_at;
        return durationMs is int
          && (data.auto_closed ? durationMs == 43200000 : durationMs >= 0 && durationMs <= 43200000 && data.outcome != null);
      }

      function isValidLog(data) {
        return isPastInstant(data.check_in_at)
          && isDayOf(data.day, data.check_in_at)
          && (data.status == 'completed'
            ? isValidCheckOut(data)
            : data.status == 'in_progress' && data.check_out_at == null && data.auto_closed == false);
      }

      function isValidVisit(data) {
        return (data.status in ['planned', 'missed'] ? isValidPlan(data) : isValidLog(data))
          && (data.planned_for == null || isDayKey(data.planned_for))
          && data.plan_index is number
          && isOptionalPosition(data.check_in_lat, data.check_in_lng)
          && isOptionalPosition(data.check_out_lat, data.check_out_lng)
          && isOptionalDistance(data.check_in_accuracy)
          && isOptionalDistance(data.check_in_distance)
          && isOptionalDistance(data.check_out_accuracy)
          && data.location_missing == (data.check_in_at != null && data.check_in_lat == null)
          && data.outcome in [null, 'order_taken', 'follow_up', 'not_interested', 'closed']
          && isText(data.notes, 5000);
      }

      // A visit acquires the rep's lock in the transaction that opens it, and releases it in the one that ends it.
      function updatesLock(wasOpen, isOpen) {
        return wasOpen == isOpen || isOpen == (getAfter(getPath('visitLocks', request.auth.uid)).data.visit_id == id);
      }

      function isCheckInUndo(data, stored) {
        return data.status == 'planned'
          && (stored.status == 'in_progress' || (stored.auto_closed && data.updated_at < stored.check_out_at));
      }

      function keepsLoggedTimes(data, stored) {
        return data.check_in_at == stored.check_in_at
          && (stored.status == 'in_progress'
            || (data.status == 'completed' && (stored.auto_closed || data.check_out_at == stored.check_out_at)));
      }

      function isStartedVisitUpdate(data, stored) {
        return keepsCustomer(data, stored)
          && data.planned_for == stored.planned_for
          && (keepsLoggedTimes(data, stored) || isCheckInUndo(data, stored));
      }

      function isPlannedVisitUpdate(data, stored) {
        return (data.status != 'missed' || (stored.status == 'missed' && data.day == stored.day))
          && (keepsCustomer(data, stored) || hasLiveCustomer(data));
      }

      function isVisitCreate(data) {
        let teamId = getCallerTeamId();
        return isOwnCreate(data, id, 'rep_id')
          && hasOnlyRecordFields(data, [
            'customer_id', 'customer_name', 'rep_id', 'planned_for', 'plan_index', 'status', 'day', 'check_in_at',
            'check_in_lat', 'check_in_lng', 'check_in_accuracy', 'check_in_distance', 'check_out_at', 'check_out_lat',
            'check_out_lng', 'check_out_accuracy', 'location_missing', 'auto_closed', 'outcome', 'notes'
          ])
          && data.team_id == (teamId == null ? getCustomer(data).team_id : teamId)
          && data.status != 'missed'
          && hasLiveCustomer(data)
          && updatesLock(false, data.status == 'in_progress');
      }

      function isVisitUpdate(data, stored) {
        return isOwnUpdate(data, id, 'rep_id', [
            'customer_id', 'customer_name', 'planned_for', 'plan_index', 'status', 'day', 'check_in_at',
            'check_in_lat', 'check_in_lng', 'check_in_accuracy', 'check_in_distance', 'check_out_at', 'check_out_lat',
            'check_out_lng', 'check_out_accuracy', 'location_missing', 'auto_closed', 'outcome', 'notes'
          ])
          && (stored.check_in_at == null ? isPlannedVisitUpdate(data, stored) : isStartedVisitUpdate(data, stored))
          && updatesLock(stored.status == 'in_progress', data.status == 'in_progress');
      }

      allow read: if canRead('rep_id');
      allow create: if isVisitCreate(request.resource.data) && isValidVisit(request.resource.data);
      allow update: if isVisitUpdate(request.resource.data, resource.data) && isValidVisit(request.resource.data);
    }

    match /visitLocks/{id} {
      function isOwnOpenVisit(visitId) {
        let visit = getAfter(getPath('visits', visitId)).data;
        return visit.status == 'in_progress' && visit.rep_id == id;
      }

      function isLockWrite(data, holderId) {
        return isOwnWrite(data, id, 'id')
          && data.keys().hasOnly(['id', 'visit_id', 'synced_at'])
          && (holderId == null ? isOwnOpenVisit(data.visit_id) : data.visit_id == null && !isOwnOpenVisit(holderId));
      }

      allow get: if isStaff() && id == request.auth.uid;
      allow create: if isLockWrite(request.resource.data, null);
      allow update: if isLockWrite(request.resource.data, resource.data.visit_id);
    }

    match /orders/{id} {
      // Lines exceed the rules' expression limit. submitOrder validates and prices them, and ignores these totals.
      function isValidDraft(data) {
        return data.status == 'draft'
          && (data.visit_id == null || isId(data.visit_id))
          && data.lines is list && data.lines.size() >= 1 && data.lines.size() <= 500
          && data.subtotal is int
          && data.discount_total is int
          && data.total is int
          && data.ready_to_submit is bool;
      }

      function isUnderCustomerTeam(data) {
        return hasLiveCustomer(data) && data.team_id == getCustomer(data).team_id;
      }

      function isDraftCreate(data) {
        return isOwnCreate(data, id, 'rep_id')
          && hasOnlyRecordFields(data, [
            'customer_id', 'customer_name', 'rep_id', 'visit_id', 'lines', 'subtotal', 'discount_total', 'total',
            'ready_to_submit', 'status', 'number', 'submitted_at', 'day', 'mistake_note', 'decided_by', 'decided_at',
            'reject_reason', 'delivered_at', 'external_ref', 'sync_state', 'sync_attempt_count', 'next_attempt_at'
          ])
          && [
            data.number, data.submitted_at, data.day, data.mistake_note, data.decided_by, data.decided_at,
            data.reject_reason, data.delivered_at, data.external_ref, data.next_attempt_at
          ].hasOnly([null])
          && data.sync_state == 'pending'
          && data.sync_attempt_count == 0
          && isUnderCustomerTeam(data);
      }

      function isDraftUpdate(data, stored) {
        return isOwnUpdate(data, id, 'rep_id', [
            'customer_id', 'customer_name', 'team_id', 'visit_id', 'lines', 'subtotal', 'discount_total', 'total',
            'ready_to_submit'
          ])
          && ((keepsCustomer(data, stored) && data.team_id == stored.team_id) || isUnderCustomerTeam(data));
      }

      allow read: if canRead('rep_id');
      allow create: if isDraftCreate(request.resource.data) && isValidDraft(request.resource.data);
      allow update: if isDraftUpdate(request.resource.data, resource.data) && isValidDraft(request.resource.data);
    }

    match /messages/{id} {
      function isChannelMember(data) {
        return data.channel == 'company' || (getCallerTeamId() != null && data.channel == getCallerTeamId());
      }

      function isMessageCreate(data) {
        return isOwnWrite(data, id, 'sender_id')
          && data.keys().hasOnly(['id', 'channel', 'sender_id', 'body', 'sent_at', 'synced_at'])
          && isId(id)
          && (isChannelMember(data) || (hasRole('admin') && exists(getPath('teams', data.channel))))
          && isRequiredText(data.body, 2000)
          && isNearRequestTime(data.sent_at, 2);
      }

      allow read: if isStaff() && (resource == null || hasRole('admin') || isChannelMember(resource.data));
      allow create: if isMessageCreate(request.resource.data);
    }

    match /deletionRequests/{id} {
      function isOpenRequest(data) {
        return isOwnWrite(data, id, 'user_id')
          && data.keys().hasOnly(['id', 'user_id', 'status', 'requested_at', 'resolved_at', 'note', 'synced_at'])
          && id == request.auth.uid
          && data.status == 'open'
          && isNearRequestTime(data.requested_at, 5)
          && data.resolved_at == null
          && data.note == '';
      }

      allow get: if isStaff() && (hasRole('admin') || id == request.auth.uid);
      allow list: if isStaff() && (hasRole('admin') || resource.data.user_id == request.auth.uid);
      allow create: if isOpenRequest(request.resource.data);
      allow update: if resource.data.status == 'refused' && isOpenRequest(request.resource.data);
    }

    match /profiles/{id} {
      // The app learns of a deactivation, or of a new role or team, by listening to the user's own profile.
      allow get: if request.auth != null && id == request.auth.uid;
      allow read: if isStaff();
      allow update: if isOwnWrite(request.resource.data, id, 'id')
        && changesOnly(['locale', 'synced_at'])
        && request.resource.data.locale in [null, 'en', 'es'];
    }

    // ---- Collections that only the server writes. Any other, such as counters, is also unreadable. ----

    match /activityEvents/{id} {
      allow read: if canRead('user_id');
    }

    match /figures/{id} {
      allow read: if canRead('rep_id');
    }

    match /targets/{id} {
      allow read: if canRead('rep_id');
    }

    match /products/{id} {
      allow read: if isStaff();
    }

    match /teams/{id} {
      allow read: if isStaff();
    }

    match /settings/{id} {
      allow read: if isStaff();
    }

    match /syncEvents/{id} {
      allow read: if isStaff() && hasRole('admin');
    }

    match /tombstones/{id} {
      allow get: if isStaff();
    }
  }
}
