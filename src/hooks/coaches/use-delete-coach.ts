import { useLogbookMutation } from '@/hooks/logbook/use-logbook-mutation';
import { deleteCoach } from '@/operations/coaches/delete-coach';

export function useDeleteCoach() {
  return useLogbookMutation(deleteCoach);
}
