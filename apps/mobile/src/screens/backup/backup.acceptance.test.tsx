import { screen } from '@testing-library/react-native';

import { createTestDevice, renderWithProviders } from '../../../testing/render';

it('acceptance check 11, backup without purchase: shows only Purchase and Restore', async () => {
  await renderWithProviders(await createTestDevice(), 'Backup');

  await screen.findByText('购买完整版 ¥28.00');

  const buttonLabels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
  expect(buttonLabels).toEqual(['返回', '购买完整版 ¥28.00', '恢复购买']);
  expect(screen.queryByLabelText('邮箱')).not.toBeOnTheScreen();
});
