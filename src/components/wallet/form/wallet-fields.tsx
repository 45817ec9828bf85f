import { useWatch, type Control } from 'react-hook-form';

import { DateField } from '@/components/forms/date-field';
import { SegmentedField } from '@/components/forms/segmented-field';
import { TextField } from '@/components/forms/text-field';
import { Card } from '@/components/ui/card';
import type { WalletKind } from '@/lib/records/wallet-item';
import type { WalletFormOutput, WalletFormValues } from '@/lib/wallet/wallet-form';
import { WALLET_KIND_LABELS } from '@/lib/wallet/wallet-text';

const KIND_OPTIONS = [
  { value: 'membership', label: 'Membership' },
  { value: 'card', label: 'Card' },
  { value: 'emergency', label: 'Emergency' },
] satisfies { value: WalletKind; label: string }[];

const KIND_HINTS: Record<WalletKind, { kind: string; placeholder: string }> = {
  membership: { kind: 'A club or a pass, ready to show at the gate.', placeholder: 'Camping club' },
  card: {
    kind: "The number, photos and notes stay behind your phone's screen lock.",
    placeholder: 'Fuel card',
  },
  emergency: {
    kind: 'Listed first, never locked, one tap to call.',
    placeholder: 'Roadside assistance',
  },
};

/** Keeps the text out of the keyboard's dictionary and the system's autofill. */
const PRIVATE_INPUT_PROPS = { autoCorrect: false, spellCheck: false, autoComplete: 'off' } as const;

export function WalletFields({
  control,
}: {
  control: Control<WalletFormValues, unknown, WalletFormOutput>;
}) {
  const [kind, expires] = useWatch({ control, name: ['kind', 'expires'] });
  const isEmergency = kind === 'emergency';
  const phoneField = (
    <TextField control={control} name="phone" label="Phone" keyboardType="phone-pad" />
  );
  return (
    <>
      <SegmentedField
        control={control}
        name="kind"
        label="Kind"
        options={KIND_OPTIONS}
        hint={KIND_HINTS[kind].kind}
        isLabelHidden
      />
      <Card>
        <TextField
          control={control}
          name="title"
          label="Name"
          placeholder={KIND_HINTS[kind].placeholder}
          autoCapitalize="words"
        />
        {isEmergency && phoneField}
        <TextField
          control={control}
          name="number"
          label={WALLET_KIND_LABELS[kind].number}
          placeholder={isEmergency ? 'If they will ask for one' : undefined}
          autoCapitalize="characters"
          {...PRIVATE_INPUT_PROPS}
        />
        {/* A date that was set under another kind stays visible, so that it is not saved unseen. */}
        {(!isEmergency || expires !== null) && (
          <DateField control={control} name="expires" label="Expires" isClearable />
        )}
        {!isEmergency && phoneField}
        <TextField
          control={control}
          name="notes"
          label="Notes"
          isMultiline
          {...(kind === 'card' && PRIVATE_INPUT_PROPS)}
        />
      </Card>
    </>
  );
}
