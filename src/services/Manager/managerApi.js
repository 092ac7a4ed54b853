import { api } from '../api';
import { cursorPagination } from '../pagination';

/** @import { Mutation, PagedQuery, Query, Schemas } from '../endpointTypes' */

/** @typedef {{stationId: string}} StationArg */

const buildUrl = (stationId, path) => `/managed-stations/${stationId}/${path}`;

function buildStationAction(method, stationId, path, body) {
  return { url: buildUrl(stationId, path), method, body, isAction: true };
}

/** Shows the server's answer at once, also if the refetch fails. */
async function cacheStation(_arg, { dispatch, queryFulfilled }) {
  const { data: station } = await queryFulfilled.catch(() => ({}));
  if (station) {
    const replaceStation = (stations) =>
      stations.map((other) => (other.id === station.id ? station : other));
    dispatch(api.util.updateQueryData('getManagedStations', undefined, replaceStation));
  }
}

export const managerApi = api.enhanceEndpoints({ addTagTypes: ['StatementLine'] }).injectEndpoints({
  endpoints: (build) => ({
    /** @type {Query<void, Schemas['ManagedStation'][]>} */
    getManagedStations: build.query({
      query: () => ({ url: '/managed-stations' }),
      transformResponse: ({ results }) => results,
      providesTags: ['ManagedStation'],
    }),
    /** @type {Mutation<StationArg & Schemas['StockChangeRequest'], Schemas['ManagedStation']>} */
    setStationStock: build.mutation({
      query: ({ stationId, ...body }) => buildStationAction('PUT', stationId, 'stock', body),
      invalidatesTags: ['ManagedStation'],
      onQueryStarted: cacheStation,
    }),
    /** @type {Mutation<StationArg & Schemas['HoursRequest'], Schemas['ManagedStation']>} */
    setStationHours: build.mutation({
      query: ({ stationId, ...body }) => buildStationAction('PUT', stationId, 'hours', body),
      invalidatesTags: ['ManagedStation'],
      onQueryStarted: cacheStation,
    }),
    /** @type {Query<StationArg & {day: string}, Schemas['DaySales']>} */
    getStationSales: build.query({
      query: ({ stationId, day }) => ({ url: buildUrl(stationId, 'sales'), params: { day } }),
    }),
    /** @type {Query<string, Schemas['Staff']>} */
    getStaff: build.query({
      query: (stationId) => ({ url: buildUrl(stationId, 'staff') }),
      providesTags: ['Staff'],
    }),
    /** @type {Mutation<string, Schemas['Invite']>} */
    inviteAttendant: build.mutation({
      query: (stationId) => buildStationAction('POST', stationId, 'invites'),
      invalidatesTags: ['Staff'],
    }),
    /** @type {Mutation<StationArg & {inviteId: string}, void>} */
    cancelInvite: build.mutation({
      query: ({ stationId, inviteId }) =>
        buildStationAction('DELETE', stationId, `invites/${inviteId}`),
      invalidatesTags: ['Staff'],
    }),
    /** @type {Mutation<StationArg & {attendantId: string}, void>} */
    removeAttendant: build.mutation({
      query: ({ stationId, attendantId }) =>
        buildStationAction('DELETE', stationId, `attendants/${attendantId}`),
      invalidatesTags: ['Staff', 'Me'],
    }),
    /** @type {PagedQuery<string, Schemas['StationStatement']>} */
    getStationStatements: build.infiniteQuery({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: stationId, pageParam }) => ({
        url: buildUrl(stationId, 'statements'),
        params: { cursor: pageParam },
      }),
    }),
    /** @type {Query<StationArg & {statementId: string}, Schemas['StationStatementDetail']>} */
    getStationStatement: build.query({
      query: ({ stationId, statementId }) => ({
        url: buildUrl(stationId, `statements/${statementId}`),
      }),
    }),
    /** @type {PagedQuery<StationArg & {statementId: string}, Schemas['StatementLine']>} */
    getStatementLines: build.infiniteQuery({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: { stationId, statementId }, pageParam }) => ({
        url: buildUrl(stationId, `statements/${statementId}/lines`),
        params: { cursor: pageParam },
      }),
      providesTags: ['StatementLine'],
    }),
    /** @type {PagedQuery<StationArg & {statementId?: string}, Schemas['HeldFill']>} */
    getHeldFills: build.infiniteQuery({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: { stationId, statementId }, pageParam }) => ({
        url: buildUrl(stationId, 'held-fills'),
        params: { statementId, cursor: pageParam },
      }),
    }),
    /** @type {Mutation<StationArg & {lineId: number, description: string}, Schemas['Case']>} */
    openLineCase: build.mutation({
      query: ({ stationId, lineId, ...body }) =>
        buildStationAction('POST', stationId, `statement-lines/${lineId}/cases`, body),
      invalidatesTags: ['StatementLine', 'Support'],
    }),
  }),
});

export const {
  useCancelInviteMutation,
  useGetHeldFillsInfiniteQuery,
  useGetManagedStationsQuery,
  useGetStaffQuery,
  useGetStatementLinesInfiniteQuery,
  useGetStationSalesQuery,
  useGetStationStatementQuery,
  useGetStationStatementsInfiniteQuery,
  useInviteAttendantMutation,
  useOpenLineCaseMutation,
  useRemoveAttendantMutation,
  useSetStationHoursMutation,
  useSetStationStockMutation,
} = managerApi;
