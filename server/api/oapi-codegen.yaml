package: api
output: api.gen.go
generate:
  models: true
  echo-server: true
compatibility:
  always-prefix-enum-values: true
