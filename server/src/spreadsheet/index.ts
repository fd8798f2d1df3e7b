export { Fault } from './cells';
export { EXCEL_CSV } from './csv';
export { exportSpreadsheet } from './export';
export { loadSpreadsheet, saveSpreadsheet } from './load';
export { loadedPictures, picturesInFolder } from './pictures';
export { readSpreadsheet } from './read';
export { describeProblems, describeSummary } from './report';
export { spreadsheetRoutes } from './routes';
