export { filesInFolder, filesInMemory, mediaFolderIn } from './files';
export { attachPhotos, publishPictures } from './ownership';
export {
  discardUnusedUploads,
  fileName as pictureFileName,
  registerPictures,
  storePublicPicture,
  storeUpload,
  type PublicPicture,
} from './pictures';
export { mediaRoutes } from './routes';
