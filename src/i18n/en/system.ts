/** Text that the operating system shows for the app. */
export const system = {
  alertChannel: 'Recording alerts',
  locationServiceTitle: 'Following your drive',
  locationServiceBody: 'Your location is used for directions and stays on this phone.',
  permissionReasons: {
    camera: 'Wayreel records the road while you drive. Videos stay on this phone.',
    microphone: 'Wayreel adds sound to your clips when you turn on Record sound.',
    location: 'Wayreel uses your location for directions and to show speed and position on clips.',
    backgroundLocation:
      'Wayreel keeps giving directions on the car display while the phone is locked.',
    motion: 'Wayreel senses an impact to lock the clip, and how the phone is mounted.',
    photos: 'Wayreel saves a clip to Photos when you ask. It cannot see your library.',
  },
};
