export const APP_NAME = 'Thataway';
export const DATA_CREDIT = '© OpenStreetMap contributors';
