openapi: 3.0.3
info:
  title: Bible Family Tree API
  version: 1.0.0
  description: |
    JSON is camelCase. Times are RFC 3339 in UTC and may omit trailing zeros, so compare instants,
    not strings. String lengths count Unicode code points. Every failure is an `Error`.

security:
  - sessionToken: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report whether the server can reach MySQL.
      security: []
      responses:
        '200':
          description: MySQL answered a ping.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }

  /auth/request-code:
    post:
      operationId: requestCode
      summary: Email a six-digit sign-in code, replacing any earlier one.
      description: |
        The response does not depend on whether an account exists.
        Errors: `invalid_email`, `rate_limited`, `mail_delivery_failed`, `service_unavailable`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '204':
          description: The mail server accepted the message.
        default: { $ref: '#/components/responses/Error' }

  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchange a sign-in code for a session, creating the account on first use.
      description: |
        A code is valid for 10 minutes, one use and 5 attempts.
        Errors: `invalid_email`, `code_incorrect`, `code_expired` (also when it was used or never
        requested), `code_attempts_exceeded`, `rate_limited`, `service_unavailable`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeVerification' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }

  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the calling session.
      responses:
        '204':
          description: The session is revoked.
        default: { $ref: '#/components/responses/Error' }

  /account/deletion:
    post:
      operationId: deleteAccount
      summary: Erase the email address, notes, sets, preferences and sessions.
      description: |
        Entitlement records stay. Afterwards every token of the account gets `401 account_deleted`,
        including a repeat of this request.
      responses:
        '204':
          description: The account is deleted.
        default: { $ref: '#/components/responses/Error' }

  /translations:
    get:
      operationId: listTranslations
      summary: List the translations, the default first.
      security: []
      responses:
        '200':
          description: The translations.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TranslationList' }
        default: { $ref: '#/components/responses/Error' }

  /verses:
    get:
      operationId: getVerses
      summary: Read up to 200 consecutive verses of one chapter.
      description: |
        The default translation (`web`) ignores the token. The others need a session and an active
        entitlement. Errors: `unknown_translation`, `unknown_book`, `invalid_verse_range`,
        `verse_not_found`, `entitlement_required`.
      security:
        - {}
        - sessionToken: []
      parameters:
        - name: translation
          in: query
          required: true
          schema: { $ref: '#/components/schemas/TranslationId' }
        - name: book
          in: query
          required: true
          description: USFM code, such as `GEN` or `1CH`.
          schema: { type: string }
        - name: chapter
          in: query
          required: true
          schema: { type: integer, minimum: 1 }
        - name: from
          in: query
          required: true
          schema: { type: integer, minimum: 1 }
        - name: to
          in: query
          description: The last verse, inclusive. Defaults to `from`.
          schema: { type: integer, minimum: 1 }
      responses:
        '200':
          description: The passage.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Passage' }
        default: { $ref: '#/components/responses/Error' }

  /sync:
    get:
      operationId: getChanges
      summary: Read one page of the records that changed after a cursor.
      description: Needs no entitlement, so a refunded user can still read their notes.
      parameters:
        - name: since
          in: query
          description: The `cursor` of the previous page, unchanged. Absent on the first pull.
          schema: { type: string, format: date-time }
      responses:
        '200':
          description: The changes, tombstones included.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChangePage' }
        default: { $ref: '#/components/responses/Error' }

  /notes/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putNote
      summary: Create or replace a note.
      description: |
        The newest `updatedAt` wins, and the stored version wins a tie. When `baseUpdatedAt` is not
        the stored `updatedAt` and the bodies differ, the losing body joins `conflictVersions`.
        Repeating a request changes nothing. Errors: `entitlement_required`, `note_limit_reached`,
        `conflict_limit_reached` (the note already has 20 conflict versions).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NoteInput' }
      responses:
        '200':
          description: The stored note, which may be a newer version or a tombstone.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Note' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteNote
      summary: Replace a note with a tombstone, even when the server never saw the note.
      description: |
        A stored body that the deleting device never saw joins the tombstone's `conflictVersions`.
        Errors: `entitlement_required`, `conflict_limit_reached`.
      parameters:
        - $ref: '#/components/parameters/DeletionTime'
        - name: baseUpdatedAt
          in: query
          description: The `updatedAt` of the last server version that the device saw, if any.
          schema: { type: string, format: date-time }
        - name: editId
          in: query
          schema: { $ref: '#/components/schemas/EditId' }
      responses:
        '200':
          description: The tombstone, or the stored note when that is newer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Note' }
        default: { $ref: '#/components/responses/Error' }

  /notes/{id}/conflict-versions/{versionId}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
      - name: versionId
        in: path
        required: true
        schema: { type: string }
    delete:
      operationId: dismissConflictVersion
      summary: Remove one entry of a note's `conflictVersions`.
      description: |
        Leaves `updatedAt` unchanged and advances the cursor. An unknown `versionId` changes nothing.
        Errors: `entitlement_required`, `not_found` (no such note).
      responses:
        '200':
          description: The stored note or tombstone.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Note' }
        default: { $ref: '#/components/responses/Error' }

  /sets/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putStudySet
      summary: Create or replace a study set.
      description: |
        The newest `updatedAt` wins, and the stored version wins a tie.
        Errors: `entitlement_required`, `set_limit_reached`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StudySetInput' }
      responses:
        '200':
          description: The stored set, which may be a newer version or a tombstone.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StudySet' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteStudySet
      summary: Replace a study set with a tombstone, even when the server never saw the set.
      description: 'Errors: `entitlement_required`.'
      parameters:
        - $ref: '#/components/parameters/DeletionTime'
      responses:
        '200':
          description: The tombstone, or the stored set when that is newer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StudySet' }
        default: { $ref: '#/components/responses/Error' }

  /preferences:
    put:
      operationId: putPreferences
      summary: Store the translation, the viewport or both.
      description: |
        Each value comes with its own update time, and the newest wins per value.
        Errors: `entitlement_required` (only for a translation change).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Preferences' }
      responses:
        '200':
          description: The stored preferences.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Preferences' }
        default: { $ref: '#/components/responses/Error' }

  /live:
    get:
      operationId: openLiveUpdates
      summary: Open a WebSocket that tells the device when to pull.
      description: |
        Browsers cannot set headers on a WebSocket and URLs reach logs, so the client sends its
        token in the first message (`LiveAuthentication`), within 10 seconds. The server then sends
        `LiveEvent` messages: `ready` once it is subscribed, and `changed` after each write. The
        client pulls on both. A refused token closes the socket with status 4401 and the `ErrorCode`
        as the reason.
      security: []
      responses:
        '101':
          description: The connection is a WebSocket.
        default: { $ref: '#/components/responses/Error' }

  /entitlement:
    get:
      operationId: getEntitlement
      summary: Read the account's entitlement.
      responses:
        '200':
          description: The entitlement, with status `none` when there is no purchase.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entitlement' }
        default: { $ref: '#/components/responses/Error' }

  /entitlements/verify:
    post:
      operationId: verifyPurchase
      summary: Submit a store receipt.
      description: |
        The status is `pending` while the store cannot confirm the payment. Repeating the request is
        safe. Errors: the `receipt_` codes, which are final, and `store_unavailable`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PurchaseReceipt' }
      responses:
        '200':
          description: The account's entitlement.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Entitlement' }
        default: { $ref: '#/components/responses/Error' }

  /notifications/app-store:
    post:
      operationId: receiveAppStoreNotification
      summary: Receive an App Store Server Notification V2, authenticated by its signature.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppStoreNotification' }
      responses:
        '204':
          description: The notification is processed.
        default: { $ref: '#/components/responses/Error' }

  /notifications/google-play:
    post:
      operationId: receiveGooglePlayNotification
      summary: Receive a Google Play real-time developer notification from Pub/Sub.
      security:
        - googlePushToken: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GooglePlayNotification' }
      responses:
        '204':
          description: The notification is processed.
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
      description: |
        The token from `POST /auth/verify`. It never needs refreshing: a session expires only after
        365 days without a request. A 401 has one of three codes: `unauthenticated` (no valid token),
        `session_expired` (expired or signed out) or `account_deleted`.
    googlePushToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
      description: The OpenID Connect token that Pub/Sub signs for the push subscription.

  parameters:
    RecordId:
      name: id
      in: path
      required: true
      description: Chosen by the client, and scoped to the account.
      schema: { type: string, format: uuid }
    DeletionTime:
      name: updatedAt
      in: query
      required: true
      description: The time of the deletion, which competes with edits like any `updatedAt`.
      schema: { type: string, format: date-time }

  responses:
    Error:
      description: The request failed.
      headers:
        Retry-After:
          description: Seconds to wait. Sent with `rate_limited`.
          schema: { type: integer }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          type: string
          description: For developers. The app maps `code` to its own text.

    ErrorCode:
      type: string
      description: |
        | Status | Codes |
        |---|---|
        | 400 | invalid_request, invalid_email, code_incorrect, code_expired, code_attempts_exceeded, unknown_translation, unknown_book, invalid_verse_range |
        | 401 | unauthenticated, session_expired, account_deleted |
        | 403 | entitlement_required |
        | 404 | not_found, verse_not_found |
        | 409 | note_limit_reached, set_limit_reached, conflict_limit_reached, receipt_already_claimed |
        | 413 | request_too_large |
        | 422 | receipt_invalid, receipt_wrong_app, receipt_wrong_product, receipt_test_purchase, receipt_canceled, receipt_refunded |
        | 429 | rate_limited |
        | 500 | internal_error |
        | 502 | mail_delivery_failed |
        | 503 | service_unavailable, store_unavailable |
      enum:
        - invalid_request
        - invalid_email
        - code_incorrect
        - code_expired
        - code_attempts_exceeded
        - unknown_translation
        - unknown_book
        - invalid_verse_range
        - unauthenticated
        - session_expired
        - account_deleted
        - entitlement_required
        - not_found
        - verse_not_found
        - note_limit_reached
        - set_limit_reached
        - conflict_limit_reached
        - receipt_already_claimed
        - request_too_large
        - receipt_invalid
        - receipt_wrong_app
        - receipt_wrong_product
        - receipt_test_purchase
        - receipt_canceled
        - receipt_refunded
        - rate_limited
        - internal_error
        - mail_delivery_failed
        - service_unavailable
        - store_unavailable

    Health:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [ok] }

    CodeRequest:
      type: object
      required: [email]
      properties:
        email:
          type: string
          description: Case and surrounding whitespace are ignored.

    CodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string }
        code:
          type: string
          description: Six digits. Whitespace and hyphens are ignored.

    Session:
      type: object
      required: [token, userId]
      properties:
        token: { type: string }
        userId: { type: string }

    TranslationId:
      type: string
      enum: [web, kjv, asv]

    Translation:
      type: object
      required: [id, name, abbreviation, isDefault]
      properties:
        id: { $ref: '#/components/schemas/TranslationId' }
        name: { type: string, example: World English Bible }
        abbreviation: { type: string, example: WEB }
        isDefault: { type: boolean }

    TranslationList:
      type: object
      required: [translations]
      properties:
        translations:
          type: array
          items: { $ref: '#/components/schemas/Translation' }

    Passage:
      type: object
      required: [ref, text, verses, omittedVerses]
      properties:
        ref: { type: string, example: 'Ruth 4:13-17' }
        text:
          type: string
          description: The text of `verses`, joined by spaces. Empty when every verse is omitted.
        verses:
          type: array
          description: The requested verses that the translation contains, in order.
          items: { $ref: '#/components/schemas/Verse' }
        omittedVerses:
          type: array
          description: The numbers of the requested verses that the translation omits.
          items: { type: integer }

    Verse:
      type: object
      required: [number, text]
      properties:
        number: { type: integer }
        text: { type: string }

    FigureId:
      type: string
      minLength: 1
      maxLength: 64

    NoteInput:
      type: object
      required: [body, figureId, createdAt, updatedAt, baseUpdatedAt]
      properties:
        body: { type: string, maxLength: 10000 }
        figureId: { type: string, minLength: 1, maxLength: 64, nullable: true }
        createdAt: { type: string, format: date-time }
        updatedAt:
          type: string
          format: date-time
          description: Decides conflicts, with millisecond precision. The server never alters it.
        baseUpdatedAt:
          type: string
          format: date-time
          nullable: true
          description: The `updatedAt` of the server version that the edit started from; null for a new note.
        editId: { $ref: '#/components/schemas/EditId' }

    EditId:
      type: string
      minLength: 1
      maxLength: 64
      description: |
        Shared by the consecutive writes that one device makes to a note until one is acknowledged.
        Writes with the same `editId` never conflict with each other, so an edit made after a lost
        response replaces the device's own earlier text.

    Note:
      type: object
      description: A tombstone has `deleted` set and an empty body, and does not count toward the limit of 500.
      required: [id, body, figureId, createdAt, updatedAt, deleted, conflictVersions]
      properties:
        id: { type: string, format: uuid }
        body: { type: string, maxLength: 10000 }
        figureId: { type: string, nullable: true }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        deleted: { type: boolean }
        conflictVersions:
          type: array
          description: Bodies that lost a conflict, without duplicates, until the user dismisses them.
          items: { $ref: '#/components/schemas/ConflictVersion' }

    ConflictVersion:
      type: object
      required: [id, body, figureId, updatedAt]
      properties:
        id:
          type: string
          description: Assigned by the server; names the version when it is dismissed.
        body: { type: string, maxLength: 10000 }
        figureId: { type: string, nullable: true }
        updatedAt: { type: string, format: date-time }

    StudySetInput:
      type: object
      required: [title, theme, figureIds, createdAt, updatedAt]
      properties:
        title: { type: string, minLength: 1, maxLength: 80 }
        theme: { type: string, maxLength: 200 }
        figureIds:
          type: array
          minItems: 1
          maxItems: 60
          uniqueItems: true
          items: { $ref: '#/components/schemas/FigureId' }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }

    StudySet:
      type: object
      description: A tombstone has `deleted` set and empty content, and does not count toward the limit of 100.
      required: [id, title, theme, figureIds, createdAt, updatedAt, deleted]
      properties:
        id: { type: string, format: uuid }
        title: { type: string, maxLength: 80 }
        theme: { type: string, maxLength: 200 }
        figureIds:
          type: array
          maxItems: 60
          items: { $ref: '#/components/schemas/FigureId' }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        deleted: { type: boolean }

    Viewport:
      type: object
      required: [x, y, zoom]
      properties:
        x: { type: number, format: double }
        y: { type: number, format: double }
        zoom: { type: number, format: double, minimum: 0, exclusiveMinimum: true }

    Preferences:
      type: object
      description: A value and its update time are present together or absent together.
      properties:
        translationId: { $ref: '#/components/schemas/TranslationId' }
        translationUpdatedAt:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            { validate: 'required_with=TranslationID,excluded_without=TranslationID' }
        lastViewport: { $ref: '#/components/schemas/Viewport' }
        viewportUpdatedAt:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags:
            { validate: 'required_with=LastViewport,excluded_without=LastViewport' }

    ChangePage:
      type: object
      required: [notes, sets, preferences, cursor, hasMore]
      properties:
        notes:
          type: array
          items: { $ref: '#/components/schemas/Note' }
        sets:
          type: array
          items: { $ref: '#/components/schemas/StudySet' }
        preferences:
          description: Null when the preferences did not change in this page.
          nullable: true
          allOf:
            - $ref: '#/components/schemas/Preferences'
        cursor:
          type: string
          format: date-time
          description: A server time with microsecond precision. Send it back as `since` without parsing it.
        hasMore: { type: boolean }

    LiveAuthentication:
      type: object
      required: [token]
      properties:
        token: { type: string }

    LiveEvent:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [ready, changed] }

    EntitlementStatus:
      type: string
      enum: [none, pending, active, refunded]

    Entitlement:
      type: object
      description: The best of the account's purchases, in the order active, pending, refunded.
      required: [product, status, grantedAt]
      properties:
        product: { type: string, enum: [scholar] }
        status: { $ref: '#/components/schemas/EntitlementStatus' }
        grantedAt: { type: string, format: date-time, nullable: true }

    PurchaseReceipt:
      type: object
      required: [billingProvider, receipt]
      properties:
        billingProvider:
          type: string
          minLength: 1
          maxLength: 32
          description: A provider that the server is configured for, `apple` or `google`.
        receipt:
          type: string
          minLength: 1
          maxLength: 20000
          description: Apple's signed transaction or Google's purchase token.

    AppStoreNotification:
      type: object
      required: [signedPayload]
      properties:
        signedPayload: { type: string, minLength: 1 }

    GooglePlayNotification:
      type: object
      required: [message]
      properties:
        message:
          type: object
          required: [data]
          properties:
            data: { type: string, format: byte }
            messageId: { type: string }
        subscription: { type: string }
