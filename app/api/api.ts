import type { MutationDefinition, QueryDefinition } from '@reduxjs/toolkit/query';

import type { ApiBaseQuery } from './baseApi';
import { isUnansweredError } from './errors';
import { generatedApi } from './generated';
import { getAffectedTopics, TOPICS, topicsChanged } from './topics';

type Definition =
  | QueryDefinition<object, ApiBaseQuery, string, unknown>
  | MutationDefinition<object, ApiBaseQuery, string, unknown>;

/** The generated endpoint definitions by name. */
export const endpointDefinitions = new Map<string, Definition>();

/** Builds an `onQueryStarted` callback that announces what a write under `tags` has changed. */
export function announceChanges<Arg, Result>(
  tags: readonly string[]
): MutationDefinition<Arg, ApiBaseQuery, string, Result>['onQueryStarted'] {
  return async (_arg, { dispatch, queryFulfilled }) => {
    // A refusal is announced too, since it often means that this phone's copy of the data is stale.
    const wasAnswered = await queryFulfilled.then(
      () => true,
      ({ error }: { error: unknown }) => !isUnansweredError(error)
    );
    const topics = tags.flatMap(getAffectedTopics);
    if (wasAnswered && topics.length > 0) {
      dispatch(topicsChanged(topics));
    }
  };
}

/** The generator invalidates only a mutation's own tag, whereas a sale also changes stock, members and reports. */
function enhanceDefinition(name: string, definition: Definition): void {
  endpointDefinitions.set(name, definition);
  if (definition.type === 'mutation' && Array.isArray(definition.invalidatesTags)) {
    definition.onQueryStarted = announceChanges(definition.invalidatesTags);
    definition.invalidatesTags = [];
  }
}

export const api = generatedApi.enhanceEndpoints({
  addTagTypes: TOPICS,
  endpoints: Object.fromEntries(
    Object.keys(generatedApi.endpoints).map((name) => [
      name,
      (definition: Definition) => enhanceDefinition(name, definition),
    ])
  ),
});
