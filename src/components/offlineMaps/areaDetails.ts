export const AREA_DETAILS = [
  {
    value: 'overview',
    label: 'Basic',
    description: 'Chart, and imagery of towns and sections',
    maxZoom: 12,
  },
  {
    value: 'standard',
    label: 'Normal',
    description: 'Chart, and imagery of fields and roads',
    maxZoom: 15,
  },
  {
    value: 'closeUp',
    label: 'Sharp',
    description: 'Chart, and imagery of buildings and tree lines',
    maxZoom: 17,
  },
] as const;

export type AreaDetailName = (typeof AREA_DETAILS)[number]['value'];
