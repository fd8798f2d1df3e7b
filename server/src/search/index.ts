export type { Searchable } from './product-terms';
export type { Hit } from './ranking';
export { SearchIndex } from './search-index';
export { Vocabulary } from './vocabulary';
export { readVocabularyFiles } from './vocabulary-file';
