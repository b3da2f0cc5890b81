openapi: 3.0.3
info:
  title: Wayside API
  version: 1.0.0
  description: |
    Routing, place search, country lookup and link download for the Wayside app. The server has no
    accounts and keeps no user data. Coordinates are WGS 84 degrees, latitude first.
    Data © OpenStreetMap contributors, ODbL 1.0.
paths:
  /route:
    post:
      operationId: findRoute
      summary: Snaps each point to the nearest usable path and routes through the points in order.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RouteRequest' }
      responses:
        '200':
          description: The full geometry of the route.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RouteResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /places:
    post:
      operationId: findPlaces
      summary: Lists every place of the categories within radiusM of center.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PlacesRequest' }
      responses:
        '200':
          description: All matching places. The list is never truncated.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Place' }
        default: { $ref: '#/components/responses/Failure' }
  /geocode/country:
    get:
      operationId: findCountry
      summary: Returns the country that contains the coordinate.
      parameters:
        - name: lat
          in: query
          required: true
          schema: { type: number, format: double, minimum: -90, maximum: 90 }
        - name: lon
          in: query
          required: true
          schema: { type: number, format: double, minimum: -180, maximum: 180 }
      responses:
        '200':
          description: The country code.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Country' }
        default: { $ref: '#/components/responses/Failure' }
  /fetch:
    get:
      operationId: fetchLink
      summary: Downloads a public https URL of at most 20 MB.
      parameters:
        - name: url
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 4096 }
      responses:
        '200':
          description: The downloaded bytes, as an attachment with the origin's media type.
          headers:
            Wayside-Size-Bytes:
              description: Size of the decoded body. A body of another size is incomplete.
              required: true
              schema: { type: integer }
          content:
            '*/*':
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
components:
  responses:
    Failure:
      description: The request failed. A 429 or a 503 carries Retry-After, in seconds.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    LatLon:
      description: '[lat, lon], with lat in [-90, 90] and lon in [-180, 180].'
      type: array
      minItems: 2
      maxItems: 2
      items: { type: number, format: double, minimum: -180, maximum: 180 }
    Profile:
      type: string
      enum: [hike, bike]
    Category:
      type: string
      enum:
        [
          water,
          grocery,
          food,
          toilet,
          fuel,
          bikeShop,
          campsite,
          hut,
          hotel,
          viewpoint,
          castle,
          museum,
        ]
    RouteRequest:
      type: object
      required: [profile, points]
      additionalProperties: false
      properties:
        profile: { $ref: '#/components/schemas/Profile' }
        points:
          type: array
          minItems: 2
          maxItems: 200
          items: { $ref: '#/components/schemas/LatLon' }
    RouteResponse:
      type: object
      required: [line, distanceM]
      properties:
        line:
          type: array
          items:
            description: '[lat, lon, ele]. Only ele, in metres, can be null.'
            type: array
            minItems: 3
            maxItems: 3
            items: { type: number, format: double, nullable: true }
        distanceM:
          description: Haversine sum of line, with an Earth radius of 6,371,008.8 m.
          type: number
          format: double
    PlacesRequest:
      type: object
      required: [center, radiusM, categories]
      additionalProperties: false
      properties:
        center: { $ref: '#/components/schemas/LatLon' }
        radiusM: { type: number, format: double, minimum: 0, exclusiveMinimum: true, maximum: 6000 }
        categories:
          type: array
          minItems: 1
          maxItems: 12
          items: { $ref: '#/components/schemas/Category' }
    Place:
      type: object
      required: [placeId, category, name, lat, lon, hours]
      properties:
        placeId:
          description: Category, OSM type and OSM id, such as water:node:899526084.
          type: string
        category: { $ref: '#/components/schemas/Category' }
        name: { type: string, nullable: true }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        hours:
          description: The value of the OSM opening_hours tag.
          type: string
          nullable: true
    Country:
      type: object
      required: [code]
      properties:
        code:
          description: ISO 3166-1 alpha-2 code, or null outside every country.
          type: string
          nullable: true
    ErrorCode:
      description: |
        400 invalidRequest, linkNotAllowed; 404 notFound; 405 methodNotAllowed;
        413 requestTooLarge, fileTooLarge; 422 noPathNearby, outsideCoverage, notConnected;
        429 rateLimited; 500 internal; 502 linkFailed; 503 unavailable; 504 timeout.
      type: string
      enum:
        - invalidRequest
        - linkNotAllowed
        - notFound
        - methodNotAllowed
        - requestTooLarge
        - fileTooLarge
        - noPathNearby
        - outsideCoverage
        - notConnected
        - rateLimited
        - internal
        - linkFailed
        - unavailable
        - timeout
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        pointIndex:
          description: With a 422, the index in points of the point that failed.
          type: integer
