export { Fault } from './cells';
export { exportSheet } from './export';
export { loadSheet, saveSheet } from './load';
export { loadedPictures, picturesInFolder } from './pictures';
export { readSheet } from './read';
export { describeProblems, describeSummary } from './report';
export { sheetRoutes } from './routes';
