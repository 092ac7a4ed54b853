openapi: 3.0.3
info:
  title: Zadza API
  version: 1.0.0
paths:
  /activity:
    get:
      operationId: activity_list
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: grade
        schema:
          enum:
          - diesel
          - blend
          - unleaded
          type: string
          x-spec-enum-id: c86168170025b88a
          minLength: 1
        description: |-
          * `diesel` - Diesel
          * `blend` - Blend
          * `unleaded` - Unleaded
      - in: query
        name: month
        schema:
          type: string
          pattern: ^[0-9]{4}-(0[1-9]|1[0-2])$
      - in: query
        name: refId
        schema:
          type: string
          format: uuid
      - in: query
        name: type
        schema:
          type: string
          minLength: 1
        description: 'Comma-separated: purchase, redeem, send, receive, return, assign,
          take_back, split, merge, refund, reversal, expiry, debt, debt_recovery,
          debt_write_off, deposit, payout, chargeback, recall.'
      tags:
      - activity
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ActivityEntryPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /activity/{entry_id}:
    get:
      operationId: activity_retrieve
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: path
        name: entry_id
        schema:
          type: integer
        required: true
      tags:
      - activity
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ActivityEntry'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /activity/totals:
    get:
      operationId: activity_totals_retrieve
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: query
        name: grade
        schema:
          enum:
          - diesel
          - blend
          - unleaded
          type: string
          x-spec-enum-id: c86168170025b88a
          minLength: 1
        description: |-
          * `diesel` - Diesel
          * `blend` - Blend
          * `unleaded` - Unleaded
      - in: query
        name: lastMonth
        schema:
          type: string
          pattern: ^[0-9]{4}-(0[1-9]|1[0-2])$
      tags:
      - activity
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MonthTotalsPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /attendant/leave:
    post:
      operationId: attendant_leave_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - attendant
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /attendant/link:
    post:
      operationId: attendant_link_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      tags:
      - attendant
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LinkAttendantRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /attendant/offline-settings:
    get:
      operationId: attendant_offline_settings_retrieve
      description: An attendant's route that counts as a contact of their device.
      tags:
      - attendant
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfflineSettings'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /attendant/pump-codes:
    post:
      operationId: attendant_pump_codes_create
      description: Create a code that a customer can scan to offer a pass.
      tags:
      - attendant
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnPumpCode'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /attendant/pump-codes/{pump_code_id}:
    get:
      operationId: attendant_pump_codes_retrieve
      description: An attendant's route that counts as a contact of their device.
      parameters:
      - in: path
        name: pump_code_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attendant
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnPumpCode'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /attendant/redemptions:
    get:
      operationId: attendant_redemptions_list
      description: This attendant's fills that changed in the last 72 hours, and conflicts
        of 7 days.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - attendant
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RedemptionPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /attendant/revocations:
    get:
      operationId: attendant_revocations_retrieve
      description: An attendant's route that counts as a contact of their device.
      parameters:
      - in: query
        name: cursor
        schema:
          type: integer
          minimum: 0
          default: 0
      tags:
      - attendant
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RevocationPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /attendant/shifts/sync:
    post:
      operationId: attendant_shifts_sync_create
      description: Store this device's new and closed shifts, and list the attendant's
        last 72 hours.
      tags:
      - attendant
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShiftSyncRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShiftSync'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /attendant/stock:
    get:
      operationId: attendant_stock_retrieve
      description: A route for an attendant of an active station, which is `self.station`.
      tags:
      - attendant
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Stock'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    put:
      operationId: attendant_stock_update
      description: Mark one grade in stock or out of stock at the attendant's station.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - attendant
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StockChangeRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Stock'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/device-key:
    put:
      operationId: auth_device_key_update
      description: Register the key with which this session's phone signs codes, revoking
        any other.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceKeyRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShortCodeSecret'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/freeze:
    post:
      operationId: auth_freeze_create
      description: Freeze with a token whose 401 has the reason `revoked_by_new_phone`.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RevokedTokenRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/otp/deliveries/{code_id}:
    get:
      operationId: auth_otp_deliveries_retrieve
      description: Whether the SMS gateway has accepted a code's message.
      parameters:
      - in: path
        name: code_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - auth
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CodeDelivery'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/otp/request:
    post:
      operationId: auth_otp_request_create
      description: A route that needs no session, and ignores any token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendCodeRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CodeSent'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/otp/verify:
    post:
      operationId: auth_otp_verify_create
      description: Repeating the request with the same `installationId` returns the
        same session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignIn'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/passkeys/options:
    post:
      operationId: auth_passkeys_options_create
      description: A route that needs no session, and ignores any token.
      tags:
      - auth
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeyOptions'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/passkeys/verify:
    post:
      operationId: auth_passkeys_verify_create
      description: Repeating the request with the same `Idempotency-Key` returns the
        same session.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasskeySignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignIn'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/sign-out:
    post:
      operationId: auth_sign_out_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/social/nonce:
    post:
      operationId: auth_social_nonce_create
      description: A route that needs no session, and ignores any token.
      tags:
      - auth
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Nonce'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/social/providers:
    get:
      operationId: auth_social_providers_retrieve
      description: A route that needs no session, and ignores any token.
      tags:
      - auth
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Providers'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/social/verify:
    post:
      operationId: auth_social_verify_create
      description: Repeating the request with the same `Idempotency-Key` returns the
        same result.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SocialSignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SocialSignInResult'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /bank-transfer:
    get:
      operationId: bank_transfer_retrieve
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      tags:
      - bank-transfer
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BankTransfer'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /batches:
    get:
      operationId: batches_list
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - batches
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BatchPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: batches_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - batches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendBatchRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Batch'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /batches/{batch_id}:
    get:
      operationId: batches_retrieve
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: path
        name: batch_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - batches
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BatchDetail'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /batches/preview:
    post:
      operationId: batches_preview_create
      description: The expiry that each recipient's pass would have. It changes nothing.
      tags:
      - batches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BatchPlanRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BatchPreview'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /cases:
    get:
      operationId: cases_list
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: subjectId
        schema:
          type: string
          format: uuid
        description: The `refId` of a receipt.
      tags:
      - cases
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CasePage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: cases_create
      description: Report a problem with a receipt.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - cases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProblemReportRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Case'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /cases/{case_id}:
    get:
      operationId: cases_retrieve
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: path
        name: case_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cases
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Case'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /driver-passes/{pass_id}/resend-code:
    post:
      operationId: driver_passes_resend_code_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: pass_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - driver-passes
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /driver-passes/{pass_id}/revoke:
    post:
      operationId: driver_passes_revoke_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: pass_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - driver-passes
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TakeBack'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /drivers:
    get:
      operationId: drivers_list
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - drivers
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DriverPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /drivers/{recipient_id}:
    get:
      operationId: drivers_retrieve
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: path
        name: recipient_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - drivers
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DriverDetail'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /drivers/{recipient_id}/redemptions:
    get:
      operationId: drivers_redemptions_list
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: recipient_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - drivers
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DriverRedemptionPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /drivers/statement:
    get:
      operationId: drivers_statement_retrieve
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: query
        name: month
        schema:
          type: string
          pattern: ^[0-9]{4}-(0[1-9]|1[0-2])$
        required: true
      tags:
      - drivers
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /fleet:
    get:
      operationId: fleet_retrieve
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      tags:
      - fleet
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Fleet'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /managed-stations:
    get:
      operationId: managed_stations_retrieve
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      tags:
      - managed-stations
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ManagedStationPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /managed-stations/{station_id}/attendants/{attendant_id}:
    delete:
      operationId: managed_stations_attendants_destroy
      description: Remove an attendant. The fills that they have already recorded
        still sync.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: attendant_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: station_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - managed-stations
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /managed-stations/{station_id}/held-fills:
    get:
      operationId: managed_stations_held_fills_list
      description: The station's conflicts, each with what Zadza has decided so far.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: statementId
        schema:
          type: string
          format: uuid
      - in: path
        name: station_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - managed-stations
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HeldFillPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /managed-stations/{station_id}/hours:
    put:
      operationId: managed_stations_hours_update
      description: Set the hours in Harare time. Two nulls, or two equal times, mean
        24 hours.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: station_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - managed-stations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HoursRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ManagedStation'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /managed-stations/{station_id}/invites:
    post:
      operationId: managed_stations_invites_create
      description: A route about `self.station`, which is a 404 for anyone but its
        managers.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: station_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - managed-stations
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /managed-stations/{station_id}/invites/{invite_id}:
    delete:
      operationId: managed_stations_invites_destroy
      description: A route about `self.station`, which is a 404 for anyone but its
        managers.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: invite_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: station_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - managed-stations
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /managed-stations/{station_id}/sales:
    get:
      operationId: managed_stations_sales_retrieve
      description: A route about `self.station`, which is a 404 for anyone but its
        managers.
      parameters:
      - in: query
        name: day
        schema:
          type: string
          format: date
        description: A day in Harare.
        required: true
      - in: path
        name: station_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - managed-stations
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DaySales'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /managed-stations/{station_id}/staff:
    get:
      operationId: managed_stations_staff_retrieve
      description: A restricted session gets no invites, whose codes would link an
        attendant.
      parameters:
      - in: path
        name: station_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - managed-stations
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Staff'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /managed-stations/{station_id}/statement-lines/{line_id}/cases:
    post:
      operationId: managed_stations_statement_lines_cases_create
      description: Query a statement line, which opens a support case.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: line_id
        schema:
          type: integer
        required: true
      - in: path
        name: station_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - managed-stations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LineCaseRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Case'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /managed-stations/{station_id}/statements:
    get:
      operationId: managed_stations_statements_list
      description: A route about `self.station`, which is a 404 for anyone but its
        managers.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: station_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - managed-stations
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StationStatementPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /managed-stations/{station_id}/statements/{statement_id}:
    get:
      operationId: managed_stations_statements_retrieve
      description: A route about `self.station`, which is a 404 for anyone but its
        managers.
      parameters:
      - in: path
        name: statement_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: station_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - managed-stations
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StationStatementDetail'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /managed-stations/{station_id}/statements/{statement_id}/lines:
    get:
      operationId: managed_stations_statements_lines_list
      description: A route about `self.station`, which is a 404 for anyone but its
        managers.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: statement_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: station_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - managed-stations
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StatementLinePage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /managed-stations/{station_id}/stock:
    put:
      operationId: managed_stations_stock_update
      description: A route about `self.station`, which is a 404 for anyone but its
        managers.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: station_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - managed-stations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StockChangeRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ManagedStation'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me:
    get:
      operationId: me_retrieve
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: me_partial_update
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateProfileRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: me_destroy
      description: A repeat gets a 401 whose `details.reason` is `account_deleted`.
      parameters:
      - in: query
        name: confirmedCredit
        schema:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          default: '0.00'
        description: Must equal the credit balance.
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me/deletion-check:
    get:
      operationId: me_deletion_check_retrieve
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionCheck'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me/freeze:
    post:
      operationId: me_freeze_create
      description: End every session and refuse sign-in until support reopens the
        account.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me/identities:
    post:
      operationId: me_identities_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SocialCredentialRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me/identities/{provider}:
    delete:
      operationId: me_identities_destroy
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: provider
        schema:
          type: string
        required: true
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me/identity-tickets:
    post:
      operationId: me_identity_tickets_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IdentityTicketRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me/lost-phone:
    post:
      operationId: me_lost_phone_create
      description: Sign out `sessionIds`, and block the account's passkeys and linked
        identities.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LostPhoneRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me/number:
    post:
      operationId: me_number_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NumberChangeRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me/number/codes:
    post:
      operationId: me_number_codes_create
      description: Send one of the codes that `POST /me/number` needs.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NumberCodeRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CodeSent'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me/passkey-approval:
    post:
      operationId: me_passkey_approval_create
      description: Lift this session's restriction. The options come from `/auth/passkeys/options`.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasskeyAssertionRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me/passkeys:
    get:
      operationId: me_passkeys_retrieve
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeyPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: me_passkeys_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPasskeyRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Passkey'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me/passkeys/{passkey_id}:
    patch:
      operationId: me_passkeys_partial_update
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: passkey_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPasskeyLabelRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Passkey'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: me_passkeys_destroy
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: passkey_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me/passkeys/options:
    post:
      operationId: me_passkeys_options_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeyOptions'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me/scheduled-changes/{change_id}/object:
    post:
      operationId: me_scheduled_changes_object_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: change_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me/sessions:
    get:
      operationId: me_sessions_list
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me/sessions/{session_id}:
    delete:
      operationId: me_sessions_destroy
      description: Sign a device out, or close the alert of one that has already signed
        out.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: session_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /me/sessions/{session_id}/approve:
    post:
      operationId: me_sessions_approve_create
      description: Confirm another device's sign-in, which lifts its restriction.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: session_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /passes:
    get:
      operationId: passes_list
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: ids
        schema:
          type: string
          maxLength: 100
        description: Comma-separated.
      - in: query
        name: status
        schema:
          type: string
          minLength: 1
        description: 'Comma-separated: active, pending_transfer, consumed, merged,
          split, expired, void.'
      tags:
      - passes
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PassPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /passes/{pass_id}:
    get:
      operationId: passes_retrieve
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: path
        name: pass_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - passes
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pass'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: passes_partial_update
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: pass_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - passes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedLabelRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pass'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /passes/{pass_id}/movements:
    get:
      operationId: passes_movements_list
      description: Every change to the pass's litres, newest first. They add up to
        its balance.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: pass_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - passes
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MovementPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /passes/{pass_id}/redemptions:
    get:
      operationId: passes_redemptions_list
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: pass_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - passes
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnerRedemptionPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /passes/{pass_id}/refund:
    post:
      operationId: passes_refund_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: pass_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - passes
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pass'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /passes/{pass_id}/replace-code:
    post:
      operationId: passes_replace_code_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: pass_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - passes
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pass'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /passes/{pass_id}/split:
    post:
      operationId: passes_split_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: pass_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - passes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SplitRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SplitResult'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /passes/{pass_id}/transfer:
    get:
      operationId: passes_transfer_retrieve
      description: The user's newest transfer of a pass, whoever owns the pass now.
      parameters:
      - in: path
        name: pass_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - passes
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /passes/changes:
    get:
      operationId: passes_changes_retrieve
      description: The passes that changed since `cursor`, and the next one to use
        of each grade.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          format: date-time
      tags:
      - passes
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PassChanges'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /passes/merge:
    post:
      operationId: passes_merge_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - passes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MergeRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Pass'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /payment-methods:
    get:
      operationId: payment_methods_list
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      tags:
      - payment-methods
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedMethodPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: payment_methods_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - payment-methods
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WalletRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedMethod'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /payment-methods/{saved_method_id}:
    delete:
      operationId: payment_methods_destroy
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: saved_method_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payment-methods
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /payment-methods/{saved_method_id}/default:
    post:
      operationId: payment_methods_default_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: saved_method_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payment-methods
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedMethod'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /payouts:
    get:
      operationId: payouts_list
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - payouts
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayoutPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: payouts_create
      description: Ask for credit to be paid to the wallet of the account's own number.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - payouts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PayoutRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payout'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /payouts/{payout_id}/cancel:
    post:
      operationId: payouts_cancel_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: payout_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payouts
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payout'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /prices:
    get:
      operationId: prices_retrieve
      tags:
      - prices
      security:
      - sessionToken: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PricePage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /prices/history:
    get:
      operationId: prices_history_list
      description: Each price of the last six months, oldest first, and no scheduled
        one.
      tags:
      - prices
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PastPricePage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /pump-codes/{pump_code_id}:
    get:
      operationId: pump_codes_retrieve
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: path
        name: pump_code_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pump-codes
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PumpCode'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /pump-codes/{pump_code_id}/offer:
    post:
      operationId: pump_codes_offer_create
      description: Give the attendant the QR text of one of the caller's passes.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: pump_code_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pump-codes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PassCodeRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PumpCode'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /purchases:
    post:
      operationId: purchases_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - purchases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Purchase'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /purchases/{purchase_id}:
    get:
      operationId: purchases_retrieve
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: path
        name: purchase_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - purchases
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Purchase'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /purchases/{purchase_id}/cancel:
    post:
      operationId: purchases_cancel_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: path
        name: purchase_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - purchases
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Purchase'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /purchases/{purchase_id}/check:
    post:
      operationId: purchases_check_create
      description: 'The buyer says that they have paid: query the provider ahead of
        other purchases.'
      parameters:
      - in: path
        name: purchase_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - purchases
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Purchase'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /purchases/{purchase_id}/otp:
    post:
      operationId: purchases_otp_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: path
        name: purchase_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - purchases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OtpRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Purchase'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /purchases/{purchase_id}/retry:
    post:
      operationId: purchases_retry_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: path
        name: purchase_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - purchases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConfirmationRequest'
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Purchase'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /purchases/bulk:
    post:
      operationId: purchases_bulk_create
      description: Buy any number of litres with credit, as purchases of at most 1,000
        L each.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - purchases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BulkOrderRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BulkOrderResult'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /purchases/defaults:
    get:
      operationId: purchases_defaults_retrieve
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      tags:
      - purchases
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BuyerDefaults'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /purchases/methods:
    get:
      operationId: purchases_methods_list
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      tags:
      - purchases
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfferedMethodPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /purchases/pending:
    get:
      operationId: purchases_pending_list
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - purchases
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PurchasePage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /recipients:
    get:
      operationId: recipients_list
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - recipients
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecipientPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: recipients_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - recipients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecipientRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recipient'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /recipients/{recipient_id}:
    put:
      operationId: recipients_update
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: recipient_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recipients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecipientRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recipient'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: recipients_partial_update
      description: Change only the given fields.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: recipient_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recipients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRecipientRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Recipient'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: recipients_destroy
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: recipient_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recipients
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /recipients/import:
    post:
      operationId: recipients_import_create
      description: Save every row, or none if any has an error.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - recipients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportSourceRequest'
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Import'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /recipients/import/preview:
    post:
      operationId: recipients_import_preview_create
      description: What an import would save, with each row's error. It changes nothing.
      tags:
      - recipients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportSourceRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Import'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /redemptions:
    post:
      operationId: redemptions_create
      description: An attendant's route that counts as a contact of their device.
      tags:
      - redemptions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RedeemRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Redemption'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /redemptions/{redemption_id}/correct:
    post:
      operationId: redemptions_correct_create
      description: An attendant's route that counts as a contact of their device.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: redemption_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - redemptions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CorrectionRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Redemption'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /redemptions/{redemption_id}/reverse:
    post:
      operationId: redemptions_reverse_create
      description: An attendant's route that counts as a contact of their device.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: redemption_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - redemptions
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Redemption'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /redemptions/lookup:
    post:
      operationId: redemptions_lookup_create
      description: Verify a code, and reserve its pass for 15 minutes.
      tags:
      - redemptions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LookupRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LookupResult'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /redemptions/sync:
    post:
      operationId: redemptions_sync_create
      description: Send the oldest fill first. An attendant who was removed can still
        sync.
      tags:
      - redemptions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncResults'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /reservations/{redemption_id}:
    delete:
      operationId: reservations_destroy
      description: Release the pass that the caller's look-up reserved under this
        id, if any.
      parameters:
      - in: path
        name: redemption_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - reservations
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /seller:
    get:
      operationId: seller_retrieve
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      tags:
      - seller
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Seller'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /statements:
    post:
      operationId: statements_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      tags:
      - statements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActivityStatementRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ActivityStatement'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /statements/{statement_id}:
    get:
      operationId: statements_retrieve
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: path
        name: statement_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - statements
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ActivityStatement'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /statements/{statement_id}/file:
    get:
      operationId: statements_file_retrieve
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: path
        name: statement_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - statements
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /stations:
    get:
      operationId: stations_retrieve
      description: 'The active stations in one page: nearest first, or by name without
        a position.'
      parameters:
      - in: query
        name: grade
        schema:
          enum:
          - diesel
          - blend
          - unleaded
          type: string
          x-spec-enum-id: c86168170025b88a
          minLength: 1
        description: |-
          * `diesel` - Diesel
          * `blend` - Blend
          * `unleaded` - Unleaded
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 5000
          minimum: 1
          default: 5000
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: search
        schema:
          type: string
          maxLength: 80
      tags:
      - stations
      security:
      - sessionToken: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StationPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /stations/changes:
    get:
      operationId: stations_changes_retrieve
      description: The stations that changed or left the network after `since`, or
        else all of them.
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: since
        schema:
          type: string
          format: date-time
        description: The `asOf` of the previous response.
      tags:
      - stations
      security:
      - sessionToken: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StationChanges'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /support:
    get:
      operationId: support_retrieve
      description: A route that needs no session, and ignores any token.
      tags:
      - support
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupportContacts'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /transfers:
    post:
      operationId: transfers_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - transfers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /transfers/{token}:
    get:
      operationId: transfers_retrieve
      description: What a claim link offers. A session is optional, and decides `viewerRole`.
      parameters:
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - transfers
      security:
      - sessionToken: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /transfers/{token}/cancel:
    post:
      operationId: transfers_cancel_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - transfers
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /transfers/{token}/claim:
    post:
      operationId: transfers_claim_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - transfers
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /transfers/{token}/decline:
    post:
      operationId: transfers_decline_create
      description: A route for a signed-in user. It sends `Renewed-Token` when the
        session is renewed.
      parameters:
      - in: header
        name: Action-Deadline
        schema:
          type: integer
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      - in: path
        name: token
        schema:
          type: string
        required: true
      tags:
      - transfers
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /transfers/incoming:
    get:
      operationId: transfers_incoming_list
      description: Pending transfers to the user's number.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - transfers
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TransferPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /transfers/outcomes:
    get:
      operationId: transfers_outcomes_list
      description: Transfers from the user that were claimed, declined or expired
        in the last 3 days.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - transfers
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TransferPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /transfers/outgoing:
    get:
      operationId: transfers_outgoing_list
      description: Pending transfers from the user.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - transfers
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TransferPage'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
components:
  schemas:
    ActivityEntry:
      type: object
      properties:
        id:
          type: string
        type:
          enum:
          - purchase
          - redeem
          - send
          - receive
          - return
          - assign
          - take_back
          - split
          - merge
          - refund
          - reversal
          - expiry
          - debt
          - debt_recovery
          - debt_write_off
          - deposit
          - payout
          - chargeback
          - recall
          type: string
          description: |-
            * `purchase` - Purchase
            * `redeem` - Redeem
            * `send` - Send
            * `receive` - Receive
            * `return` - Return
            * `assign` - Assign
            * `take_back` - Take Back
            * `split` - Split
            * `merge` - Merge
            * `refund` - Refund
            * `reversal` - Reversal
            * `expiry` - Expiry
            * `debt` - Debt
            * `debt_recovery` - Debt Recovery
            * `debt_write_off` - Debt Write Off
            * `deposit` - Deposit
            * `payout` - Payout
            * `chargeback` - Chargeback
            * `recall` - Recall
          x-spec-enum-id: dd1406571f70f44f
        refId:
          type: string
          format: uuid
        reference:
          type: string
        receiptNumber:
          type: string
        summary:
          type: string
          readOnly: true
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          - ''
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        litres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          nullable: true
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          nullable: true
        counterpartyName:
          type: string
          nullable: true
          readOnly: true
        isReversed:
          type: boolean
        sendStatus:
          enum:
          - pending
          - claimed
          - declined
          - cancelled
          - expired
          - null
          type: string
          description: |-
            * `pending` - pending
            * `claimed` - claimed
            * `declined` - declined
            * `cancelled` - cancelled
            * `expired` - expired
          x-spec-enum-id: cca8c3886ec57878
          nullable: true
        details:
          type: object
          additionalProperties: {}
        at:
          type: string
          format: date-time
      required:
      - amount
      - at
      - counterpartyName
      - details
      - grade
      - id
      - isReversed
      - litres
      - receiptNumber
      - refId
      - reference
      - sendStatus
      - summary
      - type
    ActivityEntryPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ActivityEntry'
        next:
          type: string
          nullable: true
    ActivityStatement:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        month:
          type: string
          pattern: ^[0-9]{4}-(0[1-9]|1[0-2])$
        isReady:
          type: boolean
          readOnly: true
      required:
      - id
      - isReady
      - month
    ActivityStatementRequest:
      type: object
      properties:
        month:
          type: string
          pattern: ^[0-9]{4}-(0[1-9]|1[0-2])$
      required:
      - month
    AttendantDevice:
      type: object
      properties:
        name:
          type: string
        syncedAt:
          type: string
          format: date-time
      required:
      - name
      - syncedAt
    AttendantSales:
      type: object
      properties:
        attendantId:
          type: string
          format: uuid
        attendantName:
          type: string
        attendantPhoneEnding:
          type: string
          nullable: true
        total:
          $ref: '#/components/schemas/SalesTotal'
      required:
      - attendantId
      - attendantName
      - attendantPhoneEnding
      - total
    BankAccount:
      type: object
      properties:
        bankName:
          type: string
        accountName:
          type: string
        accountNumber:
          type: string
        branch:
          type: string
          nullable: true
        swiftCode:
          type: string
          nullable: true
      required:
      - accountName
      - accountNumber
      - bankName
      - branch
      - swiftCode
    BankDeposit:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        bankReference:
          type: string
          maxLength: 64
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - amount
      - bankReference
      - createdAt
      - id
    BankTransfer:
      type: object
      properties:
        account:
          allOf:
          - $ref: '#/components/schemas/BankAccount'
          nullable: true
          description: Null if Zadza takes no transfers.
        reference:
          type: string
          description: What the user quotes on a transfer.
        recentDeposits:
          type: array
          items:
            $ref: '#/components/schemas/BankDeposit'
      required:
      - account
      - recentDeposits
      - reference
    Batch:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - driver_pass
          - gift
          type: string
          description: |-
            * `driver_pass` - Driver Pass
            * `gift` - Gift
          x-spec-enum-id: 61c8902190dcd221
          readOnly: true
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
          readOnly: true
        litres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          readOnly: true
        recipientCount:
          type: integer
          readOnly: true
        sourcePassIds:
          type: array
          items:
            type: string
            format: uuid
            title: Source pass ids
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - grade
      - id
      - kind
      - litres
      - recipientCount
      - sourcePassIds
    BatchDetail:
      type: object
      properties:
        batch:
          $ref: '#/components/schemas/Batch'
        outcomes:
          type: array
          items:
            $ref: '#/components/schemas/RecipientOutcome'
      required:
      - batch
      - outcomes
    BatchPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Batch'
        next:
          type: string
          nullable: true
    BatchPlanRequest:
      type: object
      properties:
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        sourcePassId:
          type: string
          format: uuid
          description: Without it, the earliest expiry of the grade is used first.
        rows:
          type: array
          items:
            $ref: '#/components/schemas/BatchRowRequest'
      required:
      - grade
      - rows
    BatchPreview:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/RowPreview'
        fractionLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          description: A remainder under 1 L, which becomes credit.
      required:
      - fractionLitres
      - rows
    BatchRowRequest:
      type: object
      properties:
        recipientId:
          type: string
          format: uuid
        litres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
      required:
      - litres
      - recipientId
    Blocker:
      type: object
      properties:
        type:
          enum:
          - pass
          - driver_pass
          - transfer
          - purchase
          - debt
          - payout
          type: string
          description: |-
            * `pass` - Pass
            * `driver_pass` - Driver Pass
            * `transfer` - Transfer
            * `purchase` - Purchase
            * `debt` - Debt
            * `payout` - Payout
          x-spec-enum-id: 648ee4f063e1cfbd
        id:
          type: string
          format: uuid
          nullable: true
          description: Of the purchase, payout or pass.
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          - null
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
          nullable: true
        litres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          nullable: true
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          nullable: true
          description: A payout has it, and no grade or litres.
      required:
      - amount
      - grade
      - id
      - litres
      - type
    BulkOrderRequest:
      type: object
      description: What the buyer was shown before they confirmed.
      properties:
        expectedAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          description: The total, including credit.
        expectedCreditAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        acceptUnconfirmed:
          type: boolean
          default: false
          description: Order although an earlier payment can still go through.
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        litres:
          type: integer
          maximum: 50000
          minimum: 5
      required:
      - grade
      - litres
    BulkOrderResult:
      type: object
      properties:
        purchases:
          type: array
          items:
            $ref: '#/components/schemas/Purchase'
      required:
      - purchases
    BuyerDefaults:
      type: object
      properties:
        limits:
          type: array
          items:
            $ref: '#/components/schemas/GradeLimit'
        lastPurchase:
          allOf:
          - $ref: '#/components/schemas/LastPurchase'
          nullable: true
        preferredMethod:
          allOf:
          - $ref: '#/components/schemas/PreferredMethod'
          nullable: true
        takesBankTransfers:
          type: boolean
      required:
      - lastPurchase
      - limits
      - preferredMethod
      - takesBankTransfers
    Case:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          enum:
          - open
          - in_progress
          - answered
          type: string
          description: |-
            * `open` - Open
            * `in_progress` - In Progress
            * `answered` - Answered
          x-spec-enum-id: 47da6c11bacff713
        topic:
          enum:
          - wrong_litres
          - unrecognized
          - payment
          - other
          - statement_line
          type: string
          description: |-
            * `wrong_litres` - Wrong litres
            * `unrecognized` - Not made by the customer
            * `payment` - Payment problem
            * `other` - Other problem
            * `statement_line` - Statement query
          x-spec-enum-id: dcbf1cd8689c53a9
          readOnly: true
        description:
          type: string
        subjectId:
          type: string
          format: uuid
          readOnly: true
        reference:
          type: string
          readOnly: true
        activityId:
          type: string
          nullable: true
        answer:
          type: string
        answeredAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - activityId
      - answer
      - answeredAt
      - createdAt
      - description
      - id
      - reference
      - status
      - subjectId
      - topic
    CasePage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Case'
        next:
          type: string
          nullable: true
    CodeDelivery:
      type: object
      properties:
        status:
          enum:
          - sending
          - sent
          - failed
          - unconfirmed
          - customers_only
          type: string
          description: |-
            * `sending` - Sending
            * `sent` - Sent
            * `failed` - Failed
            * `unconfirmed` - The gateway did not answer, and the SMS is not repeated
            * `customers_only` - Sent only if the number has an account
          x-spec-enum-id: 1814a450b03764c8
      required:
      - status
    CodeSent:
      type: object
      properties:
        codeId:
          type: string
          format: uuid
        resendAfterSeconds:
          type: integer
          readOnly: true
      required:
      - codeId
      - resendAfterSeconds
    ConfirmationRequest:
      type: object
      description: What the buyer was shown before they confirmed.
      properties:
        expectedAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          description: The total, including credit.
        expectedCreditAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        acceptUnconfirmed:
          type: boolean
          default: false
          description: Order although an earlier payment can still go through.
    CorrectionRequest:
      type: object
      properties:
        litres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
      required:
      - litres
    DaySales:
      type: object
      properties:
        day:
          type: string
          format: date
        total:
          $ref: '#/components/schemas/SalesTotal'
        grades:
          type: array
          items:
            $ref: '#/components/schemas/GradeSales'
        attendants:
          type: array
          items:
            $ref: '#/components/schemas/AttendantSales'
        shifts:
          type: array
          items:
            $ref: '#/components/schemas/ShiftSales'
      required:
      - attendants
      - day
      - grades
      - shifts
      - total
    Debt:
      type: object
      properties:
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        litres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
      required:
      - grade
      - litres
    DeletionCheck:
      type: object
      properties:
        blockers:
          type: array
          items:
            $ref: '#/components/schemas/Blocker'
        incomingTransfers:
          type: array
          items:
            $ref: '#/components/schemas/WaitingFuel'
          description: They return to the senders.
        unsettledPurchases:
          type: array
          items:
            $ref: '#/components/schemas/UnsettledPurchase'
          description: Closed orders whose payment can still arrive.
        creditBalance:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
      required:
      - blockers
      - creditBalance
      - incomingTransfers
      - unsettledPurchases
    Delivery:
      type: object
      description: Where a purchase's pass goes. If a paid one's delivery failed,
        the buyer has the pass.
      properties:
        recipientId:
          type: string
          format: uuid
        name:
          type: string
        method:
          enum:
          - app
          - code
          type: string
          description: |-
            * `app` - App
            * `code` - Code
          x-spec-enum-id: 73c52b4294aeb45a
        status:
          enum:
          - pending
          - sent
          - failed
          type: string
          description: |-
            * `pending` - Pending
            * `sent` - Sent
            * `failed` - Failed
          x-spec-enum-id: 5bbd878ebde59ad9
        batchId:
          type: string
          format: uuid
          nullable: true
      required:
      - batchId
      - method
      - name
      - recipientId
      - status
    DeviceKeyRequest:
      type: object
      properties:
        publicKey:
          type: string
          minLength: 1
          description: An Ed25519 key in hexadecimal.
      required:
      - publicKey
    DeviceShift:
      type: object
      properties:
        id:
          type: string
          format: uuid
        stationId:
          type: string
          format: uuid
        openedAt:
          type: string
          format: date-time
        closedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - closedAt
      - id
      - openedAt
      - stationId
    DeviceShiftRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        stationId:
          type: string
          format: uuid
        openedAt:
          type: string
          format: date-time
        closedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - closedAt
      - id
      - openedAt
      - stationId
    Driver:
      type: object
      description: A PUT keeps each optional field that it omits, except `plate`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 60
        phone:
          type: string
        plate:
          type: string
          default: ''
        deliveryMethod:
          enum:
          - app
          - code
          type: string
          description: |-
            * `app` - App
            * `code` - Code
          x-spec-enum-id: 73c52b4294aeb45a
        language:
          enum:
          - en
          - sn
          - nd
          - ''
          type: string
          x-spec-enum-id: 68da6c7b011b4e46
          description: |-
            Of their SMS. Blank: the owner’s.

            * `en` - English
            * `sn` - Shona
            * `nd` - Ndebele
        isDriver:
          type: boolean
        fillLimitLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          nullable: true
        dailyLimitLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          nullable: true
        requiresOdometer:
          type: boolean
        isRemoved:
          type: boolean
          readOnly: true
        lastSend:
          allOf:
          - $ref: '#/components/schemas/LastSend'
          readOnly: true
          nullable: true
        grades:
          type: array
          items:
            $ref: '#/components/schemas/DriverGrade'
        assignedLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
        usedLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
        leftLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
      required:
      - assignedLitres
      - dailyLimitLitres
      - deliveryMethod
      - fillLimitLitres
      - grades
      - id
      - isDriver
      - isRemoved
      - language
      - lastSend
      - leftLitres
      - name
      - phone
      - plate
      - requiresOdometer
      - usedLitres
    DriverDetail:
      type: object
      properties:
        driver:
          $ref: '#/components/schemas/Driver'
        passes:
          type: array
          items:
            $ref: '#/components/schemas/DriverPass'
        usualLitresPer100Km:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          nullable: true
          description: The median of their fills.
      required:
      - driver
      - passes
      - usualLitresPer100Km
    DriverGrade:
      type: object
      properties:
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        assignedLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
        usedLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
        leftLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
      required:
      - assignedLitres
      - grade
      - leftLitres
      - usedLitres
    DriverPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Driver'
        next:
          type: string
          nullable: true
    DriverPass:
      type: object
      properties:
        id:
          type: string
          format: uuid
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        originalLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
        remainingLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
        shortCode:
          type: string
          nullable: true
          description: Null for a restricted session.
          readOnly: true
        expiresAt:
          type: string
          format: date-time
      required:
      - expiresAt
      - grade
      - id
      - originalLitres
      - remainingLitres
      - shortCode
    DriverRedemption:
      type: object
      properties:
        id:
          type: string
          format: uuid
        stationName:
          type: string
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        litres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
        cost:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          description: What the owner paid for these litres.
        plate:
          type: string
        odometerKm:
          type: integer
          nullable: true
        litresPer100Km:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          nullable: true
        anomaly:
          enum:
          - high_consumption
          - odometer_not_advanced
          - null
          type: string
          description: |-
            * `high_consumption` - High Consumption
            * `odometer_not_advanced` - Odometer Not Advanced
          x-spec-enum-id: 88e697dbbdd0d7c0
          nullable: true
        redeemedAt:
          type: string
          format: date-time
      required:
      - anomaly
      - cost
      - grade
      - id
      - litres
      - litresPer100Km
      - odometerKm
      - plate
      - redeemedAt
      - stationName
    DriverRedemptionPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DriverRedemption'
        next:
          type: string
          nullable: true
    DriverTerms:
      type: object
      properties:
        fillLimitLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          nullable: true
        dailyLimitLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          nullable: true
        remainingDailyLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          nullable: true
        maxLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          nullable: true
        requiresOdometer:
          type: boolean
      required:
      - dailyLimitLitres
      - fillLimitLitres
      - maxLitres
      - remainingDailyLitres
      - requiresOdometer
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        details:
          type: object
          additionalProperties: {}
        fields:
          type: object
          additionalProperties:
            type: string
      required:
      - code
      - fields
      - message
    Fleet:
      type: object
      properties:
        recipientCount:
          type: integer
        driverCount:
          type: integer
          description: Drivers who have litres left.
        leftLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
        balances:
          type: array
          items:
            $ref: '#/components/schemas/GradeBalance'
          description: '`leftLitres` by grade.'
        recentRecipients:
          type: array
          items:
            $ref: '#/components/schemas/Recipient'
          description: Last sent to, but no drivers.
      required:
      - balances
      - driverCount
      - leftLitres
      - recentRecipients
      - recipientCount
    GradeBalance:
      type: object
      properties:
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        litres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
      required:
      - grade
      - litres
    GradeLimit:
      type: object
      properties:
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        availableLitres:
          type: integer
          description: The most that can be ordered now.
      required:
      - availableLitres
      - grade
    GradeSales:
      type: object
      properties:
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        total:
          $ref: '#/components/schemas/SalesTotal'
      required:
      - grade
      - total
    HeldFill:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        reference:
          type: string
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          - ''
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        litres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          readOnly: true
        pricePerLitre:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,4})?$
          readOnly: true
          nullable: true
        attendantName:
          type: string
        attendantPhoneEnding:
          type: string
          nullable: true
        redeemedAt:
          type: string
          format: date-time
          readOnly: true
        conflictReason:
          enum:
          - invalid_item
          - invalid_token
          - outside_validity
          - attendant_removed
          - station_inactive
          - late_report
          - code_used
          - code_stale
          - device_signed_out
          - code_replaced
          - owner_suspended
          - own_pass
          - over_offline_cap
          - over_limit
          - refused_online
          - litres_unavailable
          - pass_in_use
          type: string
          description: |-
            * `invalid_item` - The device sent an unreadable record
            * `invalid_token` - The code was not a valid Zadza code
            * `outside_validity` - The code was not valid offline at that time
            * `attendant_removed` - The attendant was not linked to the station
            * `station_inactive` - Zadza had deactivated the station
            * `late_report` - The device had connected since the fill, but sent it later
            * `code_used` - The code had already paid for a fill
            * `code_stale` - The code was more than 10 minutes old
            * `device_signed_out` - The phone that showed the code was signed out
            * `code_replaced` - The code had been replaced
            * `owner_suspended` - The owner’s account had been frozen or suspended
            * `own_pass` - The pass belongs to the attendant who recorded or sent the fill
            * `over_offline_cap` - The fill was over the offline limit
            * `over_limit` - The fill was over the limit of the owner’s code, phone or driver
            * `refused_online` - The pass could not cover a fill that was started online
            * `litres_unavailable` - The pass no longer had the litres
            * `pass_in_use` - The pass was in use at another pump when the fill arrived
          x-spec-enum-id: 2989afd348ac5b6e
          readOnly: true
        payableLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          readOnly: true
        outcome:
          enum:
          - waiting
          - approved
          - partly_approved
          - declined
          - reversed
          type: string
          description: |-
            * `waiting` - Waiting
            * `approved` - Approved
            * `partly_approved` - Partly Approved
            * `declined` - Declined
            * `reversed` - Reversed
          x-spec-enum-id: 0311cfed174d4751
          readOnly: true
      required:
      - attendantName
      - attendantPhoneEnding
      - conflictReason
      - grade
      - id
      - litres
      - outcome
      - payableLitres
      - pricePerLitre
      - redeemedAt
      - reference
    HeldFillPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/HeldFill'
        next:
          type: string
          nullable: true
    HoursRequest:
      type: object
      properties:
        opensAt:
          type: string
          format: time
          nullable: true
        closesAt:
          type: string
          format: time
          nullable: true
      required:
      - closesAt
      - opensAt
    IdentityTicketRequest:
      type: object
      properties:
        identityTicket:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - identityTicket
    Import:
      type: object
      properties:
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ImportRow'
      required:
      - rows
    ImportRow:
      type: object
      properties:
        lineNumber:
          type: integer
        name:
          type: string
          nullable: true
        phone:
          type: string
        plate:
          type: string
          nullable: true
        fillLimitLitres:
          type: string
          nullable: true
        dailyLimitLitres:
          type: string
          nullable: true
        recipientId:
          type: string
          format: uuid
          nullable: true
          description: Set if the row is an update.
        error:
          enum:
          - name_invalid
          - phone_invalid
          - phone_rounded
          - phone_repeated
          - phone_own
          - plate_invalid
          - limit_invalid
          - limit_split
          - language_invalid
          - null
          type: string
          description: |-
            * `name_invalid` - Name Invalid
            * `phone_invalid` - Phone Invalid
            * `phone_rounded` - A spreadsheet rounded the number, as in 2.64E+11
            * `phone_repeated` - Phone Repeated
            * `phone_own` - Phone Own
            * `plate_invalid` - Plate Invalid
            * `limit_invalid` - Limit Invalid
            * `limit_split` - The row has more cells than headings, as after an unquoted 12,5
            * `language_invalid` - Language Invalid
          x-spec-enum-id: 4c5bd4a700a8c5ab
          nullable: true
      required:
      - dailyLimitLitres
      - error
      - fillLimitLitres
      - lineNumber
      - name
      - phone
      - plate
      - recipientId
    ImportSourceRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          description: Rows pasted from a spreadsheet.
        fileBase64:
          type: string
          description: A CSV file, instead of `text`.
    Invite:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        code:
          type: string
          maxLength: 10
        expiresAt:
          type: string
          format: date-time
      required:
      - code
      - expiresAt
      - id
    LastPurchase:
      type: object
      properties:
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        litres:
          type: integer
      required:
      - grade
      - litres
    LastSend:
      type: object
      properties:
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        litres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
        at:
          type: string
          format: date-time
      required:
      - at
      - grade
      - litres
    LastSendRequest:
      type: object
      properties:
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        litres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
        at:
          type: string
          format: date-time
      required:
      - at
      - grade
      - litres
    LineCaseRequest:
      type: object
      properties:
        description:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - description
    LinkAttendantRequest:
      type: object
      properties:
        inviteCode:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - inviteCode
    LookupRequest:
      type: object
      properties:
        passCode:
          type: string
          minLength: 1
          description: The QR text or the short code.
          maxLength: 1000
        id:
          type: string
          format: uuid
          description: The id that the fill will have. It names the reservation.
        queuedRedemptions:
          type: array
          items:
            $ref: '#/components/schemas/SyncItemRequest'
          description: They are synced first, so that the balance includes them.
      required:
      - passCode
    LookupResult:
      type: object
      properties:
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        remainingLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
        availableLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          description: The most that this fill can be.
        limitedBy:
          enum:
          - balance
          - owner_cap
          - driver_limit
          - restricted_session
          type: string
          description: |-
            * `balance` - Balance
            * `owner_cap` - Owner Cap
            * `driver_limit` - Driver Limit
            * `restricted_session` - Restricted Session
          x-spec-enum-id: c2a8f89b5b5a0523
        pricePerLitre:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,4})?$
          nullable: true
        reservedUntil:
          type: string
          format: date-time
        driverPlate:
          type: string
        driverTerms:
          allOf:
          - $ref: '#/components/schemas/DriverTerms'
          nullable: true
        requiresOdometer:
          type: boolean
        passId:
          type: string
          format: uuid
        ownerHash:
          type: string
          readOnly: true
      required:
      - availableLitres
      - driverPlate
      - driverTerms
      - grade
      - limitedBy
      - ownerHash
      - passId
      - pricePerLitre
      - remainingLitres
      - requiresOdometer
      - reservedUntil
    LostPhoneRequest:
      type: object
      properties:
        sessionIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
      required:
      - sessionIds
    ManagedStation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        brand:
          type: string
        town:
          type: string
        address:
          type: string
        phone:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        distanceKm:
          type: number
          format: double
          nullable: true
        grades:
          type: array
          items:
            enum:
            - diesel
            - blend
            - unleaded
            type: string
            description: |-
              * `diesel` - Diesel
              * `blend` - Blend
              * `unleaded` - Unleaded
            x-spec-enum-id: c86168170025b88a
        gradesUpdatedAt:
          type: string
          format: date-time
        hours:
          type: string
          readOnly: true
          description: '`24 hours`, or `06:00-22:00` in Harare.'
        active:
          type: boolean
      required:
      - active
      - address
      - brand
      - distanceKm
      - grades
      - gradesUpdatedAt
      - hours
      - id
      - lat
      - lng
      - name
      - phone
      - town
    ManagedStationPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ManagedStation'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    MergeRequest:
      type: object
      properties:
        passIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - passIds
    MonthTotals:
      type: object
      properties:
        fillCount:
          type: integer
        pumpValue:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        cost:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        saved:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          description: '`pumpValue` less `cost`: negative after a fall in price.'
        month:
          type: string
          pattern: ^[0-9]{4}-(0[1-9]|1[0-2])$
        spent:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        refunded:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        litresBought:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
        litresUsed:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
      required:
      - cost
      - fillCount
      - litresBought
      - litresUsed
      - month
      - pumpValue
      - refunded
      - saved
      - spent
    MonthTotalsPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/MonthTotals'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    Movement:
      type: object
      properties:
        id:
          type: string
        type:
          enum:
          - sale
          - redemption
          - reversal
          - split
          - merge
          - transfer
          - expiry
          - refund
          - fraction_return
          - debt_recovery
          - debt_payment
          - debt_write_off
          - credit_reservation
          - credit_release
          - late_payment
          - credit_forfeit
          - bank_deposit
          - chargeback
          - transfer_return
          - payout
          - payout_release
          type: string
          description: |-
            * `sale` - Sale
            * `redemption` - Redemption
            * `reversal` - Reversal
            * `split` - Split
            * `merge` - Merge
            * `transfer` - Transfer
            * `expiry` - Expiry
            * `refund` - Refund
            * `fraction_return` - Fraction Return
            * `debt_recovery` - Debt Recovery
            * `debt_payment` - Debt Payment
            * `debt_write_off` - Debt Write Off
            * `credit_reservation` - Credit Reservation
            * `credit_release` - Credit Release
            * `late_payment` - Late Payment
            * `credit_forfeit` - Credit Forfeit
            * `bank_deposit` - Bank Deposit
            * `chargeback` - Chargeback
            * `transfer_return` - Transfer Return
            * `payout` - Payout
            * `payout_release` - Payout Release
          x-spec-enum-id: 229f1ed31b422093
        litres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          description: The signed change to the balance.
        at:
          type: string
          format: date-time
        redemption:
          allOf:
          - $ref: '#/components/schemas/OwnerRedemption'
          nullable: true
      required:
      - at
      - id
      - litres
      - redemption
      - type
    MovementPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Movement'
        next:
          type: string
          nullable: true
    NewPasskeyRequest:
      type: object
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 60
        credential:
          type: object
          additionalProperties: {}
          description: A WebAuthn RegistrationResponseJSON.
      required:
      - credential
      - label
    NextAction:
      type: object
      properties:
        type:
          enum:
          - sending
          - wait
          - approve_prompt
          - pay_code
          - enter_otp
          - open_card_form
          type: string
          description: |-
            * `sending` - sending
            * `wait` - wait
            * `approve_prompt` - approve_prompt
            * `pay_code` - pay_code
            * `enter_otp` - enter_otp
            * `open_card_form` - open_card_form
          x-spec-enum-id: 6388b7f2d01ad856
        code:
          type: string
          nullable: true
        qrImage:
          type: string
          nullable: true
          description: A base64 image.
        otpReference:
          type: string
          nullable: true
        url:
          type: string
          nullable: true
          description: The InnBucks link or the card form.
        returnUrl:
          type: string
          nullable: true
      required:
      - code
      - otpReference
      - qrImage
      - returnUrl
      - type
      - url
    Nonce:
      type: object
      properties:
        nonce:
          type: string
      required:
      - nonce
    NumberChangeRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
        newNumberCode:
          type: string
          minLength: 1
        oldNumberCode:
          type: string
          minLength: 1
        credential:
          type: object
          additionalProperties: {}
          description: A passkey's assertion, in place of `oldNumberCode`.
      required:
      - newNumberCode
      - phone
    NumberCodeRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
          description: The account's number, or the new one.
      required:
      - phone
    OfferedMethod:
      type: object
      properties:
        method:
          enum:
          - ecocash
          - innbucks
          - omari
          - card
          type: string
          description: |-
            * `ecocash` - EcoCash
            * `innbucks` - InnBucks
            * `omari` - O’Mari
            * `card` - Bank card
          x-spec-enum-id: 765e89ed9ab5b84e
        isPaused:
          type: boolean
        isFailing:
          type: boolean
          description: Paused until the provider answers again.
        canBeSaved:
          type: boolean
      required:
      - canBeSaved
      - isFailing
      - isPaused
      - method
    OfferedMethodPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OfferedMethod'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    OfflineSettings:
      type: object
      properties:
        publicKeys:
          type: array
          items:
            $ref: '#/components/schemas/PublicKey'
        maxUnsyncedLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
        attendantHash:
          type: string
          description: The `ownerHash` of the attendant's passes.
        prices:
          type: array
          items:
            $ref: '#/components/schemas/PumpPrice'
      required:
      - attendantHash
      - maxUnsyncedLitres
      - prices
      - publicKeys
    OrderRequest:
      type: object
      description: What the buyer was shown before they confirmed.
      properties:
        expectedAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          description: The total, including credit.
        expectedCreditAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        acceptUnconfirmed:
          type: boolean
          default: false
          description: Order although an earlier payment can still go through.
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        litres:
          type: integer
          maximum: 1000
          minimum: 5
        method:
          enum:
          - ecocash
          - innbucks
          - omari
          - card
          type: string
          x-spec-enum-id: 765e89ed9ab5b84e
          description: |-
            Required unless credit pays it all.

            * `ecocash` - EcoCash
            * `innbucks` - InnBucks
            * `omari` - O’Mari
            * `card` - Bank card
        walletPhone:
          type: string
          minLength: 1
          description: Required for a wallet.
        savedCardId:
          type: string
          format: uuid
        saveMethod:
          type: boolean
        useCredit:
          type: boolean
        recipientId:
          type: string
          format: uuid
          description: Send the pass to this person.
      required:
      - grade
      - litres
    OtpRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 20
      required:
      - code
    OwnPumpCode:
      type: object
      properties:
        id:
          type: string
          format: uuid
        expiresAt:
          type: string
          format: date-time
        passCode:
          type: string
          nullable: true
          readOnly: true
          description: Null until a customer offers one.
      required:
      - expiresAt
      - id
      - passCode
    OwnerRedemption:
      type: object
      properties:
        id:
          type: string
        reference:
          type: string
        status:
          enum:
          - accepted
          - rejected_conflict
          - reversed
          type: string
          description: |-
            * `accepted` - Accepted
            * `rejected_conflict` - Conflict
            * `reversed` - Reversed
          x-spec-enum-id: 2d04cb5277286bda
        conflictReason:
          enum:
          - invalid_item
          - invalid_token
          - outside_validity
          - attendant_removed
          - station_inactive
          - late_report
          - code_used
          - code_stale
          - device_signed_out
          - code_replaced
          - owner_suspended
          - own_pass
          - over_offline_cap
          - over_limit
          - refused_online
          - litres_unavailable
          - pass_in_use
          - ''
          type: string
          description: |-
            * `invalid_item` - The device sent an unreadable record
            * `invalid_token` - The code was not a valid Zadza code
            * `outside_validity` - The code was not valid offline at that time
            * `attendant_removed` - The attendant was not linked to the station
            * `station_inactive` - Zadza had deactivated the station
            * `late_report` - The device had connected since the fill, but sent it later
            * `code_used` - The code had already paid for a fill
            * `code_stale` - The code was more than 10 minutes old
            * `device_signed_out` - The phone that showed the code was signed out
            * `code_replaced` - The code had been replaced
            * `owner_suspended` - The owner’s account had been frozen or suspended
            * `own_pass` - The pass belongs to the attendant who recorded or sent the fill
            * `over_offline_cap` - The fill was over the offline limit
            * `over_limit` - The fill was over the limit of the owner’s code, phone or driver
            * `refused_online` - The pass could not cover a fill that was started online
            * `litres_unavailable` - The pass no longer had the litres
            * `pass_in_use` - The pass was in use at another pump when the fill arrived
          x-spec-enum-id: 2989afd348ac5b6e
        resolution:
          enum:
          - charged
          - written_off
          - declined
          - ''
          type: string
          description: |-
            * `charged` - Charged to the owner
            * `written_off` - Written off
            * `declined` - Not paid
          x-spec-enum-id: a56199113a046dd5
        passId:
          type: string
          format: uuid
          nullable: true
        ownerHash:
          type: string
          nullable: true
        remainingLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          nullable: true
        pricePerLitre:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,4})?$
          nullable: true
        syncedAt:
          type: string
          format: date-time
        stationId:
          type: string
          format: uuid
        stationName:
          type: string
        attendantId:
          type: string
          format: uuid
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          - ''
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        litres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
        mode:
          enum:
          - online
          - offline
          type: string
          description: |-
            * `online` - Online
            * `offline` - Offline
          x-spec-enum-id: 18dd9c052fc1ec43
        redeemedAt:
          type: string
          format: date-time
        correctedAt:
          type: string
          format: date-time
          nullable: true
        passLabel:
          type: string
        cost:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          nullable: true
          description: What the litres cost. Null for a conflict.
        pumpValue:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        owedLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
      required:
      - attendantId
      - conflictReason
      - correctedAt
      - cost
      - grade
      - id
      - litres
      - mode
      - owedLitres
      - ownerHash
      - passId
      - passLabel
      - pricePerLitre
      - pumpValue
      - redeemedAt
      - reference
      - remainingLitres
      - resolution
      - stationId
      - stationName
      - status
      - syncedAt
    OwnerRedemptionPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OwnerRedemption'
        next:
          type: string
          nullable: true
    OwnerRevocation:
      type: object
      properties:
        ownerHash:
          type: string
        revokedAt:
          type: string
          format: date-time
          description: The owner's tokens issued until then are refused.
      required:
      - ownerHash
      - revokedAt
    Pass:
      type: object
      properties:
        id:
          type: string
          format: uuid
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        status:
          enum:
          - active
          - pending_transfer
          - consumed
          - merged
          - split
          - expired
          - void
          type: string
          description: |-
            * `active` - Active
            * `pending_transfer` - Pending Transfer
            * `consumed` - Consumed
            * `merged` - Merged
            * `split` - Split
            * `expired` - Expired
            * `void` - Void
          x-spec-enum-id: ba381d74649cbc6b
        originalLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
        remainingLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
        remainingCost:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        parentIds:
          type: array
          items:
            type: string
            format: uuid
        shortCode:
          type: string
          nullable: true
          description: It pays for one fill.
        shortCodeMinute:
          type: integer
          nullable: true
          description: The epoch minute of `shortCode`. Earlier ones may be spent.
        offlineToken:
          type: string
          nullable: true
          description: Null until the session has a device key.
        offlineCapLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          nullable: true
        offlineValidUntil:
          type: string
          format: date-time
          nullable: true
        reservation:
          allOf:
          - $ref: '#/components/schemas/Reservation'
          nullable: true
        refundableUntil:
          type: string
          format: date-time
          nullable: true
        expiresAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
        label:
          type: string
      required:
      - createdAt
      - expiresAt
      - grade
      - id
      - label
      - offlineCapLitres
      - offlineToken
      - offlineValidUntil
      - originalLitres
      - parentIds
      - refundableUntil
      - remainingCost
      - remainingLitres
      - reservation
      - shortCode
      - shortCodeMinute
      - status
    PassChanges:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Pass'
        removedIds:
          type: array
          items:
            type: string
            format: uuid
        cursor:
          type: string
          format: date-time
        isComplete:
          type: boolean
          description: If false, download the whole list again.
        isNewWallet:
          type: boolean
          description: True if the user has never owned a pass.
      required:
      - cursor
      - isComplete
      - isNewWallet
      - removedIds
      - results
    PassCodeRequest:
      type: object
      properties:
        passCode:
          type: string
          minLength: 1
          description: The QR text or the short code.
          maxLength: 1000
      required:
      - passCode
    PassPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Pass'
        next:
          type: string
          nullable: true
    Passkey:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        label:
          type: string
          readOnly: true
        isBlocked:
          type: boolean
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        lastUsedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - createdAt
      - id
      - isBlocked
      - label
      - lastUsedAt
    PasskeyAssertionRequest:
      type: object
      properties:
        credential:
          type: object
          additionalProperties: {}
          description: A WebAuthn AuthenticationResponseJSON.
      required:
      - credential
    PasskeyOptions:
      type: object
      properties:
        options:
          type: object
          additionalProperties: {}
          description: WebAuthn options in their JSON form.
      required:
      - options
    PasskeyPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Passkey'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PasskeySignInRequest:
      type: object
      description: Its validated data has one `device` in place of these two fields.
      properties:
        deviceName:
          type: string
          default: ''
          maxLength: 80
        installationId:
          type: string
          format: uuid
          description: A random secret that the app keeps. A sign-in replaces the
            session that has it.
        credential:
          type: object
          additionalProperties: {}
          description: A WebAuthn AuthenticationResponseJSON.
      required:
      - credential
    PastPrice:
      type: object
      properties:
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        pricePerLitre:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,4})?$
        effectiveFrom:
          type: string
          format: date-time
      required:
      - effectiveFrom
      - grade
      - pricePerLitre
    PastPricePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PastPrice'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PatchedLabelRequest:
      type: object
      properties:
        label:
          type: string
          maxLength: 30
    PatchedPasskeyLabelRequest:
      type: object
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 60
    PatchedRecipientRequest:
      type: object
      description: A PUT keeps each optional field that it omits, except `plate`.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        phone:
          type: string
          minLength: 1
        plate:
          type: string
          default: ''
        deliveryMethod:
          enum:
          - app
          - code
          type: string
          description: |-
            * `app` - App
            * `code` - Code
          x-spec-enum-id: 73c52b4294aeb45a
        language:
          enum:
          - en
          - sn
          - nd
          - ''
          type: string
          x-spec-enum-id: 68da6c7b011b4e46
          description: |-
            Of their SMS. Blank: the owner’s.

            * `en` - English
            * `sn` - Shona
            * `nd` - Ndebele
        isDriver:
          type: boolean
        fillLimitLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          nullable: true
        dailyLimitLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          nullable: true
        requiresOdometer:
          type: boolean
    PatchedUpdateProfileRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 60
        companyName:
          type: string
          maxLength: 100
        companyAddress:
          type: string
          maxLength: 200
        taxNumber:
          type: string
          maxLength: 30
        smsReceipts:
          type: boolean
        language:
          enum:
          - en
          - sn
          - nd
          type: string
          description: |-
            * `en` - English
            * `sn` - Shona
            * `nd` - Ndebele
          x-spec-enum-id: 68da6c7b011b4e46
    Payout:
      type: object
      properties:
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        method:
          enum:
          - ecocash
          - innbucks
          - omari
          type: string
          description: |-
            * `ecocash` - EcoCash
            * `innbucks` - InnBucks
            * `omari` - O’Mari
          x-spec-enum-id: 32f7a5093cea53a9
        id:
          type: string
          format: uuid
          readOnly: true
        walletPhone:
          type: string
          readOnly: true
        status:
          enum:
          - waiting
          - approved
          - paid
          - cancelled
          - declined
          type: string
          description: |-
            * `waiting` - Waiting
            * `approved` - Approved
            * `paid` - Paid
            * `cancelled` - Cancelled
            * `declined` - Declined
          x-spec-enum-id: 886a21995929d244
          readOnly: true
        payableFrom:
          type: string
          format: date-time
          readOnly: true
        paymentReference:
          type: string
          readOnly: true
        closedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - amount
      - closedAt
      - createdAt
      - id
      - method
      - payableFrom
      - paymentReference
      - status
      - walletPhone
    PayoutPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Payout'
        next:
          type: string
          nullable: true
    PayoutRequest:
      type: object
      properties:
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        method:
          enum:
          - ecocash
          - innbucks
          - omari
          type: string
          description: |-
            * `ecocash` - EcoCash
            * `innbucks` - InnBucks
            * `omari` - O’Mari
          x-spec-enum-id: 32f7a5093cea53a9
      required:
      - amount
      - method
    PreferredMethod:
      type: object
      properties:
        method:
          enum:
          - ecocash
          - innbucks
          - omari
          - card
          type: string
          description: |-
            * `ecocash` - EcoCash
            * `innbucks` - InnBucks
            * `omari` - O’Mari
            * `card` - Bank card
          x-spec-enum-id: 765e89ed9ab5b84e
        walletPhone:
          type: string
          nullable: true
        savedCardId:
          type: string
          format: uuid
          nullable: true
      required:
      - method
      - savedCardId
      - walletPhone
    Price:
      type: object
      properties:
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        pricePerLitre:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,4})?$
        effectiveFrom:
          type: string
          format: date-time
        onSale:
          type: boolean
      required:
      - effectiveFrom
      - grade
      - onSale
      - pricePerLitre
    PricePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Price'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    ProblemReportRequest:
      type: object
      properties:
        activityId:
          type: integer
          minimum: 1
        topic:
          enum:
          - wrong_litres
          - unrecognized
          - payment
          - other
          type: string
          description: |-
            * `wrong_litres` - wrong_litres
            * `unrecognized` - unrecognized
            * `payment` - payment
            * `other` - other
          x-spec-enum-id: 72c4399e2dde5bf3
        description:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - activityId
      - description
      - topic
    Profile:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        phone:
          type: string
        displayName:
          type: string
          readOnly: true
        smsReceipts:
          type: boolean
          readOnly: true
        language:
          enum:
          - en
          - sn
          - nd
          type: string
          description: |-
            * `en` - English
            * `sn` - Shona
            * `nd` - Ndebele
          x-spec-enum-id: 68da6c7b011b4e46
          readOnly: true
        authProviders:
          type: array
          items:
            type: string
          description: The methods that can sign in now.
          readOnly: true
        role:
          enum:
          - motorist
          - attendant
          type: string
          description: |-
            * `motorist` - Motorist
            * `attendant` - Attendant
          x-spec-enum-id: 82eee5d80a63ac00
        stationId:
          type: string
          format: uuid
          nullable: true
        stationName:
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        companyName:
          type: string
          readOnly: true
        companyAddress:
          type: string
          readOnly: true
        taxNumber:
          type: string
          readOnly: true
        creditBalance:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          readOnly: true
        debts:
          type: array
          items:
            $ref: '#/components/schemas/Debt'
          readOnly: true
        isManager:
          type: boolean
          readOnly: true
        savings:
          allOf:
          - $ref: '#/components/schemas/Savings'
          readOnly: true
        security:
          allOf:
          - $ref: '#/components/schemas/SecurityStatus'
          readOnly: true
      required:
      - authProviders
      - companyAddress
      - companyName
      - createdAt
      - creditBalance
      - debts
      - displayName
      - id
      - isManager
      - language
      - phone
      - role
      - savings
      - security
      - smsReceipts
      - stationId
      - stationName
      - taxNumber
    Providers:
      type: object
      properties:
        providers:
          type: array
          items:
            enum:
            - google
            - apple
            - facebook
            type: string
            description: |-
              * `google` - Google
              * `apple` - Apple
              * `facebook` - Facebook
            x-spec-enum-id: 90dfa90c19da84e5
      required:
      - providers
    PublicKey:
      type: object
      properties:
        id:
          type: integer
        publicKey:
          type: string
          readOnly: true
          description: An Ed25519 key in hexadecimal.
      required:
      - id
      - publicKey
    PumpCode:
      type: object
      properties:
        id:
          type: string
          format: uuid
        stationName:
          type: string
        expiresAt:
          type: string
          format: date-time
      required:
      - expiresAt
      - id
      - stationName
    PumpPrice:
      type: object
      properties:
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        pricePerLitre:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,4})?$
      required:
      - grade
      - pricePerLitre
    Purchase:
      type: object
      properties:
        id:
          type: string
          format: uuid
        reference:
          type: string
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        litres:
          type: integer
        pricePerLitre:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,4})?$
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        creditAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          description: The part of amount that credit pays.
        chargeAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          description: The part of amount that the method pays.
        currency:
          type: string
        method:
          enum:
          - ecocash
          - innbucks
          - omari
          - card
          - null
          type: string
          description: |-
            * `ecocash` - EcoCash
            * `innbucks` - InnBucks
            * `omari` - O’Mari
            * `card` - Bank card
          x-spec-enum-id: 765e89ed9ab5b84e
          nullable: true
        walletPhone:
          type: string
          nullable: true
        providerRef:
          type: string
          nullable: true
        status:
          enum:
          - pending
          - paid
          - failed
          - expired
          type: string
          description: |-
            * `pending` - Pending
            * `paid` - Paid
            * `failed` - Failed
            * `expired` - Expired
          x-spec-enum-id: 806e48a4257bc59d
        passId:
          type: string
          format: uuid
          nullable: true
        failureCode:
          enum:
          - declined
          - insufficient_funds
          - incorrect_pin
          - incorrect_otp
          - limit_exceeded
          - invalid_account
          - timed_out
          - cancelled
          - provider_unavailable
          - amount_mismatch
          - currency_mismatch
          - not_approved
          - null
          type: string
          description: |-
            * `declined` - declined
            * `insufficient_funds` - insufficient_funds
            * `incorrect_pin` - incorrect_pin
            * `incorrect_otp` - incorrect_otp
            * `limit_exceeded` - limit_exceeded
            * `invalid_account` - invalid_account
            * `timed_out` - timed_out
            * `cancelled` - cancelled
            * `provider_unavailable` - provider_unavailable
            * `amount_mismatch` - amount_mismatch
            * `currency_mismatch` - currency_mismatch
            * `not_approved` - not_approved
          x-spec-enum-id: 827a0a7e650708a1
          nullable: true
        failureReason:
          type: string
          nullable: true
          readOnly: true
        providerReason:
          type: string
          nullable: true
        nextAction:
          allOf:
          - $ref: '#/components/schemas/NextAction'
          nullable: true
          readOnly: true
        delivery:
          allOf:
          - $ref: '#/components/schemas/Delivery'
          nullable: true
          readOnly: true
        creditedAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          description: A payment that bought no pass and went to credit.
        needsReview:
          type: boolean
        isRejected:
          type: boolean
          description: A review returned the payment to its payer.
        isChargedBack:
          type: boolean
          description: The provider took the payment back.
        repaidLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          readOnly: true
          description: What debts took from the pass.
        createdAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
        paidAt:
          type: string
          format: date-time
          nullable: true
      required:
      - amount
      - chargeAmount
      - createdAt
      - creditAmount
      - creditedAmount
      - currency
      - delivery
      - expiresAt
      - failureCode
      - failureReason
      - grade
      - id
      - isChargedBack
      - isRejected
      - litres
      - method
      - needsReview
      - nextAction
      - paidAt
      - passId
      - pricePerLitre
      - providerReason
      - providerRef
      - reference
      - repaidLitres
      - status
      - walletPhone
    PurchasePage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Purchase'
        next:
          type: string
          nullable: true
    Recipient:
      type: object
      description: A PUT keeps each optional field that it omits, except `plate`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 60
        phone:
          type: string
        plate:
          type: string
          default: ''
        deliveryMethod:
          enum:
          - app
          - code
          type: string
          description: |-
            * `app` - App
            * `code` - Code
          x-spec-enum-id: 73c52b4294aeb45a
        language:
          enum:
          - en
          - sn
          - nd
          - ''
          type: string
          x-spec-enum-id: 68da6c7b011b4e46
          description: |-
            Of their SMS. Blank: the owner’s.

            * `en` - English
            * `sn` - Shona
            * `nd` - Ndebele
        isDriver:
          type: boolean
        fillLimitLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          nullable: true
        dailyLimitLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          nullable: true
        requiresOdometer:
          type: boolean
        isRemoved:
          type: boolean
          readOnly: true
        lastSend:
          allOf:
          - $ref: '#/components/schemas/LastSend'
          readOnly: true
          nullable: true
      required:
      - dailyLimitLitres
      - deliveryMethod
      - fillLimitLitres
      - id
      - isDriver
      - isRemoved
      - language
      - lastSend
      - name
      - phone
      - plate
      - requiresOdometer
    RecipientOutcome:
      type: object
      properties:
        recipient:
          $ref: '#/components/schemas/Recipient'
        name:
          type: string
          description: The recipient’s name when the batch was sent.
        litres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
        leftLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          description: 0 for a gift.
        status:
          enum:
          - active
          - cancelled
          - claimed
          - consumed
          - declined
          - expired
          - pending
          - revoked
          type: string
          description: |-
            * `active` - active
            * `cancelled` - cancelled
            * `claimed` - claimed
            * `consumed` - consumed
            * `declined` - declined
            * `expired` - expired
            * `pending` - pending
            * `revoked` - revoked
          x-spec-enum-id: 3200f8e51c74f3fd
        passId:
          type: string
          format: uuid
        claimToken:
          type: string
          nullable: true
          description: Null for a driver pass.
      required:
      - claimToken
      - leftLitres
      - litres
      - name
      - passId
      - recipient
      - status
    RecipientPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Recipient'
        next:
          type: string
          nullable: true
    RecipientRequest:
      type: object
      description: A PUT keeps each optional field that it omits, except `plate`.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        phone:
          type: string
          minLength: 1
        plate:
          type: string
          default: ''
        deliveryMethod:
          enum:
          - app
          - code
          type: string
          description: |-
            * `app` - App
            * `code` - Code
          x-spec-enum-id: 73c52b4294aeb45a
        language:
          enum:
          - en
          - sn
          - nd
          - ''
          type: string
          x-spec-enum-id: 68da6c7b011b4e46
          description: |-
            Of their SMS. Blank: the owner’s.

            * `en` - English
            * `sn` - Shona
            * `nd` - Ndebele
        isDriver:
          type: boolean
        fillLimitLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          nullable: true
        dailyLimitLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          nullable: true
        requiresOdometer:
          type: boolean
      required:
      - name
      - phone
    RedeemRequest:
      type: object
      properties:
        passCode:
          type: string
          minLength: 1
          description: The QR text or the short code.
          maxLength: 1000
        litres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
        id:
          type: string
          format: uuid
        odometerKm:
          type: integer
          maximum: 9999999
          minimum: 0
          nullable: true
      required:
      - id
      - litres
      - passCode
    Redemption:
      type: object
      properties:
        id:
          type: string
        reference:
          type: string
        status:
          enum:
          - accepted
          - rejected_conflict
          - reversed
          type: string
          description: |-
            * `accepted` - Accepted
            * `rejected_conflict` - Conflict
            * `reversed` - Reversed
          x-spec-enum-id: 2d04cb5277286bda
        conflictReason:
          enum:
          - invalid_item
          - invalid_token
          - outside_validity
          - attendant_removed
          - station_inactive
          - late_report
          - code_used
          - code_stale
          - device_signed_out
          - code_replaced
          - owner_suspended
          - own_pass
          - over_offline_cap
          - over_limit
          - refused_online
          - litres_unavailable
          - pass_in_use
          - ''
          type: string
          description: |-
            * `invalid_item` - The device sent an unreadable record
            * `invalid_token` - The code was not a valid Zadza code
            * `outside_validity` - The code was not valid offline at that time
            * `attendant_removed` - The attendant was not linked to the station
            * `station_inactive` - Zadza had deactivated the station
            * `late_report` - The device had connected since the fill, but sent it later
            * `code_used` - The code had already paid for a fill
            * `code_stale` - The code was more than 10 minutes old
            * `device_signed_out` - The phone that showed the code was signed out
            * `code_replaced` - The code had been replaced
            * `owner_suspended` - The owner’s account had been frozen or suspended
            * `own_pass` - The pass belongs to the attendant who recorded or sent the fill
            * `over_offline_cap` - The fill was over the offline limit
            * `over_limit` - The fill was over the limit of the owner’s code, phone or driver
            * `refused_online` - The pass could not cover a fill that was started online
            * `litres_unavailable` - The pass no longer had the litres
            * `pass_in_use` - The pass was in use at another pump when the fill arrived
          x-spec-enum-id: 2989afd348ac5b6e
        resolution:
          enum:
          - charged
          - written_off
          - declined
          - ''
          type: string
          description: |-
            * `charged` - Charged to the owner
            * `written_off` - Written off
            * `declined` - Not paid
          x-spec-enum-id: a56199113a046dd5
        passId:
          type: string
          format: uuid
          nullable: true
        ownerHash:
          type: string
          nullable: true
        remainingLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          nullable: true
        pricePerLitre:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,4})?$
          nullable: true
        syncedAt:
          type: string
          format: date-time
        stationId:
          type: string
          format: uuid
        stationName:
          type: string
        attendantId:
          type: string
          format: uuid
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          - ''
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        litres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
        mode:
          enum:
          - online
          - offline
          type: string
          description: |-
            * `online` - Online
            * `offline` - Offline
          x-spec-enum-id: 18dd9c052fc1ec43
        redeemedAt:
          type: string
          format: date-time
        correctedAt:
          type: string
          format: date-time
          nullable: true
        payableLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          description: What the station is paid for.
        heldLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          description: What waits for the customer's payment or for Finance.
      required:
      - attendantId
      - conflictReason
      - correctedAt
      - grade
      - heldLitres
      - id
      - litres
      - mode
      - ownerHash
      - passId
      - payableLitres
      - pricePerLitre
      - redeemedAt
      - reference
      - remainingLitres
      - resolution
      - stationId
      - stationName
      - status
      - syncedAt
    RedemptionPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Redemption'
        next:
          type: string
          nullable: true
    Reservation:
      type: object
      properties:
        stationName:
          type: string
        reservedAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
      required:
      - expiresAt
      - reservedAt
      - stationName
    Restriction:
      type: object
      properties:
        reason:
          enum:
          - other_session
          - passkey
          - dormant
          - recent_sign_in
          type: string
          description: |-
            * `other_session` - Other Session
            * `passkey` - Passkey
            * `dormant` - Dormant
            * `recent_sign_in` - Recent Sign In
          x-spec-enum-id: 4ab201eae020d904
        endsAt:
          type: string
          format: date-time
        remainingLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          readOnly: true
      required:
      - endsAt
      - reason
      - remainingLitres
    RevocationHour:
      type: object
      properties:
        startsAt:
          type: string
          format: date-time
        fingerprints:
          type: string
          description: 6 characters for each code or device key.
      required:
      - fingerprints
      - startsAt
    RevocationPage:
      type: object
      properties:
        hours:
          type: array
          items:
            $ref: '#/components/schemas/RevocationHour'
        owners:
          type: array
          items:
            $ref: '#/components/schemas/OwnerRevocation'
        next:
          type: string
          nullable: true
        resumeCursor:
          type: string
          description: The cursor from which to ask for changes.
      required:
      - hours
      - next
      - owners
      - resumeCursor
    RevokedTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - token
    RowPreview:
      type: object
      properties:
        recipientId:
          type: string
          format: uuid
        expiresAt:
          type: string
          format: date-time
          description: The earliest expiry of the passes that supply the row.
      required:
      - expiresAt
      - recipientId
    SalesTotal:
      type: object
      properties:
        fillCount:
          type: integer
        unpricedFillCount:
          type: integer
          description: Fills whose code was unreadable.
        litres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          description: At the pump price, without the unpriced fills.
      required:
      - amount
      - fillCount
      - litres
      - unpricedFillCount
    SavedMethod:
      type: object
      properties:
        id:
          type: string
          format: uuid
        method:
          enum:
          - ecocash
          - innbucks
          - omari
          - card
          type: string
          description: |-
            * `ecocash` - EcoCash
            * `innbucks` - InnBucks
            * `omari` - O’Mari
            * `card` - Bank card
          x-spec-enum-id: 765e89ed9ab5b84e
        walletPhone:
          type: string
          nullable: true
        cardBrand:
          type: string
          nullable: true
        cardLastDigits:
          type: string
          nullable: true
        isDefault:
          type: boolean
      required:
      - cardBrand
      - cardLastDigits
      - id
      - isDefault
      - method
      - walletPhone
    SavedMethodPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SavedMethod'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    Savings:
      type: object
      properties:
        fillCount:
          type: integer
        pumpValue:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        cost:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        saved:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
          description: '`pumpValue` less `cost`: negative after a fall in price.'
      required:
      - cost
      - fillCount
      - pumpValue
      - saved
    ScheduledChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - number
          - deletion
          type: string
          description: |-
            * `number` - Number change
            * `deletion` - Deletion
          x-spec-enum-id: ef41b94ac1223267
        newPhoneEnding:
          type: string
          readOnly: true
        dueAt:
          type: string
          format: date-time
      required:
      - dueAt
      - id
      - kind
      - newPhoneEnding
    SecurityStatus:
      type: object
      properties:
        restriction:
          allOf:
          - $ref: '#/components/schemas/Restriction'
          nullable: true
          description: Of the request's session.
        unreviewedSessions:
          type: array
          items:
            $ref: '#/components/schemas/SignInAlert'
        scheduledChanges:
          type: array
          items:
            $ref: '#/components/schemas/ScheduledChange'
        blockedProviders:
          type: array
          items:
            enum:
            - google
            - apple
            - facebook
            type: string
            description: |-
              * `google` - Google
              * `apple` - Apple
              * `facebook` - Facebook
            x-spec-enum-id: 90dfa90c19da84e5
      required:
      - blockedProviders
      - restriction
      - scheduledChanges
      - unreviewedSessions
    Seller:
      type: object
      properties:
        name:
          type: string
        address:
          type: string
        taxNumber:
          type: string
      required:
      - address
      - name
      - taxNumber
    SendBatchRequest:
      type: object
      properties:
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        sourcePassId:
          type: string
          format: uuid
          description: Without it, the earliest expiry of the grade is used first.
        rows:
          type: array
          items:
            $ref: '#/components/schemas/BatchRowRequest'
        kind:
          enum:
          - driver_pass
          - gift
          type: string
          description: |-
            * `driver_pass` - Driver Pass
            * `gift` - Gift
          x-spec-enum-id: 61c8902190dcd221
      required:
      - grade
      - kind
      - rows
    SendCodeRequest:
      type: object
      properties:
        phone:
          type: string
          minLength: 1
        language:
          enum:
          - en
          - sn
          - nd
          type: string
          description: |-
            * `en` - English
            * `sn` - Shona
            * `nd` - Ndebele
          x-spec-enum-id: 68da6c7b011b4e46
          default: en
      required:
      - phone
    SendRequest:
      type: object
      properties:
        passId:
          type: string
          format: uuid
        litres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
        toPhone:
          type: string
          nullable: true
          minLength: 1
          description: Without it, anyone with the link can claim.
        toName:
          type: string
          minLength: 1
          description: Shown to the sender only.
          maxLength: 60
        language:
          enum:
          - en
          - sn
          - nd
          type: string
          x-spec-enum-id: 68da6c7b011b4e46
          description: |-
            Of the SMS, if the number has no account.

            * `en` - English
            * `sn` - Shona
            * `nd` - Ndebele
      required:
      - litres
      - passId
    Session:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        deviceName:
          type: string
          readOnly: true
        signInMethod:
          enum:
          - phone
          - passkey
          - google
          - apple
          - facebook
          - ''
          type: string
          x-spec-enum-id: d6491c4f3698194f
          description: |-
            Empty if it was not recorded.

            * `phone` - Phone
            * `passkey` - Passkey
            * `google` - Google
            * `apple` - Apple
            * `facebook` - Facebook
        isCurrent:
          type: boolean
          readOnly: true
        restrictedUntil:
          type: string
          format: date-time
          nullable: true
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        renewedAt:
          type: string
          format: date-time
          description: The first request on the latest day of use.
      required:
      - createdAt
      - deviceName
      - id
      - isCurrent
      - renewedAt
      - restrictedUntil
      - signInMethod
    SessionPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Session'
        next:
          type: string
          nullable: true
    ShiftSales:
      type: object
      properties:
        id:
          type: string
          format: uuid
        attendantName:
          type: string
        attendantPhoneEnding:
          type: string
          nullable: true
        openedAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        isOpen:
          type: boolean
        total:
          $ref: '#/components/schemas/SalesTotal'
      required:
      - attendantName
      - attendantPhoneEnding
      - endsAt
      - id
      - isOpen
      - openedAt
      - total
    ShiftSync:
      type: object
      properties:
        shifts:
          type: array
          items:
            $ref: '#/components/schemas/DeviceShift'
          maxItems: 100
      required:
      - shifts
    ShiftSyncRequest:
      type: object
      properties:
        shifts:
          type: array
          items:
            $ref: '#/components/schemas/DeviceShiftRequest'
          maxItems: 100
      required:
      - shifts
    ShortCodeSecret:
      type: object
      properties:
        shortCodeSecret:
          type: string
          description: 32 bytes in hexadecimal.
      required:
      - shortCodeSecret
    SignIn:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    SignInAlert:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        deviceName:
          type: string
          readOnly: true
        signInMethod:
          enum:
          - phone
          - passkey
          - google
          - apple
          - facebook
          type: string
          description: |-
            * `phone` - Phone
            * `passkey` - Passkey
            * `google` - Google
            * `apple` - Apple
            * `facebook` - Facebook
          x-spec-enum-id: d6491c4f3698194f
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        hasEnded:
          type: boolean
          description: The session has signed out.
        restrictedUntil:
          type: string
          format: date-time
          nullable: true
      required:
      - createdAt
      - deviceName
      - hasEnded
      - id
      - restrictedUntil
      - signInMethod
    SocialCredentialRequest:
      type: object
      properties:
        provider:
          enum:
          - google
          - apple
          - facebook
          type: string
          description: |-
            * `google` - Google
            * `apple` - Apple
            * `facebook` - Facebook
          x-spec-enum-id: 90dfa90c19da84e5
        idToken:
          type: string
          minLength: 1
          maxLength: 8192
        accessToken:
          type: string
          minLength: 1
          description: Facebook on Android only.
          maxLength: 8192
        authorizationCode:
          type: string
          minLength: 1
          description: Apple only.
          maxLength: 8192
      required:
      - provider
    SocialSignInRequest:
      type: object
      description: Its validated data has one `device` in place of these two fields.
      properties:
        provider:
          enum:
          - google
          - apple
          - facebook
          type: string
          description: |-
            * `google` - Google
            * `apple` - Apple
            * `facebook` - Facebook
          x-spec-enum-id: 90dfa90c19da84e5
        idToken:
          type: string
          minLength: 1
          maxLength: 8192
        accessToken:
          type: string
          minLength: 1
          description: Facebook on Android only.
          maxLength: 8192
        authorizationCode:
          type: string
          minLength: 1
          description: Apple only.
          maxLength: 8192
        deviceName:
          type: string
          default: ''
          maxLength: 80
        installationId:
          type: string
          format: uuid
          description: A random secret that the app keeps. A sign-in replaces the
            session that has it.
      required:
      - provider
    SocialSignInResult:
      type: object
      properties:
        session:
          allOf:
          - $ref: '#/components/schemas/SignIn'
          nullable: true
          description: Null if the identity is not linked.
        identityTicket:
          type: string
          nullable: true
          description: Links the identity after a sign-in by code.
      required:
      - identityTicket
      - session
    SplitRequest:
      type: object
      properties:
        portions:
          type: array
          items:
            type: string
            format: decimal
            pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
      required:
      - portions
    SplitResult:
      type: object
      properties:
        passes:
          type: array
          items:
            $ref: '#/components/schemas/Pass'
      required:
      - passes
    Staff:
      type: object
      properties:
        attendants:
          type: array
          items:
            $ref: '#/components/schemas/StaffMember'
        invites:
          type: array
          items:
            $ref: '#/components/schemas/Invite'
        asOf:
          type: string
          format: date-time
      required:
      - asOf
      - attendants
      - invites
    StaffMember:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        phone:
          type: string
        hasOpenShift:
          type: boolean
        devices:
          type: array
          items:
            $ref: '#/components/schemas/AttendantDevice'
      required:
      - devices
      - hasOpenShift
      - id
      - name
      - phone
    StatementLine:
      type: object
      properties:
        id:
          type: integer
          readOnly: true
        kind:
          enum:
          - fill
          - adjustment
          - reversal
          type: string
          description: |-
            * `fill` - Fill
            * `adjustment` - Adjustment
            * `reversal` - Reversal
          x-spec-enum-id: 2a470d9063c2adc2
          readOnly: true
        litres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          readOnly: true
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          readOnly: true
        commission:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          readOnly: true
        fill:
          $ref: '#/components/schemas/StationFill'
        caseId:
          type: string
          format: uuid
          nullable: true
          description: The manager's latest query.
      required:
      - amount
      - caseId
      - commission
      - fill
      - id
      - kind
      - litres
    StatementLinePage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StatementLine'
        next:
          type: string
          nullable: true
    Station:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        brand:
          type: string
        town:
          type: string
        address:
          type: string
        phone:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        distanceKm:
          type: number
          format: double
          nullable: true
        grades:
          type: array
          items:
            enum:
            - diesel
            - blend
            - unleaded
            type: string
            description: |-
              * `diesel` - Diesel
              * `blend` - Blend
              * `unleaded` - Unleaded
            x-spec-enum-id: c86168170025b88a
        gradesUpdatedAt:
          type: string
          format: date-time
        hours:
          type: string
          readOnly: true
          description: '`24 hours`, or `06:00-22:00` in Harare.'
      required:
      - address
      - brand
      - distanceKm
      - grades
      - gradesUpdatedAt
      - hours
      - id
      - lat
      - lng
      - name
      - phone
      - town
    StationChanges:
      type: object
      properties:
        stations:
          type: array
          items:
            $ref: '#/components/schemas/Station'
        removedIds:
          type: array
          items:
            type: string
            format: uuid
        asOf:
          type: string
          format: date-time
      required:
      - asOf
      - removedIds
      - stations
    StationFill:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        reference:
          type: string
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          - ''
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        litres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          readOnly: true
        pricePerLitre:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,4})?$
          readOnly: true
          nullable: true
        attendantName:
          type: string
        attendantPhoneEnding:
          type: string
          nullable: true
        redeemedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - attendantName
      - attendantPhoneEnding
      - grade
      - id
      - litres
      - pricePerLitre
      - redeemedAt
      - reference
    StationPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Station'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    StationStatement:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        weekStart:
          type: string
          format: date
          readOnly: true
        lastDay:
          type: string
          format: date
        state:
          enum:
          - due
          - paid
          - carried
          - nothing_due
          type: string
          description: |-
            * `due` - Due
            * `paid` - Paid
            * `carried` - Carried
            * `nothing_due` - Nothing Due
          x-spec-enum-id: 4704f67bd58551f5
          readOnly: true
        litres:
          type: string
          format: decimal
          pattern: ^-?\d{0,13}(?:\.\d{0,1})?$
          readOnly: true
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          readOnly: true
        commission:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          readOnly: true
        broughtForwardAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          readOnly: true
        amountDue:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        dueOn:
          type: string
          format: date
          readOnly: true
          nullable: true
        paidAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        paymentReference:
          type: string
          readOnly: true
      required:
      - amount
      - amountDue
      - broughtForwardAmount
      - commission
      - dueOn
      - id
      - lastDay
      - litres
      - paidAt
      - paymentReference
      - state
      - weekStart
    StationStatementDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        weekStart:
          type: string
          format: date
          readOnly: true
        lastDay:
          type: string
          format: date
        state:
          enum:
          - due
          - paid
          - carried
          - nothing_due
          type: string
          description: |-
            * `due` - Due
            * `paid` - Paid
            * `carried` - Carried
            * `nothing_due` - Nothing Due
          x-spec-enum-id: 4704f67bd58551f5
          readOnly: true
        litres:
          type: string
          format: decimal
          pattern: ^-?\d{0,13}(?:\.\d{0,1})?$
          readOnly: true
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          readOnly: true
        commission:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          readOnly: true
        broughtForwardAmount:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,2})?$
          readOnly: true
        amountDue:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,2})?$
        dueOn:
          type: string
          format: date
          readOnly: true
          nullable: true
        paidAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        paymentReference:
          type: string
          readOnly: true
        heldFillCount:
          type: integer
          readOnly: true
      required:
      - amount
      - amountDue
      - broughtForwardAmount
      - commission
      - dueOn
      - heldFillCount
      - id
      - lastDay
      - litres
      - paidAt
      - paymentReference
      - state
      - weekStart
    StationStatementPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StationStatement'
        next:
          type: string
          nullable: true
    Stock:
      type: object
      properties:
        grades:
          type: array
          items:
            enum:
            - diesel
            - blend
            - unleaded
            type: string
            description: |-
              * `diesel` - Diesel
              * `blend` - Blend
              * `unleaded` - Unleaded
            x-spec-enum-id: c86168170025b88a
      required:
      - grades
    StockChangeRequest:
      type: object
      properties:
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        inStock:
          type: boolean
      required:
      - grade
      - inStock
    SupportContacts:
      type: object
      properties:
        phone:
          type: string
        email:
          type: string
        privacyPolicyUrl:
          type: string
        termsUrl:
          type: string
      required:
      - email
      - phone
      - privacyPolicyUrl
      - termsUrl
    SyncItemRequest:
      type: object
      properties:
        passCode:
          type: string
          minLength: 1
          description: The QR text or the short code.
          maxLength: 1000
        litres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
        id:
          type: string
          format: uuid
        odometerKm:
          type: integer
          maximum: 9999999
          minimum: 0
          nullable: true
        redeemedAt:
          type: string
          format: date-time
        mode:
          enum:
          - online
          - offline
          type: string
          description: |-
            * `online` - Online
            * `offline` - Offline
          x-spec-enum-id: 18dd9c052fc1ec43
        stationId:
          type: string
          format: uuid
          nullable: true
        attendantId:
          type: string
          format: uuid
          nullable: true
          description: Who recorded it, if a colleague sends it.
        scannedAt:
          type: string
          format: date-time
          nullable: true
        correctedAt:
          type: string
          format: date-time
          nullable: true
          description: When `litres` was last changed.
        reversedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - id
      - litres
      - passCode
      - redeemedAt
    SyncRequest:
      type: object
      properties:
        redemptions:
          type: array
          items:
            $ref: '#/components/schemas/SyncItemRequest'
      required:
      - redemptions
    SyncResult:
      type: object
      properties:
        id:
          type: string
        reference:
          type: string
        status:
          enum:
          - accepted
          - rejected_conflict
          - reversed
          type: string
          description: |-
            * `accepted` - Accepted
            * `rejected_conflict` - Conflict
            * `reversed` - Reversed
          x-spec-enum-id: 2d04cb5277286bda
        conflictReason:
          enum:
          - invalid_item
          - invalid_token
          - outside_validity
          - attendant_removed
          - station_inactive
          - late_report
          - code_used
          - code_stale
          - device_signed_out
          - code_replaced
          - owner_suspended
          - own_pass
          - over_offline_cap
          - over_limit
          - refused_online
          - litres_unavailable
          - pass_in_use
          - ''
          type: string
          description: |-
            * `invalid_item` - The device sent an unreadable record
            * `invalid_token` - The code was not a valid Zadza code
            * `outside_validity` - The code was not valid offline at that time
            * `attendant_removed` - The attendant was not linked to the station
            * `station_inactive` - Zadza had deactivated the station
            * `late_report` - The device had connected since the fill, but sent it later
            * `code_used` - The code had already paid for a fill
            * `code_stale` - The code was more than 10 minutes old
            * `device_signed_out` - The phone that showed the code was signed out
            * `code_replaced` - The code had been replaced
            * `owner_suspended` - The owner’s account had been frozen or suspended
            * `own_pass` - The pass belongs to the attendant who recorded or sent the fill
            * `over_offline_cap` - The fill was over the offline limit
            * `over_limit` - The fill was over the limit of the owner’s code, phone or driver
            * `refused_online` - The pass could not cover a fill that was started online
            * `litres_unavailable` - The pass no longer had the litres
            * `pass_in_use` - The pass was in use at another pump when the fill arrived
          x-spec-enum-id: 2989afd348ac5b6e
        resolution:
          enum:
          - charged
          - written_off
          - declined
          - ''
          type: string
          description: |-
            * `charged` - Charged to the owner
            * `written_off` - Written off
            * `declined` - Not paid
          x-spec-enum-id: a56199113a046dd5
        passId:
          type: string
          format: uuid
          nullable: true
        ownerHash:
          type: string
          nullable: true
        remainingLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          nullable: true
        pricePerLitre:
          type: string
          format: decimal
          pattern: ^-?\d{0,4}(?:\.\d{0,4})?$
          nullable: true
        syncedAt:
          type: string
          format: date-time
        payableLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          description: What the station is paid for.
        heldLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          description: What waits for the customer's payment or for Finance.
        litres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          nullable: true
          description: Null for an `invalid_item`.
        changeRefusal:
          type: string
          description: The code that refused the item's reversal or correction.
      required:
      - changeRefusal
      - conflictReason
      - heldLitres
      - id
      - litres
      - ownerHash
      - passId
      - payableLitres
      - pricePerLitre
      - reference
      - remainingLitres
      - resolution
      - status
      - syncedAt
    SyncResults:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SyncResult'
      required:
      - results
    TakeBack:
      type: object
      properties:
        status:
          enum:
          - active
          - consumed
          - expired
          - revoked
          type: string
          description: |-
            * `active` - Active
            * `consumed` - Consumed
            * `expired` - Expired
            * `revoked` - Revoked
          x-spec-enum-id: f530a5c152966c76
        returnedLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          description: 0 if the pass was used up or had expired.
      required:
      - returnedLitres
      - status
    Transfer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - pending
          - claimed
          - declined
          - cancelled
          - expired
          type: string
          description: |-
            * `pending` - Pending
            * `claimed` - Claimed
            * `declined` - Declined
            * `cancelled` - Cancelled
            * `expired` - Expired
          x-spec-enum-id: 00d1bec26bfe640a
        endReason:
          enum:
          - debt
          - pass_expired
          - recipient_deleted
          - support
          - null
          type: string
          description: |-
            * `debt` - Debt
            * `pass_expired` - Pass Expired
            * `recipient_deleted` - Recipient Deleted
            * `support` - Support
          x-spec-enum-id: 684990becc8374ea
          nullable: true
        channel:
          enum:
          - sms
          - link
          type: string
          description: |-
            * `sms` - Sms
            * `link` - Link
          x-spec-enum-id: 33c1ce7b8fb1ac1f
        viewerRole:
          enum:
          - sender
          - recipient
          - other
          - anonymous
          type: string
          description: |-
            * `sender` - Sender
            * `recipient` - Recipient
            * `other` - Other
            * `anonymous` - Anonymous
          x-spec-enum-id: 6bac327e8edf7aa1
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        litres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
        debtLitres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
          description: The litres that paid, or would pay, the viewer’s debts.
        passId:
          type: string
          format: uuid
          nullable: true
        passExpiresAt:
          type: string
          format: date-time
        senderName:
          type: string
        recipientName:
          type: string
          nullable: true
        recipientPhone:
          type: string
          nullable: true
        toName:
          type: string
          nullable: true
        toPhone:
          type: string
          nullable: true
        toPhoneEnding:
          type: string
          nullable: true
        claimToken:
          type: string
        claimUrl:
          type: string
        expiresAt:
          type: string
          format: date-time
        closedAt:
          type: string
          format: date-time
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - channel
      - claimToken
      - claimUrl
      - closedAt
      - createdAt
      - debtLitres
      - endReason
      - expiresAt
      - grade
      - id
      - litres
      - passExpiresAt
      - passId
      - recipientName
      - recipientPhone
      - senderName
      - status
      - toName
      - toPhone
      - toPhoneEnding
      - viewerRole
    TransferPage:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Transfer'
        next:
          type: string
          nullable: true
    UnsettledPurchase:
      type: object
      properties:
        id:
          type: string
          format: uuid
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        litres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
      required:
      - grade
      - id
      - litres
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        phone:
          type: string
        displayName:
          type: string
          readOnly: true
        smsReceipts:
          type: boolean
          readOnly: true
        language:
          enum:
          - en
          - sn
          - nd
          type: string
          description: |-
            * `en` - English
            * `sn` - Shona
            * `nd` - Ndebele
          x-spec-enum-id: 68da6c7b011b4e46
          readOnly: true
        authProviders:
          type: array
          items:
            type: string
          description: The methods that can sign in now.
          readOnly: true
        role:
          enum:
          - motorist
          - attendant
          type: string
          description: |-
            * `motorist` - Motorist
            * `attendant` - Attendant
          x-spec-enum-id: 82eee5d80a63ac00
        stationId:
          type: string
          format: uuid
          nullable: true
        stationName:
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - authProviders
      - createdAt
      - displayName
      - id
      - language
      - phone
      - role
      - smsReceipts
      - stationId
      - stationName
    VerifyCodeRequest:
      type: object
      description: Its validated data has one `device` in place of these two fields.
      properties:
        deviceName:
          type: string
          default: ''
          maxLength: 80
        installationId:
          type: string
          format: uuid
          description: A random secret that the app keeps. A sign-in replaces the
            session that has it.
        phone:
          type: string
          minLength: 1
        code:
          type: string
          minLength: 1
        language:
          enum:
          - en
          - sn
          - nd
          type: string
          x-spec-enum-id: 68da6c7b011b4e46
          default: en
          description: |-
            For a new account.

            * `en` - English
            * `sn` - Shona
            * `nd` - Ndebele
      required:
      - code
      - phone
    WaitingFuel:
      type: object
      properties:
        claimToken:
          type: string
        grade:
          enum:
          - diesel
          - blend
          - unleaded
          type: string
          description: |-
            * `diesel` - Diesel
            * `blend` - Blend
            * `unleaded` - Unleaded
          x-spec-enum-id: c86168170025b88a
        litres:
          type: string
          format: decimal
          pattern: ^-?\d{0,11}(?:\.\d{0,1})?$
      required:
      - claimToken
      - grade
      - litres
    WalletRequest:
      type: object
      properties:
        method:
          enum:
          - ecocash
          - innbucks
          - omari
          type: string
          description: |-
            * `ecocash` - ecocash
            * `innbucks` - innbucks
            * `omari` - omari
          x-spec-enum-id: 839619dbcb9f49e4
        walletPhone:
          type: string
          minLength: 1
      required:
      - method
      - walletPhone
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
