export type { Searchable } from './productTerms';
export type { Hit } from './ranking';
export { SearchIndex } from './searchIndex';
export { Vocabulary } from './vocabulary';
export { readVocabularyFiles } from './vocabularyFile';
