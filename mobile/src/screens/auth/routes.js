import ChooseRoleScreen from './ChooseRoleScreen';
import SignInScreen from './SignInScreen';

export const SIGNED_OUT_ROUTES = { SignIn: SignInScreen };

export const ONBOARDING_ROUTES = { ChooseRole: ChooseRoleScreen };
