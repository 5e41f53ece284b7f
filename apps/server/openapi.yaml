openapi: 3.0.3
info:
  title: Holeward API
  version: 1.0.0
  description: Accounts, record sync, clip storage and coaching. See docs/server.md.
paths:
  /account:
    get:
      operationId: getAccount
      description: Returns the signed-in user.
      tags:
      - account
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: updateAccount
      description: Changes the given profile fields.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: deleteAccount
      description: Ends access at once. A job then removes every record, token and
        clip.
      tags:
      - account
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/code:
    post:
      operationId: requestCode
      description: Emails a sign-in code in the language of `locale`.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/logout:
    post:
      operationId: revokeRefreshToken
      description: Revokes one device's refresh token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/refresh:
    post:
      operationId: refreshAccessToken
      description: Issues an access token. The refresh token stays valid.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessToken'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/verify:
    post:
      operationId: verifyCode
      description: Exchanges a code for tokens, and creates the account at the first
        sign-in.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Credentials'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /changes:
    get:
      operationId: getChanges
      description: |-
        Returns the records and deletions after `sinceRevision`, oldest first.

        The session of every putt and round is in the same page or an earlier one.
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 500
          minimum: 1
          default: 100
      - in: query
        name: sinceRevision
        schema:
          type: integer
          minimum: 0
          default: 0
        description: '`revision` of the previous page.'
      tags:
      - changes
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangePage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /clips/{key}:
    get:
      operationId: getClip
      description: Streams a completely uploaded clip, or the requested range of it.
      parameters:
      - in: header
        name: Range
        schema:
          type: string
        description: A single byte range.
      - in: path
        name: key
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}\.mp4$
        required: true
      tags:
      - clips
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            video/mp4:
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            video/mp4:
              schema:
                type: string
                format: binary
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '416':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    put:
      operationId: putClipChunk
      description: |-
        Appends a chunk to the clip of an uploaded putt.

        A chunk that is already stored gets 200, and one at another wrong offset gets 409. Both
        replies carry the `offset` at which to continue.
      parameters:
      - in: header
        name: Content-Range
        schema:
          type: string
        description: '`bytes FIRST-LAST/TOTAL`'
        required: true
      - in: path
        name: key
        schema:
          type: string
          pattern: ^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}\.mp4$
        required: true
      tags:
      - clips
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadStatus'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /coaching:
    get:
      operationId: getCoaching
      description: Ranks the golfer's faults, without failed putts, green sessions
        and Ladder drills.
      parameters:
      - in: query
        name: windowDays
        schema:
          enum:
          - 7
          - 30
          type: integer
          x-spec-enum-id: f020033047638d4a
          default: 7
      tags:
      - coaching
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CoachingReport'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /health:
    get:
      operationId: getHealth
      description: Checks that the database answers.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /putts/{id}:
    put:
      operationId: putPutt
      description: Creates the putt, or replaces it if `updatedAt` is later. Returns
        the stored one.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - putts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PuttRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Putt'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: deletePutt
      description: Deletes the putt and its clip. Later uploads of them get 410.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - putts
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /rounds/{id}:
    put:
      operationId: putRound
      description: Creates the round, or replaces it if `updatedAt` is later. Returns
        the stored one.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - rounds
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RoundRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Round'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /sessions/{id}:
    put:
      operationId: putSession
      description: Creates the session, or replaces it if `updatedAt` is later. Returns
        the stored one.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SessionRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '410':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: deleteSession
      description: Deletes the session with its putts, rounds and clips. Later uploads
        of them get 410.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
components:
  schemas:
    AccessToken:
      type: object
      properties:
        access:
          type: string
      required:
      - access
    BallPosition:
      type: object
      description: A position in fractions of the upright clip. It can lie outside
        the clip.
      properties:
        x:
          type: number
          format: double
        y:
          type: number
          format: double
        radius:
          type: number
          format: double
          minimum: 0
        timeMs:
          type: number
          format: double
      required:
      - radius
      - timeMs
      - x
      - y
    BallPositionRequest:
      type: object
      description: A position in fractions of the upright clip. It can lie outside
        the clip.
      properties:
        x:
          type: number
          format: double
        y:
          type: number
          format: double
        radius:
          type: number
          format: double
          minimum: 0
        timeMs:
          type: number
          format: double
      required:
      - radius
      - timeMs
      - x
      - y
    ChangePage:
      type: object
      properties:
        sessions:
          type: array
          items:
            $ref: '#/components/schemas/Session'
        putts:
          type: array
          items:
            $ref: '#/components/schemas/Putt'
        rounds:
          type: array
          items:
            $ref: '#/components/schemas/Round'
        tombstones:
          type: array
          items:
            $ref: '#/components/schemas/Tombstone'
        revision:
          type: integer
          description: '`sinceRevision` of the next request.'
        hasMore:
          type: boolean
      required:
      - hasMore
      - putts
      - revision
      - rounds
      - sessions
      - tombstones
    CoachingReport:
      type: object
      properties:
        windowDays:
          enum:
          - 7
          - 30
          type: integer
          x-spec-enum-id: f020033047638d4a
        puttCount:
          type: integer
        puttsNeeded:
          type: integer
          description: '`faults` is empty until this is 0.'
        faults:
          type: array
          items:
            $ref: '#/components/schemas/Fault'
          description: Most costly first.
        overall:
          $ref: '#/components/schemas/StrokeProfile'
        bands:
          type: array
          items:
            $ref: '#/components/schemas/StrokeProfile'
      required:
      - bands
      - faults
      - overall
      - puttCount
      - puttsNeeded
      - windowDays
    CodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        locale:
          type: string
          minLength: 1
          pattern: ^[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8})*$
          maxLength: 35
      required:
      - email
    Credentials:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
          maxLength: 1024
        user:
          $ref: '#/components/schemas/User'
      required:
      - access
      - refresh
      - user
    Error:
      type: object
      properties:
        code:
          type: string
          description: Stable identifier that the app translates.
        message:
          type: string
          description: English explanation for developers.
        attemptsLeft:
          type: integer
          description: With `invalid_code`.
        retryAfterSeconds:
          type: integer
          description: With status 429.
        offset:
          type: integer
          description: With `offset_mismatch`.
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: Messages by the dotted path of each invalid field.
      required:
      - code
      - message
    Evidence:
      type: object
      properties:
        value:
          type: number
          format: double
          description: 'By fault code: `meanStartAngleDeg`, `startAngleSdDeg`, `speedSdPct`
            or `tempoRatioSd`.'
        reference:
          type: number
          format: double
          description: The amateur figure in the same unit.
        puttCount:
          type: integer
      required:
      - puttCount
      - reference
      - value
    Fault:
      type: object
      properties:
        code:
          enum:
          - bias_left
          - bias_right
          - direction_spread
          - speed_spread
          - tempo_spread
          type: string
          x-spec-enum-id: 530fd380c3415f64
        band:
          enum:
          - short
          - medium
          - long
          - null
          type: string
          x-spec-enum-id: d90b8aa8e92b28ac
          nullable: true
          description: 'Target distance: under 2 m, 2 m to under 5 m, or from 5 m.
            Null means all.'
        evidence:
          $ref: '#/components/schemas/Evidence'
        puttsCost:
          type: number
          format: double
          description: Extra putts in 18 holes at the distances that the golfer practises.
        drillType:
          enum:
          - gate
          - ladder
          - streak
          type: string
          x-spec-enum-id: f4f14f91e1722106
      required:
      - band
      - code
      - drillType
      - evidence
      - puttsCost
    GreenSettings:
      type: object
      properties:
        speedLevel:
          type: integer
          maximum: 5
          minimum: 1
        stimpFt:
          type: integer
          maximum: 11
          minimum: 7
        slope:
          enum:
          - flat
          - gentle
          - moderate
          - severe
          type: string
          x-spec-enum-id: 5aa0fb13834601ef
        firmness:
          enum:
          - soft
          - medium
          - firm
          type: string
          x-spec-enum-id: eb567cbb15e414b7
      required:
      - firmness
      - slope
      - speedLevel
      - stimpFt
    GreenSettingsRequest:
      type: object
      properties:
        speedLevel:
          type: integer
          maximum: 5
          minimum: 1
        stimpFt:
          type: integer
          maximum: 11
          minimum: 7
        slope:
          enum:
          - flat
          - gentle
          - moderate
          - severe
          type: string
          x-spec-enum-id: 5aa0fb13834601ef
        firmness:
          enum:
          - soft
          - medium
          - firm
          type: string
          x-spec-enum-id: eb567cbb15e414b7
      required:
      - firmness
      - slope
      - speedLevel
      - stimpFt
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
          x-spec-enum-id: 1a8344f4f44a3351
      required:
      - status
    Hole:
      type: object
      properties:
        roundId:
          type: string
          format: uuid
          readOnly: true
        number:
          type: integer
          maximum: 18
          minimum: 1
        distanceM:
          type: number
          format: double
          maximum: 20
          minimum: 0.5
        slopePct:
          type: number
          format: double
          maximum: 4
          minimum: 0
        slopeSide:
          enum:
          - left
          - right
          type: string
          x-spec-enum-id: 31d916348c0ebaf3
        puttIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
        aimOffsetsDeg:
          type: array
          items:
            type: number
            format: double
            minimum: -180
            maximum: 180
          maxItems: 500
        holed:
          type: boolean
        isConceded:
          type: boolean
      required:
      - aimOffsetsDeg
      - distanceM
      - holed
      - isConceded
      - number
      - puttIds
      - roundId
      - slopePct
      - slopeSide
    HoleRequest:
      type: object
      properties:
        number:
          type: integer
          maximum: 18
          minimum: 1
        distanceM:
          type: number
          format: double
          maximum: 20
          minimum: 0.5
        slopePct:
          type: number
          format: double
          maximum: 4
          minimum: 0
        slopeSide:
          enum:
          - left
          - right
          type: string
          x-spec-enum-id: 31d916348c0ebaf3
        puttIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
        aimOffsetsDeg:
          type: array
          items:
            type: number
            format: double
            minimum: -180
            maximum: 180
          maxItems: 500
        holed:
          type: boolean
        isConceded:
          type: boolean
      required:
      - aimOffsetsDeg
      - distanceM
      - holed
      - isConceded
      - number
      - puttIds
      - slopePct
      - slopeSide
    PatchedProfileRequest:
      type: object
      properties:
        locale:
          type: string
          minLength: 1
          pattern: ^[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8})*$
          maxLength: 35
        units:
          enum:
          - metric
          - imperial
          type: string
          x-spec-enum-id: 53a5fa666b373651
        region:
          oneOf:
          - type: string
            pattern: ^([A-Za-z]{2}|[0-9]{3})?$
            maxLength: 3
          - type: string
            maxLength: 0
        handedness:
          enum:
          - right
          - left
          type: string
          x-spec-enum-id: 31d916348c0ebaf3
    Point:
      type: object
      description: A position in fractions of the upright clip. It can lie outside
        the clip.
      properties:
        x:
          type: number
          format: double
        y:
          type: number
          format: double
      required:
      - x
      - y
    PointRequest:
      type: object
      description: A position in fractions of the upright clip. It can lie outside
        the clip.
      properties:
        x:
          type: number
          format: double
        y:
          type: number
          format: double
      required:
      - x
      - y
    Putt:
      type: object
      description: Speed, start angle, distance and offline are null exactly when
        `status` is `failed`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        sessionId:
          type: string
          format: uuid
        index:
          type: integer
          maximum: 1000000
          minimum: 1
        status:
          enum:
          - analysed
          - failed
          type: string
          x-spec-enum-id: bc10c2f737a181fb
        targetDistanceM:
          type: number
          format: double
          maximum: 100
          minimum: 0.3
          description: From 0.5 to 20 in a camera session.
        stimpFt:
          type: number
          format: double
          maximum: 20
          minimum: 2
        isCalibrated:
          type: boolean
          description: Whether a calibration at this frame rate supplied `stimpFt`.
        captureFps:
          type: number
          format: double
          maximum: 2000
          minimum: 0
          nullable: true
        speedMps:
          type: number
          format: double
          maximum: 100
          minimum: 0
          nullable: true
        startAngleDeg:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        distanceM:
          type: number
          format: double
          maximum: 100000
          minimum: 0
          nullable: true
        offlineCm:
          type: number
          format: double
          maximum: 1000000000
          minimum: -1000000000
          nullable: true
        backstrokeMs:
          type: integer
          maximum: 1500
          minimum: 200
          nullable: true
        forwardMs:
          type: integer
          maximum: 1500
          minimum: 200
          nullable: true
        tip:
          type: string
          nullable: true
          description: A translation key of the app.
          maxLength: 100
        replay:
          allOf:
          - $ref: '#/components/schemas/Replay'
          nullable: true
        clipRemoteKey:
          type: string
          nullable: true
          description: '`<id>.mp4`. The server sets it when the clip''s upload completes.'
          maxLength: 40
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - index
      - sessionId
      - status
      - stimpFt
      - targetDistanceM
      - updatedAt
    PuttRequest:
      type: object
      description: Speed, start angle, distance and offline are null exactly when
        `status` is `failed`.
      properties:
        sessionId:
          type: string
          format: uuid
        index:
          type: integer
          maximum: 1000000
          minimum: 1
        status:
          enum:
          - analysed
          - failed
          type: string
          x-spec-enum-id: bc10c2f737a181fb
        targetDistanceM:
          type: number
          format: double
          maximum: 100
          minimum: 0.3
          description: From 0.5 to 20 in a camera session.
        stimpFt:
          type: number
          format: double
          maximum: 20
          minimum: 2
        isCalibrated:
          type: boolean
          description: Whether a calibration at this frame rate supplied `stimpFt`.
        captureFps:
          type: number
          format: double
          maximum: 2000
          minimum: 0
          nullable: true
        speedMps:
          type: number
          format: double
          maximum: 100
          minimum: 0
          nullable: true
        startAngleDeg:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        distanceM:
          type: number
          format: double
          maximum: 100000
          minimum: 0
          nullable: true
        offlineCm:
          type: number
          format: double
          maximum: 1000000000
          minimum: -1000000000
          nullable: true
        backstrokeMs:
          type: integer
          maximum: 1500
          minimum: 200
          nullable: true
        forwardMs:
          type: integer
          maximum: 1500
          minimum: 200
          nullable: true
        tip:
          type: string
          nullable: true
          minLength: 1
          description: A translation key of the app.
          maxLength: 100
        replay:
          allOf:
          - $ref: '#/components/schemas/ReplayRequest'
          nullable: true
        clipRemoteKey:
          type: string
          nullable: true
          minLength: 1
          description: '`<id>.mp4`. The server sets it when the clip''s upload completes.'
          maxLength: 40
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - createdAt
      - index
      - sessionId
      - status
      - stimpFt
      - targetDistanceM
      - updatedAt
    RefreshTokenRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - refresh
    Replay:
      type: object
      description: The overlay and stroke markers of a clip. Times are milliseconds
        from the clip's start.
      properties:
        aspectRatio:
          type: number
          format: double
          maximum: 10
          minimum: 0.1
        ballPath:
          type: array
          items:
            $ref: '#/components/schemas/BallPosition'
          maxItems: 240
        targetLine:
          type: array
          items:
            $ref: '#/components/schemas/Point'
          maxItems: 2
          minItems: 2
        windowStartMs:
          type: number
          format: double
        windowEndMs:
          type: number
          format: double
        startMs:
          type: number
          format: double
          nullable: true
        topMs:
          type: number
          format: double
          nullable: true
        impactMs:
          type: number
          format: double
      required:
      - aspectRatio
      - ballPath
      - impactMs
      - startMs
      - targetLine
      - topMs
      - windowEndMs
      - windowStartMs
    ReplayRequest:
      type: object
      description: The overlay and stroke markers of a clip. Times are milliseconds
        from the clip's start.
      properties:
        aspectRatio:
          type: number
          format: double
          maximum: 10
          minimum: 0.1
        ballPath:
          type: array
          items:
            $ref: '#/components/schemas/BallPositionRequest'
          maxItems: 240
        targetLine:
          type: array
          items:
            $ref: '#/components/schemas/PointRequest'
          maxItems: 2
          minItems: 2
        windowStartMs:
          type: number
          format: double
        windowEndMs:
          type: number
          format: double
        startMs:
          type: number
          format: double
          nullable: true
        topMs:
          type: number
          format: double
          nullable: true
        impactMs:
          type: number
          format: double
      required:
      - aspectRatio
      - ballPath
      - impactMs
      - startMs
      - targetLine
      - topMs
      - windowEndMs
      - windowStartMs
    Round:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        sessionId:
          type: string
          format: uuid
        mode:
          enum:
          - practice
          - play18
          type: string
          x-spec-enum-id: 91c2561478447ea0
        state:
          enum:
          - in_progress
          - finished
          - abandoned
          type: string
          x-spec-enum-id: 16bc0ca4a7b839a0
        seed:
          type: integer
          maximum: 2147483647
          minimum: 0
        settings:
          $ref: '#/components/schemas/GreenSettings'
        holes:
          type: array
          items:
            $ref: '#/components/schemas/Hole'
        updatedAt:
          type: string
          format: date-time
      required:
      - holes
      - id
      - mode
      - seed
      - sessionId
      - settings
      - state
      - updatedAt
    RoundRequest:
      type: object
      properties:
        sessionId:
          type: string
          format: uuid
        mode:
          enum:
          - practice
          - play18
          type: string
          x-spec-enum-id: 91c2561478447ea0
        state:
          enum:
          - in_progress
          - finished
          - abandoned
          type: string
          x-spec-enum-id: 16bc0ca4a7b839a0
        seed:
          type: integer
          maximum: 2147483647
          minimum: 0
        settings:
          $ref: '#/components/schemas/GreenSettingsRequest'
        holes:
          type: array
          items:
            $ref: '#/components/schemas/HoleRequest'
        updatedAt:
          type: string
          format: date-time
      required:
      - holes
      - mode
      - seed
      - sessionId
      - settings
      - state
      - updatedAt
    Session:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        userId:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - camera
          - green
          type: string
          x-spec-enum-id: eaa5bc223ea5ba70
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
          nullable: true
          description: Null while the session is open.
        note:
          type: string
          maxLength: 500
        surfaceName:
          type: string
          nullable: true
          maxLength: 100
        drillType:
          enum:
          - gate
          - ladder
          - streak
          - null
          type: string
          x-spec-enum-id: f4f14f91e1722106
          nullable: true
        drillScore:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        updatedAt:
          type: string
          format: date-time
      required:
      - id
      - kind
      - startedAt
      - updatedAt
      - userId
    SessionRequest:
      type: object
      properties:
        kind:
          enum:
          - camera
          - green
          type: string
          x-spec-enum-id: eaa5bc223ea5ba70
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
          nullable: true
          description: Null while the session is open.
        note:
          type: string
          maxLength: 500
        surfaceName:
          type: string
          nullable: true
          maxLength: 100
        drillType:
          enum:
          - gate
          - ladder
          - streak
          - null
          type: string
          x-spec-enum-id: f4f14f91e1722106
          nullable: true
        drillScore:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        updatedAt:
          type: string
          format: date-time
      required:
      - kind
      - startedAt
      - updatedAt
    StrokeProfile:
      type: object
      description: Estimates shrunk toward the amateur figures, which they equal when
        there are no putts.
      properties:
        band:
          enum:
          - short
          - medium
          - long
          - null
          type: string
          x-spec-enum-id: d90b8aa8e92b28ac
          nullable: true
          description: 'Target distance: under 2 m, 2 m to under 5 m, or from 5 m.
            Null means all.'
        puttCount:
          type: integer
        leftMissCount:
          type: integer
          description: Putts started left of the hole's edge.
        rightMissCount:
          type: integer
          description: Putts started right of the hole's edge.
        meanStartAngleDeg:
          type: number
          format: double
        startAngleSdDeg:
          type: number
          format: double
        speedSdPct:
          type: number
          format: double
        distanceSdPct:
          type: number
          format: double
        tempoPuttCount:
          type: integer
          description: Putts with both stroke times.
        meanTempoRatio:
          type: number
          format: double
        tempoRatioSd:
          type: number
          format: double
      required:
      - band
      - distanceSdPct
      - leftMissCount
      - meanStartAngleDeg
      - meanTempoRatio
      - puttCount
      - rightMissCount
      - speedSdPct
      - startAngleSdDeg
      - tempoPuttCount
      - tempoRatioSd
    Tombstone:
      type: object
      properties:
        type:
          enum:
          - session
          - putt
          - round
          type: string
          x-spec-enum-id: 3a5493cb4f86a028
        id:
          type: string
          format: uuid
      required:
      - id
      - type
    UploadStatus:
      type: object
      properties:
        offset:
          type: integer
          description: The first byte of the next chunk.
        isComplete:
          type: boolean
      required:
      - isComplete
      - offset
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
          nullable: true
        locale:
          type: string
          readOnly: true
        units:
          enum:
          - metric
          - imperial
          type: string
          x-spec-enum-id: 53a5fa666b373651
          readOnly: true
        region:
          type: string
          readOnly: true
        handedness:
          enum:
          - right
          - left
          type: string
          x-spec-enum-id: 31d916348c0ebaf3
          readOnly: true
        isPremium:
          type: boolean
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - email
      - handedness
      - id
      - isPremium
      - locale
      - region
      - units
    VerifyRequest:
      type: object
      description: The profile fields are the initial values of a new account; an
        existing one ignores them.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          description: Six digits; separators are ignored.
          maxLength: 32
        locale:
          type: string
          minLength: 1
          pattern: ^[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8})*$
          maxLength: 35
        units:
          enum:
          - metric
          - imperial
          type: string
          x-spec-enum-id: 53a5fa666b373651
        region:
          oneOf:
          - type: string
            pattern: ^([A-Za-z]{2}|[0-9]{3})?$
            maxLength: 3
          - type: string
            maxLength: 0
        handedness:
          enum:
          - right
          - left
          type: string
          x-spec-enum-id: 31d916348c0ebaf3
      required:
      - code
      - email
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
