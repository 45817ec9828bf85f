import { useServices } from '@/context/services';
import { getUserMessage, UserFacingError } from '@/lib/user-facing-error';

/** Returns a function that gives the text to show for an error, and logs it if it is unexpected. */
export function useErrorMessage() {
  const { logger } = useServices();
  return (error: unknown, fallbackMessage: string): string => {
    if (!(error instanceof UserFacingError)) {
      logger.logError(`Unexpected error, shown as "${fallbackMessage}"`, error);
    }
    return getUserMessage(error, fallbackMessage);
  };
}
