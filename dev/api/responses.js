import { HttpResponse } from 'msw';

/** The in-memory server's address. msw intercepts it, so no socket is opened. */
export const API_URL = 'https://api.zadza.test';

const PAGE_SIZE = 100;

export function respondWithError(
  status,
  code,
  { message = 'The request was refused.', fields = {}, details } = {},
) {
  return HttpResponse.json({ code, message, fields, details }, { status });
}

export function respondWithNoContent() {
  return new HttpResponse(null, { status: 204 });
}

export function respondWithNotFound() {
  return respondWithError(404, 'not_found', { message: "We couldn't find that." });
}

/** The page of `rows` that the request's cursor selects. The cursor is an index. */
export function respondWithPage(request, rows, pageSize = PAGE_SIZE) {
  const startIndex = Number(new URL(request.url).searchParams.get('cursor'));
  const endIndex = startIndex + pageSize;
  return HttpResponse.json({
    results: rows.slice(startIndex, endIndex),
    next: endIndex < rows.length ? String(endIndex) : null,
  });
}
