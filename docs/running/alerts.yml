groups:
  - name: city-transport
    rules:
      - alert: CityRequestsFailing
        expr: sum(rate(city_request_seconds_count{status=~"5.."}[5m])) / sum(rate(city_request_seconds_count[5m])) > 0.02
        for: 5m
        labels: { severity: page }
        annotations:
          summary: More than 2% of requests fail. See which routes, and whether an outside service is down.

      - alert: CityReadsSlow
        expr: histogram_quantile(0.99, sum by (le, route) (rate(city_request_seconds_bucket{route=~"GET /v1/dashboard|POST /v1/enforcement/checks"}[5m]))) > 0.25
        for: 10m
        labels: { severity: page }
        annotations:
          summary: '{{ $labels.route }} is slow. Add an API process, or look at the database.'

      - alert: CityDatabaseUnreadable
        # A gauge that could not be read is NaN, which equals nothing.
        expr: city_queue_lag_seconds != city_queue_lag_seconds
        for: 2m
        labels: { severity: page }
        annotations:
          summary: '{{ $labels.instance }} cannot read the database.'

      - alert: CityJobsLate
        expr: max(city_queue_lag_seconds) > 60
        for: 2m
        labels: { severity: page }
        annotations:
          summary: Parking reminders are late. See that a worker is running.

      - alert: CityPaymentsStuck
        expr: max(city_stuck_payments) > 0
        for: 30m
        labels: { severity: ticket }
        annotations:
          summary: Payments or refunds are waiting for the bank. The console lists them under Payments.

      - alert: CityDeliveriesStuck
        expr: max by (kind) (city_deliveries_oldest_seconds) > 3600
        labels: { severity: ticket }
        annotations:
          summary: 'An outside system has not taken {{ $labels.kind }} for an hour.'

      - alert: CityReconciliationLate
        expr: max(city_reconciliation_lag_seconds) > 6 * 3600
        labels: { severity: ticket }
        annotations:
          summary: A day's payments have not been compared with the bank's.

      - alert: CityForecastOld
        expr: max(city_forecast_age_seconds) > 2 * 3600
        labels: { severity: ticket }
        annotations:
          summary: There is no recent forecast, so the parking map is grey.
