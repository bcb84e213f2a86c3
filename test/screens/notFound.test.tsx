import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { tapButton } from '../support/userActions';

it.each(['/sale?id=missing', '/category?id=missing', '/unknown'])(
  'leads from %s back to Home',
  async (url) => {
    await renderApp({ url });

    await tapButton('Go to Home');

    expect(screen.getByText('No records today yet')).toBeOnTheScreen();
  },
);
