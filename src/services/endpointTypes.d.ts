// The types with which each endpoint documents its argument and result in JSDoc.
import type {
  BaseQueryFn,
  InfiniteQueryDefinition,
  MutationDefinition,
  QueryDefinition,
} from '@reduxjs/toolkit/query';

import type { components, paths } from './apiTypes';

/** The request and response bodies of the OpenAPI file, by name. */
export type Schemas = components['schemas'];

/** The query parameters of a GET route. */
export type QueryParams<Path extends keyof paths> = NonNullable<
  paths[Path]['get']
>['parameters']['query'];

export type Query<Arg, Result> = QueryDefinition<Arg, BaseQueryFn, string, Result>;

export type Mutation<Arg, Result> = MutationDefinition<Arg, BaseQueryFn, string, Result>;

/** A cursor-paginated list of `Row`. */
export type PagedQuery<Arg, Row> = InfiniteQueryDefinition<
  Arg,
  string | null,
  BaseQueryFn,
  string,
  { results: Row[]; next: string | null }
>;
