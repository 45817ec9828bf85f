import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform, TextInput } from 'react-native';
import { z } from 'zod';

import { DateField } from '@/components/forms/date-field';
import { FormScreen } from '@/components/forms/form-screen';
import { NumberField } from '@/components/forms/number-field';
import { TextField } from '@/components/forms/text-field';
import { Button } from '@/components/ui/button';
import { useZodForm } from '@/hooks/forms/use-zod-form';
import { parseNumberInput } from '@/lib/number-input';
import { dateField, nameField, readingField } from '@/lib/records/fields';
import { UserFacingError } from '@/lib/user-facing-error';
import { renderApp } from '@test/render-app';
import { flushUpdates, pressAndroidBack, pressButton, typeInto } from '@test/user-actions';

const schema = z.object({
  name: nameField,
  odometer: readingField.nullable(),
  date: dateField,
  category: nameField,
});

/** Opens a form from another route. `category` is a value that has no field. */
async function openForm({ category = 'Fuel' } = {}) {
  const onSave = jest.fn<Promise<unknown>, [unknown]>().mockResolvedValue(undefined);
  const onDelete = jest.fn().mockResolvedValue(undefined);

  function FormRoute() {
    const form = useZodForm({
      defaultValues: { name: 'Juniper', odometer: '', date: '2027-01-10', category },
      schema,
      toSchemaInput: (values) => ({
        ...values,
        odometer: parseNumberInput(values.odometer, 'en-US'),
      }),
    });
    return (
      <FormScreen
        title="Form"
        form={form}
        onSave={onSave}
        deleteAction={{ label: 'Delete record', confirmTitle: 'Delete this record?', onDelete }}
      >
        <TextField control={form.control} name="name" label="Name" />
        <NumberField control={form.control} name="odometer" label="Odometer" />
        <DateField control={form.control} name="date" label="Date" />
      </FormScreen>
    );
  }
  const OriginRoute = () => <Button label="Open form" onPress={() => router.push('/form')} />;

  const app = await renderApp({
    url: '/origin',
    extraRoutes: { origin: OriginRoute, form: FormRoute },
  });
  await pressButton('Open form');
  return { ...app, onSave, onDelete };
}

describe('saving', () => {
  it("passes the schema's output to onSave", async () => {
    const { services, onSave } = await openForm();
    services.device.datePickerResults.push('2027-01-08');
    await typeInto('Odometer', '48,260');
    await pressButton('Date, Jan 10, 2027');

    await pressButton('Save');

    expect(onSave).toHaveBeenCalledWith({
      name: 'Juniper',
      odometer: 48260,
      date: '2027-01-08',
      category: 'Fuel',
    });
  });

  it('leaves without a discard prompt after a save', async () => {
    const { getPathname } = await openForm();
    await typeInto('Name', 'Sage');

    await pressButton('Save');

    expect(getPathname()).toBe('/origin');
  });

  it('saves once for a double tap', async () => {
    const { onSave } = await openForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(onSave).toHaveBeenCalledTimes(1);
  });

  it('stays when onSave resolves to false', async () => {
    const { getPathname, onSave } = await openForm();
    onSave.mockResolvedValue(false);

    await pressButton('Save');

    expect(getPathname()).toBe('/form');
  });

  it('shows a failure and keeps the contents', async () => {
    const { onSave } = await openForm();
    onSave.mockRejectedValue(new UserFacingError('SQLITE_FULL', 'This phone is out of space.'));
    await typeInto('Name', 'Sage');

    await pressButton('Save');

    expect(screen.getByText('This phone is out of space.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sage');
  });

  it('shows the progress of a delete on its own button', async () => {
    const { onDelete } = await openForm();
    onDelete.mockReturnValue(new Promise(() => undefined));

    await pressButton('Delete record');
    await pressButton('Delete');

    expect(screen.getByRole('button', { busy: true })).toHaveAccessibleName('Delete record');
  });

  it('leaves without a discard prompt after a confirmed delete', async () => {
    const { getPathname } = await openForm();
    await typeInto('Name', 'Sage');

    await pressButton('Delete record');
    await pressButton('Delete');

    expect(getPathname()).toBe('/origin');
  });
});

describe('validation', () => {
  it('shows an inline error for an unparsable number', async () => {
    await openForm();
    await typeInto('Odometer', '1.2.3');

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'Enter a number' })).toBeOnTheScreen();
  });

  it('focuses the first invalid field', async () => {
    await openForm();
    await typeInto('Odometer', '-1');
    const focusInput = jest.spyOn(TextInput.prototype, 'focus').mockClear();

    await pressButton('Save');

    expect(focusInput.mock.contexts[0]).toMatchObject({ props: { 'aria-label': 'Odometer' } });
  });

  it('shows the error of a value that has no field', async () => {
    await openForm({ category: '' });

    await pressButton('Save');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('does not ask when an edit was reverted', async () => {
    const { getPathname } = await openForm();
    await typeInto('Name', 'Sage');
    await typeInto('Name', 'Juniper');

    await pressButton('Close');

    expect(getPathname()).toBe('/origin');
  });

  it('keeps the contents after "Keep editing"', async () => {
    await openForm();
    await typeInto('Name', 'Sage');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sage');
  });

  it('leaves after "Discard"', async () => {
    const { getPathname } = await openForm();
    await typeInto('Name', 'Sage');

    await pressButton('Close');
    await pressButton('Discard');

    expect(getPathname()).toBe('/origin');
  });

  if (Platform.OS === 'android') {
    it('asks before Android Back discards an edit', async () => {
      await openForm();
      await typeInto('Name', 'Sage');

      await pressAndroidBack();

      expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    });
  }
});
