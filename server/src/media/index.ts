export { filesInFolder, filesInMemory, type FileStore } from './files';
export { attachPhotos, publishPictures } from './ownership';
export {
  discardUnusedUploads,
  fileName as pictureFileName,
  registerPictures,
  storePublicPicture,
  type PublicPicture,
} from './pictures';
export { mediaRoutes } from './routes';
