export { filesInFolder, filesInMemory, type FileStore } from './files';
export { attachPhotos, publishPictures } from './ownership';
export {
  discardUnusedUploads,
  registerPictures,
  storePublicPicture,
  type PublicPicture,
} from './pictures';
export { mediaRoutes } from './routes';
