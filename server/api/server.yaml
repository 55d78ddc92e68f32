package: httpapi
output: ../internal/httpapi/server.gen.go
generate:
  gin-server: true
  strict-server: true
additional-imports:
  - package: kurinji/server/internal/apitypes
    alias: .
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  exclude-operation-ids: [openSocket]
