import type { labels as english } from '../en/labels';

export const labels: typeof english = {
  role: {
    rep: 'Comercial',
    manager: 'Gerente',
    admin: 'Administrador',
  },
  lifecycle: {
    prospect: 'Potencial',
    active: 'Activo',
    at_risk: 'En riesgo',
    churned: 'Perdido',
  },
  leadStatus: {
    new: 'Nuevo',
    contacted: 'Contactado',
    qualified: 'Calificado',
    disqualified: 'Descartado',
    converted: 'Convertido',
  },
  activityType: {
    call: 'Llamada',
    meeting: 'Reunión',
    task: 'Tarea',
    email: 'Correo',
    visit: 'Visita',
  },
  callOutcome: {
    connected: 'Contestó',
    no_answer: 'Sin respuesta',
    voicemail: 'Dejé un mensaje',
    wrong_number: 'Número equivocado',
  },
  entity: {
    activities: 'Actividad',
    comments: 'Comentario',
    contacts: 'Contacto',
    customers: 'Cliente',
    documents: 'Documento',
    leads: 'Lead',
    notifications: 'Notificación',
    opportunities: 'Oportunidad',
    products: 'Producto',
    stages: 'Etapa',
    targets: 'Objetivo',
    territories: 'Territorio',
    users: 'Usuario',
  },
};
