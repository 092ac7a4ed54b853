from django.contrib.contenttypes.models import ContentType
from django.db import Error as DatabaseError
from django.http import HttpRequest, JsonResponse
from django.views.decorators.cache import never_cache

from zadza.common.redis_client import ping_redis


@never_cache
def report_health(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"alive": True})


@never_cache
def report_readiness(request: HttpRequest) -> JsonResponse:
    """Only PostgreSQL decides the status: purchases and fills succeed without Redis."""
    checks = {"database": _check_database(), "redis": ping_redis()}
    return JsonResponse(checks, status=200 if checks["database"] else 503)


def _check_database() -> bool:
    try:
        return ContentType.objects.exists()
    except DatabaseError:
        return False
