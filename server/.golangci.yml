version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - errorlint
    - gocritic
    - intrange
    - nilerr
    - noctx
    - revive
    - testifylint
    - thelper
    - unconvert
    - unparam
    - usestdlibvars
  exclusions:
    presets: [std-error-handling]
    rules:
      # api/openapi.yaml documents each operation.
      - path: _handlers\.go$
        text: 'exported: exported method'
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [kurinji]
