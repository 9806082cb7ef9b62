export const ROW_MOVES = [
  {direction: 'out', label: 'Outdent', icon: 'outdent'},
  {direction: 'in', label: 'Indent', icon: 'indent'},
  {direction: 'up', label: 'Move up', icon: 'arrow_up'},
  {direction: 'down', label: 'Move down', icon: 'arrow_down'},
];
