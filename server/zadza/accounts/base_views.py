from typing import Any, cast

from rest_framework.request import Request

from zadza.accounts.models import Session, User
from zadza.accounts.sessions import renew_session
from zadza.common.views import BaseApiView


class UserApiView(BaseApiView):
    """A route for a signed-in user. It sends `Renewed-Token` when the session is renewed."""

    session: Session
    user: User

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        self.session = cast(Session, request.auth)
        self.user = self.session.user
        self.headers["Cache-Control"] = "no-store"
        if token := renew_session(self.session):
            self.headers["Renewed-Token"] = token
