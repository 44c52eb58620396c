// Hermes has no Intl.PluralRules, which i18next needs. This polyfill needs no Intl.Locale either.
import 'intl-pluralrules'
