"""A minimal HTTP server for the fake services."""

import json
import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from email.message import Message
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any
from urllib.parse import parse_qsl, urlsplit


@dataclass(frozen=True)
class Request:
    method: str
    path: str
    query: dict[str, str]
    headers: Message
    body: bytes

    def parse_json(self) -> Any:
        return json.loads(self.body)

    def parse_form(self) -> dict[str, str]:
        return dict(parse_qsl(self.body.decode()))


@dataclass(frozen=True)
class Response:
    body: str
    status: int = HTTPStatus.OK
    content_type: str = "text/plain"
    headers: dict[str, str] = field(default_factory=dict)


@dataclass(frozen=True)
class Route:
    """`handler` receives the request, then the groups that `path_pattern` captures."""

    method: str
    path_pattern: str
    handler: Callable[..., Response]


def build_json(data: Any, status: int = HTTPStatus.OK) -> Response:
    return Response(json.dumps(data), status, "application/json")


def build_page(title: str, content: str) -> Response:
    page = (
        '<!doctype html><html lang="en"><meta name="viewport" content="width=device-width">'
        f'<title>{title}</title><body style="font:16px/1.6 system-ui;margin:24px">'
        f"<h1>{title}</h1>{content}</body></html>"
    )
    return Response(page, content_type="text/html")


def build_redirect(location: str) -> Response:
    return Response("", HTTPStatus.SEE_OTHER, headers={"Location": location})


def dispatch_request(routes: Sequence[Route], request: Request) -> Response:
    for route in routes:
        match = re.fullmatch(route.path_pattern, request.path)
        if match and route.method == request.method:
            try:
                return route.handler(request, *match.groups())
            except (KeyError, ValueError) as error:
                return Response(f"Invalid request: {error!r}", HTTPStatus.BAD_REQUEST)
    return Response("No such route", HTTPStatus.NOT_FOUND)


def create_server(
    host: str, port: int, handle_request: Callable[[Request], Response]
) -> ThreadingHTTPServer:
    class RequestHandler(BaseHTTPRequestHandler):
        def send_result(self) -> None:
            url = urlsplit(self.path)
            body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
            response = handle_request(
                Request(self.command, url.path, dict(parse_qsl(url.query)), self.headers, body)
            )
            content = response.body.encode()
            self.send_response(response.status)
            self.send_header("Content-Type", f"{response.content_type}; charset=utf-8")
            self.send_header("Content-Length", str(len(content)))
            self.send_header("Access-Control-Allow-Origin", "*")
            for name, value in response.headers.items():
                self.send_header(name, value)
            self.end_headers()
            self.wfile.write(content)

        do_GET = do_POST = do_DELETE = send_result  # noqa: N815

        def log_message(self, format: str, *args: Any) -> None:
            """Discard the access log: status queries would flood the terminal."""

    return ThreadingHTTPServer((host, port), RequestHandler)
