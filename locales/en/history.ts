export const history = {
  title: 'History',
  automatic: 'Automatic',
  created: 'Created',
  merged: 'Merged with {{name}}',
  showOlder: 'Show older',
  change: '{{field}}: from {{oldValue}} to {{newValue}}',
};
