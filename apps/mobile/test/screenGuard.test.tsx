import { captureException } from '@sentry/react-native';
import { screen } from '@testing-library/react-native';
import { expectTexts, launchApp, tap } from './app';

let mockBroken = false;
jest.mock('@/components/settings/AccountCard', () => ({
  AccountCard: () => {
    if (mockBroken) throw new Error('Broken card');
    return null;
  },
}));

describe('a screen that crashes', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    mockBroken = true;
    await launchApp('settings');
  });

  test('is reported, and can be tried again', async () => {
    expectTexts('This screen ran into a problem');
    expect(captureException).toHaveBeenCalledWith(new Error('Broken card'));
    mockBroken = false;
    await tap('Try again');
    expectTexts('Language');
  });

  test('has a way home', async () => {
    await tap('Go to Home');
    expect(screen.getByRole('tab', { name: /^Home/ })).toBeSelected();
    expect(screen.queryByText('This screen ran into a problem')).toBeNull();
  });
});
