export const map = {
  unavailableTitle: 'Map unavailable',
  unavailableMessage: 'Recording, search and directions still work.',
  position: 'Your position',
  start: 'Start',
  destination: 'Destination',
};
