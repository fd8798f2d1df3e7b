export { correctContact } from './contact';
