# Prometheus alerting rules, for a scrape job named ulofix that covers every API instance and worker.
groups:
  - name: ulofix
    rules:
      - alert: LedgerAuditFailed
        expr: max(ulofix_ledger_audit_problems) > 0
        annotations:
          summary: Send no payouts. Run "ulofix audit-ledger" to list the problems.

      - alert: LedgerAuditMissing
        expr: max(ulofix_ledger_audit_age_seconds) > 26 * 3600
        for: 15m
        annotations:
          summary: The daily ledger audit has not finished. Read the workers' logs.

      - alert: ProcessDown
        expr: up{job="ulofix"} == 0
        for: 2m
        annotations:
          summary: '{{ $labels.instance }} does not answer.'

      - alert: RequestsFailing
        expr: |
          sum(rate(ulofix_http_request_duration_seconds_count{status=~"5.."}[5m]))
            / sum(rate(ulofix_http_request_duration_seconds_count[5m])) > 0.01
        for: 5m
        annotations:
          summary: More than 1% of requests fail. The API's log has each error.

      - alert: BackgroundWorkOverdue
        expr: max by (work) (ulofix_overdue_work_seconds) > 600
        annotations:
          summary: 'Work of kind {{ $labels.work }} is 10 minutes late. Check Redis and the workers.'

      - alert: TaskFailing
        expr: sum by (task) (increase(ulofix_task_runs_total{outcome="failure"}[70m])) > 0
        for: 80m
        annotations:
          summary: 'Task {{ $labels.task }} keeps failing. Read the log of a worker.'

      - alert: EmailsUnsent
        expr: max(ulofix_unsent_emails) > 100
        for: 30m
        annotations:
          summary: The outbox is not emptying. Check the SMTP server.

      - alert: DatabasePoolExhausted
        expr: rate(go_sql_wait_duration_seconds_total{job="ulofix"}[5m]) > 1
        for: 5m
        annotations:
          summary: '{{ $labels.instance }} waits for connections. Look for slow queries.'
