import { AppError } from '@/domain/errors';

// React Native's URL class validates and normalizes nothing, so it cannot decide these questions.
const HTTPS_ORIGIN_PATTERN = /^(https:\/\/[a-z0-9.-]+(?::\d+)?)(?:\/|$)/i;

/** Returns the normalized origin, or null for another scheme or an authority with credentials. */
function getHttpsOrigin(url: string): string | null {
  return HTTPS_ORIGIN_PATTERN.exec(url)?.[1]?.toLowerCase().replace(/:443$/, '') ?? null;
}

export function hasSameHttpsOrigin(url: string, otherUrl: string): boolean {
  const origin = getHttpsOrigin(url);
  return origin !== null && origin === getHttpsOrigin(otherUrl);
}

/** Returns `endpointUrl` without a trailing slash; throws unless it is an HTTPS URL. */
export function getBaseUrl(endpointUrl: string | null): string {
  if (endpointUrl === null) {
    throw new AppError('ENDPOINT_NOT_CONFIGURED', 'ENDPOINT_URL in src/config.ts is null');
  }
  if (getHttpsOrigin(endpointUrl) === null) {
    throw new AppError('INSECURE_URL', `ENDPOINT_URL must be https://host/..., got ${endpointUrl}`);
  }
  return endpointUrl.replace(/\/+$/, '');
}
