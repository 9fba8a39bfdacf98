version: '2'

run:
  build-tags: [benchmark, faults]
  allow-parallel-runners: true

linters:
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - unconvert
    - unparam
    - usestdlibvars
  exclusions:
    presets: [std-error-handling]
  settings:
    depguard:
      # Each layer imports only itself and the layers below it. See docs/architecture.md.
      rules:
        production:
          files: ['**/internal/**', '**/cmd/**', '!$test']
          deny:
            - { pkg: ulofix/server/dev, desc: only the dev entry point hands in stand-ins }
            - { pkg: ulofix/server/tests, desc: production code does not use test code }
        infrastructure:
          files:
            - '**/internal/{apperror,config,money,calendar,geo,deeplink,database,task,ratelimit,mail,payment,push,realtime,telemetry,pdf,spreadsheet}/**'
          list-mode: lax
          deny:
            - pkg: ulofix/server/internal
          allow:
            - ulofix/server/internal/apperror
            - ulofix/server/internal/config
            - ulofix/server/internal/money
            - ulofix/server/internal/calendar
            - ulofix/server/internal/geo
            - ulofix/server/internal/deeplink
            - ulofix/server/internal/database
            - ulofix/server/internal/task
            - ulofix/server/internal/ratelimit
            - ulofix/server/internal/mail
            - ulofix/server/internal/payment
            - ulofix/server/internal/push
            - ulofix/server/internal/realtime
            - ulofix/server/internal/telemetry
            - ulofix/server/internal/pdf
            - ulofix/server/internal/spreadsheet
        core:
          files:
            - '**/internal/{user,auth,admin,media,ledger,notification}/**'
          list-mode: lax
          deny:
            - pkg: ulofix/server/internal
          allow:
            - ulofix/server/internal/apperror
            - ulofix/server/internal/config
            - ulofix/server/internal/money
            - ulofix/server/internal/calendar
            - ulofix/server/internal/geo
            - ulofix/server/internal/deeplink
            - ulofix/server/internal/database
            - ulofix/server/internal/task
            - ulofix/server/internal/ratelimit
            - ulofix/server/internal/mail
            - ulofix/server/internal/payment
            - ulofix/server/internal/push
            - ulofix/server/internal/realtime
            - ulofix/server/internal/telemetry
            - ulofix/server/internal/pdf
            - ulofix/server/internal/spreadsheet
            - ulofix/server/internal/user
            - ulofix/server/internal/auth
            - ulofix/server/internal/admin
            - ulofix/server/internal/media
            - ulofix/server/internal/ledger
            - ulofix/server/internal/notification
        parties-and-funds:
          files:
            - '**/internal/{professional,team,property,lease,invitation,enrolment,wallet,escrow}/**'
          deny:
            - pkg: ulofix/server/internal/catalog$
            - pkg: ulofix/server/internal/order$
            - pkg: ulofix/server/internal/job$
            - pkg: ulofix/server/internal/engagement$
            - pkg: ulofix/server/internal/chat$
            - pkg: ulofix/server/internal/checkout$
            - pkg: ulofix/server/internal/dispute$
            - pkg: ulofix/server/internal/review$
            - pkg: ulofix/server/internal/reminder$
            - pkg: ulofix/server/internal/receipt$
            - pkg: ulofix/server/internal/report$
            - pkg: ulofix/server/internal/importer$
            - pkg: ulofix/server/internal/deletion$
            - pkg: ulofix/server/internal/detail$
            - pkg: ulofix/server/internal/ledgeraudit$
            - pkg: ulofix/server/internal/backoffice$
            - pkg: ulofix/server/internal/httpapi$
            - pkg: ulofix/server/internal/socketapi$
            - pkg: ulofix/server/internal/worker$
            - pkg: ulofix/server/internal/app$
        marketplace:
          files:
            - '**/internal/{catalog,order,job}/**'
          deny:
            - pkg: ulofix/server/internal/engagement$
            - pkg: ulofix/server/internal/chat$
            - pkg: ulofix/server/internal/checkout$
            - pkg: ulofix/server/internal/dispute$
            - pkg: ulofix/server/internal/review$
            - pkg: ulofix/server/internal/reminder$
            - pkg: ulofix/server/internal/receipt$
            - pkg: ulofix/server/internal/report$
            - pkg: ulofix/server/internal/importer$
            - pkg: ulofix/server/internal/deletion$
            - pkg: ulofix/server/internal/detail$
            - pkg: ulofix/server/internal/ledgeraudit$
            - pkg: ulofix/server/internal/backoffice$
            - pkg: ulofix/server/internal/httpapi$
            - pkg: ulofix/server/internal/socketapi$
            - pkg: ulofix/server/internal/worker$
            - pkg: ulofix/server/internal/app$
        workflows:
          files:
            - '**/internal/{engagement,chat,checkout,dispute,review,reminder,receipt,report,importer,deletion,detail,ledgeraudit,backoffice,monitoring}/**'
          deny:
            - pkg: ulofix/server/internal/httpapi$
            - pkg: ulofix/server/internal/socketapi$
            - pkg: ulofix/server/internal/worker$
            - pkg: ulofix/server/internal/app$
        delivery:
          files:
            - '**/internal/{httpapi,socketapi,worker}/**'
          deny:
            - pkg: ulofix/server/internal/app$

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [ulofix/server]
