import type { session as english } from '../en/session';

export const session: typeof english = {
  tagline: 'Tus leads, clientes y objetivos, con o sin cobertura.',
  signIn: 'Entrar con la cuenta de empresa',
  signInHint: 'Abre la página de acceso de tu empresa',
  company: 'ID de la empresa',
  companyHint: 'Está en tu invitación; si no, pregunta a tu administrador.',
  companyTitle: '¿Para qué empresa trabajas?',
  continue: 'Continuar',
  fieldErrors: { unknown_company: 'Ninguna empresa tiene este ID.' },
  changeCompany: 'Usar otra empresa',
  updateTitle: 'Actualiza Quotaline',
  updateMessage:
    'Esta versión ya no puede sincronizar. Puedes seguir trabajando: tus cambios se quedan en este teléfono y se envían tras actualizar.',
  errorCodes: {
    update_required: 'Actualiza Quotaline para seguir sincronizando.',
    no_membership: 'Pide a tu administrador que te invite.',
    sign_in_failed: 'No se completó el acceso. Inténtalo de nuevo.',
    provider_unavailable: 'La página de acceso de tu empresa no responde. Inténtalo en unos minutos.',
    user_deactivated: 'Tu cuenta está desactivada. Consulta a tu administrador.',
  },
};
