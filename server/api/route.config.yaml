package: route
output: route/route.gen.go
generate:
  fiber-v3-server: true
  strict-server: true
additional-imports:
  - alias: .
    package: ulofix/server/api
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [IDs]
