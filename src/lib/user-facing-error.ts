/** An expected failure. `message` is technical, and `userMessage` is what the screen shows. */
export class UserFacingError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'UserFacingError';
    this.userMessage = userMessage;
  }
}

/** Returns the text to show for `error`. Technical messages never reach the screen. */
export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof UserFacingError ? error.userMessage : fallbackMessage;
}
