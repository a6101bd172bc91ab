import PasswordResetScreen from '../screens/auth/PasswordResetScreen';
import PhoneSignInScreen from '../screens/auth/PhoneSignInScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import SignUpScreen from '../screens/auth/SignUpScreen';
import WelcomeScreen from '../screens/auth/WelcomeScreen';

export default {
  Welcome: WelcomeScreen,
  PasswordReset: PasswordResetScreen,
  PhoneSignIn: PhoneSignInScreen,
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
};
