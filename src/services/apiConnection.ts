import type {AxiosInstance} from 'axios';

export interface ApiConnection {
  /** The server's address, without a trailing slash. */
  apiBaseUrl: string;
  httpClient: AxiosInstance;
}
