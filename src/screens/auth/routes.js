import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { VerifyEmailScreen } from './VerifyEmailScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const stackRoutes = [
  { name: 'Welcome', component: WelcomeScreen, title: 'Ulofix' },
  { name: 'SignUp', component: SignUpScreen, title: 'Create your account' },
  { name: 'VerifyEmail', component: VerifyEmailScreen, title: 'Check your email' },
  { name: 'SignIn', component: SignInScreen, title: 'Sign in' },
  { name: 'ForgotPassword', component: ForgotPasswordScreen, title: 'Reset your password' },
  { name: 'ResetPassword', component: ResetPasswordScreen, title: 'Check your email' },
];
