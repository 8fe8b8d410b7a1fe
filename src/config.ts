/**
 * The base URL of the owner's HTTPS endpoint, such as 'https://media.example.com/v1'; see
 * docs/endpoint.md. While it is null, online actions fail with ENDPOINT_NOT_CONFIGURED.
 */
export const ENDPOINT_URL: string | null = null;
