export interface BackgroundTask {
  /**
   * Runs `task` and keeps the app executing in the background until it settles, for as long as the
   * system allows. Settles as `task` does.
   */
  runTask<Result>(task: () => Promise<Result>): Promise<Result>;
}
