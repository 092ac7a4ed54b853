from django.contrib.auth.models import Permission
from django.contrib.contenttypes.models import ContentType

# The ids in the released database. Log entries and granted permissions refer to them.
RELEASED_CONTENT_TYPE_ID = 51
RELEASED_VIEW_PERMISSION_ID = 204


def test_statements_keep_their_content_type():
    assert ContentType.objects.get(id=RELEASED_CONTENT_TYPE_ID).model == "stationstatement"


def test_statements_keep_their_permissions():
    permission = Permission.objects.get(id=RELEASED_VIEW_PERMISSION_ID)

    assert permission.codename == "view_stationstatement"
