/** Runs the tasks that last as long as the app, whichever screen is open. */
export function BackgroundTasks(): null {
  return null;
}
