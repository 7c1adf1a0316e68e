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
