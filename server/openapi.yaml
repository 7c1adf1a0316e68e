openapi: 3.0.3
info:
  title: Tarnway API
  version: '1'
paths:
  /api/v1/account/:
    delete:
      operationId: deleteAccount
      description: Delete the account with all of its records and files.
      tags:
      - account
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/account/export/:
    get:
      operationId: exportAccount
      description: Return all of the account's records, with up to 50 of its photos
        per `part`.
      parameters:
      - in: query
        name: part
        schema:
          type: integer
          maximum: 1000
          minimum: 1
          default: 1
      tags:
      - account
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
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
  /api/v1/bookmarks/{record_id}/:
    put:
      operationId: createBookmark
      description: Create the record.
      parameters:
      - in: query
        name: mutationId
        schema:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        description: A request that repeats an applied id changes nothing.
        required: true
      - in: path
        name: record_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        required: true
      tags:
      - bookmarks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookmarkRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookmarkChange'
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
    delete:
      operationId: deleteBookmark
      description: Delete the record and its dependents.
      parameters:
      - in: query
        name: mutationId
        schema:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        description: A request that repeats an applied id changes nothing.
        required: true
      - in: path
        name: record_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        required: true
      tags:
      - bookmarks
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookmarkChange'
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
  /api/v1/campgrounds/{place_id}/alternatives/:
    get:
      operationId: listAlternativeCampgrounds
      description: Return nearby open or dispersed campgrounds that fit the same stay
        and filter.
      parameters:
      - in: query
        name: dateFrom
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: dateTo
        schema:
          type: string
          format: date
        description: The departure day.
        required: true
      - in: query
        name: hookups
        schema:
          type: array
          items:
            enum:
            - electric
            - water
            - sewer
            type: string
            x-spec-enum-id: 9a47d9bbde3f31fd
          maxItems: 3
      - in: query
        name: kind
        schema:
          enum:
          - tent
          - rv
          type: string
          x-spec-enum-id: 7012f7c33e131bb1
          minLength: 1
      - in: query
        name: minVehicleFt
        schema:
          type: integer
          maximum: 200
          minimum: 1
      - in: query
        name: petsAllowed
        schema:
          type: boolean
      - in: path
        name: place_id
        schema:
          type: string
        required: true
      - in: query
        name: shade
        schema:
          type: boolean
      - in: query
        name: waterAvailable
        schema:
          type: boolean
      tags:
      - campgrounds
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AlternativeCampground'
          description: ''
        '400':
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
  /api/v1/campgrounds/{place_id}/availability/:
    get:
      operationId: getAvailability
      description: Return whether a matching site is free for a stay, and the status
        of every site.
      parameters:
      - in: query
        name: dateFrom
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: dateTo
        schema:
          type: string
          format: date
        description: The departure day.
        required: true
      - in: query
        name: hookups
        schema:
          type: array
          items:
            enum:
            - electric
            - water
            - sewer
            type: string
            x-spec-enum-id: 9a47d9bbde3f31fd
          maxItems: 3
      - in: query
        name: kind
        schema:
          enum:
          - tent
          - rv
          type: string
          x-spec-enum-id: 7012f7c33e131bb1
          minLength: 1
      - in: query
        name: minVehicleFt
        schema:
          type: integer
          maximum: 200
          minimum: 1
      - in: query
        name: petsAllowed
        schema:
          type: boolean
      - in: path
        name: place_id
        schema:
          type: string
        required: true
      - in: query
        name: shade
        schema:
          type: boolean
      - in: query
        name: waterAvailable
        schema:
          type: boolean
      tags:
      - campgrounds
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Availability'
          description: ''
        '400':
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
  /api/v1/changes/:
    get:
      operationId: listChanges
      description: Return the account's records that changed after `cursor`, oldest
        change first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          default: 0
      tags:
      - changes
      security:
      - bearerToken: []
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
  /api/v1/check-ins/{record_id}/:
    put:
      operationId: createCheckIn
      description: Create the record.
      parameters:
      - in: query
        name: mutationId
        schema:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        description: A request that repeats an applied id changes nothing.
        required: true
      - in: path
        name: record_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        required: true
      tags:
      - check-ins
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CheckInRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CheckInChange'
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
  /api/v1/data-sources/:
    get:
      operationId: listDataSources
      description: Return the datasets that the catalogue holds records from.
      tags:
      - data-sources
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DataSource'
          description: ''
  /api/v1/hazards/:
    get:
      operationId: listHazardAreas
      description: Return one feed's areas within a box; none while the feed has failed
        or is stale.
      parameters:
      - in: query
        name: bbox
        schema:
          type: string
          example: -119.6,37.7,-119.5,37.8
        required: true
      - in: query
        name: feed
        schema:
          enum:
          - wildfire
          - weather
          type: string
          x-spec-enum-id: 45a2de1f1d33a448
          minLength: 1
        required: true
      - in: query
        name: zoom
        schema:
          type: integer
          maximum: 22
          minimum: 0
        required: true
      tags:
      - hazards
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HazardOverlay'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/hazards/{hazard_id}/:
    get:
      operationId: getHazard
      description: Return the details of one area.
      parameters:
      - in: path
        name: hazard_id
        schema:
          type: integer
        required: true
      tags:
      - hazards
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Hazard'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/live-shares/{record_id}/:
    put:
      operationId: createLiveShare
      description: Create the record.
      parameters:
      - in: query
        name: mutationId
        schema:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        description: A request that repeats an applied id changes nothing.
        required: true
      - in: path
        name: record_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        required: true
      tags:
      - live-shares
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LiveShareRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LiveShareChange'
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
    patch:
      operationId: updateLiveShare
      description: Change the given fields. A deleted record stays deleted.
      parameters:
      - in: query
        name: mutationId
        schema:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        description: A request that repeats an applied id changes nothing.
        required: true
      - in: path
        name: record_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        required: true
      tags:
      - live-shares
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedLiveShareRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LiveShareChange'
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
  /api/v1/map-config/:
    get:
      operationId: getMapConfig
      description: Return the map's credit line, and where to center it without a
        GPS position.
      tags:
      - map-config
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MapConfig'
          description: ''
  /api/v1/map-features/{record_id}/:
    put:
      operationId: createMapFeature
      description: Create the record.
      parameters:
      - in: query
        name: mutationId
        schema:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        description: A request that repeats an applied id changes nothing.
        required: true
      - in: path
        name: record_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        required: true
      tags:
      - map-features
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MapFeatureRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MapFeatureChange'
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
    patch:
      operationId: updateMapFeature
      description: Change the given fields. A deleted record stays deleted.
      parameters:
      - in: query
        name: mutationId
        schema:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        description: A request that repeats an applied id changes nothing.
        required: true
      - in: path
        name: record_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        required: true
      tags:
      - map-features
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMapFeatureRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MapFeatureChange'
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
    delete:
      operationId: deleteMapFeature
      description: Delete the record and its dependents.
      parameters:
      - in: query
        name: mutationId
        schema:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        description: A request that repeats an applied id changes nothing.
        required: true
      - in: path
        name: record_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        required: true
      tags:
      - map-features
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MapFeatureChange'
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
  /api/v1/notices/:
    get:
      operationId: listNotices
      description: Return the caller's messages of the last 6 hours, oldest first.
      tags:
      - notices
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Notice'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/offline/estimate/:
    get:
      operationId: estimateRegion
      description: Estimate the download size of a box.
      parameters:
      - in: query
        name: bbox
        schema:
          type: string
          example: -119.6,37.7,-119.5,37.8
        required: true
      tags:
      - offline
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RegionEstimate'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/offline/manifest/:
    get:
      operationId: getRegionManifest
      description: List the places that a download of a box includes.
      parameters:
      - in: query
        name: bbox
        schema:
          type: string
          example: -119.6,37.7,-119.5,37.8
        required: true
      tags:
      - offline
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RegionManifest'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/offline/place-index/:
    get:
      operationId: listIndexChanges
      description: Return one page of changes to the offline search index; without
        a cursor, all of it.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      tags:
      - offline
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IndexChanges'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/offline/places/:
    get:
      operationId: listPlaceBundles
      description: Return the page, hazards and pictures of each place.
      parameters:
      - in: query
        name: id
        schema:
          type: array
          items:
            type: string
            minLength: 1
            pattern: ^[-a-zA-Z0-9_]+$
          maxItems: 20
          minItems: 1
        required: true
      tags:
      - offline
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/PlaceBundle'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/photo-files/{photo_id}/{variant}/:
    get:
      operationId: getPhotoFile
      description: Return a photo of a visible review, or one of the caller's own.
      parameters:
      - in: path
        name: photo_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: variant
        schema:
          type: string
          enum:
          - image
          - thumbnail
        required: true
      tags:
      - photo-files
      security:
      - bearerToken: []
      - {}
      responses:
        '200':
          content:
            image/jpeg:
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
  /api/v1/photos/{record_id}/:
    put:
      operationId: createPhoto
      description: Attach the JPEG, PNG or WebP image in the body to a review or a
        map feature.
      parameters:
      - in: query
        name: createdAt
        schema:
          type: string
          format: date-time
        required: true
      - in: query
        name: featureId
        schema:
          type: string
      - in: query
        name: mutationId
        schema:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        description: A request that repeats an applied id changes nothing.
        required: true
      - in: path
        name: record_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        required: true
      - in: query
        name: reviewId
        schema:
          type: string
      tags:
      - photos
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoChange'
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
    delete:
      operationId: deletePhoto
      description: Delete the record and its dependents.
      parameters:
      - in: query
        name: mutationId
        schema:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        description: A request that repeats an applied id changes nothing.
        required: true
      - in: path
        name: record_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        required: true
      tags:
      - photos
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoChange'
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
  /api/v1/place-count/:
    get:
      operationId: countPlaces
      description: Return the number of matching places.
      parameters:
      - in: query
        name: accessible
        schema:
          type: boolean
          nullable: true
      - in: query
        name: campgroundType
        schema:
          type: array
          items:
            enum:
            - reservable
            - first_come
            - dispersed
            type: string
            x-spec-enum-id: d97110209c463257
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: difficulty
        schema:
          type: array
          items:
            enum:
            - easy
            - moderate
            - hard
            - strenuous
            type: string
            x-spec-enum-id: 29197997b0a92d81
      - in: query
        name: dogsAllowed
        schema:
          type: boolean
          nullable: true
      - in: query
        name: kind
        schema:
          enum:
          - trail
          - campground
          - park
          - longtrail
          type: string
          x-spec-enum-id: 621ec1d476e0cb33
          minLength: 1
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lon
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: maxGainM
        schema:
          type: number
          format: double
          minimum: 0
      - in: query
        name: maxLengthM
        schema:
          type: number
          format: double
          minimum: 0
      - in: query
        name: maxPriceUsd
        schema:
          type: number
          format: double
          minimum: 0
      - in: query
        name: minGainM
        schema:
          type: number
          format: double
          minimum: 0
      - in: query
        name: minLengthM
        schema:
          type: number
          format: double
          minimum: 0
      - in: query
        name: q
        schema:
          type: string
          maxLength: 100
      - in: query
        name: radiusM
        schema:
          type: number
          format: double
          minimum: 1
      tags:
      - place-count
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchCount'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/places/:
    get:
      operationId: listPlaces
      description: Return one page of matching places, nearest to `lat` and `lon`
        first.
      parameters:
      - in: query
        name: accessible
        schema:
          type: boolean
          nullable: true
      - in: query
        name: campgroundType
        schema:
          type: array
          items:
            enum:
            - reservable
            - first_come
            - dispersed
            type: string
            x-spec-enum-id: d97110209c463257
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: difficulty
        schema:
          type: array
          items:
            enum:
            - easy
            - moderate
            - hard
            - strenuous
            type: string
            x-spec-enum-id: 29197997b0a92d81
      - in: query
        name: dogsAllowed
        schema:
          type: boolean
          nullable: true
      - in: query
        name: kind
        schema:
          enum:
          - trail
          - campground
          - park
          - longtrail
          type: string
          x-spec-enum-id: 621ec1d476e0cb33
          minLength: 1
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lon
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: maxGainM
        schema:
          type: number
          format: double
          minimum: 0
      - in: query
        name: maxLengthM
        schema:
          type: number
          format: double
          minimum: 0
      - in: query
        name: maxPriceUsd
        schema:
          type: number
          format: double
          minimum: 0
      - in: query
        name: minGainM
        schema:
          type: number
          format: double
          minimum: 0
      - in: query
        name: minLengthM
        schema:
          type: number
          format: double
          minimum: 0
      - in: query
        name: q
        schema:
          type: string
          maxLength: 100
      - in: query
        name: radiusM
        schema:
          type: number
          format: double
          minimum: 1
      tags:
      - places
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchPage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/places/{place_id}/:
    get:
      operationId: getPlace
      description: Return everything that the page of a place shows.
      parameters:
      - in: path
        name: place_id
        schema:
          type: string
        required: true
      tags:
      - places
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Place'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/places/{place_id}/forecast/:
    get:
      operationId: getPlaceForecast
      description: Return the forecast at a place's trailhead or entrance.
      parameters:
      - in: path
        name: place_id
        schema:
          type: string
        required: true
      tags:
      - places
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Forecast'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/places/{place_id}/hazards/:
    get:
      operationId: getPlaceHazards
      description: Return the fires within 10 miles, weather alerts and park closures
        of a place.
      parameters:
      - in: path
        name: place_id
        schema:
          type: string
        required: true
      tags:
      - places
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HazardReport'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/places/{place_id}/review-summary/:
    get:
      operationId: getReviewSummary
      description: Return the distribution of a place's ratings, and its gallery.
      parameters:
      - in: path
        name: place_id
        schema:
          type: string
        required: true
      tags:
      - places
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewSummary'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/places/{place_id}/reviews/:
    get:
      operationId: listReviews
      description: Return other users' reviews, newest first. The caller's own arrives
        by sync.
      parameters:
      - in: query
        name: page
        schema:
          type: integer
          maximum: 10000
          minimum: 1
          default: 1
      - in: path
        name: place_id
        schema:
          type: string
        required: true
      tags:
      - places
      security:
      - bearerToken: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewPage'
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
  /api/v1/profiles/{record_id}/:
    patch:
      operationId: updateProfile
      description: Change the given fields. A deleted record stays deleted.
      parameters:
      - in: query
        name: mutationId
        schema:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        description: A request that repeats an applied id changes nothing.
        required: true
      - in: path
        name: record_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        required: true
      tags:
      - profiles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfileChange'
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
  /api/v1/radar/:
    get:
      operationId: getRadarLoop
      description: Return recent radar frames, oldest first; none while the feed has
        failed or is stale.
      tags:
      - radar
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RadarLoop'
          description: ''
  /api/v1/review-reports/{record_id}/:
    put:
      operationId: createReviewReport
      description: Create the record.
      parameters:
      - in: query
        name: mutationId
        schema:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        description: A request that repeats an applied id changes nothing.
        required: true
      - in: path
        name: record_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        required: true
      tags:
      - review-reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReviewReportRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewReportChange'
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
  /api/v1/reviews/{record_id}/:
    put:
      operationId: createReview
      description: Create the record.
      parameters:
      - in: query
        name: mutationId
        schema:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        description: A request that repeats an applied id changes nothing.
        required: true
      - in: path
        name: record_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        required: true
      tags:
      - reviews
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReviewRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewChange'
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
    patch:
      operationId: updateReview
      description: Change the given fields. A deleted record stays deleted.
      parameters:
      - in: query
        name: mutationId
        schema:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        description: A request that repeats an applied id changes nothing.
        required: true
      - in: path
        name: record_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        required: true
      tags:
      - reviews
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedReviewRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewChange'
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
    delete:
      operationId: deleteReview
      description: Delete the record and its dependents.
      parameters:
      - in: query
        name: mutationId
        schema:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        description: A request that repeats an applied id changes nothing.
        required: true
      - in: path
        name: record_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        required: true
      tags:
      - reviews
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewChange'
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
  /api/v1/sessions/:
    post:
      operationId: createSession
      description: Exchange a code for a bearer token. The first sign-in creates the
        account.
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      security:
      - {}
      responses:
        '201':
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
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/sessions/current/:
    delete:
      operationId: deleteSession
      description: Revoke the request's token.
      tags:
      - sessions
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/sign-in-codes/:
    post:
      operationId: sendSignInCode
      description: Email a one-time code.
      tags:
      - sign-in-codes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeDeliveryRequest'
        required: true
      security:
      - {}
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
  /api/v1/user-maps/{record_id}/:
    put:
      operationId: createUserMap
      description: Create the record.
      parameters:
      - in: query
        name: mutationId
        schema:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        description: A request that repeats an applied id changes nothing.
        required: true
      - in: path
        name: record_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        required: true
      tags:
      - user-maps
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UserMapRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserMapChange'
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
    patch:
      operationId: updateUserMap
      description: Change the given fields. A deleted record stays deleted.
      parameters:
      - in: query
        name: mutationId
        schema:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        description: A request that repeats an applied id changes nothing.
        required: true
      - in: path
        name: record_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        required: true
      tags:
      - user-maps
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserMapRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserMapChange'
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
    delete:
      operationId: deleteUserMap
      description: Delete the record and its dependents.
      parameters:
      - in: query
        name: mutationId
        schema:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        description: A request that repeats an applied id changes nothing.
        required: true
      - in: path
        name: record_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        required: true
      tags:
      - user-maps
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserMapChange'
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
  /api/v1/watch-states/:
    get:
      operationId: listWatchStates
      description: Return the outcome of the latest check and email of each of the
        caller's watches.
      tags:
      - watch-states
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/WatchState'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /api/v1/watches/{record_id}/:
    put:
      operationId: createWatch
      description: Create the record.
      parameters:
      - in: query
        name: mutationId
        schema:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        description: A request that repeats an applied id changes nothing.
        required: true
      - in: path
        name: record_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        required: true
      tags:
      - watches
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WatchRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WatchChange'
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
    delete:
      operationId: deleteWatch
      description: Delete the record and its dependents.
      parameters:
      - in: query
        name: mutationId
        schema:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        description: A request that repeats an applied id changes nothing.
        required: true
      - in: path
        name: record_id
        schema:
          type: string
          pattern: ^[A-Za-z0-9_-]{1,80}$
        required: true
      tags:
      - watches
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WatchChange'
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
components:
  schemas:
    AgencyPhoto:
      type: object
      properties:
        url:
          type: string
        title:
          type: string
        credit:
          type: string
      required:
      - credit
      - title
      - url
    AlternativeCampground:
      type: object
      properties:
        place:
          $ref: '#/components/schemas/PlaceSummary'
        availability:
          allOf:
          - $ref: '#/components/schemas/AvailabilitySummary'
          nullable: true
          description: Null if dispersed.
      required:
      - availability
      - place
    Amenity:
      type: object
      properties:
        name:
          enum:
          - drinkingWater
          - flushToilets
          - vaultToilets
          - toilets
          - showers
          - foodLockers
          - fireRings
          - pets
          - electricHookups
          - dumpStation
          - trashCollection
          - cellSignal
          type: string
          x-spec-enum-id: a05d740550b3d26d
        status:
          enum:
          - 'yes'
          - seasonal
          - 'no'
          type: string
          x-spec-enum-id: 92f7664d1a929665
      required:
      - name
      - status
    ApproximateLocation:
      type: object
      properties:
        lon:
          type: number
          format: double
        lat:
          type: number
          format: double
      required:
      - lat
      - lon
    Availability:
      type: object
      properties:
        status:
          enum:
          - available
          - full
          - closed
          - not_released
          - not_bookable
          - no_matching_sites
          - check_failed
          - not_connected
          type: string
          x-spec-enum-id: f51052befaf45b80
        availableSiteCount:
          type: integer
        checkedAt:
          type: string
          format: date-time
          nullable: true
        sourceName:
          type: string
        sites:
          type: array
          items:
            $ref: '#/components/schemas/SiteAvailability'
      required:
      - availableSiteCount
      - checkedAt
      - sites
      - sourceName
      - status
    AvailabilitySummary:
      type: object
      properties:
        status:
          enum:
          - available
          - full
          - closed
          - not_released
          - not_bookable
          - no_matching_sites
          - check_failed
          - not_connected
          type: string
          x-spec-enum-id: f51052befaf45b80
        availableSiteCount:
          type: integer
        checkedAt:
          type: string
          format: date-time
          nullable: true
        sourceName:
          type: string
      required:
      - availableSiteCount
      - checkedAt
      - sourceName
      - status
    Bookmark:
      type: object
      properties:
        place:
          allOf:
          - $ref: '#/components/schemas/PlaceSummary'
          readOnly: true
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - place
      - updatedAt
    BookmarkChange:
      type: object
      properties:
        kind:
          enum:
          - bookmark
          type: string
          x-spec-enum-id: a3748abdd28638dd
        id:
          type: string
        version:
          type: integer
        record:
          allOf:
          - $ref: '#/components/schemas/Bookmark'
          nullable: true
          description: Null once deleted.
      required:
      - id
      - kind
      - record
      - version
    BookmarkRequest:
      type: object
      properties:
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
    Campground:
      type: object
      properties:
        type:
          enum:
          - reservable
          - first_come
          - dispersed
          - null
          type: string
          x-spec-enum-id: d97110209c463257
          nullable: true
        priceUsd:
          type: number
          format: double
          nullable: true
        siteCount:
          type: integer
          nullable: true
        bookingUrl:
          type: string
        maxVehicleFt:
          type: integer
          nullable: true
        checkInTime:
          type: string
        checkOutTime:
          type: string
        feeText:
          type: string
        seasonText:
          type: string
        closureText:
          type: string
        amenities:
          type: array
          items:
            $ref: '#/components/schemas/Amenity'
        photos:
          type: array
          items:
            $ref: '#/components/schemas/AgencyPhoto'
        sites:
          type: array
          items:
            $ref: '#/components/schemas/Campsite'
      required:
      - amenities
      - bookingUrl
      - checkInTime
      - checkOutTime
      - closureText
      - feeText
      - maxVehicleFt
      - photos
      - priceUsd
      - seasonText
      - siteCount
      - sites
      - type
    Campsite:
      type: object
      properties:
        id:
          type: string
        siteCode:
          type: string
        loop:
          type: string
        kind:
          enum:
          - tent
          - rv
          - both
          - null
          type: string
          x-spec-enum-id: c40e5d894fd3eb38
          nullable: true
        typeName:
          type: string
        isGroup:
          type: boolean
        hookups:
          type: array
          items:
            enum:
            - electric
            - water
            - sewer
            type: string
            x-spec-enum-id: 9a47d9bbde3f31fd
        absentHookups:
          type: array
          items:
            enum:
            - electric
            - water
            - sewer
            type: string
            x-spec-enum-id: 9a47d9bbde3f31fd
        priceUsd:
          type: number
          format: double
          nullable: true
        maxVehicleFt:
          type: integer
          nullable: true
        bookingUrl:
          type: string
        maxPeople:
          type: integer
          nullable: true
        shade:
          enum:
          - none
          - partial
          - full
          - null
          type: string
          x-spec-enum-id: 35086496fa1f9a4b
          nullable: true
        petsAllowed:
          type: boolean
          nullable: true
        waterAvailable:
          type: boolean
          nullable: true
        accessible:
          type: boolean
          nullable: true
        photos:
          type: array
          items:
            $ref: '#/components/schemas/AgencyPhoto'
      required:
      - absentHookups
      - accessible
      - bookingUrl
      - hookups
      - id
      - isGroup
      - kind
      - loop
      - maxPeople
      - maxVehicleFt
      - petsAllowed
      - photos
      - priceUsd
      - shade
      - siteCode
      - typeName
      - waterAvailable
    Change:
      oneOf:
      - $ref: '#/components/schemas/ProfileChange'
      - $ref: '#/components/schemas/BookmarkChange'
      - $ref: '#/components/schemas/ReviewChange'
      - $ref: '#/components/schemas/ReviewReportChange'
      - $ref: '#/components/schemas/UserMapChange'
      - $ref: '#/components/schemas/MapFeatureChange'
      - $ref: '#/components/schemas/WatchChange'
      - $ref: '#/components/schemas/LiveShareChange'
      - $ref: '#/components/schemas/CheckInChange'
      - $ref: '#/components/schemas/PhotoChange'
      discriminator:
        propertyName: kind
        mapping:
          profile: '#/components/schemas/ProfileChange'
          bookmark: '#/components/schemas/BookmarkChange'
          review: '#/components/schemas/ReviewChange'
          reviewReport: '#/components/schemas/ReviewReportChange'
          userMap: '#/components/schemas/UserMapChange'
          mapFeature: '#/components/schemas/MapFeatureChange'
          watch: '#/components/schemas/WatchChange'
          liveShare: '#/components/schemas/LiveShareChange'
          checkIn: '#/components/schemas/CheckInChange'
          photo: '#/components/schemas/PhotoChange'
    ChangePage:
      type: object
      properties:
        changes:
          type: array
          items:
            $ref: '#/components/schemas/Change'
        cursor:
          type: integer
        hasMore:
          type: boolean
      required:
      - changes
      - cursor
      - hasMore
    CheckIn:
      type: object
      properties:
        shareId:
          type: string
          maxLength: 80
        source:
          enum:
          - phone
          - messenger
          type: string
          x-spec-enum-id: 0c783c809305fc8b
          readOnly: true
        kind:
          enum:
          - check_in
          - track_point
          - sos
          - sos_ended
          - help
          - help_canceled
          type: string
          x-spec-enum-id: ea9d7e0441b983a3
          readOnly: true
        message:
          type: string
          maxLength: 140
        point:
          type: object
          required:
          - type
          - coordinates
          properties:
            type:
              type: string
              enum:
              - Point
            coordinates:
              type: array
              items:
                type: number
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 100000000.0
          minimum: 0
          nullable: true
        locatedAt:
          type: string
          format: date-time
          nullable: true
        at:
          type: string
          format: date-time
      required:
      - accuracyM
      - at
      - kind
      - locatedAt
      - message
      - point
      - shareId
      - source
    CheckInChange:
      type: object
      properties:
        kind:
          enum:
          - checkIn
          type: string
          x-spec-enum-id: f902f0493adf3b07
        id:
          type: string
        version:
          type: integer
        record:
          allOf:
          - $ref: '#/components/schemas/CheckIn'
          nullable: true
          description: Null once deleted.
      required:
      - id
      - kind
      - record
      - version
    CheckInRequest:
      type: object
      properties:
        shareId:
          type: string
          minLength: 1
          maxLength: 80
        message:
          type: string
          maxLength: 140
        point:
          type: object
          required:
          - type
          - coordinates
          properties:
            type:
              type: string
              enum:
              - Point
            coordinates:
              type: array
              items:
                type: number
          nullable: true
        accuracyM:
          type: number
          format: double
          maximum: 100000000.0
          minimum: 0
          nullable: true
        locatedAt:
          type: string
          format: date-time
          nullable: true
        at:
          type: string
          format: date-time
      required:
      - accuracyM
      - at
      - locatedAt
      - message
      - point
      - shareId
    CodeDeliveryRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    DataSource:
      type: object
      properties:
        key:
          type: string
        name:
          type: string
        url:
          type: string
        license:
          type: string
        supplies:
          type: string
        checkedAt:
          type: string
          format: date-time
        recordCount:
          type: integer
      required:
      - checkedAt
      - key
      - license
      - name
      - recordCount
      - supplies
      - url
    Error:
      type: object
      properties:
        detail:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: string
      required:
      - detail
    FactSource:
      type: object
      properties:
        field:
          type: string
        sourceName:
          type: string
        sourceUrl:
          type: string
        method:
          type: string
        checkedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - checkedAt
      - field
      - method
      - sourceName
      - sourceUrl
    FeatureGeometry:
      oneOf:
      - type: object
        required:
        - type
        - coordinates
        properties:
          type:
            type: string
            enum:
            - Point
          coordinates:
            type: array
            items:
              type: number
      - type: object
        required:
        - type
        - coordinates
        properties:
          type:
            type: string
            enum:
            - Polygon
          coordinates:
            type: array
            items:
              type: array
              items:
                type: array
                items:
                  type: number
    FeedStatus:
      type: object
      properties:
        name:
          enum:
          - wildfire
          - weather
          - radar
          - park_notices
          type: string
          x-spec-enum-id: 8fcee3b502547f5c
        sourceName:
          type: string
        checkedAt:
          type: string
          format: date-time
          nullable: true
        currentUntil:
          type: string
          format: date-time
          nullable: true
          description: Null if the last check failed.
      required:
      - checkedAt
      - currentUntil
      - name
      - sourceName
    Finding:
      type: object
      properties:
        hazard:
          $ref: '#/components/schemas/Hazard'
        distanceM:
          type: number
          format: double
          nullable: true
        routeDistanceM:
          type: number
          format: double
          nullable: true
        routeSpanM:
          type: array
          items:
            type: number
            format: double
          nullable: true
          description: The start and end along a route outside which the hazard does
            not apply.
        parkName:
          type: string
          description: The park that issued a notice.
      required:
      - distanceM
      - hazard
      - routeDistanceM
    Forecast:
      type: object
      properties:
        sourceName:
          type: string
        url:
          type: string
        issuedAt:
          type: string
          format: date-time
          nullable: true
          description: Null if unavailable.
        periods:
          type: array
          items:
            $ref: '#/components/schemas/ForecastPeriod'
      required:
      - issuedAt
      - periods
      - sourceName
      - url
    ForecastPeriod:
      type: object
      properties:
        date:
          type: string
          format: date
          description: The local date at the place.
        endsAt:
          type: string
          format: date-time
        isDaytime:
          type: boolean
        temperatureF:
          type: integer
          nullable: true
        precipitationPercent:
          type: integer
          nullable: true
        summary:
          type: string
      required:
      - date
      - endsAt
      - isDaytime
      - precipitationPercent
      - summary
      - temperatureF
    Geometry:
      oneOf:
      - type: object
        required:
        - type
        - coordinates
        properties:
          type:
            type: string
            enum:
            - Point
          coordinates:
            type: array
            items:
              type: number
      - type: object
        required:
        - type
        - coordinates
        properties:
          type:
            type: string
            enum:
            - LineString
          coordinates:
            type: array
            items:
              type: array
              items:
                type: number
      - type: object
        required:
        - type
        - coordinates
        properties:
          type:
            type: string
            enum:
            - MultiLineString
          coordinates:
            type: array
            items:
              type: array
              items:
                type: array
                items:
                  type: number
      - type: object
        required:
        - type
        - coordinates
        properties:
          type:
            type: string
            enum:
            - Polygon
          coordinates:
            type: array
            items:
              type: array
              items:
                type: array
                items:
                  type: number
      - type: object
        required:
        - type
        - coordinates
        properties:
          type:
            type: string
            enum:
            - MultiPolygon
          coordinates:
            type: array
            items:
              type: array
              items:
                type: array
                items:
                  type: array
                  items:
                    type: number
    Hazard:
      type: object
      properties:
        feedName:
          enum:
          - wildfire
          - weather
          - radar
          - park_notices
          type: string
          x-spec-enum-id: 8fcee3b502547f5c
        kind:
          enum:
          - wildfire
          - weather
          - prescribed_burn
          - park_notice
          type: string
          x-spec-enum-id: b7b7c939b18bef6c
        title:
          type: string
        description:
          type: string
        url:
          type: string
        areaAcres:
          type: number
          format: double
          nullable: true
        percentContained:
          type: number
          format: double
          nullable: true
        updatedAt:
          type: string
          format: date-time
          nullable: true
        startsAt:
          type: string
          format: date-time
          nullable: true
        endsAt:
          type: string
          format: date-time
          nullable: true
      required:
      - areaAcres
      - description
      - endsAt
      - feedName
      - kind
      - percentContained
      - startsAt
      - title
      - updatedAt
      - url
    HazardArea:
      type: object
      properties:
        id:
          type: integer
        kind:
          enum:
          - wildfire
          - weather
          - prescribed_burn
          - park_notice
          type: string
          x-spec-enum-id: b7b7c939b18bef6c
        title:
          type: string
        geometry:
          $ref: '#/components/schemas/Geometry'
      required:
      - geometry
      - id
      - kind
      - title
    HazardOverlay:
      type: object
      properties:
        feed:
          $ref: '#/components/schemas/FeedStatus'
        areas:
          type: array
          items:
            $ref: '#/components/schemas/HazardArea'
      required:
      - areas
      - feed
    HazardReport:
      type: object
      properties:
        findings:
          type: array
          items:
            $ref: '#/components/schemas/Finding'
        feeds:
          type: array
          items:
            $ref: '#/components/schemas/FeedStatus'
        crossedParkNames:
          type: array
          items:
            type: string
          description: If not empty, closures were checked only in these parks along
            the route.
      required:
      - feeds
      - findings
    HeroPicture:
      type: object
      properties:
        width:
          type: integer
        height:
          type: integer
        credit:
          type: string
        projection:
          allOf:
          - $ref: '#/components/schemas/Projection'
          nullable: true
      required:
      - credit
      - height
      - projection
      - width
    IndexChanges:
      type: object
      properties:
        entries:
          type: array
          items:
            $ref: '#/components/schemas/IndexEntry'
        removedIds:
          type: array
          items:
            type: string
        cursor:
          type: string
        hasMore:
          type: boolean
      required:
      - cursor
      - entries
      - hasMore
      - removedIds
    IndexEntry:
      type: object
      properties:
        id:
          type: string
        kind:
          enum:
          - trail
          - campground
          - park
          - longtrail
          type: string
          x-spec-enum-id: 621ec1d476e0cb33
        name:
          type: string
        areaName:
          type: string
        stateCode:
          type: string
        photoUrl:
          type: string
        photoCredit:
          type: string
        lon:
          type: number
          format: double
        lat:
          type: number
          format: double
        routeType:
          enum:
          - out_and_back
          - loop
          - one_way
          - null
          type: string
          x-spec-enum-id: b67e54682d80ce82
          nullable: true
        trailheadName:
          type: string
          nullable: true
        lengthM:
          type: number
          format: double
          nullable: true
        gainM:
          type: number
          format: double
          nullable: true
        estMinutes:
          type: integer
          nullable: true
        difficulty:
          enum:
          - easy
          - moderate
          - hard
          - strenuous
          - null
          type: string
          x-spec-enum-id: 29197997b0a92d81
          nullable: true
        dogsAllowed:
          type: boolean
          nullable: true
        accessible:
          type: boolean
          nullable: true
        campgroundType:
          enum:
          - reservable
          - first_come
          - dispersed
          - null
          type: string
          x-spec-enum-id: d97110209c463257
          nullable: true
        priceUsd:
          type: number
          format: double
          nullable: true
        siteCount:
          type: integer
          nullable: true
        searchText:
          type: string
      required:
      - accessible
      - areaName
      - campgroundType
      - difficulty
      - dogsAllowed
      - estMinutes
      - gainM
      - id
      - kind
      - lat
      - lengthM
      - lon
      - name
      - photoCredit
      - photoUrl
      - priceUsd
      - routeType
      - searchText
      - siteCount
      - stateCode
      - trailheadName
    LiveShare:
      type: object
      properties:
        url:
          type: string
          readOnly: true
        title:
          type: string
          maxLength: 200
        placeId:
          type: string
          nullable: true
          maxLength: 80
          pattern: ^[-a-zA-Z0-9_]+$
        plannedRoute:
          type: object
          required:
          - type
          - coordinates
          properties:
            type:
              type: string
              enum:
              - MultiLineString
            coordinates:
              type: array
              items:
                type: array
                items:
                  type: array
                  items:
                    type: number
          nullable: true
        routeLengthM:
          type: number
          format: double
          maximum: 100000000.0
          minimum: 0
          nullable: true
        expectedReturn:
          type: string
          format: date-time
        messengerKind:
          enum:
          - inreach
          - spot
          - null
          type: string
          x-spec-enum-id: efd26710ff1b57cf
          nullable: true
        messengerFeedId:
          type: string
          nullable: true
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        messengerStatus:
          enum:
          - unchecked
          - receiving
          - no_messages
          - inaccessible
          - check_failed
          type: string
          x-spec-enum-id: 10a1ed3500da44c0
          readOnly: true
        createdAt:
          type: string
          format: date-time
        stoppedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - createdAt
      - expectedReturn
      - messengerFeedId
      - messengerKind
      - messengerStatus
      - placeId
      - plannedRoute
      - stoppedAt
      - title
      - url
    LiveShareChange:
      type: object
      properties:
        kind:
          enum:
          - liveShare
          type: string
          x-spec-enum-id: ebf359d2123e06f1
        id:
          type: string
        version:
          type: integer
        record:
          allOf:
          - $ref: '#/components/schemas/LiveShare'
          nullable: true
          description: Null once deleted.
      required:
      - id
      - kind
      - record
      - version
    LiveShareRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        placeId:
          type: string
          nullable: true
          minLength: 1
          maxLength: 80
          pattern: ^[-a-zA-Z0-9_]+$
        plannedRoute:
          type: object
          required:
          - type
          - coordinates
          properties:
            type:
              type: string
              enum:
              - MultiLineString
            coordinates:
              type: array
              items:
                type: array
                items:
                  type: array
                  items:
                    type: number
          nullable: true
        routeLengthM:
          type: number
          format: double
          maximum: 100000000.0
          minimum: 0
          nullable: true
        expectedReturn:
          type: string
          format: date-time
        messengerKind:
          enum:
          - inreach
          - spot
          - null
          type: string
          x-spec-enum-id: efd26710ff1b57cf
          nullable: true
        messengerFeedId:
          type: string
          nullable: true
          minLength: 1
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        createdAt:
          type: string
          format: date-time
        stoppedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - createdAt
      - expectedReturn
      - messengerFeedId
      - messengerKind
      - placeId
      - plannedRoute
      - stoppedAt
      - title
    LongTrail:
      type: object
      properties:
        waypoints:
          type: array
          items:
            $ref: '#/components/schemas/LongTrailPoint'
      required:
      - waypoints
    LongTrailPoint:
      type: object
      properties:
        id:
          type: string
        category:
          enum:
          - water
          - resupply
          - ranger
          - bailout
          type: string
          x-spec-enum-id: e22dc7575aa586b3
        name:
          type: string
        note:
          type: string
        isSeasonal:
          type: boolean
          nullable: true
        lon:
          type: number
          format: double
        lat:
          type: number
          format: double
        mileFromStart:
          type: number
          format: double
        offsetM:
          type: number
          format: double
        sourceName:
          type: string
        sourceUrl:
          type: string
        checkedAt:
          type: string
          format: date-time
      required:
      - category
      - checkedAt
      - id
      - isSeasonal
      - lat
      - lon
      - mileFromStart
      - name
      - note
      - offsetM
      - sourceName
      - sourceUrl
    MapConfig:
      type: object
      properties:
        credit:
          type: string
        approximateLocation:
          allOf:
          - $ref: '#/components/schemas/ApproximateLocation'
          nullable: true
      required:
      - approximateLocation
      - credit
    MapFeature:
      type: object
      properties:
        mapId:
          type: string
          maxLength: 80
        geometry:
          $ref: '#/components/schemas/FeatureGeometry'
        name:
          type: string
          maxLength: 80
        note:
          type: string
          maxLength: 2000
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - geometry
      - mapId
      - name
      - note
    MapFeatureChange:
      type: object
      properties:
        kind:
          enum:
          - mapFeature
          type: string
          x-spec-enum-id: ff3795bd501f52b6
        id:
          type: string
        version:
          type: integer
        record:
          allOf:
          - $ref: '#/components/schemas/MapFeature'
          nullable: true
          description: Null once deleted.
      required:
      - id
      - kind
      - record
      - version
    MapFeatureRequest:
      type: object
      properties:
        mapId:
          type: string
          minLength: 1
          maxLength: 80
        geometry:
          $ref: '#/components/schemas/FeatureGeometry'
        name:
          type: string
          maxLength: 80
        note:
          type: string
          maxLength: 2000
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - geometry
      - mapId
      - name
      - note
    MatchCount:
      type: object
      properties:
        count:
          type: integer
      required:
      - count
    Notice:
      type: object
      properties:
        id:
          type: integer
        text:
          type: string
        placeId:
          type: string
      required:
      - id
      - placeId
      - text
    Park:
      type: object
      properties:
        phone:
          type: string
        website:
          type: string
        designation:
          type: string
        areaAcres:
          type: integer
          nullable: true
        feeText:
          type: string
        hoursText:
          type: string
        alerts:
          type: array
          items:
            $ref: '#/components/schemas/ParkAlert'
        memberEnvelope:
          allOf:
          - $ref: '#/components/schemas/Geometry'
          nullable: true
          description: The box around the park's trails and campgrounds.
      required:
      - alerts
      - areaAcres
      - designation
      - feeText
      - hoursText
      - phone
      - website
    ParkAlert:
      type: object
      properties:
        title:
          type: string
        description:
          type: string
        category:
          enum:
          - danger
          - closure
          - caution
          - information
          type: string
          x-spec-enum-id: fbffeebdb19a1671
        url:
          type: string
      required:
      - category
      - description
      - title
      - url
    PatchedLiveShareRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        placeId:
          type: string
          nullable: true
          minLength: 1
          maxLength: 80
          pattern: ^[-a-zA-Z0-9_]+$
        plannedRoute:
          type: object
          required:
          - type
          - coordinates
          properties:
            type:
              type: string
              enum:
              - MultiLineString
            coordinates:
              type: array
              items:
                type: array
                items:
                  type: array
                  items:
                    type: number
          nullable: true
        routeLengthM:
          type: number
          format: double
          maximum: 100000000.0
          minimum: 0
          nullable: true
        expectedReturn:
          type: string
          format: date-time
        messengerKind:
          enum:
          - inreach
          - spot
          - null
          type: string
          x-spec-enum-id: efd26710ff1b57cf
          nullable: true
        messengerFeedId:
          type: string
          nullable: true
          minLength: 1
          maxLength: 64
          pattern: ^[-a-zA-Z0-9_]+$
        createdAt:
          type: string
          format: date-time
        stoppedAt:
          type: string
          format: date-time
          nullable: true
    PatchedMapFeatureRequest:
      type: object
      properties:
        mapId:
          type: string
          minLength: 1
          maxLength: 80
        geometry:
          $ref: '#/components/schemas/FeatureGeometry'
        name:
          type: string
          maxLength: 80
        note:
          type: string
          maxLength: 2000
        createdAt:
          type: string
          format: date-time
    PatchedProfileRequest:
      type: object
      properties:
        displayName:
          type: string
          maxLength: 40
        units:
          enum:
          - metric
          - imperial
          type: string
          x-spec-enum-id: 53a5fa666b373651
    PatchedReviewRequest:
      type: object
      properties:
        rating:
          type: integer
          maximum: 5
          minimum: 1
        text:
          type: string
          maxLength: 2000
        createdAt:
          type: string
          format: date-time
    PatchedUserMapRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        isShown:
          type: boolean
        createdAt:
          type: string
          format: date-time
    Photo:
      type: object
      properties:
        reviewId:
          type: string
          nullable: true
          maxLength: 80
        featureId:
          type: string
          nullable: true
          maxLength: 80
        imagePath:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - imagePath
    PhotoChange:
      type: object
      properties:
        kind:
          enum:
          - photo
          type: string
          x-spec-enum-id: 255a048985e39a7f
        id:
          type: string
        version:
          type: integer
        record:
          allOf:
          - $ref: '#/components/schemas/Photo'
          nullable: true
          description: Null once deleted.
      required:
      - id
      - kind
      - record
      - version
    Place:
      type: object
      properties:
        id:
          type: string
        kind:
          enum:
          - trail
          - campground
          - park
          - longtrail
          type: string
          x-spec-enum-id: 621ec1d476e0cb33
        name:
          type: string
        areaName:
          type: string
        parkId:
          type: string
          nullable: true
        description:
          type: string
        geometry:
          $ref: '#/components/schemas/Geometry'
        lon:
          type: number
          format: double
        lat:
          type: number
          format: double
        agencyName:
          type: string
        agencyUrl:
          type: string
        agencyPhone:
          type: string
        stateCode:
          type: string
        photoUrl:
          type: string
        photoCredit:
          type: string
        picture:
          $ref: '#/components/schemas/HeroPicture'
        updatedAt:
          type: string
          format: date-time
        removedAt:
          type: string
          format: date-time
          nullable: true
        sources:
          type: array
          items:
            $ref: '#/components/schemas/FactSource'
        trail:
          allOf:
          - $ref: '#/components/schemas/Trail'
          nullable: true
        campground:
          allOf:
          - $ref: '#/components/schemas/Campground'
          nullable: true
        park:
          allOf:
          - $ref: '#/components/schemas/Park'
          nullable: true
        longTrail:
          allOf:
          - $ref: '#/components/schemas/LongTrail'
          nullable: true
      required:
      - agencyName
      - agencyPhone
      - agencyUrl
      - areaName
      - campground
      - description
      - geometry
      - id
      - kind
      - lat
      - lon
      - longTrail
      - name
      - park
      - parkId
      - photoCredit
      - photoUrl
      - picture
      - removedAt
      - sources
      - stateCode
      - trail
      - updatedAt
    PlaceBundle:
      type: object
      properties:
        place:
          $ref: '#/components/schemas/Place'
        indexEntry:
          allOf:
          - $ref: '#/components/schemas/IndexEntry'
          nullable: true
        hazards:
          $ref: '#/components/schemas/HazardReport'
        heroPicture:
          type: string
          description: Base64 WebP; empty if there is none.
        squarePicture:
          type: string
          description: Base64 WebP; empty if there is none.
      required:
      - hazards
      - heroPicture
      - indexEntry
      - place
      - squarePicture
    PlaceSummary:
      type: object
      properties:
        id:
          type: string
        kind:
          enum:
          - trail
          - campground
          - park
          - longtrail
          type: string
          x-spec-enum-id: 621ec1d476e0cb33
        name:
          type: string
        areaName:
          type: string
        stateCode:
          type: string
        photoUrl:
          type: string
        photoCredit:
          type: string
        lon:
          type: number
          format: double
        lat:
          type: number
          format: double
        routeType:
          enum:
          - out_and_back
          - loop
          - one_way
          - null
          type: string
          x-spec-enum-id: b67e54682d80ce82
          nullable: true
        trailheadName:
          type: string
          nullable: true
        lengthM:
          type: number
          format: double
          nullable: true
        gainM:
          type: number
          format: double
          nullable: true
        estMinutes:
          type: integer
          nullable: true
        difficulty:
          enum:
          - easy
          - moderate
          - hard
          - strenuous
          - null
          type: string
          x-spec-enum-id: 29197997b0a92d81
          nullable: true
        dogsAllowed:
          type: boolean
          nullable: true
        accessible:
          type: boolean
          nullable: true
        campgroundType:
          enum:
          - reservable
          - first_come
          - dispersed
          - null
          type: string
          x-spec-enum-id: d97110209c463257
          nullable: true
        priceUsd:
          type: number
          format: double
          nullable: true
        siteCount:
          type: integer
          nullable: true
      required:
      - accessible
      - areaName
      - campgroundType
      - difficulty
      - dogsAllowed
      - estMinutes
      - gainM
      - id
      - kind
      - lat
      - lengthM
      - lon
      - name
      - photoCredit
      - photoUrl
      - priceUsd
      - routeType
      - siteCount
      - stateCode
      - trailheadName
    PlaceSummaryRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
        kind:
          enum:
          - trail
          - campground
          - park
          - longtrail
          type: string
          x-spec-enum-id: 621ec1d476e0cb33
        name:
          type: string
          minLength: 1
        areaName:
          type: string
          minLength: 1
        stateCode:
          type: string
          minLength: 1
        photoUrl:
          type: string
          minLength: 1
        photoCredit:
          type: string
          minLength: 1
        lon:
          type: number
          format: double
        lat:
          type: number
          format: double
        routeType:
          enum:
          - out_and_back
          - loop
          - one_way
          - null
          type: string
          x-spec-enum-id: b67e54682d80ce82
          nullable: true
        trailheadName:
          type: string
          nullable: true
          minLength: 1
        lengthM:
          type: number
          format: double
          nullable: true
        gainM:
          type: number
          format: double
          nullable: true
        estMinutes:
          type: integer
          nullable: true
        difficulty:
          enum:
          - easy
          - moderate
          - hard
          - strenuous
          - null
          type: string
          x-spec-enum-id: 29197997b0a92d81
          nullable: true
        dogsAllowed:
          type: boolean
          nullable: true
        accessible:
          type: boolean
          nullable: true
        campgroundType:
          enum:
          - reservable
          - first_come
          - dispersed
          - null
          type: string
          x-spec-enum-id: d97110209c463257
          nullable: true
        priceUsd:
          type: number
          format: double
          nullable: true
        siteCount:
          type: integer
          nullable: true
      required:
      - accessible
      - areaName
      - campgroundType
      - difficulty
      - dogsAllowed
      - estMinutes
      - gainM
      - id
      - kind
      - lat
      - lengthM
      - lon
      - name
      - photoCredit
      - photoUrl
      - priceUsd
      - routeType
      - siteCount
      - stateCode
      - trailheadName
    Profile:
      type: object
      properties:
        displayName:
          type: string
          maxLength: 40
        units:
          enum:
          - metric
          - imperial
          type: string
          x-spec-enum-id: 53a5fa666b373651
      required:
      - displayName
      - units
    ProfileChange:
      type: object
      properties:
        kind:
          enum:
          - profile
          type: string
          x-spec-enum-id: da0d3ae632c86250
        id:
          type: string
        version:
          type: integer
        record:
          allOf:
          - $ref: '#/components/schemas/Profile'
          nullable: true
          description: Null once deleted.
      required:
      - id
      - kind
      - record
      - version
    Projection:
      type: object
      description: Maps EPSG:3857 coordinates and elevations in meters to pixels of
        the picture.
      properties:
        scaleX:
          type: number
          format: double
        scaleY:
          type: number
          format: double
        scaleElevation:
          type: number
          format: double
        offsetX:
          type: number
          format: double
        offsetY:
          type: number
          format: double
      required:
      - offsetX
      - offsetY
      - scaleElevation
      - scaleX
      - scaleY
    PublicPhoto:
      type: object
      properties:
        id:
          type: string
          format: uuid
        reviewId:
          type: string
          format: uuid
        imagePath:
          type: string
          readOnly: true
        thumbnailPath:
          type: string
          readOnly: true
        authorName:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - authorName
      - createdAt
      - id
      - imagePath
      - reviewId
      - thumbnailPath
    PublicReview:
      type: object
      properties:
        id:
          type: string
          format: uuid
        authorName:
          type: string
        rating:
          type: integer
        text:
          type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/PublicPhoto'
        createdAt:
          type: string
          format: date-time
      required:
      - authorName
      - createdAt
      - id
      - photos
      - rating
      - text
    RadarFrame:
      type: object
      properties:
        time:
          type: string
          format: date-time
        tilePath:
          type: string
      required:
      - tilePath
      - time
    RadarLoop:
      type: object
      properties:
        feed:
          $ref: '#/components/schemas/FeedStatus'
        maxZoom:
          type: integer
        frames:
          type: array
          items:
            $ref: '#/components/schemas/RadarFrame'
      required:
      - feed
      - frames
      - maxZoom
    RegionEstimate:
      type: object
      properties:
        name:
          type: string
        tileBytesByZoom:
          type: array
          items:
            type: integer
        sharedBytes:
          type: integer
        placeCount:
          type: integer
        placeBytes:
          type: integer
      required:
      - name
      - placeBytes
      - placeCount
      - sharedBytes
      - tileBytesByZoom
    RegionManifest:
      type: object
      properties:
        placeIds:
          type: array
          items:
            type: string
      required:
      - placeIds
    Review:
      type: object
      properties:
        rating:
          type: integer
          maximum: 5
          minimum: 1
        text:
          type: string
          maxLength: 2000
        isHidden:
          type: boolean
          readOnly: true
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - isHidden
      - rating
      - text
    ReviewChange:
      type: object
      properties:
        kind:
          enum:
          - review
          type: string
          x-spec-enum-id: 276fa119222a72dc
        id:
          type: string
        version:
          type: integer
        record:
          allOf:
          - $ref: '#/components/schemas/Review'
          nullable: true
          description: Null once deleted.
      required:
      - id
      - kind
      - record
      - version
    ReviewPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PublicReview'
        nextPage:
          type: integer
          nullable: true
      required:
      - nextPage
      - results
    ReviewReport:
      type: object
      properties:
        reason:
          enum:
          - spam
          - offensive
          - dangerous
          - private
          type: string
          x-spec-enum-id: 2e2897e7ee3e45b2
      required:
      - reason
    ReviewReportChange:
      type: object
      properties:
        kind:
          enum:
          - reviewReport
          type: string
          x-spec-enum-id: 4a4ab9090da2b83b
        id:
          type: string
        version:
          type: integer
        record:
          allOf:
          - $ref: '#/components/schemas/ReviewReport'
          nullable: true
          description: Null once deleted.
      required:
      - id
      - kind
      - record
      - version
    ReviewReportRequest:
      type: object
      properties:
        reason:
          enum:
          - spam
          - offensive
          - dangerous
          - private
          type: string
          x-spec-enum-id: 2e2897e7ee3e45b2
      required:
      - reason
    ReviewRequest:
      type: object
      properties:
        rating:
          type: integer
          maximum: 5
          minimum: 1
        text:
          type: string
          maxLength: 2000
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - rating
      - text
    ReviewSummary:
      type: object
      properties:
        countsByRating:
          type: array
          items:
            type: integer
          description: Review counts for 1 to 5 stars.
        photos:
          type: array
          items:
            $ref: '#/components/schemas/PublicPhoto'
          description: The newest photos.
      required:
      - countsByRating
      - photos
    SearchPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PlaceSummary'
        nextCursor:
          type: string
          nullable: true
        correctedQuery:
          type: string
          nullable: true
        hazardKinds:
          type: object
          additionalProperties:
            enum:
            - wildfire
            - weather
            - prescribed_burn
            - park_notice
            type: string
            x-spec-enum-id: b7b7c939b18bef6c
          description: The most urgent hazard over each result that has one, by place
            id.
      required:
      - correctedQuery
      - nextCursor
      - results
    Session:
      type: object
      properties:
        token:
          type: string
        userId:
          type: string
          format: uuid
        email:
          type: string
      required:
      - email
      - token
      - userId
    SignInRequest:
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
        units:
          enum:
          - metric
          - imperial
          type: string
          x-spec-enum-id: 53a5fa666b373651
          default: imperial
          description: The units of a new account.
      required:
      - code
      - email
    SiteAvailability:
      type: object
      properties:
        siteId:
          type: string
        status:
          enum:
          - available
          - partly_booked
          - booked
          - closed
          - not_released
          - not_bookable
          type: string
          x-spec-enum-id: b1d129507c1ad36f
        priceRangeUsd:
          type: array
          items:
            type: number
            format: double
          nullable: true
          description: Lowest and highest, per night.
      required:
      - priceRangeUsd
      - siteId
      - status
    SiteFilter:
      type: object
      properties:
        kind:
          enum:
          - tent
          - rv
          type: string
          x-spec-enum-id: 7012f7c33e131bb1
        hookups:
          type: array
          items:
            enum:
            - electric
            - water
            - sewer
            type: string
            x-spec-enum-id: 9a47d9bbde3f31fd
          maxItems: 3
        minVehicleFt:
          type: integer
          maximum: 200
          minimum: 1
        shade:
          type: boolean
        petsAllowed:
          type: boolean
        waterAvailable:
          type: boolean
    SiteFilterRequest:
      type: object
      properties:
        kind:
          enum:
          - tent
          - rv
          type: string
          x-spec-enum-id: 7012f7c33e131bb1
        hookups:
          type: array
          items:
            enum:
            - electric
            - water
            - sewer
            type: string
            x-spec-enum-id: 9a47d9bbde3f31fd
          maxItems: 3
        minVehicleFt:
          type: integer
          maximum: 200
          minimum: 1
        shade:
          type: boolean
        petsAllowed:
          type: boolean
        waterAvailable:
          type: boolean
    Trail:
      type: object
      properties:
        routeType:
          enum:
          - out_and_back
          - loop
          - one_way
          type: string
          x-spec-enum-id: b67e54682d80ce82
        isRouteCalculated:
          type: boolean
        trailheadName:
          type: string
        lengthM:
          type: number
          format: double
        gainM:
          type: number
          format: double
          nullable: true
        estMinutes:
          type: integer
          nullable: true
        difficulty:
          enum:
          - easy
          - moderate
          - hard
          - strenuous
          - null
          type: string
          x-spec-enum-id: 29197997b0a92d81
          nullable: true
        dogsAllowed:
          type: boolean
          nullable: true
        accessible:
          type: boolean
          nullable: true
        profile:
          type: array
          items:
            type: number
            format: double
        distanceAnchors:
          type: array
          items:
            type: array
            items:
              type: integer
          description: For a simplified route, [vertex index across all lines, true
            meters] pairs.
        permitText:
          type: string
        permitUrl:
          type: string
        seasonText:
          type: string
        conditionsText:
          type: string
      required:
      - accessible
      - conditionsText
      - difficulty
      - dogsAllowed
      - estMinutes
      - gainM
      - isRouteCalculated
      - lengthM
      - permitText
      - permitUrl
      - profile
      - routeType
      - seasonText
      - trailheadName
    UserMap:
      type: object
      properties:
        name:
          type: string
          maxLength: 80
        isShown:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - isShown
      - name
    UserMapChange:
      type: object
      properties:
        kind:
          enum:
          - userMap
          type: string
          x-spec-enum-id: 96c639231e4add97
        id:
          type: string
        version:
          type: integer
        record:
          allOf:
          - $ref: '#/components/schemas/UserMap'
          nullable: true
          description: Null once deleted.
      required:
      - id
      - kind
      - record
      - version
    UserMapRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        isShown:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - isShown
      - name
    Watch:
      type: object
      properties:
        campgroundId:
          type: string
          maxLength: 80
          pattern: ^[-a-zA-Z0-9_]+$
        campgroundName:
          type: string
          readOnly: true
        dateFrom:
          type: string
          format: date
        dateTo:
          type: string
          format: date
          description: The departure day.
        siteFilter:
          $ref: '#/components/schemas/SiteFilter'
        requiresWholeStay:
          type: boolean
        expiresAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - campgroundId
      - campgroundName
      - dateFrom
      - dateTo
      - expiresAt
      - requiresWholeStay
      - siteFilter
    WatchChange:
      type: object
      properties:
        kind:
          enum:
          - watch
          type: string
          x-spec-enum-id: a2d5119fb43c7d49
        id:
          type: string
        version:
          type: integer
        record:
          allOf:
          - $ref: '#/components/schemas/Watch'
          nullable: true
          description: Null once deleted.
      required:
      - id
      - kind
      - record
      - version
    WatchRequest:
      type: object
      properties:
        campgroundId:
          type: string
          minLength: 1
          maxLength: 80
          pattern: ^[-a-zA-Z0-9_]+$
        dateFrom:
          type: string
          format: date
        dateTo:
          type: string
          format: date
          description: The departure day.
        siteFilter:
          $ref: '#/components/schemas/SiteFilterRequest'
        requiresWholeStay:
          type: boolean
      required:
      - campgroundId
      - dateFrom
      - dateTo
      - requiresWholeStay
      - siteFilter
    WatchState:
      type: object
      properties:
        watchId:
          type: string
        status:
          enum:
          - active
          - notified
          - expired
          type: string
          x-spec-enum-id: 80c5c4b4caaed86b
        checkedAt:
          type: string
          format: date-time
          nullable: true
        lastNotifiedAt:
          type: string
          format: date-time
          nullable: true
        hasCheckFailed:
          type: boolean
        hasEmailFailed:
          type: boolean
      required:
      - checkedAt
      - hasCheckFailed
      - hasEmailFailed
      - lastNotifiedAt
      - status
      - watchId
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
