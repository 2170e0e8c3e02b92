package: api
output: api.gen.go
generate:
  models: true
  fiber-v3-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # The WebSocket route is registered by hand; skip-prune keeps its message schemas.
  exclude-operation-ids: [openLiveUpdates]
  skip-prune: true
