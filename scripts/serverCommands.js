const POETRY_RUN = 'poetry -C server run';

/** Shell commands for the server's processes, to be run from the repository root. */
module.exports = {
  prepareDatabase: `${POETRY_RUN} python manage.py prepare_database`,
  // With the default of 5 seconds, a busy test can reuse a connection that was just closed.
  api: `${POETRY_RUN} uvicorn config.asgi:application --ws-max-size 1024 --timeout-keep-alive 120 --timeout-graceful-shutdown 5`,
  worker: `${POETRY_RUN} celery -A config worker --pool threads --concurrency 4 --without-mingle`,
  scheduler: `${POETRY_RUN} celery -A config beat`,
  fakeServices: `${POETRY_RUN} python -m dev.fake_services`,
};
