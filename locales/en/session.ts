export const session = {
  tagline: 'Your leads, customers and targets, with or without a signal.',
  signIn: 'Sign in with company account',
  signInHint: 'Opens your company’s sign-in page',
  company: 'Company ID',
  companyHint: 'It’s in your invitation, or ask your administrator.',
  companyTitle: 'Which company do you work for?',
  continue: 'Continue',
  fieldErrors: { unknown_company: 'No company has this ID.' },
  changeCompany: 'Use another company',
  errorCodes: {
    no_membership: 'Ask your administrator to invite you.',
    sign_in_failed: 'Sign-in didn’t finish. Try again.',
    user_deactivated: 'Your account was deactivated. Ask your administrator.',
  },
};
