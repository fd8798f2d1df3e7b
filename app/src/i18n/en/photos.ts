export default {
  camera: 'Camera',
  gallery: 'Gallery',
  numbered: 'Photo {{number}}',
  preparing: 'Preparing the photo…',
  uploading: 'Uploading…',
  uploaded: 'Photo attached',
  failed: 'The photo was not uploaded',
  uploadAgain: 'Upload again',
  denied: 'The app may not use the camera. Allow it in settings, or choose from your gallery.',
  openSettings: 'Open settings',
  unreadable: 'That photo could not be read. Try another, or a screenshot of it.',
} as const;
