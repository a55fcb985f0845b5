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
  updateTitle: 'Update Quotaline',
  updateMessage:
    'This version can no longer sync. You can keep working: your changes stay on this phone and are sent after the update.',
  errorCodes: {
    update_required: 'Update Quotaline to keep syncing.',
    no_membership: 'Ask your administrator to invite you.',
    sign_in_failed: 'Sign-in didn’t finish. Try again.',
    provider_unavailable: 'Your company’s sign-in page isn’t answering. Try again in a few minutes.',
    user_deactivated: 'Your account was deactivated. Ask your administrator.',
  },
};
