import type { history as english } from '../en/history';

export const history: typeof english = {
  title: 'Historial',
  automatic: 'Automático',
  created: 'Creado',
  merged: 'Fusionado con {{name}}',
  showOlder: 'Ver anteriores',
  change: '{{field}}: de {{oldValue}} a {{newValue}}',
};
