import { SignInScreen } from './SignInScreen';

export const accountScreens = {
  SignIn: { screen: SignInScreen, linking: 'sign-in' },
};
