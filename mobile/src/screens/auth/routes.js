import EnterCodeScreen from './EnterCodeScreen';
import EnterNameScreen from './EnterNameScreen';
import GetStartedScreen from './GetStartedScreen';
import NewPasswordScreen from './NewPasswordScreen';
import RequestCodeScreen from './RequestCodeScreen';
import SignInScreen from './SignInScreen';
import SignUpScreen from './SignUpScreen';
import WelcomeScreen from './WelcomeScreen';

export const SIGNED_OUT_ROUTES = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  RequestCode: RequestCodeScreen,
  EnterCode: EnterCodeScreen,
};

export const NAME_PROMPT_ROUTES = { EnterName: EnterNameScreen };

export const PASSWORD_PROMPT_ROUTES = { NewPassword: NewPasswordScreen };

export const ONBOARDING_ROUTES = { GetStarted: GetStartedScreen };
