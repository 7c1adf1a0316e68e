openapi: 3.0.3
info:
  title: Tarnway API
  version: '1'
paths:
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
    MatchCount:
      type: object
      properties:
        count:
          type: integer
      required:
      - count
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
