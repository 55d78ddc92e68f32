package: apitypes
output: ../internal/apitypes/types.gen.go
generate:
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  skip-prune: true
  exclude-operation-ids: [openSocket]
  exclude-schemas: [ClientEvent, ServerEvent]
