import { toWalletFormValues, walletFormSchema, type WalletFormValues } from './wallet-form';

function listInvalidFields(values: Partial<WalletFormValues>) {
  const { error } = walletFormSchema.safeParse({ ...toWalletFormValues(), ...values });
  return error?.issues.map(({ path }) => path.join()) ?? [];
}

it('accepts a membership with only a name', () => {
  expect(listInvalidFields({ title: 'Parks pass' })).toEqual([]);
});

it('requires a phone number for an emergency contact', () => {
  expect(listInvalidFields({ kind: 'emergency', title: 'Towing' })).toEqual(['phone']);
});

it('refuses a name that contains the number', () => {
  expect(listInvalidFields({ title: 'Club 2204 4821', number: '2204-4821' })).toEqual(['title']);
});

it('accepts a name that contains the last four characters', () => {
  expect(listInvalidFields({ title: 'Club 4821', number: '2204-4821' })).toEqual([]);
});
