export const supervisionEvents = {
  supervisionStarted: 'Supervision started',
};
