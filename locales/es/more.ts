import type { more as english } from '../en/more';

export const more: typeof english = {
  profileHint: '{{role}} · Perfil y ajustes',
  activities: 'Actividades',
  feed: 'Novedades',
  targets: 'Objetivos',
  products: 'Productos',
  handover: 'Traspaso',
  admin: 'Administración',
  territories: 'Territorios',
  users: 'Usuarios',
  stages: 'Etapas',
  integrations: 'Integraciones',
  imports: 'Importar datos',
  company: 'Ajustes de la empresa',
  profile: 'Perfil',
  language: 'Idioma',
  role: 'Rol',
  timeZone: 'Zona horaria de la empresa',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión con cambios sin enviar?',
  signOutMessage_one: '1 cambio no ha llegado al servidor. Al cerrar sesión se borra de este teléfono.',
  signOutMessage_other:
    '{{count}} cambios no han llegado al servidor. Al cerrar sesión se borran de este teléfono.',
};
