import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { Root } from '../../../src/Root';
import { NewerDatabaseError, StorageError } from '../../../src/services/repository/errors';

function launchWithError(error) {
  const openRepository = jest.fn().mockRejectedValue(error);
  render(<Root services={{ openRepository }} />);
  return openRepository;
}

test('a database that will not open gets a screen with the reason', async () => {
  launchWithError(new StorageError('file is not a database'));

  expect(await screen.findByText(/file is not a database/)).toBeOnTheScreen();
});

test('a database from a newer release asks for an update', async () => {
  launchWithError(new NewerDatabaseError('user_version is 9'));

  expect(await screen.findByText(/newer version of Ibid/)).toBeOnTheScreen();
});

test('Retry opens the database again', async () => {
  const openRepository = launchWithError(new StorageError('database is locked'));

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(openRepository).toHaveBeenCalledTimes(2));
});
