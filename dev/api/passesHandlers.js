import { http, HttpResponse } from 'msw';

import { buildPassCode } from './fixtures';
import { API_URL, respondWithNotFound, respondWithPage } from './responses';

export const REPLACEMENT_SHORT_CODE = 'N3WC0DE456';

export function createPassesHandlers(database) {
  const findPass = (passId) => database.passes.find((pass) => pass.id === passId);

  return [
    http.get(`${API_URL}/passes`, ({ request }) => {
      const statuses = new URL(request.url).searchParams.get('status').split(',');
      return respondWithPage(
        request,
        database.passes.filter((pass) => statuses.includes(pass.status)),
      );
    }),

    http.get(`${API_URL}/passes/:passId`, ({ params }) => {
      const pass = findPass(params.passId);
      return pass ? HttpResponse.json(pass) : respondWithNotFound();
    }),

    http.get(`${API_URL}/passes/:passId/redemptions`, ({ request, params }) =>
      respondWithPage(
        request,
        database.redemptions.filter(({ passId }) => passId === params.passId),
      ),
    ),

    http.post(`${API_URL}/passes/:passId/replace-code`, ({ params }) => {
      const pass = findPass(params.passId);
      Object.assign(pass, buildPassCode({ ...pass, shortCode: REPLACEMENT_SHORT_CODE }));
      return HttpResponse.json(pass);
    }),
  ];
}
