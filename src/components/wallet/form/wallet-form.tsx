import { StyleSheet, View } from 'react-native';

import { FormScreen } from '@/components/forms/form-screen';
import { goBack } from '@/components/nav/go-back';
import { leaveDeletedRecord } from '@/components/nav/leave-deleted-record';
import { useZodForm } from '@/hooks/forms/use-zod-form';
import { useOfferNotifications } from '@/hooks/notifications/use-offer-notifications';
import { useIsForeground } from '@/hooks/use-app-state';
import { useScreenProtection } from '@/hooks/wallet/use-screen-protection';
import { useSidePhotos } from '@/hooks/wallet/use-side-photos';
import { useDeleteWalletItem, useSaveWalletItem } from '@/hooks/wallet/use-wallet-items';
import type { WalletItem } from '@/lib/records/wallet-item';
import {
  toWalletFormValues,
  walletFormSchema,
  type WalletFormOutput,
} from '@/lib/wallet/wallet-form';
import { WALLET_KIND_LABELS } from '@/lib/wallet/wallet-text';

import { SidePhotosField } from './side-photos-field';
import { WalletFields } from './wallet-fields';

const NOTIFICATION_RATIONALE =
  'Coachmile can remind you 30 days before this expires, and again on the day.';

interface WalletFormProps {
  /** Absent for a new item. */
  item?: WalletItem;
  /** Hides the form and unmounts its fields. The values and the staged photos stay. */
  isLocked?: boolean;
}

export function WalletForm({ item, isLocked = false }: WalletFormProps) {
  const form = useZodForm({ defaultValues: toWalletFormValues(item), schema: walletFormSchema });
  const sidePhotos = useSidePhotos(form);
  const isForeground = useIsForeground();
  const saveWalletItem = useSaveWalletItem();
  const deleteWalletItem = useDeleteWalletItem();
  const offerNotifications = useOfferNotifications();
  useScreenProtection(true);

  async function saveItem({ photos, ...fields }: WalletFormOutput) {
    await saveWalletItem({ id: item?.id, fields, photos });
    return fields;
  }

  const deleteAction = item && {
    label: 'Delete from wallet',
    confirmTitle: `Delete ${item.title}?`,
    confirmMessage: 'Its photos and reminders will be deleted too.',
    onDelete: () => deleteWalletItem(item.id),
    onDeleted: () => leaveDeletedRecord('/wallet'),
  };

  return (
    <View
      // Fabric would otherwise create this view when it turns transparent, which drops the focus.
      collapsable={false}
      style={[styles.container, !isForeground && styles.transparent, isLocked && styles.hidden]}
    >
      <FormScreen
        title={item ? `Edit ${WALLET_KIND_LABELS[item.kind].name.toLowerCase()}` : 'Add to wallet'}
        form={form}
        onSave={saveItem}
        onSaved={({ expires }) => {
          goBack();
          if (expires !== null) void offerNotifications(NOTIFICATION_RATIONALE);
        }}
        deleteAction={deleteAction}
      >
        {!isLocked && (
          <>
            <WalletFields control={form.control} />
            <SidePhotosField sidePhotos={sidePhotos} />
          </>
        )}
      </FormScreen>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // Keeps the number out of the app switcher, and keeps the focus and the scroll position.
  transparent: { opacity: 0 },
  hidden: { display: 'none' },
});
