module wayside/dev/basemap/extract

go 1.26.0

require (
	github.com/paulmach/orb v0.15.0
	github.com/paulmach/osm v0.8.0
	github.com/stretchr/testify v1.12.1
)

require (
	github.com/datadog/czlib v0.0.0-20160811164712-4bc9a24e37f2 // indirect
	github.com/paulmach/protoscan v0.2.1 // indirect
	go.mongodb.org/mongo-driver/v2 v2.5.0 // indirect
	go.yaml.in/yaml/v3 v3.0.5 // indirect
	google.golang.org/protobuf v1.36.12 // indirect
)
