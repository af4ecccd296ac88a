export const ITEM_ICONS = {
  card: 'credit-card-outline',
  firstVisit: 'calendar-outline',
  placementNote: 'trash-can-outline',
  welcome: 'email-outline',
  pin: 'map-marker-outline',
  firstClean: 'water-outline',
  firstPayment: 'cash',
};

export const STAGE_TONES = {
  missed: 'error',
  at_risk: 'warning',
  needs_info: 'info',
  ready: 'success',
  complete: 'success',
};
