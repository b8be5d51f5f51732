import { readFeed, type ReadFeed } from '@city-guide/core/content';
import { request } from './client';

/** Long enough for a large city's first copy on a poor connection. */
const TIMEOUT_MS = 60_000;

export const fetchContent = (since: string | undefined): Promise<ReadFeed> =>
  request('/content', readFeed, { params: { since }, timeout: TIMEOUT_MS });
