export type { Searchable } from './productTerms';
export { type Hit, SearchIndex } from './searchIndex';
export { Vocabulary } from './vocabulary';
export { readVocabularyFiles, SHOP_VOCABULARY_FILE } from './vocabularyFile';
