export const VIEW_MODES = [
  { value: 'gantt', label: 'Gantt', icon: 'gantt' },
  { value: 'list', label: 'List', icon: 'list' },
  { value: 'images', label: 'Images', icon: 'image' },
] as const;
