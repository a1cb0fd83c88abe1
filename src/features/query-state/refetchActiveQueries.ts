interface RefetchableQuery {
  isUninitialized?: boolean;
  refetch: () => PromiseLike<{error?: unknown}>;
}

/** Refetches the `queries` that are not skipped, and resolves with the first error, if any. */
export async function refetchActiveQueries(
  queries: RefetchableQuery[],
): Promise<{error?: unknown}> {
  const results = await Promise.all(
    queries
      .filter(query => !query.isUninitialized)
      .map(query => query.refetch()),
  );
  return results.find(result => result.error) ?? {};
}
