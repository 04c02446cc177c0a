export { useFormat, type Format } from './format';
export {
  currentLanguage,
  LANGUAGE_NAMES,
  setLanguageChoice,
  useLanguage,
  useLanguageSettings,
  type LanguageChoice,
} from './language';
export { translate, useT, type TextKey, type Translate } from './translate';
