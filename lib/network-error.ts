/** The server was unreachable or its response was lost, so the request may have taken effect. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}
