import {launchApp, tonesOffBy} from '../support/phoneApp';

test('a goal with a scope and a deadline is made in the sheet, and shows its progress', async () => {
  const {phone, screen, open, tap, after, toggle, play} = await launchApp();
  await open('Goals');
  await tap('New goal');
  await tap('Save');
  expect(screen().queryByText('Enter a number, such as 80.')).not.toBeNull();

  await after(() =>
    screen()
      .getByLabelText(/^Target/)
      .props.onChangeText('85 %'),
  );
  await toggle(/Only some notes/, true);
  await toggle(/Deadline/, true);
  await tap('Save');
  expect(JSON.parse(phone.disk.get('goals'))).toMatchObject([
    {target: 85, noteScope: {minMidi: 81, maxMidi: 88}, deadline: expect.any(String)},
  ]);
  expect(screen().queryByRole('button', {name: 'Save'})).toBeNull();

  await open('Live');
  await tap('Start');
  await play(tonesOffBy(0));
  await tap('Stop');
  await tap('Back');
  await open('Goals');
  expect(screen().queryByText(/^Too few of these notes/)).not.toBeNull();
});

test('settings are stored, and deleting all data removes them', async () => {
  const {phone, open, tap} = await launchApp();
  await open('Settings');
  await tap('Raise the tolerance');
  expect(JSON.parse(phone.disk.get('settings'))).toMatchObject({toleranceCents: 11});

  await tap('Delete all data');
  await tap('Continue');
  await tap('Delete everything');
  expect(phone.disk.size).toBe(0);
});
