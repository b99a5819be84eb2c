const originalFetch = globalThis.fetch;

afterEach(() => {
  globalThis.fetch = originalFetch;
});

/** Returns an array to which the URL of each later request is appended. */
export function recordRequestUrls() {
  const sendRequest = globalThis.fetch;
  const urls = [];

  globalThis.fetch = (url, options) => {
    urls.push(String(url));
    return sendRequest(url, options);
  };
  return urls;
}

export function listChunkIndexes(requestUrls) {
  return requestUrls.flatMap((url) => url.match(/(?<=chunkIndex=)\d+/) ?? []).map(Number);
}

/**
 * Fails the next request whose URL or JSON body matches `pattern`. `beforeFailure` runs first, and
 * receives a function that sends the request to the server.
 */
export function failNextRequest(pattern, beforeFailure = async () => {}) {
  const sendRequest = globalThis.fetch;
  let hasFailed = false;

  globalThis.fetch = async (url, options) => {
    const text = typeof options?.body === 'string' ? options.body : String(url);
    if (hasFailed || !pattern.test(text)) {
      return sendRequest(url, options);
    }

    hasFailed = true;
    await beforeFailure(() => sendRequest(url, options));
    throw new TypeError('Network request failed');
  };
}

/** The server processes the next matching request, but the app receives no response. */
export function dropNextResponse(pattern) {
  failNextRequest(pattern, (sendRequest) => sendRequest());
}

/** Delays every request until the returned function is called. */
export function pauseRequests() {
  const sendRequest = globalThis.fetch;
  let resumeRequests;
  const resumption = new Promise((resolve) => {
    resumeRequests = resolve;
  });

  globalThis.fetch = (url, options) => resumption.then(() => sendRequest(url, options));
  return resumeRequests;
}
