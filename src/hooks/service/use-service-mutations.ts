import { deleteServiceItem } from '@/db/repos/service/service-items';
import { addStarterSchedule } from '@/operations/service/add-starter-schedule';
import { saveServiceItem } from '@/operations/service/save-service-item';

import { useLogbookMutation } from '../logbook/use-logbook-mutation';

export function useSaveServiceItem() {
  return useLogbookMutation(saveServiceItem);
}

export function useAddStarterSchedule() {
  return useLogbookMutation(addStarterSchedule);
}

export function useDeleteServiceItem() {
  return useLogbookMutation(({ db }, id: string) => deleteServiceItem(db, id));
}
