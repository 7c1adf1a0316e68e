openapi: 3.0.3
info:
  title: Tarnway API
  version: '1'
paths:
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
    MatchCount:
      type: object
      properties:
        count:
          type: integer
      required:
      - count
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
      required:
      - agencyName
      - agencyUrl
      - areaName
      - geometry
      - id
      - kind
      - lat
      - lon
      - name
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
