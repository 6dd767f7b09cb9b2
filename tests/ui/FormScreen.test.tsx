import { zodResolver } from '@hookform/resolvers/zod';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { useForm } from 'react-hook-form';
import { BackHandler, Platform } from 'react-native';
import { z } from 'zod';

import { FormScreen, MultilineField, PickerField, Text } from '@/ui';

const noteSchema = z.object({
  note: z.string().min(1, 'Write a note.'),
  seabed: z.string().nullable(),
});
const onDiscard = jest.fn();
const onSave = jest.fn();

function NoteForm() {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { note: '', seabed: 'sand' },
    resolver: zodResolver(noteSchema),
  });
  return (
    <FormScreen
      title="Note"
      submitLabel="Save"
      onSubmit={handleSubmit((values) => onSave(values))}
      isDirty={formState.isDirty}
      onDiscard={onDiscard}
    >
      <MultilineField control={control} name="note" label="Your note" characterLimit={5} />
      <PickerField
        control={control}
        name="seabed"
        label="Seabed"
        placeholder="Not known"
        options={[{ value: 'sand', label: 'Sand' }]}
      />
    </FormScreen>
  );
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function typeNote(text: string) {
  fireEvent.changeText(screen.getByLabelText('Your note'), text);
}

beforeEach(() => {
  onDiscard.mockClear();
  onSave.mockClear();
  renderRouter({ index: () => <Text>Home</Text>, note: NoteForm }, { initialUrl: '/note' });
});

test('Cancel leaves an unchanged form that a deep link opened', async () => {
  pressButton('Cancel');

  expect(await screen.findByText('Home')).toBeOnTheScreen();
});

test('Discard leaves a changed form', async () => {
  typeNote('Weed');
  pressButton('Cancel');
  pressButton('Discard');

  expect(await screen.findByText('Home')).toBeOnTheScreen();
  expect(onDiscard).toHaveBeenCalledTimes(1);
});

test('Keep editing keeps the typed text', async () => {
  typeNote('Weed');
  pressButton('Cancel');
  pressButton('Keep editing');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.queryByText('Discard what you entered?')).toBeNull();
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Weed');
  expect(onDiscard).not.toHaveBeenCalled();
});

test('an invalid field shows its error', async () => {
  pressButton('Save');

  expect(await screen.findByText('Write a note.')).toBeOnTheScreen();
});

test('the counter counts an emoji once and does not truncate text over the limit', () => {
  typeNote('Weed 🐟');

  expect(screen.getByText('6 / 5')).toBeOnTheScreen();
});

test('choosing the picker placeholder stores null', async () => {
  typeNote('Weed');
  if (Platform.OS === 'ios') {
    pressButton('Seabed, Sand');
  }
  fireEvent(screen.getByLabelText('Seabed'), 'valueChange', '');
  pressButton('Save');

  await waitFor(() => expect(onSave).toHaveBeenCalledWith({ note: 'Weed', seabed: null }));
});

if (Platform.OS === 'android') {
  test('the system back action asks before discarding', () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    typeNote('Weed');
    const handleBack = addEventListener.mock.lastCall![1] as () => boolean;

    act(() => void handleBack());

    expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
  });
}
