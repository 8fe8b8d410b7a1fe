export interface HttpResponseHead {
  statusCode: number;
  /** The URL that answered, after redirects. */
  url: string;
  /** The size of the body as it is delivered, or null when the server did not declare it. */
  contentLength: number | null;
}

export interface HttpBody {
  sizeBytes: number;
  readText(): Promise<string>;
  /** May leave a partial file when it rejects. */
  writeToFile(path: string): Promise<void>;
}

export interface HttpRequestListener {
  /** Called once, before any other call but `onFailure`. */
  onHead(head: HttpResponseHead): void;
  onProgress(receivedBytes: number): void;
  onBody(body: HttpBody): void;
  onFailure(message: string): void;
}

/** Moves bytes and enforces nothing; the rules are in `fetchFromEndpoint`. */
export interface HttpTransport {
  /** Sends a GET request without cookies, following redirects. Calls `listener` asynchronously. */
  startRequest(url: string, listener: HttpRequestListener): { abort(): void };
}
