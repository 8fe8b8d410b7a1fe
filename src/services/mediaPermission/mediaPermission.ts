export interface MediaPermission {
  /** Shows the system prompt when the system allows it, and resolves to true when granted. */
  requestAccess(): Promise<boolean>;
  openSettings(): Promise<void>;
}
