import { msg } from '@curbloop/domain/language';

import { AcceptInvite } from './AcceptInvite';
import { CodeSignIn } from './CodeSignIn';
import { CreateCompany } from './CreateCompany';
import { ResetPassword } from './ResetPassword';
import { SignIn } from './SignIn';
import { SignInLink } from './SignInLink';

// The first public screen is where signing out leads.
export const screens = [
  {
    name: 'SignIn',
    path: 'sign-in',
    component: SignIn,
    title: msg('Sign in'),
    signedOutOnly: true,
  },
  {
    name: 'CodeSignIn',
    path: 'sign-in/code',
    component: CodeSignIn,
    title: msg('Sign in with a code'),
    signedOutOnly: true,
  },
  {
    name: 'ResetPassword',
    path: 'reset-password',
    component: ResetPassword,
    title: msg('Reset your password'),
    signedOutOnly: true,
  },
  {
    name: 'CreateCompany',
    path: 'create-company',
    component: CreateCompany,
    title: msg('Create your company'),
    signedOutOnly: true,
  },
  {
    name: 'AcceptInvite',
    path: 'invite/:token',
    component: AcceptInvite,
    title: msg('Join your team'),
  },
  {
    name: 'SignInLink',
    path: 'link/:token',
    component: SignInLink,
    title: msg('Open your account'),
  },
];
