import os

from django.core.wsgi import get_wsgi_application

os.environ["IS_WEB_PROCESS"] = "true"

application = get_wsgi_application()
