"""The summary of results, clusters, videos and next matches since a given time."""
