import { screen } from '@testing-library/react-native';
import { TEST_LOGIN } from '@wakaba/dev/fakes/test-login';

import { TEST_TIME } from '../../../testing/factories';
import {
  createTestDevice,
  pressButton,
  renderWithProviders,
  typeText,
} from '../../../testing/render';
import { TOKEN_KEY } from '../../services/api/http-client';

async function openSignIn() {
  const device = await createTestDevice({ scenarios: ['fullVersion'] });
  await renderWithProviders(device, 'Backup');
  return device.services;
}

async function requestCode(email = TEST_LOGIN.email) {
  await typeText('邮箱', email);
  await pressButton('获取验证码');
}

it('requests a code for the trimmed, lower-cased address', async () => {
  const { backupClient } = await openSignIn();

  await requestCode(' Li@Example.com ');

  expect(backupClient.codeRequests).toEqual([{ email: 'li@example.com', locale: 'zh-Hans' }]);
});

it('rejects an incomplete address without a request', async () => {
  const { backupClient } = await openSignIn();

  await requestCode('li@example');

  expect(screen.getByText(/请输入完整的邮箱/)).toBeOnTheScreen();
  expect(backupClient.codeRequests).toEqual([]);
});

it.each([
  [{ kind: 'refused', code: 'mail_unavailable' }, /验证码没能发出/],
  [{ kind: 'refused', code: 'rate_limited', retryAfterSeconds: 90 }, /请 2 分钟后再试/],
  [{ kind: 'unreachable' }, /连接不上服务器/],
])('explains a code request that fails with %j', async (failure, message) => {
  const { backupClient } = await openSignIn();
  backupClient.failure = failure;

  await requestCode();

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('signs in at the sixth digit and keeps the token in secure storage', async () => {
  const { secureStorage } = await openSignIn();
  await requestCode();

  await typeText('验证码', TEST_LOGIN.code);

  expect(await screen.findByText('还没有备份')).toBeOnTheScreen();
  expect(await secureStorage.getItem(TOKEN_KEY)).toBe(TEST_LOGIN.token);
});

it('clears a wrong code and says so', async () => {
  await openSignIn();
  await requestCode();

  await typeText('验证码', '000000');

  expect(screen.getByText(/验证码不对/)).toBeOnTheScreen();
  expect(screen.getByLabelText('验证码')).toHaveDisplayValue('');
});

it('keeps the code for a retry after a timeout', async () => {
  const { backupClient } = await openSignIn();
  await requestCode();
  backupClient.failure = { kind: 'timeout' };
  await typeText('验证码', TEST_LOGIN.code);

  backupClient.failure = null;
  await pressButton('登录');

  expect(await screen.findByText('还没有备份')).toBeOnTheScreen();
});

it('counts down to the next resend', async () => {
  const { clock } = await openSignIn();
  await requestCode();

  clock.setTime(TEST_TIME + 45_000);

  expect(await screen.findByRole('button', { name: '15 秒后可重发' })).toBeDisabled();
});

it('resends the code after 60 s', async () => {
  const { clock, backupClient } = await openSignIn();
  await requestCode();

  clock.setTime(TEST_TIME + 60_000);
  await pressButton('重新发送');

  expect(backupClient.codeRequests).toHaveLength(2);
});

it.each([
  ['the same address', TEST_LOGIN.email, 1],
  ['another address', 'wang@example.com', 2],
])(
  'returns to the code field when %s is entered within 60 s',
  async (_description, email, requestCount) => {
    const { backupClient } = await openSignIn();
    await requestCode();

    await pressButton('更换邮箱');
    await requestCode(email);

    expect(screen.getByText(`已发送到 ${email}`)).toBeOnTheScreen();
    expect(backupClient.codeRequests).toHaveLength(requestCount);
  },
);
