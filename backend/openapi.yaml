openapi: 3.1.0
info:
  title: Cordon API
  version: 1.0.0
paths:
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAssociation
      tags:
      - .well-known
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: object
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /.well-known/assetlinks.json:
    get:
      operationId: getAndroidAssociation
      tags:
      - .well-known
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  type: object
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /admin/areas:
    post:
      operationId: createArea
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdminNewAreaRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminLocation'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /admin/areas/{id}:
    patch:
      operationId: updateArea
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAdminLocationRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminLocation'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteArea
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /admin/audit-log:
    get:
      operationId: listAuditEntries
      parameters:
      - in: query
        name: importId
        schema:
          type: integer
          minimum: 1
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 1000000
          minimum: 0
          default: 0
      - in: query
        name: search
        schema:
          type: string
          maxLength: 120
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuditPage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /admin/imports/{kind}:
    post:
      operationId: applyImport
      parameters:
      - in: path
        name: kind
        schema:
          type: string
          enum:
          - locations
          - users
        required: true
      tags:
      - admin
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportUploadRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportResult'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /admin/imports/{kind}/preview:
    post:
      operationId: previewImport
      parameters:
      - in: path
        name: kind
        schema:
          type: string
          enum:
          - locations
          - users
        required: true
      tags:
      - admin
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportUploadRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportResult'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /admin/imports/{kind}/template.{extension}:
    get:
      operationId: getImportTemplate
      parameters:
      - in: path
        name: extension
        schema:
          type: string
          enum:
          - csv
          - xlsx
        required: true
      - in: path
        name: kind
        schema:
          type: string
          enum:
          - locations
          - users
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /admin/plants:
    get:
      operationId: listPlants
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AdminPlant'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createPlant
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdminPlantRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminPlantDetail'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /admin/plants/{id}:
    get:
      operationId: getPlant
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminPlantDetail'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updatePlant
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAdminPlantRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminPlantDetail'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deletePlant
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /admin/plants/{id}/labels.pdf:
    get:
      operationId: getPlantLabels
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: paper
        schema:
          enum:
          - a4
          - letter
          type: string
          x-spec-enum-id: 3694708757bfeb18
          default: a4
          minLength: 1
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /admin/setup-check:
    get:
      operationId: getSetupCheck
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SetupCheck'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /admin/sla-settings:
    get:
      operationId: listSlaSettings
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AdminSlaSetting'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /admin/sla-settings/{risk}:
    put:
      operationId: updateSlaSetting
      parameters:
      - in: path
        name: risk
        schema:
          type: string
          enum:
          - High
          - Low
          - Medium
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdminSlaSettingRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminSlaSetting'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /admin/time-zones:
    get:
      operationId: listTimeZones
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/TimeZone'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /admin/users:
    get:
      operationId: listUsers
      parameters:
      - in: query
        name: active
        schema:
          type: boolean
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 1000000
          minimum: 0
          default: 0
      - in: query
        name: plantId
        schema:
          type: string
          format: uuid
      - in: query
        name: role
        schema:
          enum:
          - reporter
          - assignee
          - ehs
          - hod
          - management
          - admin
          type: string
          x-spec-enum-id: e6f8ad37302a15b2
          minLength: 1
      - in: query
        name: search
        schema:
          type: string
          maxLength: 120
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminUserPage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createUser
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdminUserInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminUser'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /admin/users/{id}:
    get:
      operationId: getUser
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminUser'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateUser
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAdminUserInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminUser'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteUser
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /admin/users/{id}/open-hazards:
    get:
      operationId: listUserOpenHazards
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AssignedHazard'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /admin/users/{id}/reassign:
    post:
      operationId: reassignUserHazards
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReassignmentRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminUser'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /admin/zones:
    post:
      operationId: createZone
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdminNewZoneRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminZone'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /admin/zones/{id}:
    get:
      operationId: getZone
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminZone'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateZone
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAdminZoneInputRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminZone'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteZone
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /admin/zones/{id}/label.pdf:
    get:
      operationId: getZoneLabel
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: paper
        schema:
          enum:
          - a4
          - letter
          type: string
          x-spec-enum-id: 3694708757bfeb18
          default: a4
          minLength: 1
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /admin/zones/{id}/qr-token:
    post:
      operationId: replaceZoneQrToken
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - admin
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdminZone'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/passkeys:
    get:
      operationId: listPasskeys
      tags:
      - auth
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Passkey'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/passkeys/{id}:
    delete:
      operationId: deletePasskey
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - auth
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/passkeys/assert:
    post:
      operationId: assertPasskey
      description: Limits requests per IP address, generously, because a whole shift
        shares one NAT.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasskeyAssertionRequest'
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
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/passkeys/assert-options:
    post:
      operationId: startPasskeyAssertion
      description: Limits requests per IP address, generously, because a whole shift
        shares one NAT.
      tags:
      - auth
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeyCeremony'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/passkeys/register:
    post:
      operationId: registerPasskey
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasskeyRegistrationRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Passkey'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/passkeys/register-options:
    post:
      operationId: startPasskeyRegistration
      tags:
      - auth
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeyCeremony'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/refresh:
    post:
      operationId: refreshSession
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/request-code:
    post:
      operationId: requestCode
      description: Limits requests per IP address, generously, because a whole shift
        shares one NAT.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailAddressRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/sign-out:
    post:
      operationId: signOut
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/verify-code:
    post:
      operationId: verifyCode
      description: Limits requests per IP address, generously, because a whole shift
        shares one NAT.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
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
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /dashboard:
    get:
      operationId: getDashboard
      parameters:
      - in: query
        name: category
        schema:
          enum:
          - Safety
          - Health
          - Environment
          - NearMiss
          type: string
          x-spec-enum-id: 633ff375e42fdc54
          minLength: 1
      - in: query
        name: days
        schema:
          type: integer
          maximum: 1096
          minimum: 1
          default: 90
        description: The length of the range when `from` is absent.
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: plant
        schema:
          type: string
          format: uuid
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: 'Default: today in plant time.'
      tags:
      - dashboard
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dashboard'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /devices:
    post:
      operationId: registerDevice
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /devices/unregister:
    post:
      operationId: unregisterDevice
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceTokenRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /exports/hazards.csv:
    get:
      operationId: exportHazardsCsv
      parameters:
      - in: query
        name: ackDueFrom
        schema:
          type: string
          format: date
      - in: query
        name: ackDueTo
        schema:
          type: string
          format: date
      - in: query
        name: ackOnTime
        schema:
          type: boolean
      - in: query
        name: category
        schema:
          enum:
          - Safety
          - Health
          - Environment
          - NearMiss
          type: string
          x-spec-enum-id: 633ff375e42fdc54
          minLength: 1
      - in: query
        name: closeDueFrom
        schema:
          type: string
          format: date
      - in: query
        name: closeDueTo
        schema:
          type: string
          format: date
      - in: query
        name: closedFrom
        schema:
          type: string
          format: date
      - in: query
        name: closedTo
        schema:
          type: string
          format: date
      - in: query
        name: controlType
        schema:
          enum:
          - elimination
          - substitution
          - engineering
          - administrative
          - ppe
          type: string
          x-spec-enum-id: 112bf4a080bb8bc8
          minLength: 1
      - in: query
        name: escalated
        schema:
          type: boolean
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: list
        schema:
          enum:
          - mine
          - tasks
          - review
          - escalations
          type: string
          x-spec-enum-id: ddf7170abd58ee8b
          minLength: 1
      - in: query
        name: onTime
        schema:
          type: boolean
      - in: query
        name: overdue
        schema:
          type: boolean
      - in: query
        name: ownPlants
        schema:
          type: boolean
      - in: query
        name: plant
        schema:
          type: string
          format: uuid
      - in: query
        name: recurring
        schema:
          type: boolean
      - in: query
        name: reportedBefore
        schema:
          type: string
          format: date
      - in: query
        name: risk
        schema:
          enum:
          - High
          - Medium
          - Low
          type: string
          x-spec-enum-id: 7585ef28afdca323
          minLength: 1
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      - in: query
        name: state
        schema:
          enum:
          - open
          - closed
          - valid
          type: string
          x-spec-enum-id: 3ebd220686877d02
          minLength: 1
      - in: query
        name: status
        schema:
          type: array
          items:
            enum:
            - Reported
            - Assigned
            - Acknowledged
            - PendingValidation
            - Returned
            - Closed
            - Invalid
            type: string
            x-spec-enum-id: b3a859d1060545f1
      - in: query
        name: to
        schema:
          type: string
          format: date
      - in: query
        name: zone
        schema:
          type: string
          format: uuid
      tags:
      - exports
      security:
      - accessToken: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /exports/hazards.xlsx:
    get:
      operationId: exportHazardsXlsx
      parameters:
      - in: query
        name: ackDueFrom
        schema:
          type: string
          format: date
      - in: query
        name: ackDueTo
        schema:
          type: string
          format: date
      - in: query
        name: ackOnTime
        schema:
          type: boolean
      - in: query
        name: category
        schema:
          enum:
          - Safety
          - Health
          - Environment
          - NearMiss
          type: string
          x-spec-enum-id: 633ff375e42fdc54
          minLength: 1
      - in: query
        name: closeDueFrom
        schema:
          type: string
          format: date
      - in: query
        name: closeDueTo
        schema:
          type: string
          format: date
      - in: query
        name: closedFrom
        schema:
          type: string
          format: date
      - in: query
        name: closedTo
        schema:
          type: string
          format: date
      - in: query
        name: controlType
        schema:
          enum:
          - elimination
          - substitution
          - engineering
          - administrative
          - ppe
          type: string
          x-spec-enum-id: 112bf4a080bb8bc8
          minLength: 1
      - in: query
        name: escalated
        schema:
          type: boolean
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: list
        schema:
          enum:
          - mine
          - tasks
          - review
          - escalations
          type: string
          x-spec-enum-id: ddf7170abd58ee8b
          minLength: 1
      - in: query
        name: onTime
        schema:
          type: boolean
      - in: query
        name: overdue
        schema:
          type: boolean
      - in: query
        name: ownPlants
        schema:
          type: boolean
      - in: query
        name: plant
        schema:
          type: string
          format: uuid
      - in: query
        name: recurring
        schema:
          type: boolean
      - in: query
        name: reportedBefore
        schema:
          type: string
          format: date
      - in: query
        name: risk
        schema:
          enum:
          - High
          - Medium
          - Low
          type: string
          x-spec-enum-id: 7585ef28afdca323
          minLength: 1
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      - in: query
        name: state
        schema:
          enum:
          - open
          - closed
          - valid
          type: string
          x-spec-enum-id: 3ebd220686877d02
          minLength: 1
      - in: query
        name: status
        schema:
          type: array
          items:
            enum:
            - Reported
            - Assigned
            - Acknowledged
            - PendingValidation
            - Returned
            - Closed
            - Invalid
            type: string
            x-spec-enum-id: b3a859d1060545f1
      - in: query
        name: to
        schema:
          type: string
          format: date
      - in: query
        name: zone
        schema:
          type: string
          format: uuid
      tags:
      - exports
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /exports/hazards/{id}.pdf:
    get:
      operationId: exportHazardPdf
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - exports
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /hazards:
    get:
      operationId: listHazards
      parameters:
      - in: query
        name: ackDueFrom
        schema:
          type: string
          format: date
      - in: query
        name: ackDueTo
        schema:
          type: string
          format: date
      - in: query
        name: ackOnTime
        schema:
          type: boolean
      - in: query
        name: category
        schema:
          enum:
          - Safety
          - Health
          - Environment
          - NearMiss
          type: string
          x-spec-enum-id: 633ff375e42fdc54
          minLength: 1
      - in: query
        name: closeDueFrom
        schema:
          type: string
          format: date
      - in: query
        name: closeDueTo
        schema:
          type: string
          format: date
      - in: query
        name: closedFrom
        schema:
          type: string
          format: date
      - in: query
        name: closedTo
        schema:
          type: string
          format: date
      - in: query
        name: controlType
        schema:
          enum:
          - elimination
          - substitution
          - engineering
          - administrative
          - ppe
          type: string
          x-spec-enum-id: 112bf4a080bb8bc8
          minLength: 1
      - in: query
        name: cursor
        schema:
          type: string
          format: uuid
        description: nextCursor of the previous page.
      - in: query
        name: escalated
        schema:
          type: boolean
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
      - in: query
        name: list
        schema:
          enum:
          - mine
          - tasks
          - review
          - escalations
          type: string
          x-spec-enum-id: ddf7170abd58ee8b
          minLength: 1
      - in: query
        name: onTime
        schema:
          type: boolean
      - in: query
        name: overdue
        schema:
          type: boolean
      - in: query
        name: ownPlants
        schema:
          type: boolean
      - in: query
        name: plant
        schema:
          type: string
          format: uuid
      - in: query
        name: recurring
        schema:
          type: boolean
      - in: query
        name: reportedBefore
        schema:
          type: string
          format: date
      - in: query
        name: risk
        schema:
          enum:
          - High
          - Medium
          - Low
          type: string
          x-spec-enum-id: 7585ef28afdca323
          minLength: 1
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      - in: query
        name: state
        schema:
          enum:
          - open
          - closed
          - valid
          type: string
          x-spec-enum-id: 3ebd220686877d02
          minLength: 1
      - in: query
        name: status
        schema:
          type: array
          items:
            enum:
            - Reported
            - Assigned
            - Acknowledged
            - PendingValidation
            - Returned
            - Closed
            - Invalid
            type: string
            x-spec-enum-id: b3a859d1060545f1
      - in: query
        name: to
        schema:
          type: string
          format: date
      - in: query
        name: zone
        schema:
          type: string
          format: uuid
      tags:
      - hazards
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HazardPage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /hazards/{id}:
    get:
      operationId: getHazard
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - hazards
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Hazard'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /hazards/count:
    get:
      operationId: countHazards
      description: The total of a list. It reads every match, so a page does not wait
        for it.
      parameters:
      - in: query
        name: ackDueFrom
        schema:
          type: string
          format: date
      - in: query
        name: ackDueTo
        schema:
          type: string
          format: date
      - in: query
        name: ackOnTime
        schema:
          type: boolean
      - in: query
        name: category
        schema:
          enum:
          - Safety
          - Health
          - Environment
          - NearMiss
          type: string
          x-spec-enum-id: 633ff375e42fdc54
          minLength: 1
      - in: query
        name: closeDueFrom
        schema:
          type: string
          format: date
      - in: query
        name: closeDueTo
        schema:
          type: string
          format: date
      - in: query
        name: closedFrom
        schema:
          type: string
          format: date
      - in: query
        name: closedTo
        schema:
          type: string
          format: date
      - in: query
        name: controlType
        schema:
          enum:
          - elimination
          - substitution
          - engineering
          - administrative
          - ppe
          type: string
          x-spec-enum-id: 112bf4a080bb8bc8
          minLength: 1
      - in: query
        name: escalated
        schema:
          type: boolean
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: list
        schema:
          enum:
          - mine
          - tasks
          - review
          - escalations
          type: string
          x-spec-enum-id: ddf7170abd58ee8b
          minLength: 1
      - in: query
        name: onTime
        schema:
          type: boolean
      - in: query
        name: overdue
        schema:
          type: boolean
      - in: query
        name: ownPlants
        schema:
          type: boolean
      - in: query
        name: plant
        schema:
          type: string
          format: uuid
      - in: query
        name: recurring
        schema:
          type: boolean
      - in: query
        name: reportedBefore
        schema:
          type: string
          format: date
      - in: query
        name: risk
        schema:
          enum:
          - High
          - Medium
          - Low
          type: string
          x-spec-enum-id: 7585ef28afdca323
          minLength: 1
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      - in: query
        name: state
        schema:
          enum:
          - open
          - closed
          - valid
          type: string
          x-spec-enum-id: 3ebd220686877d02
          minLength: 1
      - in: query
        name: status
        schema:
          type: array
          items:
            enum:
            - Reported
            - Assigned
            - Acknowledged
            - PendingValidation
            - Returned
            - Closed
            - Invalid
            type: string
            x-spec-enum-id: b3a859d1060545f1
      - in: query
        name: to
        schema:
          type: string
          format: date
      - in: query
        name: zone
        schema:
          type: string
          format: uuid
      tags:
      - hazards
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HazardCount'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /health:
    get:
      operationId: getHealth
      description: 200 whenever the process can query the database. A stalled SLA
        job does not fail it, because a load balancer would then stop sending reports
        to the server.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me:
    get:
      operationId: getCurrentUser
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updatePreferences
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPreferencesRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notifications:
    get:
      operationId: listNotifications
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: language
        schema:
          enum:
          - en
          - es
          - hi
          type: string
          x-spec-enum-id: a10145fb4fd06cd8
          minLength: 1
        description: Defaults to the user's language.
      tags:
      - notifications
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /notifications/read:
    post:
      operationId: markNotificationsRead
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkReadRequest'
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /photos:
    post:
      operationId: uploadPhoto
      tags:
      - photos
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PhotoUploadRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadedPhoto'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /photos/{id}:
    get:
      operationId: getPhoto
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: size
        schema:
          enum:
          - full
          - thumbnail
          type: string
          x-spec-enum-id: 1934a75761ee1e9f
          minLength: 1
      tags:
      - photos
      security:
      - accessToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /reference:
    get:
      operationId: getReference
      tags:
      - reference
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reference'
          description: ''
        '304':
          description: The ETag in If-None-Match is current.
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync/open-summaries:
    get:
      operationId: listOpenSummaries
      tags:
      - sync
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OpenSummaryList'
          description: ''
        '304':
          description: The ETag in If-None-Match is current.
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync/pull:
    get:
      operationId: pullChanges
      parameters:
      - in: query
        name: since
        schema:
          type: string
          maxLength: 200
      tags:
      - sync
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PullResponse'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync/push:
    post:
      operationId: pushChanges
      description: The HTTP status is 200 if every change succeeded, else that of
        the first failure. A fault of the request as a whole has the error envelope
        and applies nothing.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushResponse'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushFailure'
          description: ''
components:
  schemas:
    AcknowledgeHazardChangeRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - acknowledge_hazard
          type: string
          x-spec-enum-id: 627c78a2e1d74bd3
        hazardId:
          type: string
          format: uuid
        version:
          type:
          - integer
          - 'null'
          minimum: 0
          description: The hazard version that the change was based on.
        occurredAt:
          type: string
          format: date-time
        payload:
          type: object
          additionalProperties: {}
      required:
      - hazardId
      - id
      - occurredAt
      - type
    AddActionChangeRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - add_action
          type: string
          x-spec-enum-id: 78ce328a068540e6
        hazardId:
          type: string
          format: uuid
        version:
          type:
          - integer
          - 'null'
          minimum: 0
          description: The hazard version that the change was based on.
        occurredAt:
          type: string
          format: date-time
        payload:
          $ref: '#/components/schemas/AddActionPayloadRequest'
      required:
      - hazardId
      - id
      - occurredAt
      - payload
      - type
    AddActionPayloadRequest:
      type: object
      properties:
        actionId:
          type: string
          format: uuid
        description:
          type: string
          minLength: 1
          maxLength: 2000
        beforePhotoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
          minItems: 0
        afterPhotoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
          minItems: 1
        completedOn:
          type: string
          format: date
        controlType:
          enum:
          - elimination
          - substitution
          - engineering
          - administrative
          - ppe
          - null
          type:
          - string
          - 'null'
          x-spec-enum-id: 112bf4a080bb8bc8
        rootCause:
          type:
          - string
          - 'null'
          maxLength: 2000
      required:
      - actionId
      - afterPhotoIds
      - completedOn
      - description
    AddCommentChangeRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - add_comment
          type: string
          x-spec-enum-id: ff198af6debe28b1
        hazardId:
          type: string
          format: uuid
        version:
          type:
          - integer
          - 'null'
          minimum: 0
          description: The hazard version that the change was based on.
        occurredAt:
          type: string
          format: date-time
        payload:
          $ref: '#/components/schemas/AddCommentPayloadRequest'
      required:
      - hazardId
      - id
      - occurredAt
      - payload
      - type
    AddCommentPayloadRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - text
    AdminArea:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
        active:
          type: boolean
        zones:
          type: array
          items:
            $ref: '#/components/schemas/AdminZone'
          readOnly: true
      required:
      - active
      - id
      - name
      - zones
    AdminFieldChange:
      type: object
      properties:
        field:
          enum:
          - name
          - email
          - phone
          - roles
          - plants
          - zones
          - hod
          - active
          - type
          - timeZone
          - emergencyPhone
          - inCharges
          - ackHours
          - closeHours
          - warnPercent
          - assignee
          - hazards
          - createdCount
          - updatedCount
          type: string
          x-spec-enum-id: 75560720ccfc2dbd
        oldValue:
          type: string
        newValue:
          type: string
      required:
      - field
      - newValue
      - oldValue
    AdminInCharge:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        active:
          type: boolean
      required:
      - active
      - id
      - name
    AdminLocation:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
        active:
          type: boolean
      required:
      - active
      - id
      - name
    AdminNewAreaRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
        active:
          type: boolean
        plantId:
          type: string
          format: uuid
      required:
      - active
      - name
      - plantId
    AdminNewZoneRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
        active:
          type: boolean
        inChargeUserIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        areaId:
          type: string
          format: uuid
      required:
      - active
      - areaId
      - name
    AdminPlant:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
        active:
          type: boolean
        type:
          enum:
          - plant
          - farm
          - processing
          - office
          type: string
          x-spec-enum-id: 4c37ac5506d899e4
        timeZone:
          type: string
        emergencyPhone:
          type: string
        zoneCount:
          type: integer
          readOnly: true
          description: Active zones.
      required:
      - active
      - emergencyPhone
      - id
      - name
      - timeZone
      - type
      - zoneCount
    AdminPlantDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
        active:
          type: boolean
        type:
          enum:
          - plant
          - farm
          - processing
          - office
          type: string
          x-spec-enum-id: 4c37ac5506d899e4
        timeZone:
          type: string
        emergencyPhone:
          type: string
        zoneCount:
          type: integer
          readOnly: true
          description: Active zones.
        areas:
          type: array
          items:
            $ref: '#/components/schemas/AdminArea'
          readOnly: true
      required:
      - active
      - areas
      - emergencyPhone
      - id
      - name
      - timeZone
      - type
      - zoneCount
    AdminPlantRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
        active:
          type: boolean
        type:
          enum:
          - plant
          - farm
          - processing
          - office
          type: string
          x-spec-enum-id: 4c37ac5506d899e4
        timeZone:
          type: string
          minLength: 1
        emergencyPhone:
          type: string
      required:
      - active
      - emergencyPhone
      - name
      - timeZone
      - type
    AdminSlaSetting:
      type: object
      properties:
        risk:
          enum:
          - High
          - Medium
          - Low
          type: string
          x-spec-enum-id: 7585ef28afdca323
          readOnly: true
        ackHours:
          type: integer
          maximum: 8760
          minimum: 1
        closeHours:
          type: integer
          maximum: 8760
          minimum: 1
        warnPercent:
          type: integer
          maximum: 99
          minimum: 1
      required:
      - ackHours
      - closeHours
      - risk
      - warnPercent
    AdminSlaSettingRequest:
      type: object
      properties:
        ackHours:
          type: integer
          maximum: 8760
          minimum: 1
        closeHours:
          type: integer
          maximum: 8760
          minimum: 1
        warnPercent:
          type: integer
          maximum: 99
          minimum: 1
      required:
      - ackHours
      - closeHours
      - warnPercent
    AdminUser:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
        roles:
          type: array
          items:
            enum:
            - reporter
            - assignee
            - ehs
            - hod
            - management
            - admin
            type: string
            x-spec-enum-id: e6f8ad37302a15b2
        active:
          type: boolean
        phone:
          type: string
        plantIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        zones:
          type: array
          items:
            $ref: '#/components/schemas/AdminUserZone'
        hod:
          oneOf:
          - $ref: '#/components/schemas/AdminUserSummary'
          - type: 'null'
        openHazardCount:
          type: integer
          readOnly: true
      required:
      - active
      - email
      - hod
      - id
      - name
      - openHazardCount
      - phone
      - plantIds
      - roles
      - zones
    AdminUserInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
        email:
          type: string
          minLength: 1
        phone:
          type: string
        roles:
          type: array
          items:
            enum:
            - reporter
            - assignee
            - ehs
            - hod
            - management
            - admin
            type: string
            x-spec-enum-id: e6f8ad37302a15b2
          maxItems: 6
          minItems: 1
        plantIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
        zoneIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10000
        hodUserId:
          type:
          - string
          - 'null'
          format: uuid
        active:
          type: boolean
      required:
      - email
      - name
      - roles
    AdminUserPage:
      type: object
      properties:
        totalCount:
          type: integer
        nextOffset:
          type:
          - integer
          - 'null'
        items:
          type: array
          items:
            $ref: '#/components/schemas/AdminUserSummary'
      required:
      - items
      - nextOffset
      - totalCount
    AdminUserSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
        roles:
          type: array
          items:
            enum:
            - reporter
            - assignee
            - ehs
            - hod
            - management
            - admin
            type: string
            x-spec-enum-id: e6f8ad37302a15b2
        active:
          type: boolean
      required:
      - active
      - email
      - id
      - name
      - roles
    AdminUserZone:
      type: object
      properties:
        id:
          type: string
          format: uuid
        plantId:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
      - plantId
    AdminZone:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
        active:
          type: boolean
        plantId:
          type: string
          format: uuid
        plantName:
          type: string
        areaId:
          type: string
          format: uuid
        areaName:
          type: string
        qrUrl:
          type: string
          readOnly: true
        inCharges:
          type: array
          items:
            $ref: '#/components/schemas/AdminInCharge'
      required:
      - active
      - areaId
      - areaName
      - id
      - inCharges
      - name
      - plantId
      - plantName
      - qrUrl
    AssignHazardChangeRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - assign_hazard
          type: string
          x-spec-enum-id: 98fcb15019c53f63
        hazardId:
          type: string
          format: uuid
        version:
          type:
          - integer
          - 'null'
          minimum: 0
          description: The hazard version that the change was based on.
        occurredAt:
          type: string
          format: date-time
        payload:
          $ref: '#/components/schemas/AssignHazardPayloadRequest'
      required:
      - hazardId
      - id
      - occurredAt
      - payload
      - type
    AssignHazardPayloadRequest:
      type: object
      properties:
        assigneeId:
          type: string
          format: uuid
        note:
          type:
          - string
          - 'null'
          maxLength: 2000
      required:
      - assigneeId
    AssignedHazard:
      type: object
      description: It has no report text, because the hazard's plant may be outside
        the admin's scope.
      properties:
        id:
          type: string
          format: uuid
        refNo:
          type: string
        status:
          enum:
          - Reported
          - Assigned
          - Acknowledged
          - PendingValidation
          - Returned
          - Closed
          - Invalid
          type: string
          x-spec-enum-id: b3a859d1060545f1
        risk:
          enum:
          - High
          - Medium
          - Low
          type: string
          x-spec-enum-id: 7585ef28afdca323
        plantId:
          type: string
          format: uuid
        plantName:
          type: string
        zoneName:
          type: string
      required:
      - id
      - plantId
      - plantName
      - refNo
      - risk
      - status
      - zoneName
    AuditEntry:
      type: object
      properties:
        action:
          enum:
          - created
          - updated
          - deleted
          - qr_replaced
          - reassigned
          - imported
          type: string
          x-spec-enum-id: c6203fb40f35c771
        targetType:
          enum:
          - plant
          - area
          - zone
          - user
          - sla_setting
          - file
          type: string
          x-spec-enum-id: aa3659abffafa6cc
        targetName:
          type: string
        changes:
          type: array
          items:
            $ref: '#/components/schemas/AdminFieldChange'
        id:
          type: integer
        at:
          type: string
          format: date-time
        actorName:
          type:
          - string
          - 'null'
      required:
      - action
      - actorName
      - at
      - changes
      - id
      - targetName
      - targetType
    AuditPage:
      type: object
      properties:
        totalCount:
          type: integer
        nextOffset:
          type:
          - integer
          - 'null'
        items:
          type: array
          items:
            $ref: '#/components/schemas/AuditEntry'
      required:
      - items
      - nextOffset
      - totalCount
    CategoryBar:
      type: object
      properties:
        count:
          type: integer
        filter:
          $ref: '#/components/schemas/HazardFilter'
        category:
          enum:
          - Safety
          - Health
          - Environment
          - NearMiss
          type: string
          x-spec-enum-id: 633ff375e42fdc54
      required:
      - category
      - count
      - filter
    ChangeRequest:
      oneOf:
      - $ref: '#/components/schemas/CreateHazardChangeRequest'
      - $ref: '#/components/schemas/ReviewHazardChangeRequest'
      - $ref: '#/components/schemas/RejectHazardChangeRequest'
      - $ref: '#/components/schemas/AssignHazardChangeRequest'
      - $ref: '#/components/schemas/AcknowledgeHazardChangeRequest'
      - $ref: '#/components/schemas/AddActionChangeRequest'
      - $ref: '#/components/schemas/SubmitForValidationChangeRequest'
      - $ref: '#/components/schemas/ReturnHazardChangeRequest'
      - $ref: '#/components/schemas/CloseHazardChangeRequest'
      - $ref: '#/components/schemas/AddCommentChangeRequest'
      - $ref: '#/components/schemas/ConfirmHazardChangeRequest'
      - $ref: '#/components/schemas/RecordFirstResponseChangeRequest'
      discriminator:
        propertyName: type
        mapping:
          create_hazard: '#/components/schemas/CreateHazardChangeRequest'
          review_hazard: '#/components/schemas/ReviewHazardChangeRequest'
          reject_hazard: '#/components/schemas/RejectHazardChangeRequest'
          assign_hazard: '#/components/schemas/AssignHazardChangeRequest'
          acknowledge_hazard: '#/components/schemas/AcknowledgeHazardChangeRequest'
          add_action: '#/components/schemas/AddActionChangeRequest'
          submit_for_validation: '#/components/schemas/SubmitForValidationChangeRequest'
          return_hazard: '#/components/schemas/ReturnHazardChangeRequest'
          close_hazard: '#/components/schemas/CloseHazardChangeRequest'
          add_comment: '#/components/schemas/AddCommentChangeRequest'
          confirm_hazard: '#/components/schemas/ConfirmHazardChangeRequest'
          record_first_response: '#/components/schemas/RecordFirstResponseChangeRequest'
    ChangeResult:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          type: integer
        hazard:
          allOf:
          - $ref: '#/components/schemas/Hazard'
          description: Its state after the whole batch.
        error:
          $ref: '#/components/schemas/Error'
      required:
      - id
      - status
    CloseHazardChangeRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - close_hazard
          type: string
          x-spec-enum-id: 69a4d22a66077574
        hazardId:
          type: string
          format: uuid
        version:
          type:
          - integer
          - 'null'
          minimum: 0
          description: The hazard version that the change was based on.
        occurredAt:
          type: string
          format: date-time
        payload:
          $ref: '#/components/schemas/CloseHazardPayloadRequest'
      required:
      - hazardId
      - id
      - occurredAt
      - payload
      - type
    CloseHazardPayloadRequest:
      type: object
      properties:
        note:
          type:
          - string
          - 'null'
          maxLength: 2000
    Compliance:
      type: object
      properties:
        compliancePercent:
          type:
          - number
          - 'null'
          format: double
        dueCount:
          type: integer
        dueFilter:
          $ref: '#/components/schemas/HazardFilter'
        onTimeCount:
          type: integer
        onTimeFilter:
          $ref: '#/components/schemas/HazardFilter'
        lateCount:
          type: integer
        lateFilter:
          $ref: '#/components/schemas/HazardFilter'
      required:
      - compliancePercent
      - dueCount
      - dueFilter
      - lateCount
      - lateFilter
      - onTimeCount
      - onTimeFilter
    ConfirmHazardChangeRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - confirm_hazard
          type: string
          x-spec-enum-id: b758cb6c6be5c532
        hazardId:
          type: string
          format: uuid
        version:
          type:
          - integer
          - 'null'
          minimum: 0
          description: The hazard version that the change was based on.
        occurredAt:
          type: string
          format: date-time
        payload:
          type: object
          additionalProperties: {}
      required:
      - hazardId
      - id
      - occurredAt
      - type
    ControlTypeBar:
      type: object
      properties:
        count:
          type: integer
        filter:
          $ref: '#/components/schemas/HazardFilter'
        controlType:
          enum:
          - elimination
          - substitution
          - engineering
          - administrative
          - ppe
          type: string
          x-spec-enum-id: 112bf4a080bb8bc8
      required:
      - controlType
      - count
      - filter
    CreateHazardChangeRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - create_hazard
          type: string
          x-spec-enum-id: adac49dd753ca850
        hazardId:
          type: string
          format: uuid
        version:
          type:
          - integer
          - 'null'
          minimum: 0
          description: The hazard version that the change was based on.
        occurredAt:
          type: string
          format: date-time
        payload:
          $ref: '#/components/schemas/CreateHazardPayloadRequest'
      required:
      - hazardId
      - id
      - occurredAt
      - payload
      - type
    CreateHazardPayloadRequest:
      type: object
      properties:
        zoneId:
          type: string
          format: uuid
        category:
          enum:
          - Safety
          - Health
          - Environment
          - NearMiss
          type: string
          x-spec-enum-id: 633ff375e42fdc54
        risk:
          enum:
          - High
          - Medium
          - Low
          type: string
          x-spec-enum-id: 7585ef28afdca323
        description:
          type: string
          minLength: 10
          maxLength: 2000
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
          minItems: 1
        confidential:
          type: boolean
      required:
      - category
      - description
      - photoIds
      - risk
      - zoneId
    CurrentUser:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
        phone:
          type: string
        roles:
          type: array
          items:
            enum:
            - reporter
            - assignee
            - ehs
            - hod
            - management
            - admin
            type: string
            x-spec-enum-id: e6f8ad37302a15b2
        plantIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        zoneIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        hodUserId:
          type:
          - string
          - 'null'
          format: uuid
        active:
          type: boolean
        pushEnabled:
          type: boolean
        language:
          enum:
          - en
          - es
          - hi
          type: string
          x-spec-enum-id: a10145fb4fd06cd8
      required:
      - active
      - email
      - hodUserId
      - id
      - language
      - name
      - phone
      - plantIds
      - pushEnabled
      - roles
      - zoneIds
    Dashboard:
      type: object
      properties:
        from:
          type: string
          format: date
        to:
          type: string
          format: date
        identifiedCount:
          type: integer
        identifiedFilter:
          $ref: '#/components/schemas/HazardFilter'
        openCount:
          type: integer
        openFilter:
          $ref: '#/components/schemas/HazardFilter'
        closedCount:
          type: integer
          description: Reported in the range and closed now.
        closedFilter:
          $ref: '#/components/schemas/HazardFilter'
        olderOpenCount:
          type: integer
        olderOpenFilter:
          $ref: '#/components/schemas/HazardFilter'
        overdueCount:
          type: integer
        overdueFilter:
          $ref: '#/components/schemas/HazardFilter'
        closureCount:
          type: integer
          description: Closed in the range, whenever reported.
        closureFilter:
          $ref: '#/components/schemas/HazardFilter'
        medianCloseMinutes:
          type:
          - integer
          - 'null'
        slaCompliance:
          $ref: '#/components/schemas/Compliance'
        ackCompliance:
          $ref: '#/components/schemas/Compliance'
        previous:
          $ref: '#/components/schemas/PreviousPeriod'
        weeks:
          type: array
          items:
            $ref: '#/components/schemas/DashboardWeek'
        openByRisk:
          type: array
          items:
            $ref: '#/components/schemas/RiskBar'
        byPlant:
          type: array
          items:
            $ref: '#/components/schemas/PlantBar'
        byZone:
          type: array
          items:
            $ref: '#/components/schemas/ZoneBar'
        byCategory:
          type: array
          items:
            $ref: '#/components/schemas/CategoryBar'
        byControlType:
          type: array
          items:
            $ref: '#/components/schemas/ControlTypeBar'
        recurringZones:
          type: array
          items:
            $ref: '#/components/schemas/RecurringZoneBar'
      required:
      - ackCompliance
      - byCategory
      - byControlType
      - byPlant
      - byZone
      - closedCount
      - closedFilter
      - closureCount
      - closureFilter
      - from
      - identifiedCount
      - identifiedFilter
      - medianCloseMinutes
      - olderOpenCount
      - olderOpenFilter
      - openByRisk
      - openCount
      - openFilter
      - overdueCount
      - overdueFilter
      - previous
      - recurringZones
      - slaCompliance
      - to
      - weeks
    DashboardWeek:
      type: object
      properties:
        from:
          type: string
          format: date
        to:
          type: string
          format: date
        identifiedCount:
          type: integer
        identifiedFilter:
          $ref: '#/components/schemas/HazardFilter'
        highRiskCount:
          type: integer
        highRiskFilter:
          $ref: '#/components/schemas/HazardFilter'
        closedCount:
          type: integer
        closedFilter:
          $ref: '#/components/schemas/HazardFilter'
      required:
      - closedCount
      - closedFilter
      - from
      - highRiskCount
      - highRiskFilter
      - identifiedCount
      - identifiedFilter
      - to
    DeviceRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 1024
          pattern: ^[A-Za-z0-9_:-]+$
        platform:
          enum:
          - ios
          - android
          type: string
          x-spec-enum-id: 1adac1a0e8d1116f
      required:
      - platform
      - token
    DeviceTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 1024
          pattern: ^[A-Za-z0-9_:-]+$
      required:
      - token
    EarlierFix:
      type: object
      properties:
        refNo:
          type: string
        closedAt:
          type: string
          format: date-time
        description:
          type: string
        controlType:
          enum:
          - elimination
          - substitution
          - engineering
          - administrative
          - ppe
          - null
          type:
          - string
          - 'null'
          x-spec-enum-id: 112bf4a080bb8bc8
      required:
      - closedAt
      - controlType
      - description
      - refNo
    EmailAddressRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    ErrorResponse:
      type: object
      properties:
        error:
          $ref: '#/components/schemas/Error'
      required:
      - error
    FieldChange:
      type: object
      properties:
        field:
          type: string
        oldValue:
          type:
          - string
          - 'null'
        newValue:
          type:
          - string
          - 'null'
      required:
      - field
      - newValue
      - oldValue
    Hazard:
      type: object
      properties:
        id:
          type: string
          format: uuid
        refNo:
          type: string
        version:
          type: integer
        revision:
          type: integer
          description: Rises with every change, versioned or not.
        status:
          enum:
          - Reported
          - Assigned
          - Acknowledged
          - PendingValidation
          - Returned
          - Closed
          - Invalid
          type: string
          x-spec-enum-id: b3a859d1060545f1
        category:
          enum:
          - Safety
          - Health
          - Environment
          - NearMiss
          type: string
          x-spec-enum-id: 633ff375e42fdc54
        risk:
          enum:
          - High
          - Medium
          - Low
          type: string
          x-spec-enum-id: 7585ef28afdca323
        reportedRisk:
          enum:
          - High
          - Medium
          - Low
          type: string
          x-spec-enum-id: 7585ef28afdca323
        description:
          type: string
        photoIds:
          type: array
          items:
            type: string
            format: uuid
        plantId:
          type: string
          format: uuid
        areaId:
          type: string
          format: uuid
        zoneId:
          type: string
          format: uuid
        plantName:
          type: string
        areaName:
          type: string
        zoneName:
          type: string
        reporterId:
          type:
          - string
          - 'null'
          format: uuid
        reporterName:
          type:
          - string
          - 'null'
        confidential:
          type: boolean
        assigneeId:
          type:
          - string
          - 'null'
          format: uuid
        assigneeName:
          type:
          - string
          - 'null'
        recurring:
          type: boolean
        riskNote:
          type:
          - string
          - 'null'
        likelihood:
          type:
          - integer
          - 'null'
        severity:
          type:
          - integer
          - 'null'
        reportedAt:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
        acknowledgedAt:
          type:
          - string
          - 'null'
          format: date-time
        ackDueAt:
          type: string
          format: date-time
        closeDueAt:
          type: string
          format: date-time
        warnPercent:
          type: integer
        closedAt:
          type:
          - string
          - 'null'
          format: date-time
        escalationLevel:
          type: integer
        returnCount:
          type: integer
        confirmationCount:
          type: integer
        duplicateOfRefNo:
          type:
          - string
          - 'null'
        adminMayValidate:
          type: boolean
        actions:
          type: array
          items:
            $ref: '#/components/schemas/HazardAction'
        events:
          type: array
          items:
            $ref: '#/components/schemas/HazardEvent'
        comments:
          type: array
          items:
            $ref: '#/components/schemas/HazardComment'
        photos:
          type: array
          items:
            $ref: '#/components/schemas/HazardPhoto'
        earlierFixes:
          type: array
          items:
            $ref: '#/components/schemas/EarlierFix'
      required:
      - ackDueAt
      - acknowledgedAt
      - actions
      - adminMayValidate
      - areaId
      - areaName
      - assigneeId
      - assigneeName
      - category
      - closeDueAt
      - closedAt
      - comments
      - confidential
      - confirmationCount
      - description
      - duplicateOfRefNo
      - earlierFixes
      - escalationLevel
      - events
      - id
      - likelihood
      - photoIds
      - photos
      - plantId
      - plantName
      - receivedAt
      - recurring
      - refNo
      - reportedAt
      - reportedRisk
      - reporterId
      - reporterName
      - returnCount
      - revision
      - risk
      - riskNote
      - severity
      - status
      - version
      - warnPercent
      - zoneId
      - zoneName
    HazardAction:
      type: object
      properties:
        id:
          type: string
          format: uuid
        byUserId:
          type: string
          format: uuid
        byUserName:
          type: string
        description:
          type: string
        beforePhotoIds:
          type: array
          items:
            type: string
            format: uuid
        afterPhotoIds:
          type: array
          items:
            type: string
            format: uuid
        completedOn:
          type: string
          format: date
        createdAt:
          type: string
          format: date-time
        returnCount:
          type: integer
          description: The hazard's when the action was added.
        controlType:
          enum:
          - elimination
          - substitution
          - engineering
          - administrative
          - ppe
          - null
          type:
          - string
          - 'null'
          x-spec-enum-id: 112bf4a080bb8bc8
        rootCause:
          type:
          - string
          - 'null'
      required:
      - afterPhotoIds
      - beforePhotoIds
      - byUserId
      - byUserName
      - completedOn
      - controlType
      - createdAt
      - description
      - id
      - returnCount
      - rootCause
    HazardComment:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The id of the add_comment change.
        authorId:
          type:
          - string
          - 'null'
          format: uuid
        authorName:
          type:
          - string
          - 'null'
        text:
          type: string
        at:
          type: string
          format: date-time
      required:
      - at
      - authorId
      - authorName
      - id
      - text
    HazardCount:
      type: object
      properties:
        totalCount:
          type: integer
      required:
      - totalCount
    HazardEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - reported
          - reviewed
          - rejected
          - assigned
          - acknowledged
          - first_response
          - action
          - submitted
          - returned
          - closed
          - sla_warning
          - escalated
          type: string
          x-spec-enum-id: 7da5f429b95fe7bc
        actorId:
          type:
          - string
          - 'null'
          format: uuid
        actorName:
          type:
          - string
          - 'null'
        note:
          type:
          - string
          - 'null'
        at:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
        changes:
          type: array
          items:
            $ref: '#/components/schemas/FieldChange'
      required:
      - actorId
      - actorName
      - at
      - changes
      - id
      - note
      - receivedAt
      - type
    HazardFilter:
      type: object
      description: Dates are inclusive, in the time zone of each hazard's plant.
      properties:
        search:
          type: string
          maxLength: 200
        list:
          enum:
          - mine
          - tasks
          - review
          - escalations
          type: string
          x-spec-enum-id: ddf7170abd58ee8b
        plant:
          type: string
          format: uuid
        ownPlants:
          type: boolean
        zone:
          type: string
          format: uuid
        category:
          enum:
          - Safety
          - Health
          - Environment
          - NearMiss
          type: string
          x-spec-enum-id: 633ff375e42fdc54
        risk:
          enum:
          - High
          - Medium
          - Low
          type: string
          x-spec-enum-id: 7585ef28afdca323
        status:
          type: array
          items:
            enum:
            - Reported
            - Assigned
            - Acknowledged
            - PendingValidation
            - Returned
            - Closed
            - Invalid
            type: string
            x-spec-enum-id: b3a859d1060545f1
        state:
          enum:
          - open
          - closed
          - valid
          type: string
          x-spec-enum-id: 3ebd220686877d02
        controlType:
          enum:
          - elimination
          - substitution
          - engineering
          - administrative
          - ppe
          type: string
          x-spec-enum-id: 112bf4a080bb8bc8
        from:
          type: string
          format: date
        to:
          type: string
          format: date
        reportedBefore:
          type: string
          format: date
        closedFrom:
          type: string
          format: date
        closedTo:
          type: string
          format: date
        closeDueFrom:
          type: string
          format: date
        closeDueTo:
          type: string
          format: date
        ackDueFrom:
          type: string
          format: date
        ackDueTo:
          type: string
          format: date
        onTime:
          type: boolean
        ackOnTime:
          type: boolean
        overdue:
          type: boolean
        recurring:
          type: boolean
        escalated:
          type: boolean
    HazardPage:
      type: object
      properties:
        hazards:
          type: array
          items:
            $ref: '#/components/schemas/Hazard'
        nextCursor:
          type:
          - string
          - 'null'
      required:
      - hazards
      - nextCursor
    HazardPhoto:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - hazard
          - before
          - after
          type: string
          x-spec-enum-id: 616f4ccec8188a9d
        uploaded:
          type: boolean
      required:
      - id
      - kind
      - uploaded
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
          x-spec-enum-id: 1a8344f4f44a3351
        lastSlaRunAt:
          type:
          - string
          - 'null'
          format: date-time
        slaJobStalled:
          type: boolean
      required:
      - lastSlaRunAt
      - slaJobStalled
      - status
    ImportIssue:
      type: object
      properties:
        code:
          enum:
          - file_too_large
          - too_many_rows
          - not_utf8
          - unreadable_workbook
          - unbalanced_quotes
          - missing_header
          - duplicate_column
          - ambiguous_sheet
          - no_rows
          - extra_cells
          - cell_error
          - required
          - too_long
          - invalid_email
          - invalid_phone
          - rounded_phone
          - invalid_boolean
          - unknown_role
          - unknown_plant_type
          - unknown_time_zone
          - unknown_plant
          - unknown_zone
          - ambiguous_zone
          - unknown_hod
          - conflicting_row
          - admin_requires_ehs
          - last_admin
          - hod_is_self
          - hod_not_eligible
          - zones_require_assignee
          - zone_outside_plants
          - in_charge_not_eligible
          - assignee_not_eligible
          - unknown_id
          - name_taken
          - email_taken
          - in_use
          - no_active_zones
          - ack_after_close
          - import_has_errors
          type: string
          x-spec-enum-id: 6c24f7586254b2f5
        message:
          type: string
        value:
          type: string
        row:
          type:
          - integer
          - 'null'
        column:
          type:
          - string
          - 'null'
      required:
      - code
      - column
      - message
      - row
      - value
    ImportResult:
      type: object
      description: '`issues` and `changes` hold the first 200 of each.'
      properties:
        rowCount:
          type: integer
        createdCount:
          type: integer
        updatedCount:
          type: integer
        unchangedCount:
          type: integer
        issueCount:
          type: integer
          readOnly: true
        issues:
          type: array
          items:
            $ref: '#/components/schemas/ImportIssue'
          readOnly: true
        changes:
          type: array
          items:
            $ref: '#/components/schemas/RecordChange'
          readOnly: true
        ignoredColumns:
          type: array
          items:
            type: string
      required:
      - changes
      - createdCount
      - ignoredColumns
      - issueCount
      - issues
      - rowCount
      - unchangedCount
      - updatedCount
    ImportUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        fileName:
          type: string
          minLength: 1
          description: 'For the log. Default: the upload''s name.'
          maxLength: 255
      required:
      - file
    MarkReadRequest:
      type: object
      properties:
        ids:
          type: array
          items:
            type: string
          maxItems: 500
        upToId:
          type: string
          description: Also marks this notification and every older one.
    Notification:
      type: object
      properties:
        id:
          type: string
        userId:
          type: string
          format: uuid
        hazardId:
          type: string
          format: uuid
        canOpenHazard:
          type: boolean
        type:
          enum:
          - reported
          - high_risk
          - assigned
          - reviewed
          - acknowledged
          - action_added
          - submitted
          - returned
          - closed
          - rejected
          - duplicate
          - comment
          - first_response
          - confirmed_closed
          - validation_needed
          - sla_warning
          - escalated_level_1
          - escalated_level_2
          type: string
          x-spec-enum-id: d601e0c9bd5e2f9b
        title:
          type: string
        text:
          type: string
        risk:
          enum:
          - High
          - Medium
          - Low
          type: string
          x-spec-enum-id: 7585ef28afdca323
        read:
          type: boolean
        at:
          type: string
          format: date-time
      required:
      - at
      - canOpenHazard
      - hazardId
      - id
      - read
      - risk
      - text
      - title
      - type
      - userId
    NotificationPage:
      type: object
      properties:
        notifications:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        nextCursor:
          type:
          - string
          - 'null'
        unreadCount:
          type: integer
      required:
      - nextCursor
      - notifications
      - unreadCount
    OpenSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        zoneId:
          type: string
          format: uuid
        category:
          enum:
          - Safety
          - Health
          - Environment
          - NearMiss
          type: string
          x-spec-enum-id: 633ff375e42fdc54
        risk:
          enum:
          - High
          - Medium
          - Low
          type: string
          x-spec-enum-id: 7585ef28afdca323
        status:
          enum:
          - Reported
          - Assigned
          - Acknowledged
          - PendingValidation
          - Returned
          - Closed
          - Invalid
          type: string
          x-spec-enum-id: b3a859d1060545f1
        excerpt:
          type: string
        confirmedByMe:
          type: boolean
      required:
      - category
      - confirmedByMe
      - excerpt
      - id
      - risk
      - status
      - zoneId
    OpenSummaryList:
      type: object
      properties:
        summaries:
          type: array
          items:
            $ref: '#/components/schemas/OpenSummary'
      required:
      - summaries
    Passkey:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        createdAt:
          type: string
          format: date-time
        lastUsedAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - createdAt
      - id
      - lastUsedAt
      - name
    PasskeyAssertionRequest:
      type: object
      properties:
        challengeId:
          type: string
          format: uuid
        credential:
          type: object
          additionalProperties: {}
      required:
      - challengeId
      - credential
    PasskeyCeremony:
      type: object
      properties:
        challengeId:
          type: string
          format: uuid
        options:
          type: object
          additionalProperties: {}
      required:
      - challengeId
      - options
    PasskeyRegistrationRequest:
      type: object
      properties:
        challengeId:
          type: string
          format: uuid
        credential:
          type: object
          additionalProperties: {}
        name:
          type: string
          minLength: 1
          maxLength: 80
      required:
      - challengeId
      - credential
      - name
    PatchedAdminLocationRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
        active:
          type: boolean
    PatchedAdminPlantRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
        active:
          type: boolean
        type:
          enum:
          - plant
          - farm
          - processing
          - office
          type: string
          x-spec-enum-id: 4c37ac5506d899e4
        timeZone:
          type: string
          minLength: 1
        emergencyPhone:
          type: string
    PatchedAdminUserInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
        email:
          type: string
          minLength: 1
        phone:
          type: string
        roles:
          type: array
          items:
            enum:
            - reporter
            - assignee
            - ehs
            - hod
            - management
            - admin
            type: string
            x-spec-enum-id: e6f8ad37302a15b2
          maxItems: 6
          minItems: 1
        plantIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 1000
        zoneIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 10000
        hodUserId:
          type:
          - string
          - 'null'
          format: uuid
        active:
          type: boolean
    PatchedAdminZoneInputRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
        active:
          type: boolean
        inChargeUserIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
    PatchedPreferencesRequest:
      type: object
      properties:
        pushEnabled:
          type: boolean
        language:
          enum:
          - en
          - es
          - hi
          type: string
          x-spec-enum-id: a10145fb4fd06cd8
    PhotoUploadRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        hazardId:
          type: string
          format: uuid
        kind:
          enum:
          - hazard
          - before
          - after
          type: string
          x-spec-enum-id: 616f4ccec8188a9d
        file:
          type: string
          format: binary
      required:
      - file
      - hazardId
      - id
      - kind
    PlantAssignmentRequest:
      type: object
      properties:
        plantId:
          type: string
          format: uuid
        assigneeId:
          type: string
          format: uuid
      required:
      - assigneeId
      - plantId
    PlantBar:
      type: object
      properties:
        count:
          type: integer
        filter:
          $ref: '#/components/schemas/HazardFilter'
        plantId:
          type: string
          format: uuid
        name:
          type: string
      required:
      - count
      - filter
      - name
      - plantId
    PreviousPeriod:
      type: object
      properties:
        from:
          type: string
          format: date
        to:
          type: string
          format: date
        identifiedCount:
          type: integer
        closureCount:
          type: integer
        medianCloseMinutes:
          type:
          - integer
          - 'null'
        slaCompliancePercent:
          type:
          - number
          - 'null'
          format: double
        ackCompliancePercent:
          type:
          - number
          - 'null'
          format: double
      required:
      - ackCompliancePercent
      - closureCount
      - from
      - identifiedCount
      - medianCloseMinutes
      - slaCompliancePercent
      - to
    PullResponse:
      type: object
      properties:
        hazards:
          type: array
          items:
            $ref: '#/components/schemas/Hazard'
        removedHazardIds:
          type: array
          items:
            type: string
            format: uuid
        cursor:
          type: string
        hasMore:
          type: boolean
        remainingCount:
          type: integer
        resetRequired:
          type: boolean
          description: The cursor is void, and this is the first page of a full pull.
        serverTime:
          type: string
          format: date-time
      required:
      - cursor
      - hasMore
      - hazards
      - remainingCount
      - removedHazardIds
      - resetRequired
      - serverTime
    PushFailure:
      oneOf:
      - $ref: '#/components/schemas/PushResponse'
      - $ref: '#/components/schemas/ErrorResponse'
    PushRequest:
      type: object
      properties:
        changes:
          type: array
          items:
            $ref: '#/components/schemas/ChangeRequest'
      required:
      - changes
    PushResponse:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChangeResult'
        serverTime:
          type: string
          format: date-time
      required:
      - results
      - serverTime
    ReassignmentRequest:
      type: object
      properties:
        assignments:
          type: array
          items:
            $ref: '#/components/schemas/PlantAssignmentRequest'
          maxItems: 1000
          minItems: 1
        deactivate:
          type: boolean
          description: Also deactivate the user, atomically.
      required:
      - assignments
      - deactivate
    RecordChange:
      type: object
      properties:
        action:
          enum:
          - created
          - updated
          - deleted
          - qr_replaced
          - reassigned
          - imported
          type: string
          x-spec-enum-id: c6203fb40f35c771
        targetType:
          enum:
          - plant
          - area
          - zone
          - user
          - sla_setting
          - file
          type: string
          x-spec-enum-id: aa3659abffafa6cc
        targetName:
          type: string
        changes:
          type: array
          items:
            $ref: '#/components/schemas/AdminFieldChange'
      required:
      - action
      - changes
      - targetName
      - targetType
    RecordFirstResponseChangeRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - record_first_response
          type: string
          x-spec-enum-id: cb2dfd17c7411989
        hazardId:
          type: string
          format: uuid
        version:
          type:
          - integer
          - 'null'
          minimum: 0
          description: The hazard version that the change was based on.
        occurredAt:
          type: string
          format: date-time
        payload:
          $ref: '#/components/schemas/RecordFirstResponsePayloadRequest'
      required:
      - hazardId
      - id
      - occurredAt
      - payload
      - type
    RecordFirstResponsePayloadRequest:
      type: object
      properties:
        note:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - note
    RecurringZoneBar:
      type: object
      properties:
        count:
          type: integer
        filter:
          $ref: '#/components/schemas/HazardFilter'
        zoneId:
          type: string
          format: uuid
        name:
          type: string
        areaName:
          type: string
        plantName:
          type: string
        category:
          enum:
          - Safety
          - Health
          - Environment
          - NearMiss
          type: string
          x-spec-enum-id: 633ff375e42fdc54
      required:
      - areaName
      - category
      - count
      - filter
      - name
      - plantName
      - zoneId
    Reference:
      type: object
      properties:
        plants:
          type: array
          items:
            $ref: '#/components/schemas/ReferencePlant'
        areas:
          type: array
          items:
            $ref: '#/components/schemas/ReferenceArea'
        zones:
          type: array
          items:
            $ref: '#/components/schemas/ReferenceZone'
        users:
          type: array
          items:
            $ref: '#/components/schemas/ReferenceUser'
        slaSettings:
          type: array
          items:
            $ref: '#/components/schemas/ReferenceSlaSetting'
      required:
      - areas
      - plants
      - slaSettings
      - users
      - zones
    ReferenceArea:
      type: object
      properties:
        id:
          type: string
          format: uuid
        plantId:
          type: string
          format: uuid
        name:
          type: string
        active:
          type: boolean
      required:
      - active
      - id
      - name
      - plantId
    ReferencePlant:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        type:
          enum:
          - plant
          - farm
          - processing
          - office
          type: string
          x-spec-enum-id: 4c37ac5506d899e4
        timeZone:
          type: string
        utcOffsetMinutes:
          type: integer
          description: The current offset of timeZone.
        emergencyPhone:
          type: string
        active:
          type: boolean
      required:
      - active
      - emergencyPhone
      - id
      - name
      - timeZone
      - type
      - utcOffsetMinutes
    ReferenceSlaSetting:
      type: object
      properties:
        risk:
          enum:
          - High
          - Medium
          - Low
          type: string
          x-spec-enum-id: 7585ef28afdca323
        ackHours:
          type: integer
        closeHours:
          type: integer
        warnPercent:
          type: integer
      required:
      - ackHours
      - closeHours
      - risk
      - warnPercent
    ReferenceUser:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        roles:
          type: array
          items:
            enum:
            - reporter
            - assignee
            - ehs
            - hod
            - management
            - admin
            type: string
            x-spec-enum-id: e6f8ad37302a15b2
        plantIds:
          type: array
          items:
            type: string
            format: uuid
        active:
          type: boolean
        phone:
          type:
          - string
          - 'null'
        email:
          type:
          - string
          - 'null'
      required:
      - active
      - email
      - id
      - name
      - phone
      - plantIds
      - roles
    ReferenceZone:
      type: object
      properties:
        id:
          type: string
          format: uuid
        areaId:
          type: string
          format: uuid
        plantId:
          type: string
          format: uuid
        name:
          type: string
        qrToken:
          type: string
        inChargeUserIds:
          type: array
          items:
            type: string
            format: uuid
        active:
          type: boolean
      required:
      - active
      - areaId
      - id
      - inChargeUserIds
      - name
      - plantId
      - qrToken
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - refreshToken
    RejectHazardChangeRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - reject_hazard
          type: string
          x-spec-enum-id: f138a393d4b5be32
        hazardId:
          type: string
          format: uuid
        version:
          type:
          - integer
          - 'null'
          minimum: 0
          description: The hazard version that the change was based on.
        occurredAt:
          type: string
          format: date-time
        payload:
          $ref: '#/components/schemas/RejectHazardPayloadRequest'
      required:
      - hazardId
      - id
      - occurredAt
      - payload
      - type
    RejectHazardPayloadRequest:
      type: object
      properties:
        note:
          type:
          - string
          - 'null'
          maxLength: 2000
        duplicateOfId:
          type:
          - string
          - 'null'
          format: uuid
    ReturnHazardChangeRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - return_hazard
          type: string
          x-spec-enum-id: a86aef47968a7334
        hazardId:
          type: string
          format: uuid
        version:
          type:
          - integer
          - 'null'
          minimum: 0
          description: The hazard version that the change was based on.
        occurredAt:
          type: string
          format: date-time
        payload:
          $ref: '#/components/schemas/ReturnHazardPayloadRequest'
      required:
      - hazardId
      - id
      - occurredAt
      - payload
      - type
    ReturnHazardPayloadRequest:
      type: object
      properties:
        note:
          type: string
          minLength: 10
          maxLength: 2000
      required:
      - note
    ReviewHazardChangeRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - review_hazard
          type: string
          x-spec-enum-id: b87c980e40d7aee6
        hazardId:
          type: string
          format: uuid
        version:
          type:
          - integer
          - 'null'
          minimum: 0
          description: The hazard version that the change was based on.
        occurredAt:
          type: string
          format: date-time
        payload:
          $ref: '#/components/schemas/ReviewHazardPayloadRequest'
      required:
      - hazardId
      - id
      - occurredAt
      - payload
      - type
    ReviewHazardPayloadRequest:
      type: object
      properties:
        category:
          enum:
          - Safety
          - Health
          - Environment
          - NearMiss
          type: string
          x-spec-enum-id: 633ff375e42fdc54
        risk:
          enum:
          - High
          - Medium
          - Low
          type: string
          x-spec-enum-id: 7585ef28afdca323
        riskNote:
          type:
          - string
          - 'null'
          maxLength: 2000
        assigneeId:
          type: string
          format: uuid
        recurring:
          type: boolean
          description: Only when changed by hand.
        zoneId:
          type: string
          format: uuid
        likelihood:
          type:
          - integer
          - 'null'
          maximum: 5
          minimum: 1
        severity:
          type:
          - integer
          - 'null'
          maximum: 5
          minimum: 1
      required:
      - assigneeId
      - category
      - risk
    RiskBar:
      type: object
      properties:
        count:
          type: integer
        filter:
          $ref: '#/components/schemas/HazardFilter'
        risk:
          enum:
          - High
          - Medium
          - Low
          type: string
          x-spec-enum-id: 7585ef28afdca323
      required:
      - count
      - filter
      - risk
    SetupCheck:
      type: object
      properties:
        findings:
          type: array
          items:
            $ref: '#/components/schemas/SetupFinding'
        lastSlaRunAt:
          type:
          - string
          - 'null'
          format: date-time
      required:
      - findings
      - lastSlaRunAt
    SetupFinding:
      type: object
      properties:
        type:
          enum:
          - sla_job_stopped
          - no_plants
          - plant_without_zones
          - inactive_user_with_hazards
          - plant_with_too_few_ehs
          - plant_without_management
          - zone_without_in_charge
          - assignee_without_hod
          - user_without_plant
          type: string
          x-spec-enum-id: 41d0285a78ee319c
        count:
          type: integer
        targets:
          type: array
          items:
            $ref: '#/components/schemas/SetupTarget'
          description: The first 100.
      required:
      - count
      - targets
      - type
    SetupTarget:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        detail:
          type: string
      required:
      - detail
      - id
      - name
    SignIn:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: '#/components/schemas/CurrentUser'
      required:
      - accessToken
      - refreshToken
      - user
    SignInCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    SubmitForValidationChangeRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - submit_for_validation
          type: string
          x-spec-enum-id: 85992ea43c3ebd3f
        hazardId:
          type: string
          format: uuid
        version:
          type:
          - integer
          - 'null'
          minimum: 0
          description: The hazard version that the change was based on.
        occurredAt:
          type: string
          format: date-time
        payload:
          type: object
          additionalProperties: {}
      required:
      - hazardId
      - id
      - occurredAt
      - type
    TimeZone:
      type: object
      properties:
        name:
          type: string
        utcOffsetMinutes:
          type: integer
      required:
      - name
      - utcOffsetMinutes
    TokenPair:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
      - accessToken
      - refreshToken
    UploadedPhoto:
      type: object
      properties:
        remoteId:
          type: string
          format: uuid
      required:
      - remoteId
    ZoneBar:
      type: object
      properties:
        count:
          type: integer
        filter:
          $ref: '#/components/schemas/HazardFilter'
        zoneId:
          type: string
          format: uuid
        name:
          type: string
        areaName:
          type: string
        plantName:
          type: string
      required:
      - areaName
      - count
      - filter
      - name
      - plantName
      - zoneId
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
