/** Returns one SourceQuery for a card that shows several: the oldest time and the first failure. */
export const mergeQueries = (queries) => {
  const failedQueries = queries.filter(({ errorCode }) => errorCode);
  return {
    data: queries.find(({ data }) => data)?.data,
    fetchedAt: queries.flatMap(({ fetchedAt }) => fetchedAt ?? []).sort()[0],
    errorCode: failedQueries[0]?.errorCode ?? null,
    retryAtMs: failedQueries[0]?.retryAtMs,
    isFetching: queries.some(({ isFetching }) => isFetching),
    retry: () => failedQueries.forEach(({ retry }) => retry()),
  };
};
