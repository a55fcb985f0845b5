import type { admin as english } from '../en/admin';

export const admin: typeof english = {
  needsConnection: 'Estos cambios necesitan conexión.',
  conflictMessage:
    'Se editó después de que lo abrieras. Si conservas tu versión, tus cambios se guardan sobre la más reciente.',
  company: {
    title: 'Ajustes de la empresa',
    name: 'Nombre de la empresa',
    slugHint: 'Si al entrar se pide la empresa, hay que escribir «{{slug}}».',
    timeZone: 'Zona horaria',
    timeZoneHint: 'Decide cuándo empiezan los días, meses y trimestres para todos.',
    timeZoneChange:
      'Las ventas cerradas al principio o al final de un periodo pueden pasar al anterior o al siguiente.',
    currencyHint: 'La predeterminada para nuevas oportunidades, productos y objetivos.',
    currencyChange:
      'No se convierte nada. Los importes existentes siguen en {{from}} y los totales de la empresa solo contarán {{to}}.',
    phoneRegion: 'Región telefónica',
    phoneRegionHint: 'Sirve para comparar teléfonos escritos sin prefijo de país.',
    saved: 'Ajustes guardados',
  },
};
