import { fireEvent, screen } from '@testing-library/react-native';

import { postcard } from '../fixtures/campaigns';
import { renderApp } from '../support/renderApp';

test('the postcard designer draws both sides, and offers to save a change', async () => {
  await renderApp({ role: 'owner', path: `/campaigns/${postcard.id}` });

  expect(screen.getByLabelText('Front of the postcard')).toBeTruthy();
  expect(screen.getByLabelText('Back of the postcard')).toBeTruthy();

  fireEvent.press(screen.getByRole('radio', { name: 'Plum' }));

  expect(await screen.findByText('Save design')).toBeTruthy();
});
